import { groupBy } from "@sheetwright/solver/collections";
import { AXES, type Box, getCrossAxis } from "@sheetwright/solver/geometry/box";
import {
  convertRectangleToBox,
  getSheetGeometry,
} from "@sheetwright/solver/geometry/sheetGeometry";
import type { ResolvedLayout } from "../runs/resolveLayouts";
import { type CutPosition, getCutPosition } from "./cutPosition";
import type { CutStep } from "./cutStep";

/** Returns the `order` of the last cut along an edge of `partBox`. */
function findLastCutOrder(
  partBox: Box,
  cutsByPosition: Map<number, CutPosition[]>,
): number {
  const edgeCuts = AXES.flatMap((axis) => {
    const { start, end } = partBox[getCrossAxis(axis)];
    const center = (start + end) / 2;
    return [partBox[axis].start, partBox[axis].end]
      .flatMap((position) => cutsByPosition.get(position) ?? [])
      .filter(
        (cut) =>
          cut.axis === axis && cut.spanStart <= center && cut.spanEnd > start,
      );
  });
  return Math.max(...edgeCuts.map(({ order }) => order));
}

/** Groups the cuts of a nested layout so that each step ends when a part comes free. A shared edge can free several. */
export function buildOutlineSteps(layout: ResolvedLayout<unknown>): CutStep[] {
  const { kerf } = getSheetGeometry(layout.stock);
  const cutsByPosition = groupBy(
    layout.cuts.map((cut) => getCutPosition(cut, kerf)),
    ({ position }) => position,
  );
  const placementsByLastOrder = groupBy(
    [...layout.placedParts.keys()],
    (index) =>
      findLastCutOrder(
        convertRectangleToBox(layout.placedParts[index].bounds, kerf),
        cutsByPosition,
      ),
  );
  const lastOrders = [...placementsByLastOrder.keys()].sort(
    (first, second) => first - second,
  );

  return lastOrders.map((lastOrder, stepIndex) => ({
    kind: "outline",
    cutOrders: layout.cuts
      .slice(lastOrders[stepIndex - 1] ?? 0, lastOrder)
      .map(({ order }) => order),
    piece: layout.stock.bounds,
    fence: null,
    placementIndices: placementsByLastOrder.get(lastOrder) ?? [],
    offcutIndices: [],
  }));
}
