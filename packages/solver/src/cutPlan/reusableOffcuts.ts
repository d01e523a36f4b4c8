import { sortDescending } from "../collections";
import type { Box } from "../geometry/box";
import { convertMmToUnits, convertUnitsToMm } from "../geometry/fixedPoint";
import { findFreeBoxes } from "../geometry/freeBoxes";
import type { SheetGeometry } from "../geometry/sheetGeometry";
import { subtractObstacle } from "../geometry/subtractObstacle";
import type { Rectangle } from "../model/layout";

/** An offcut can be kept as a remnant when both of its sides have this length. */
export const MIN_REUSABLE_OFFCUT_MM = 100;

/** Returns the area of `offcut` in mm², or 0 when it is too small to keep. */
export function getReusableArea({ w, h }: Pick<Rectangle, "w" | "h">): number {
  return Math.min(w, h) >= MIN_REUSABLE_OFFCUT_MM ? w * h : 0;
}

export function getReusableBoxArea({ x, y }: Box, kerf: number): number {
  return getReusableArea({
    w: convertUnitsToMm(x.end - x.start - kerf),
    h: convertUnitsToMm(y.end - y.start - kerf),
  });
}

function getMinPaddedSide(kerf: number): number {
  return convertMmToUnits(MIN_REUSABLE_OFFCUT_MM) + kerf;
}

function sortByDescendingArea(boxes: Box[], kerf: number): Box[] {
  return sortDescending(boxes, (box) => getReusableBoxArea(box, kerf));
}

/** Returns the maximal reusable regions that hold no part, largest first. They can overlap. */
export function listOffcutCandidates(
  { usableBox, kerf }: SheetGeometry,
  partBoxes: readonly Box[],
): Box[] {
  return sortByDescendingArea(
    findFreeBoxes(usableBox, partBoxes, getMinPaddedSide(kerf)),
    kerf,
  );
}

/** Returns disjoint reusable regions by repeatedly taking the largest one. */
export function selectDisjointOffcuts(
  sheet: SheetGeometry,
  partBoxes: readonly Box[],
): Box[] {
  const minSide = getMinPaddedSide(sheet.kerf);
  const offcutBoxes: Box[] = [];
  let candidates = listOffcutCandidates(sheet, partBoxes);
  while (candidates.length > 0) {
    const [largest] = candidates;
    offcutBoxes.push(largest);
    candidates = sortByDescendingArea(
      subtractObstacle(candidates, largest, minSide),
      sheet.kerf,
    );
  }
  return offcutBoxes;
}
