import { groupBy } from "@sheetwright/solver/collections";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { RECTANGLE_SHAPE_ID } from "../records/part";
import { buildOutline } from "../shapes/buildOutline";
import type { Point } from "../shapes/outline";
import { formatMove, formatRelativeOutlinePath } from "../shapes/svgPath";
import type { PathPrimitive } from "./primitives";

const ARROWHEAD_SIZE = 2.75;

function formatRelativeLine(deltaX: number, deltaY: number): string {
  return `l${Math.round(deltaX * 100) / 100} ${Math.round(deltaY * 100) / 100}`;
}

export function formatLine(
  start: Point,
  deltaX: number,
  deltaY: number,
): string {
  return formatMove(start) + formatRelativeLine(deltaX, deltaY);
}

/** Returns the path of a rectangle relative to its top left corner. */
export function formatRelativeRectangle(
  { w, h }: Rectangle,
  cornerRadius = 0,
): string {
  const outline = buildOutline({
    shapeId: RECTANGLE_SHAPE_ID,
    shapeParams: {},
    lengthMm: w,
    widthMm: h,
  });
  return formatRelativeOutlinePath(outline, cornerRadius);
}

export function formatRectangle(
  rectangle: Rectangle,
  cornerRadius = 0,
): string {
  return (
    formatMove(rectangle) + formatRelativeRectangle(rectangle, cornerRadius)
  );
}

/** Repeats `relativePath` at each of `origins`. */
export function repeatPath(
  relativePath: string,
  origins: readonly Point[],
): string {
  return origins.map((origin) => formatMove(origin) + relativePath).join("");
}

export function formatDoubleArrow(
  center: Point,
  length: number,
  isVertical: boolean,
): string {
  const [unitX, unitY] = isVertical ? [0, 1] : [1, 0];
  const halves = [-1, 1].map((direction) => {
    const reach = (direction * length) / 2;
    const back = -direction * ARROWHEAD_SIZE;
    const tip = { x: center.x + unitX * reach, y: center.y + unitY * reach };
    return (
      formatLine(center, unitX * reach, unitY * reach) +
      formatLine(tip, back, back) +
      formatLine(tip, back * (unitX - unitY), back * (unitY - unitX))
    );
  });
  return halves.join("");
}

/** Joins paths of the same style, because every path is a native view on Android. */
export function mergePaths(paths: readonly PathPrimitive[]): PathPrimitive[] {
  const pathsByStyle = groupBy(
    paths,
    (path) =>
      `${path.fill} ${path.stroke} ${path.strokeWidth} ${path.strokeOpacity}`,
  );
  return [...pathsByStyle.values()].map((group) => ({
    ...group[0],
    data: group.map((path) => path.data).join(""),
  }));
}
