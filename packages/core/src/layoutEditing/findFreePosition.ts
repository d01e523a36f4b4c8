import {
  type Box,
  getLength,
  type Interval,
} from "@sheetwright/solver/geometry/box";
import { convertUnitsToMm } from "@sheetwright/solver/geometry/fixedPoint";
import { findFreeBoxes } from "@sheetwright/solver/geometry/freeBoxes";
import {
  convertRectangleToBox,
  getSheetGeometry,
} from "@sheetwright/solver/geometry/sheetGeometry";
import type { SawSettings } from "@sheetwright/solver/model/job";
import { validateGeometry } from "@sheetwright/solver/validation/validateGeometry";
import { uniq } from "es-toolkit/array/uniq";
import { clamp } from "es-toolkit/math/clamp";
import type { Point } from "../shapes/outline";
import { getDistance } from "../shapes/outline";
import { type DraftSheet, listPlacedParts } from "./draftSheet";
import { moveGroup, type PlacementGroup } from "./placementGroup";

/** Each candidate costs one validation of the sheet. */
const MAX_CANDIDATE_COUNT = 24;

/** Returns the starts, in mm, that put `interval` inside `freeInterval`: the nearest one and both ends. */
function listStarts(freeInterval: Interval, interval: Interval): number[] {
  const minStart = freeInterval.start;
  const maxStart = freeInterval.end - getLength(interval);
  if (maxStart < minStart) return [];
  const nearestStart = clamp(interval.start, minStart, maxStart);
  return uniq([nearestStart, minStart, maxStart]).map(convertUnitsToMm);
}

function listPositions(freeBox: Box, groupBox: Box): Point[] {
  return listStarts(freeBox.x, groupBox.x).flatMap((x) =>
    listStarts(freeBox.y, groupBox.y).map((y) => ({ x, y })),
  );
}

function listFreePositions(
  { stock, groups }: DraftSheet,
  group: PlacementGroup,
): Point[] {
  const { kerf, usableBox } = getSheetGeometry(stock);
  const groupBox = convertRectangleToBox(group.bounds, kerf);
  const minSide = Math.min(getLength(groupBox.x), getLength(groupBox.y));
  const obstacles = groups.map(({ bounds }) =>
    convertRectangleToBox(bounds, kerf),
  );
  return findFreeBoxes(usableBox, obstacles, minSide).flatMap((freeBox) =>
    listPositions(freeBox, groupBox),
  );
}

/** Ignores the violations that involve only the parts already on `sheet`. */
function canAddGroup(
  sheet: DraftSheet,
  { placedParts }: PlacementGroup,
  settings: SawSettings,
): boolean {
  const rectangles = [...placedParts, ...listPlacedParts(sheet)].map(
    ({ bounds }) => bounds,
  );
  return validateGeometry(sheet.stock, rectangles, settings).every(
    ({ placementIndices }) =>
      placementIndices.every((index) => index >= placedParts.length),
  );
}

/**
 * Returns the free position nearest to `group` where it can be cut with `settings`, or null.
 * `sheet` must not contain `group`.
 */
export function findFreePosition(
  sheet: DraftSheet,
  group: PlacementGroup,
  settings: SawSettings,
): Point | null {
  const candidates = listFreePositions(sheet, group)
    .sort(
      (first, second) =>
        getDistance(group.bounds, first) - getDistance(group.bounds, second),
    )
    .slice(0, MAX_CANDIDATE_COUNT);
  return (
    candidates.find((position) =>
      canAddGroup(sheet, moveGroup(group, position), settings),
    ) ?? null
  );
}
