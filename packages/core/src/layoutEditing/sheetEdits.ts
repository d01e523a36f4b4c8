import { AXES, getCrossAxis } from "@sheetwright/solver/geometry/box";
import {
  convertRectangleToBox,
  getSheetGeometry,
} from "@sheetwright/solver/geometry/sheetGeometry";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { Stock } from "@sheetwright/solver/model/stock";
import { moveInside } from "../diagram/rectangles";
import type { Point } from "../shapes/outline";
import { addGroup, type DraftSheet, removeGroups } from "./draftSheet";
import { moveGroup, type PlacementGroup } from "./placementGroup";
import { getSizeOnAxis } from "./snapping";

/** Identical sheets share their group objects, so a group alone does not identify a sheet. */
export interface GroupLocation {
  sheetIndex: number;
  group: PlacementGroup;
}

/** A `sheetIndex` equal to the number of sheets starts a new sheet of `stock`. */
export interface TransferTarget extends GroupLocation {
  stock: Stock;
}

export function replaceGroup(
  sheets: readonly DraftSheet[],
  { sheetIndex, group }: GroupLocation,
  replacement: PlacementGroup,
): DraftSheet[] {
  return sheets.map((sheet, index) =>
    index === sheetIndex
      ? addGroup(removeGroups(sheet, [group]), replacement)
      : sheet,
  );
}

/** Removes the group of `source` and adds the group of `target`. */
export function transferGroup(
  sheets: readonly DraftSheet[],
  source: GroupLocation,
  target: TransferTarget,
): DraftSheet[] {
  const editedSheets = [...sheets];
  editedSheets[source.sheetIndex] = removeGroups(sheets[source.sheetIndex], [
    source.group,
  ]);
  const targetSheet = editedSheets.at(target.sheetIndex) ?? {
    stock: target.stock,
    groups: [],
  };
  editedSheets[target.sheetIndex] = addGroup(targetSheet, target.group);
  return editedSheets;
}

/** A group that directly precedes `other` ends where `other` did, so neighbours of different sizes stay one kerf apart. */
function getSwappedPosition(
  own: Rectangle,
  other: Rectangle,
  stock: Stock,
): Point {
  const { kerf } = getSheetGeometry(stock);
  const ownBox = convertRectangleToBox(own, kerf);
  const otherBox = convertRectangleToBox(other, kerf);
  const stripAxis = AXES.find((axis) => {
    const crossAxis = getCrossAxis(axis);
    return (
      ownBox[axis].end === otherBox[axis].start &&
      ownBox[crossAxis].start === otherBox[crossAxis].start
    );
  });
  if (!stripAxis) return other;
  return {
    ...other,
    [stripAxis]:
      other[stripAxis] +
      getSizeOnAxis(other, stripAxis) -
      getSizeOnAxis(own, stripAxis),
  };
}

/** Exchanges the positions of two groups, on one sheet or two, and keeps both inside the trim. */
export function swapGroups(
  sheets: readonly DraftSheet[],
  first: GroupLocation,
  second: GroupLocation,
): DraftSheet[] {
  function moveToLocation(
    { group, sheetIndex }: GroupLocation,
    target: GroupLocation,
  ): PlacementGroup {
    const { stock } = sheets[target.sheetIndex];
    const { x, y } =
      sheetIndex === target.sheetIndex
        ? getSwappedPosition(group.bounds, target.group.bounds, stock)
        : target.group.bounds;
    return moveGroup(
      group,
      moveInside({ ...group.bounds, x, y }, stock.usableBounds),
    );
  }

  const halfSwappedSheets = replaceGroup(
    sheets,
    first,
    moveToLocation(second, first),
  );
  return replaceGroup(halfSwappedSheets, second, moveToLocation(first, second));
}
