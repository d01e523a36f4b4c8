import { type Box, intersectsBox } from "./box";

/** Bounds the work and the output when many boxes share one position. */
const MAX_INTERSECTION_COUNT = 200;

interface IndexedBox {
  index: number;
  box: Box;
}

/** Returns the index of the first entry of `frontier` that ends after `y`. */
function searchFrontier(frontier: readonly IndexedBox[], y: number): number {
  let low = 0;
  let high = frontier.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (frontier[middle].box.y.end > y) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Returns the index pairs of intersecting boxes, lower index first, by sweeping
 * along x. The sweep stops once it has MAX_INTERSECTION_COUNT pairs.
 */
export function findIntersections(boxes: readonly Box[]): [number, number][] {
  const entries = boxes
    .map((box, index) => ({ index, box }))
    .sort((first, second) => first.box.x.start - second.box.x.start);
  /** The latest box at each y. Sorted by y and disjoint on that axis. */
  const frontier: IndexedBox[] = [];
  /** Boxes that intersect an earlier one and therefore cannot join the frontier. */
  const overflow: IndexedBox[] = [];
  const pairs: [number, number][] = [];

  for (const entry of entries) {
    if (pairs.length >= MAX_INTERSECTION_COUNT) break;

    const startIndex = searchFrontier(frontier, entry.box.y.start);
    const intersecting: IndexedBox[] = [];
    let endIndex = startIndex;
    for (; endIndex < frontier.length; endIndex++) {
      const other = frontier[endIndex];
      if (other.box.y.start >= entry.box.y.end) break;
      if (intersectsBox(other.box, entry.box)) intersecting.push(other);
    }
    for (const other of overflow) {
      if (intersectsBox(other.box, entry.box)) intersecting.push(other);
    }

    for (const { index } of intersecting) {
      pairs.push([Math.min(index, entry.index), Math.max(index, entry.index)]);
    }
    if (intersecting.length > 0) overflow.push(entry);
    else frontier.splice(startIndex, endIndex - startIndex, entry);
  }
  return pairs;
}
