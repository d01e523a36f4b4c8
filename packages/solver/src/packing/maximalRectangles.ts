import { isUsableSize, type StockType } from "../problem/problem";
import type { PlacedPart, Slot } from "./packing";

/** A free rectangle that no other free rectangle contains. */
export interface FreeRectangle extends Slot {
  readonly x: number;
  readonly y: number;
}

function createRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
): FreeRectangle {
  return { width, height, minWidth: 0, minHeight: 0, x, y };
}

function isContained(
  inner: FreeRectangle,
  others: readonly FreeRectangle[],
): boolean {
  for (const { x, y, width, height } of others) {
    if (
      x <= inner.x &&
      y <= inner.y &&
      inner.x + inner.width <= x + width &&
      inner.y + inner.height <= y + height
    )
      return true;
  }
  return false;
}

/** Returns the maximal rectangles that remain after `placedPart` and can still hold a part. */
export function subtractPart(
  stockType: StockType,
  rectangles: readonly FreeRectangle[],
  placedPart: PlacedPart,
): FreeRectangle[] {
  const { x: left, y: top } = placedPart;
  const right = left + placedPart.width;
  const bottom = top + placedPart.height;
  const remaining: FreeRectangle[] = [];
  const fragments: FreeRectangle[] = [];

  for (const rectangle of rectangles) {
    const { x, y, width, height } = rectangle;
    if (right <= x || bottom <= y || left >= x + width || top >= y + height) {
      remaining.push(rectangle);
      continue;
    }
    const rightWidth = x + width - right;
    const bottomHeight = y + height - bottom;
    if (isUsableSize(stockType, left - x, height))
      fragments.push(createRectangle(x, y, left - x, height));
    if (isUsableSize(stockType, width, top - y))
      fragments.push(createRectangle(x, y, width, top - y));
    if (isUsableSize(stockType, rightWidth, height))
      fragments.push(createRectangle(right, y, rightWidth, height));
    if (isUsableSize(stockType, width, bottomHeight))
      fragments.push(createRectangle(x, bottom, width, bottomHeight));
  }

  for (let fragment = fragments.pop(); fragment; fragment = fragments.pop()) {
    if (!isContained(fragment, fragments) && !isContained(fragment, remaining))
      remaining.push(fragment);
  }
  return remaining;
}

export function findMaximalRectangles(
  stockType: StockType,
  placedParts: readonly PlacedPart[],
): FreeRectangle[] {
  let rectangles = [createRectangle(0, 0, stockType.width, stockType.height)];
  for (const placedPart of placedParts)
    rectangles = subtractPart(stockType, rectangles, placedPart);
  return rectangles;
}
