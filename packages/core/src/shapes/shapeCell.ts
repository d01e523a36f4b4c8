import { partValuesSchema, RECTANGLE_SHAPE_ID } from "../records/part";
import { getShape, SHAPES } from "./catalog";
import type { PartGeometry, PartSize } from "./shape";

/** A shape as one cell of a part list: `L shape: A=200 mm, B=150 mm, finished 600 x 400 mm`. */
export interface ShapeCell
  extends Pick<PartGeometry, "shapeId" | "shapeParams"> {
  /** The size to which `shapeParams` apply, when the row's size is the cut size. */
  finishedSize?: PartSize;
}

export const RECTANGLE_CELL: ShapeCell = {
  shapeId: RECTANGLE_SHAPE_ID,
  shapeParams: {},
};

const NUMBER = String.raw`(\d{1,5}(?:\.\d+)?)`;
const PARAMETER_PATTERN = new RegExp(`^(\\S+)=${NUMBER} mm$`);
const FINISHED_SIZE_PATTERN = new RegExp(`^finished ${NUMBER} x ${NUMBER} mm$`);
const SHAPES_BY_NAME = new Map(
  SHAPES.map((shape) => [shape.name.toLowerCase(), shape]),
);
const sizeSchema = partValuesSchema.pick({ lengthMm: true, widthMm: true });

export function formatShapeCell({
  shapeId,
  shapeParams,
  finishedSize,
}: ShapeCell): string {
  const { name, parameters } = getShape(shapeId);
  const details = Object.entries(parameters)
    .filter(([key]) => key in shapeParams)
    .map(([key, { symbol }]) => `${symbol}=${shapeParams[key]} mm`);
  if (finishedSize)
    details.push(
      `finished ${finishedSize.lengthMm} x ${finishedSize.widthMm} mm`,
    );
  return details.length > 0 ? `${name}: ${details.join(", ")}` : name;
}

/** Returns null unless all of `text` is understood. An empty cell is a rectangle. */
export function parseShapeCell(text: string): ShapeCell | null {
  if (text === "") return RECTANGLE_CELL;
  const [name, ...detailLists] = text.split(": ");
  const shape = SHAPES_BY_NAME.get(name.toLowerCase());
  if (!shape) return null;

  const cell: ShapeCell = { shapeId: shape.id, shapeParams: {} };
  for (const detail of detailLists.flatMap((list) => list.split(", "))) {
    const [, symbol, value] = PARAMETER_PATTERN.exec(detail) ?? [];
    const key = Object.keys(shape.parameters).find(
      (candidate) => shape.parameters[candidate].symbol === symbol,
    );
    if (key) {
      cell.shapeParams[key] = Number(value);
      continue;
    }
    const [, length, width] = FINISHED_SIZE_PATTERN.exec(detail) ?? [];
    cell.finishedSize = sizeSchema.safeParse({
      lengthMm: Number(length),
      widthMm: Number(width),
    }).data;
    if (!cell.finishedSize) return null;
  }
  return cell;
}
