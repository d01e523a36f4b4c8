import {
  AXES,
  type Box,
  containsBox,
  getBoxAfter,
  getBoxBefore,
  intersectsBox,
} from "./box";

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
