import type { PartValues } from "../records/part";
import type { EdgeCommands } from "./pathCommands";

export const SHAPE_CATEGORIES = [
  "Corners",
  "Curves",
  "Angles",
  "Notches",
] as const;
export type ShapeCategory = (typeof SHAPE_CATEGORIES)[number];

/** A part's bounding box: the length runs along x and the width along y. */
export type PartSize = Pick<PartValues, "lengthMm" | "widthMm">;

/** The fields of a part that determine its outline. */
export type PartGeometry = PartSize &
  Pick<PartValues, "shapeId" | "shapeParams">;

/** A part's size together with its shape parameters. */
type ShapeValues<Key extends string = string> = PartSize & Record<Key, number>;

/** The valid range of one length, in mm. */
export interface Limits {
  greaterThan?: number;
  atLeast?: number;
  lessThan?: number;
  atMost?: number;
}

/** The side of the preview that dimensions a parameter, and the coordinates that it spans. */
type ParameterDimension = [
  side: "top" | "right",
  startMm: number,
  endMm: number,
];

export interface ShapeParameter<Key extends string = string> {
  label: string;
  /** The letter that links the parameter's field to its dimension on the preview. */
  symbol: string;
  getDefaultMm(size: PartSize): number;
  /**
   * Depends only on the size and on parameters declared earlier.
   * Without a lower limit, the value must be greater than 0.
   */
  getLimits(values: ShapeValues<Key>): Limits;
  getDimension(values: ShapeValues<Key>): ParameterDimension;
}

export interface Shape<Key extends string = string> {
  /** Stored in parts and runs, so it is never changed or reused. */
  id: number;
  name: string;
  /** Replaces a `name` that is too long for a picker tile. */
  shortName?: string;
  category: ShapeCategory;
  /** The size drawn on the picker tile, and on the preview until the part has a size. */
  sampleSize: PartSize;
  /** Set when the length determines the width, as a circle's diameter does. */
  proportion?: { lengthLabel: string; widthRatio: number };
  getWidthLimits?(lengthMm: number): Limits;
  parameters: Record<Key, ShapeParameter<NoInfer<Key>>>;
  /** Requires `values` within their limits. */
  traceEdges(values: ShapeValues<NoInfer<Key>>): EdgeCommands;
}

/** Infers the parameter keys, so that the functions of `shape` are type checked against them. */
export function defineShape<Key extends string = never>(
  shape: Shape<Key>,
): Shape {
  return shape;
}

/** Returns the size and every parameter of `shape`. A missing parameter takes its default. */
export function getShapeValues(
  shape: Shape,
  geometry: PartGeometry,
): ShapeValues {
  const values: ShapeValues = {
    lengthMm: geometry.lengthMm,
    widthMm: geometry.widthMm,
  };
  for (const [key, parameter] of Object.entries(shape.parameters)) {
    values[key] = geometry.shapeParams[key] ?? parameter.getDefaultMm(geometry);
  }
  return values;
}

/** Returns the name of a parameter in forms and messages, such as "Leg A". */
export function formatParameterName({ label, symbol }: ShapeParameter): string {
  return `${label} ${symbol}`;
}

export function getSampleGeometry(shape: Shape): PartGeometry {
  return { ...shape.sampleSize, shapeId: shape.id, shapeParams: {} };
}
