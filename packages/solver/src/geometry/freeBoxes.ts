import {
  AXES,
  type Box,
  compareReadingOrder,
  containsBox,
  getBoxAfter,
  getBoxBefore,
  getLength,
  intersectsBox,
} from "./box";

function hasMinSide(box: Box, minSide: number): boolean {
  return getLength(box.x) >= minSide && getLength(box.y) >= minSide;
}

/** Returns the up to four overlapping regions of `freeBox` beside `obstacle` that are at least `minSide` wide. */
function splitAround(freeBox: Box, obstacle: Box, minSide: number): Box[] {
  const fragments: Box[] = [];
  for (const axis of AXES) {
    const { start, end } = obstacle[axis];
    if (start - freeBox[axis].start >= minSide)
      fragments.push(getBoxBefore(freeBox, axis, start));
    if (freeBox[axis].end - end >= minSide)
      fragments.push(getBoxAfter(freeBox, axis, end));
  }
  return fragments;
}

/** Returns the maximal free boxes that remain when `obstacle` is occupied. The sides of `freeBoxes` must be at least `minSide`. */
export function subtractObstacle(
  freeBoxes: readonly Box[],
  obstacle: Box,
  minSide: number,
): Box[] {
  const remainingBoxes: Box[] = [];
  const fragments: Box[] = [];
  for (const freeBox of freeBoxes) {
    if (intersectsBox(freeBox, obstacle)) {
      fragments.push(...splitAround(freeBox, obstacle, minSide));
    } else {
      remainingBoxes.push(freeBox);
    }
  }

  for (let fragment = fragments.pop(); fragment; fragment = fragments.pop()) {
    if (
      !isContained(fragment, fragments) &&
      !isContained(fragment, remainingBoxes)
    ) {
      remainingBoxes.push(fragment);
    }
  }
  return remainingBoxes;
}

function isContained(box: Box, others: readonly Box[]): boolean {
  return others.some((other) => containsBox(other, box));
}

/**
 * Returns the maximal boxes in `bounds` that intersect no obstacle and have both
 * sides of at least `minSide`. They can overlap each other.
 */
export function findFreeBoxes(
  bounds: Box,
  obstacles: readonly Box[],
  minSide: number,
): Box[] {
  // Sweeping in one direction keeps the list of free boxes short.
  const sortedObstacles = [...obstacles].sort(compareReadingOrder);
  return sortedObstacles.reduce(
    (freeBoxes, obstacle) => subtractObstacle(freeBoxes, obstacle, minSide),
    hasMinSide(bounds, minSide) ? [bounds] : [],
  );
}
