import {
  convertToMm,
  type LengthUnit,
  MM_PER_UNIT,
  roundToResolution,
} from "./lengthUnit";

const FINEST_DENOMINATOR = 64;
const LIMIT_DENOMINATOR = 32;
const DECIMAL_PLACES: Record<LengthUnit, number> = { mm: 3, cm: 4, in: 3 };
const UNIT_SUFFIXES: Record<LengthUnit, string> = {
  mm: " mm",
  cm: " cm",
  in: '"',
};

function formatInchFraction(sixtyFourthCount: number): string {
  const whole = Math.floor(sixtyFourthCount / FINEST_DENOMINATOR);
  let numerator = sixtyFourthCount % FINEST_DENOMINATOR;
  let denominator = FINEST_DENOMINATOR;
  if (numerator === 0) return String(whole);

  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  const fraction = `${numerator}/${denominator}`;
  return whole === 0 ? fraction : `${whole} ${fraction}`;
}

/**
 * Formats `lengthMm` without a unit. Inches appear as an exact fraction, else as an
 * exact decimal, else as the nearest 1/64 marked with "≈".
 */
export function formatLengthValue(lengthMm: number, unit: LengthUnit): string {
  const value = lengthMm / MM_PER_UNIT[unit];
  const decimal = Number(value.toFixed(DECIMAL_PLACES[unit]));
  if (unit !== "in") return String(decimal);

  const exactMm = roundToResolution(lengthMm);
  const sixtyFourthCount = Math.round(value * FINEST_DENOMINATOR);
  const fraction = formatInchFraction(sixtyFourthCount);
  if (convertToMm(sixtyFourthCount / FINEST_DENOMINATOR, "in") === exactMm)
    return fraction;
  return convertToMm(decimal, "in") === exactMm
    ? String(decimal)
    : `≈${fraction}`;
}

/** Formats `lengthMm` with its unit: `18 mm` or `12 3/8"`. */
export function formatLength(lengthMm: number, unit: LengthUnit): string {
  return formatLengthValue(lengthMm, unit) + UNIT_SUFFIXES[unit];
}

/** Formats an upper limit. Inches round down to a fraction, so the value shown is within the limit. */
export function formatLengthLimit(maxMm: number, unit: LengthUnit): string {
  const value = maxMm / MM_PER_UNIT[unit];
  if (unit !== "in") return value.toLocaleString("en") + UNIT_SUFFIXES[unit];

  const inches = Math.floor(value * LIMIT_DENOMINATOR) / LIMIT_DENOMINATOR;
  return formatLength(convertToMm(inches, unit), unit);
}

/** Formats length × width without a unit. */
export function formatSizeValue(
  lengthMm: number,
  widthMm: number,
  unit: LengthUnit,
): string {
  return `${formatLengthValue(lengthMm, unit)} × ${formatLengthValue(widthMm, unit)}`;
}

/** Formats length × width with the unit once: `2440 × 1220 mm` or `72 × 12 3/8"`. */
export function formatSize(
  lengthMm: number,
  widthMm: number,
  unit: LengthUnit,
): string {
  return formatSizeValue(lengthMm, widthMm, unit) + UNIT_SUFFIXES[unit];
}
