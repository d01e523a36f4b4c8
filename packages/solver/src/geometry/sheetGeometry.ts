/*
 * Cut planning and validation use padded boxes: every rectangle, the sheet
 * included, is one kerf longer at its right and bottom edges. Parts that are one
 * kerf apart then touch, and a cut at position p removes [p - kerf, p).
 */
import type { JobPart, SawSettings } from "../model/job";
import type { Placement, Rectangle } from "../model/layout";
import type { Stock } from "../model/stock";
import {
  type Axis,
  type Box,
  getCrossAxis,
  getLength,
  type Interval,
} from "./box";
import { getMinPieceSize } from "./breakOff";
import { convertMmToUnits, convertUnitsToMm } from "./fixedPoint";

/** A stock sheet or remnant as padded boxes. */
export interface SheetGeometry {
  kerf: number;
  /** 0 without a break-off width. */
  minPieceSize: number;
  sheetBox: Box;
  usableBox: Box;
}

function createPaddedInterval(
  startMm: number,
  lengthMm: number,
  kerf: number,
): Interval {
  const start = convertMmToUnits(startMm);
  return { start, end: start + convertMmToUnits(lengthMm) + kerf };
}

export function convertRectangleToBox(
  { x, y, w, h }: Rectangle,
  kerf: number,
): Box {
  return {
    x: createPaddedInterval(x, w, kerf),
    y: createPaddedInterval(y, h, kerf),
  };
}

export function convertBoxToRectangle(box: Box, kerf: number): Rectangle {
  return {
    x: convertUnitsToMm(box.x.start),
    y: convertUnitsToMm(box.y.start),
    w: convertUnitsToMm(getLength(box.x) - kerf),
    h: convertUnitsToMm(getLength(box.y) - kerf),
  };
}

export function getSheetGeometry(stock: Stock): SheetGeometry {
  const kerf = convertMmToUnits(stock.kerfMm);
  return {
    kerf,
    minPieceSize: getMinPieceSize(stock),
    sheetBox: convertRectangleToBox(stock.bounds, kerf),
    usableBox: convertRectangleToBox(stock.usableBounds, kerf),
  };
}

/** Returns the axis that the cuts of stage 1 must divide, or null when either will do. */
export function getFirstAxis(
  { cutType, firstCut }: SawSettings,
  { bounds }: Stock,
): Axis | null {
  if (firstCut === "any" || cutType === "nested") return null;
  const longAxis = bounds.w >= bounds.h ? "x" : "y";
  return firstCut === "across" ? longAxis : getCrossAxis(longAxis);
}

/** Returns the region that `part` covers at `placement`, in mm and without kerf. */
export function getPlacementRectangle(
  { x, y, rotated }: Placement,
  part: Pick<JobPart, "lengthMm" | "widthMm">,
): Rectangle {
  return rotated
    ? { x, y, w: part.widthMm, h: part.lengthMm }
    : { x, y, w: part.lengthMm, h: part.widthMm };
}
