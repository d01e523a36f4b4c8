import {
  convertToMm,
  type LengthUnit,
  MM_PER_UNIT,
  roundToResolution,
} from "./lengthUnit";
import { parseDecimal, parseFraction } from "./parseNumber";

const MAX_TEXT_LENGTH = 64;
export const INCHES_PER_FOOT = 12;

const MM_PER_SUFFIX = new Map([
  ...Object.entries(MM_PER_UNIT),
  ['"', MM_PER_UNIT.in],
  ["inch", MM_PER_UNIT.in],
  ["inches", MM_PER_UNIT.in],
  ["m", 1000],
  ["мм", MM_PER_UNIT.mm],
  ["см", MM_PER_UNIT.cm],
]);

const FEET_PATTERN =
  /^([^']+?) ?(?:'|ft\.?|feet|foot)[ -]*(.*?) ?(?:"|in\.?|inch|inches)?$/;
const SUFFIX_PATTERN = /^(.*?) ?([\p{L}"]+)\.?$/u;

/** Rewrites typographic quotes and fraction characters as ASCII: `11¼”` becomes `11 1/4"`. */
function normalizeLengthText(text: string): string {
  return text
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, " $&")
    .normalize("NFKC")
    .replaceAll("⁄", "/")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

function parseMagnitude(text: string): number | null {
  return parseDecimal(text) ?? parseFraction(text);
}

function parseFeetAndInches(
  feetText: string,
  inchesText: string,
): number | null {
  const feet = parseMagnitude(feetText);
  const inches = inchesText === "" ? 0 : parseMagnitude(inchesText);
  if (feet === null || inches === null) return null;
  return convertToMm(feet * INCHES_PER_FOOT + inches, "in");
}

/**
 * Returns the length in mm, or null when `text` is not a valid length.
 * `unit` applies unless `text` names its own. A comma is a decimal separator.
 */
export function parseLength(text: string, unit: LengthUnit): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;

  const decimal = parseDecimal(text);
  if (decimal !== null) return convertToMm(decimal, unit);

  const normalizedText = normalizeLengthText(text);
  const feetMatch = FEET_PATTERN.exec(normalizedText);
  if (feetMatch) return parseFeetAndInches(feetMatch[1], feetMatch[2]);

  const suffixMatch = SUFFIX_PATTERN.exec(normalizedText);
  const magnitude = parseMagnitude(suffixMatch?.[1] ?? normalizedText);
  const mmPerUnit = MM_PER_SUFFIX.get(suffixMatch?.[2] ?? unit);
  if (magnitude === null || mmPerUnit === undefined) return null;
  return roundToResolution(magnitude * mmPerUnit);
}
