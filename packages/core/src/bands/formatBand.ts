import type { Band, BandValues } from "../records/band";
import { PROJECT_BAND_ID } from "../records/part";
import { formatLength } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";

/** Band is usually sold in millimetres, so only an exact inch size is shown in inches. */
export function getBandUnit(thicknessMm: number, unit: LengthUnit): LengthUnit {
  return unit === "in" && !formatLength(thicknessMm, unit).startsWith("≈")
    ? "in"
    : "mm";
}

export function formatBandThickness(
  thicknessMm: number,
  unit: LengthUnit,
): string {
  return formatLength(thicknessMm, getBandUnit(thicknessMm, unit));
}

/** Formats a band with its thickness, if it has one: `Oak ABS · 2 mm`. */
export function formatBand(
  { name, thicknessMm }: Pick<BandValues, "name" | "thicknessMm">,
  unit: LengthUnit,
): string {
  return thicknessMm === 0
    ? name
    : `${name} · ${formatBandThickness(thicknessMm, unit)}`;
}

/** Names the one band that all of `bandIds` are. Null is an edge without a band. */
export function describeBandIds(
  bandIds: readonly (string | null)[],
  bands: readonly Band[],
  unit: LengthUnit,
): string {
  if (new Set(bandIds).size > 1) return "Mixed";

  const [bandId = null] = bandIds;
  if (bandId === null) return "No band";
  if (bandId === PROJECT_BAND_ID) return "Plain band";
  const band = bands.find(({ id }) => id === bandId);
  return band ? formatBand(band, unit) : "Not synced yet";
}
