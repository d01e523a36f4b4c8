/*
 * A skyline is the state of a sweep over boxes: for each position on the cross axis, the
 * furthest end of the boxes swept so far. Its segments are sorted and cover the whole axis.
 */
import { getLength, type Interval } from "./box";

export interface Segment extends Interval {
  /** A position on the sweep axis. */
  level: number;
  /** The box that ends at `level`. */
  boxIndex?: number;
}

/** Returns the index range of the segments that overlap `interval`. */
export function findSegmentRange(
  skyline: readonly Segment[],
  interval: Interval,
): Interval {
  let low = 0;
  let high = skyline.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (skyline[middle].end > interval.start) high = middle;
    else low = middle + 1;
  }
  while (skyline[high].end < interval.end) high++;
  return { start: low, end: high + 1 };
}

/** Inserts `segment` in place wherever `skyline` has no higher level. */
export function raiseSkyline(skyline: Segment[], segment: Segment): void {
  const range = findSegmentRange(skyline, segment);
  const replacements: Segment[] = [];
  let position = skyline[range.start].start;

  function appendSegment({ level, boxIndex }: Segment, end: number): void {
    if (end <= position) return;
    replacements.push({ start: position, end, level, boxIndex });
    position = end;
  }

  appendSegment(skyline[range.start], segment.start);
  for (let index = range.start; index < range.end; index++) {
    const other = skyline[index];
    if (other.level <= segment.level) continue;
    appendSegment(segment, other.start);
    appendSegment(other, other.end);
  }
  appendSegment(segment, segment.end);
  appendSegment(skyline[range.end - 1], skyline[range.end - 1].end);
  skyline.splice(range.start, getLength(range), ...replacements);
}
