import type { JobSheet } from "@sheetwright/solver/model/job";
import { hasThinTrim, listStock } from "@sheetwright/solver/model/stock";
import { formatLength } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";

/** Returns the message for a sheet whose trim leaves no usable area or is too thin to break off; null for any other sheet. */
export function findTrimError(
  sheet: Omit<JobSheet, "id">,
  unit: LengthUnit,
): string | null {
  const [stock] = listStock({
    sheets: [{ ...sheet, id: "" }],
    remnants: [],
    useRemnants: false,
  });
  if (hasThinTrim(stock))
    return `Edge trim must be 0 or at least ${formatLength(sheet.minBreakOffMm + sheet.kerfMm, unit)}, so that it can be broken off.`;
  if (stock.usableBounds.w > 0 && stock.usableBounds.h > 0) return null;
  if (sheet.edgeTrimsMm)
    return "The trims of two opposite edges use up the whole sheet.";

  const limitMm = Math.min(sheet.lengthMm, sheet.widthMm) / 2;
  return `Edge trim must be less than ${formatLength(limitMm, unit)}, half of the sheet’s shorter side.`;
}
