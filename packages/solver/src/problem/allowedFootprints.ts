import { hasGap } from "../cutPlan/sheetPlan";
import { isThinStrip } from "../geometry/breakOff";
import type { Footprint, StockType, TreeConstraints } from "./problem";

function canBreakOff(
  { sheetSize, minPieceSize }: TreeConstraints,
  { width, height }: Footprint,
): boolean {
  const [sheetWidth, sheetHeight] = sheetSize;
  return (
    width <= sheetWidth &&
    height <= sheetHeight &&
    !isThinStrip(sheetWidth - width, minPieceSize) &&
    !isThinStrip(sheetHeight - height, minPieceSize)
  );
}

function blocksFirstCut(
  { sheetSize, firstDimension }: TreeConstraints,
  { width, height }: Footprint,
): boolean {
  return (
    firstDimension !== null &&
    !hasGap([width, height][firstDimension], sheetSize[firstDimension])
  );
}

/**
 * Returns whether the saw settings allow `footprint` on the stock. An orientation
 * that blocks the first cut is allowed only when the part has no other.
 */
export function isAllowedFootprint(
  { constraints, footprints, kerf }: StockType,
  footprint: Footprint,
): boolean {
  if (constraints === null) return true;
  const { index, minNetSide } = footprint.partType;
  if (
    minNetSide + kerf < constraints.minPieceSize ||
    !canBreakOff(constraints, footprint)
  )
    return false;
  return (
    !blocksFirstCut(constraints, footprint) ||
    footprints.byPartType[index].every(
      (other) =>
        blocksFirstCut(constraints, other) || !canBreakOff(constraints, other),
    )
  );
}
