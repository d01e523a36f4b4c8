import type { Axis } from "@sheetwright/solver/geometry/box";
import type { Rectangle } from "@sheetwright/solver/model/layout";

export interface Fence {
  /** The finished size between the fence and the blade, without kerf. */
  distanceMm: number;
  /** The axis on which `distanceMm` is measured. */
  axis: Axis;
  /** The edge of the piece, on `axis`, that lies against the fence. */
  edge: "start" | "end";
  /** The piece that the cut leaves between the fence and the blade. */
  bounds: Rectangle;
  /** The number of part instances inside `bounds`. */
  partCount: number;
}

/** One instruction at the saw. Rectangles are in layout coordinates. */
export interface CutStep {
  /** A rip runs along the x axis. `outline` is a nested step. `wholeSheet` is a part that needs no cut. */
  kind: "trim" | "rip" | "crossCut" | "outline" | "wholeSheet";
  /** The `order` of each cut that the step completes. Never empty: `wholeSheet` is marked as cut 1. */
  cutOrders: number[];
  /** The piece to take. */
  piece: Rectangle;
  /** Null for `outline` and `wholeSheet`. */
  fence: Fence | null;
  /** The parts that come free, as indices into the layout's `placements`. */
  placementIndices: number[];
  /** The offcuts that come free, as indices into the layout's `offcuts`. */
  offcutIndices: number[];
}

/** Returns whether the fence must be set for `step` when `previousStep` was the last one cut. */
export function requiresFenceMove(
  step: CutStep,
  previousStep: CutStep | undefined,
): boolean {
  return step.fence?.distanceMm !== previousStep?.fence?.distanceMm;
}
