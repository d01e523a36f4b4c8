import type { JobSheet } from "@sheetwright/solver/model/job";
import { listStock } from "@sheetwright/solver/model/stock";
import { formatLength } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";

/** Returns the message for a sheet whose trim leaves no usable area; null for any other sheet. */
export function findTrimError(
  sheet: Omit<JobSheet, "id">,
  unit: LengthUnit,
): string | null {
  const [{ usableBounds }] = listStock({
    sheets: [{ ...sheet, id: "" }],
    remnants: [],
    useRemnants: false,
  });
  if (usableBounds.w > 0 && usableBounds.h > 0) return null;

  const limitMm = Math.min(sheet.lengthMm, sheet.widthMm) / 2;
  return `Edge trim must be less than ${formatLength(limitMm, unit)}, half of the sheet's shorter side.`;
}
