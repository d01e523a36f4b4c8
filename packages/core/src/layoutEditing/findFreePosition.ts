import { type Box, getLength } from "@sheetwright/solver/geometry/box";
import { convertUnitsToMm } from "@sheetwright/solver/geometry/fixedPoint";
import { findFreeBoxes } from "@sheetwright/solver/geometry/freeBoxes";
import {
  convertRectangleToBox,
  getSheetGeometry,
} from "@sheetwright/solver/geometry/sheetGeometry";
import type { CutType } from "@sheetwright/solver/model/job";
import { validateGeometry } from "@sheetwright/solver/validation/validateGeometry";
import type { Point } from "../shapes/outline";
import { type DraftSheet, listPlacedParts } from "./draftSheet";
import { moveGroup, type PlacementGroup } from "./placementGroup";

/** Each candidate costs one validation of the sheet. */
const MAX_CANDIDATE_COUNT = 24;

/** Returns the positions that put a box of `width` × `height` units in a corner of `freeBox`. */
function listCornerPositions(
  freeBox: Box,
  width: number,
  height: number,
): Point[] {
  if (getLength(freeBox.x) < width || getLength(freeBox.y) < height) return [];
  return [freeBox.x.start, freeBox.x.end - width].flatMap((x) =>
    [freeBox.y.start, freeBox.y.end - height].map((y) => ({
      x: convertUnitsToMm(x),
      y: convertUnitsToMm(y),
    })),
  );
}

function listFreePositions(
  { stock, groups }: DraftSheet,
  group: PlacementGroup,
): Point[] {
  const { kerf, usableBox } = getSheetGeometry(stock);
  const groupBox = convertRectangleToBox(group.bounds, kerf);
  const width = getLength(groupBox.x);
  const height = getLength(groupBox.y);
  const obstacles = groups.map(({ bounds }) =>
    convertRectangleToBox(bounds, kerf),
  );
  return findFreeBoxes(usableBox, obstacles, Math.min(width, height)).flatMap(
    (freeBox) => listCornerPositions(freeBox, width, height),
  );
}

/** Ignores the violations that involve only the parts already on `sheet`. */
function canAddGroup(
  sheet: DraftSheet,
  { placedParts }: PlacementGroup,
  cutType: CutType,
): boolean {
  const rectangles = [...placedParts, ...listPlacedParts(sheet)].map(
    ({ bounds }) => bounds,
  );
  return validateGeometry(sheet.stock, rectangles, cutType).every(
    ({ placementIndexes }) =>
      placementIndexes.every((index) => index >= placedParts.length),
  );
}

/**
 * Returns the corner of free space nearest to `group` where `cutType` can cut it, or null.
 * `sheet` must not contain `group`.
 */
export function findFreePosition(
  sheet: DraftSheet,
  group: PlacementGroup,
  cutType: CutType,
): Point | null {
  function getDistance({ x, y }: Point): number {
    return Math.hypot(x - group.bounds.x, y - group.bounds.y);
  }

  const candidates = listFreePositions(sheet, group)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, MAX_CANDIDATE_COUNT);
  return (
    candidates.find((position) =>
      canAddGroup(sheet, moveGroup(group, position), cutType),
    ) ?? null
  );
}
