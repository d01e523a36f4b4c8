import { type Axis, getCrossAxis } from "../geometry/box";
import type { Size } from "../problem/problem";
import type { PlacedPart } from "./packing";

type Point = Record<Axis, number>;

function getStart(part: PlacedPart, axis: Axis): number {
  return axis === "x" ? part.x : part.y;
}

function getEnd(part: PlacedPart, axis: Axis): number {
  return axis === "x" ? part.x + part.width : part.y + part.height;
}

/** Returns whether the parts would meet if one of them moved along `axis`. */
function areInLine(first: PlacedPart, second: PlacedPart, axis: Axis): boolean {
  return axis === "x"
    ? first.y < second.y + second.height && second.y < first.y + first.height
    : first.x < second.x + second.width && second.x < first.x + first.width;
}

function movePart(part: PlacedPart, axis: Axis, distance: number): PlacedPart {
  if (distance === 0) return part;
  const { x, y, width, height, partType } = part;
  return axis === "x"
    ? { x: x + distance, y, width, height, partType }
    : { x, y: y + distance, width, height, partType };
}

function slideAlongAxis(
  placedParts: readonly PlacedPart[],
  axis: Axis,
  pivot: number,
  sheet: Size,
): PlacedPart[] {
  const parts = [...placedParts].sort(
    (first, second) => getStart(first, axis) - getStart(second, axis),
  );
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index];
    if (getStart(part, axis) + getEnd(part, axis) > 2 * pivot) continue;
    let start = 0;
    for (let other = 0; other < index; other++) {
      if (areInLine(part, parts[other], axis))
        start = Math.max(start, getEnd(parts[other], axis));
    }
    parts[index] = movePart(part, axis, start - getStart(part, axis));
  }
  for (let index = parts.length - 1; index >= 0; index--) {
    const part = parts[index];
    if (getStart(part, axis) + getEnd(part, axis) <= 2 * pivot) continue;
    let end = axis === "x" ? sheet.width : sheet.height;
    for (let other = index + 1; other < parts.length; other++) {
      if (areInLine(part, parts[other], axis))
        end = Math.min(end, getStart(parts[other], axis));
    }
    parts[index] = movePart(part, axis, end - getEnd(part, axis));
  }
  return parts;
}

/** Slides every part as far as possible away from `pivot`, which gathers the free area there. */
export function slideAwayFrom(
  pivot: Point,
  placedParts: readonly PlacedPart[],
  sheet: Size,
  firstAxis: Axis,
): PlacedPart[] {
  const secondAxis = getCrossAxis(firstAxis);
  const parts = slideAlongAxis(placedParts, firstAxis, pivot[firstAxis], sheet);
  return slideAlongAxis(parts, secondAxis, pivot[secondAxis], sheet);
}

/** Slides the parts up and to the left until none can move. */
export function compactParts(
  placedParts: readonly PlacedPart[],
  sheet: Size,
): readonly PlacedPart[] {
  const parts = slideAwayFrom(
    { x: sheet.width, y: sheet.height },
    placedParts,
    sheet,
    "x",
  );
  const unmovedParts = new Set(placedParts);
  return parts.every((part) => unmovedParts.has(part))
    ? parts
    : compactParts(parts, sheet);
}
