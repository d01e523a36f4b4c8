import { groupBy } from "../collections";
import {
  AXES,
  type Axis,
  type Box,
  getCrossAxis,
  getLength,
  type Interval,
} from "../geometry/box";
import { isThinStrip } from "../geometry/breakOff";
import type { SheetGeometry } from "../geometry/sheetGeometry";
import type { SheetViolation } from "./layoutViolation";

function listMargins(inner: Interval, outer: Interval): number[] {
  return [inner.start - outer.start, outer.end - inner.end];
}

/** Returns whether the part, its distance to the trim, or the trim itself is too thin. */
function hasThinSide(
  { sheetBox, usableBox, minPieceSize }: SheetGeometry,
  box: Box,
): boolean {
  return AXES.flatMap((axis) => [
    getLength(box[axis]),
    ...listMargins(box[axis], usableBox[axis]),
    ...listMargins(usableBox[axis], sheetBox[axis]),
  ]).some((size) => isThinStrip(size, minPieceSize));
}

/** Returns the index pairs of the parts that face each other on `axis` across a thin strip. */
function findThinGaps(
  partBoxes: readonly Box[],
  axis: Axis,
  minPieceSize: number,
): number[][] {
  const crossAxis = getCrossAxis(axis);
  const indexesByStart = [
    ...groupBy([...partBoxes.keys()], (index) => partBoxes[index][axis].start),
  ];
  return partBoxes.flatMap((box, index) =>
    indexesByStart
      .filter(([start]) => isThinStrip(start - box[axis].end, minPieceSize))
      .flatMap(([, indices]) => indices)
      .filter((otherIndex) => {
        const { start, end } = partBoxes[otherIndex][crossAxis];
        return start < box[crossAxis].end && box[crossAxis].start < end;
      })
      .map((otherIndex) =>
        [index, otherIndex].sort((first, second) => first - second),
      ),
  );
}

/** Finds the thin strips that the positions alone cause, whatever the cut type. */
export function validateBreakOff(
  sheet: SheetGeometry,
  partBoxes: readonly Box[],
): SheetViolation[] {
  if (sheet.minPieceSize === 0) return [];
  return [
    ...partBoxes.flatMap((box, index) =>
      hasThinSide(sheet, box) ? [[index]] : [],
    ),
    ...AXES.flatMap((axis) =>
      findThinGaps(partBoxes, axis, sheet.minPieceSize),
    ),
  ].map((placementIndices) => ({ kind: "thinStrip", placementIndices }));
}
