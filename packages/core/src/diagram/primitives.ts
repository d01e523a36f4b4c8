import type { Point } from "../shapes/outline";

/* Primitives are in points, so strokes and text keep their size at every scale of the sheet. */

export type FontWeight = "regular" | "medium" | "semibold" | "bold";

/** Drawn with round caps and joins and the even-odd fill rule. An absent `fill` or `stroke` is not painted. */
export interface PathPrimitive {
  kind: "path";
  /** SVG path data. */
  data: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  /** The length of both the dashes and the gaps of a dashed stroke. */
  dashLength?: number;
}

/** One line of text. `x` and `y` are the `anchor` of its baseline. */
export interface TextPrimitive extends Point {
  kind: "text";
  /** Unescaped; it can contain user input. */
  text: string;
  fontSize: number;
  fontWeight: FontWeight;
  fill: string;
  /** Rotated 90° counterclockwise about (`x`, `y`). */
  isUpward: boolean;
  /** The default is `middle`. */
  anchor?: "start" | "middle" | "end";
  /** Widens spaces on paper, so that `11 1/4` does not read as `111/4`. */
  hasWideSpaces?: boolean;
}

export type Primitive = PathPrimitive | TextPrimitive;
