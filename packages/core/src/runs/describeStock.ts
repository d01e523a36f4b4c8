import type { Stock } from "@sheetwright/solver/model/stock";
import { formatLength, formatLengthValue } from "../units/formatLength";
import { type LengthUnit, roundToResolution } from "../units/lengthUnit";

/** Returns the thickness, if there is one, and the kerf: `18 mm · kerf 3`. */
export function describeThicknessAndKerf(
  { thicknessMm, kerfMm }: Stock,
  unit: LengthUnit,
): string {
  return thicknessMm === null
    ? `Kerf ${formatLength(kerfMm, unit)}`
    : `${formatLength(thicknessMm, unit)} · kerf ${formatLengthValue(kerfMm, unit)}`;
}

/** Returns the legend entry of the trim, with its width when all edges share it; null without trim. */
export function describeTrim(
  { bounds, usableBounds }: Stock,
  unit: LengthUnit,
): string | null {
  const { x, y, w, h } = usableBounds;
  const trimsMm = [x, y, bounds.w - x - w, bounds.h - y - h].map((trimMm) =>
    roundToResolution(trimMm),
  );
  if (new Set(trimsMm).size > 1) return "Trim";
  return x === 0 ? null : `Trim ${formatLength(x, unit)}`;
}
