import type { JobSheet } from "../model/job";
import { convertMmToUnits } from "./fixedPoint";

/** Returns the padded size of the narrowest piece that a cut may produce, or 0 without a break-off width. */
export function getMinPieceSize({
  minBreakOffMm,
  kerfMm,
}: Pick<JobSheet, "minBreakOffMm" | "kerfMm">): number {
  return minBreakOffMm > 0
    ? convertMmToUnits(minBreakOffMm) + convertMmToUnits(kerfMm)
    : 0;
}

/** `size` is padded, so it is 0 where a part ends at a cut or at the sheet's edge. */
export function isThinStrip(size: number, minPieceSize: number): boolean {
  return size > 0 && size < minPieceSize;
}
