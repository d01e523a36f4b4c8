import { sumBy } from "../collections";
import type { GrainSet } from "../model/grainSet";
import type { Blank } from "../model/job";
import type { Rectangle } from "../model/layout";
import { canFitPart, type Stock } from "../model/stock";
import { getMinPieceSize, isThinStrip } from "./breakOff";
import { addLengths, convertMmToUnits, convertUnitsToMm } from "./fixedPoint";

type Arrangement = Pick<GrainSet, "direction" | "members">;

/** Sizes in fixed-point units: `length` in the set's direction, `breadth` across it. */
interface Extent {
  length: number;
  breadth: number;
}

function listExtents({ direction, members }: Arrangement): Extent[] {
  return members.map(({ lengthMm, widthMm }) => {
    const sidesMm =
      direction === "endToEnd" ? [lengthMm, widthMm] : [widthMm, lengthMm];
    const [length, breadth] = sidesMm.map(convertMmToUnits);
    return { length, breadth };
  });
}

function getTotalExtent(extents: readonly Extent[], kerf: number): Extent {
  return {
    length: sumBy(extents, ({ length }) => length + kerf) - kerf,
    breadth: Math.max(...extents.map(({ breadth }) => breadth)),
  };
}

/** `offset` is the distance from the start of the unrotated set. */
function convertExtentToRectangle(
  { direction }: Arrangement,
  extent: Extent,
  offset: number,
): Rectangle {
  const [start, length, breadth] = [offset, extent.length, extent.breadth].map(
    convertUnitsToMm,
  );
  return direction === "endToEnd"
    ? { x: start, y: 0, w: length, h: breadth }
    : { x: 0, y: start, w: breadth, h: length };
}

/** Returns whether the members fill the set's bounding box. */
export function hasEqualBreadths(set: Arrangement): boolean {
  return new Set(listExtents(set).map(({ breadth }) => breadth)).size === 1;
}

/** Returns the bounding box of the unrotated set, at the origin. */
export function measureSet(set: Arrangement, kerfMm: number): Rectangle {
  return convertExtentToRectangle(
    set,
    getTotalExtent(listExtents(set), convertMmToUnits(kerfMm)),
    0,
  );
}

/**
 * Returns the members' rectangles inside `frame`. The first one takes the top left
 * corner, which the clockwise quarter turn of a `rotated` set moves to the top right.
 */
export function arrangeSet(
  set: Arrangement,
  kerfMm: number,
  frame: Rectangle,
  rotated: boolean,
): Rectangle[] {
  let offset = 0;
  return listExtents(set).map((extent) => {
    const { x, y, w, h } = convertExtentToRectangle(set, extent, offset);
    offset += extent.length + convertMmToUnits(kerfMm);
    const relative = rotated
      ? { x: frame.w - y - h, y: x, w: h, h: w }
      : { x, y, w, h };
    return {
      ...relative,
      x: addLengths(frame.x, relative.x),
      y: addLengths(frame.y, relative.y),
    };
  });
}

/**
 * Returns the rectangle that `set` takes on `stock`. It is one break-off width
 * broader when trimming a narrower member would otherwise leave a thin strip.
 */
export function getSetBlank(set: Arrangement, stock: Stock): Blank {
  const extents = listExtents(set);
  const minPieceSize = getMinPieceSize(stock);
  const { length, breadth } = getTotalExtent(
    extents,
    convertMmToUnits(stock.kerfMm),
  );
  const margin = extents.some((extent) =>
    isThinStrip(breadth - extent.breadth, minPieceSize),
  )
    ? minPieceSize
    : 0;
  const { w, h } = convertExtentToRectangle(
    set,
    { length, breadth: breadth + margin },
    0,
  );
  return {
    lengthMm: w,
    widthMm: h,
    grainLocked: set.members.some((part) => part.grainLocked),
    rotationAllowed: set.members.every((part) => part.rotationAllowed),
  };
}

/** Like `canFitPart`, for a whole set. */
export function canFitSet(set: Arrangement, stock: Stock): boolean {
  return [getSetBlank(set, stock), ...set.members].every((blank) =>
    canFitPart(blank, stock),
  );
}
