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
import {
  findSegmentRange,
  raiseSkyline,
  type Segment,
} from "../geometry/skyline";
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

/** Returns the index pairs of the disjoint parts that face each other on `axis` across a thin strip. */
function findThinGaps(
  partBoxes: readonly Box[],
  axis: Axis,
  minPieceSize: number,
): number[][] {
  const skyline: Segment[] = [
    { start: -Infinity, end: Infinity, level: -Infinity },
  ];
  const sortedIndices = [...partBoxes.keys()].sort(
    (first, second) =>
      partBoxes[first][axis].start - partBoxes[second][axis].start,
  );
  return sortedIndices.flatMap((boxIndex) => {
    const interval = partBoxes[boxIndex][axis];
    const { start, end } = partBoxes[boxIndex][getCrossAxis(axis)];
    const range = findSegmentRange(skyline, { start, end });
    const facingIndices = skyline
      .slice(range.start, range.end)
      .filter(({ level }) => isThinStrip(interval.start - level, minPieceSize))
      .flatMap((segment) => segment.boxIndex ?? []);
    raiseSkyline(skyline, { start, end, level: interval.end, boxIndex });
    return [...new Set(facingIndices)].map((facingIndex) =>
      [facingIndex, boxIndex].sort((first, second) => first - second),
    );
  });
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
