import type { LengthUnit } from "../units/lengthUnit";

/** What a keypad field holds: a length in that unit, a count, or a price or percentage. */
export type NumberFormat = LengthUnit | "integer" | "decimal";

export const FRACTION_KEYS = [
  "1/8",
  "1/4",
  "3/8",
  "1/2",
  "5/8",
  "3/4",
  "7/8",
] as const;

type DigitKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | "00";
type InchKey =
  (typeof FRACTION_KEYS)[number] | "/" | "/16" | "/32" | "/64" | "space";
export type KeypadKey = DigitKey | InchKey | "." | "backspace";

const MAX_TEXT_LENGTH = 12;
const DIGITS_PATTERN = /^\d+$/;
/** Captures the text up to the end of a numerator: `12 5` in `12 5/8`. */
const NUMERATOR_PATTERN = /^((?:\d+ )?\d+)(?:\/\d*)?$/;
/** Matches the whole inches: `12` in `12 5/8` and `12.5`, nothing in `5/8`. */
const WHOLE_NUMBER_PATTERN = /^\d+(?![\d/])/;

export function isKeyEnabled(key: KeypadKey, format: NumberFormat): boolean {
  if (key === "backspace" || DIGITS_PATTERN.test(key)) return true;
  return key === "." ? format !== "integer" : format === "in";
}

function appendSeparator(text: string, separator: string): string {
  return DIGITS_PATTERN.test(text) ? text + separator : text;
}

function setDenominator(text: string, denominatorKey: string): string {
  const match = NUMERATOR_PATTERN.exec(text);
  return match ? match[1] + denominatorKey : text;
}

function setFraction(text: string, fraction: string): string {
  const match = WHOLE_NUMBER_PATTERN.exec(text);
  return match ? `${match[0]} ${fraction}` : fraction;
}

/** Returns `text` after a press of `key`. A key that cannot follow `text` changes nothing. */
export function applyKey(text: string, key: KeypadKey): string {
  if (key === "backspace") return text.slice(0, -1);
  if (key === "space") return appendSeparator(text, " ");
  if (key === ".") return appendSeparator(text || "0", ".");
  if (key.startsWith("/")) return setDenominator(text, key);
  if (key.includes("/")) return setFraction(text, key);
  return text.length < MAX_TEXT_LENGTH ? text + key : text;
}
