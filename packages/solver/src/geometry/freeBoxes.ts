import { groupBy } from "../collections";
import { type Box, compareReadingOrder, getLength } from "./box";
import { findSegmentRange, raiseSkyline, type Segment } from "./skyline";

/** Returns, in ascending order, the indices of the segments above `row`, which is sorted on x. */
function listIndicesAbove(
  skyline: readonly Segment[],
  row: readonly Box[],
): number[] {
  const indices: number[] = [];
  let index = 0;
  for (const obstacle of row) {
    const { start, end } = findSegmentRange(skyline, obstacle.x);
    for (index = Math.max(index, start); index < end; index++)
      indices.push(index);
  }
  return indices;
}

/** Returns the maximal free boxes that end on `row`, whose obstacles start at the same y. */
function listBoxesAbove(
  skyline: readonly Segment[],
  row: readonly Box[],
  minSide: number,
): Box[] {
  const end = row[0].y.start;
  const boxes: Box[] = [];
  let previousIndex = -1;
  for (const index of listIndicesAbove(skyline, row)) {
    let leftIndex = index;
    let rightIndex = index;
    let { level } = skyline[index];
    // Each box is wider than the one before it and starts at a later y.
    while (end - level >= minSide) {
      while (leftIndex > previousIndex && skyline[leftIndex - 1].level <= level)
        leftIndex--;
      // The boxes that span `previousIndex` are already listed.
      if (leftIndex <= previousIndex) break;
      while (skyline[rightIndex + 1].level <= level) rightIndex++;

      const left = skyline[leftIndex - 1];
      const right = skyline[rightIndex + 1];
      const x = { start: left.end, end: right.start };
      if (getLength(x) >= minSide) boxes.push({ x, y: { start: level, end } });
      level = Math.min(left.level, right.level);
    }
    previousIndex = index;
  }
  return boxes;
}

/**
 * Returns the maximal boxes in `bounds` that intersect no obstacle and have both sides of
 * at least `minSide`, which must be positive. They can overlap each other. Sweeps along y.
 */
export function findFreeBoxes(
  bounds: Box,
  obstacles: readonly Box[],
  minSide: number,
): Box[] {
  const { x, y } = bounds;
  const skyline: Segment[] = [
    { start: -Infinity, end: x.start, level: Infinity },
    { start: x.start, end: x.end, level: y.start },
    { start: x.end, end: Infinity, level: Infinity },
  ];
  const bottomEdge = { x, y: { start: y.end, end: y.end } };
  const sortedObstacles = obstacles
    .filter((obstacle) => obstacle.y.start < y.end)
    .sort(compareReadingOrder)
    .concat(bottomEdge);

  const freeBoxes: Box[] = [];
  for (const row of groupBy(sortedObstacles, (box) => box.y.start).values()) {
    freeBoxes.push(...listBoxesAbove(skyline, row, minSide));
    for (const obstacle of row) {
      const { start, end } = obstacle.x;
      raiseSkyline(skyline, { start, end, level: obstacle.y.end });
    }
  }
  return freeBoxes;
}
