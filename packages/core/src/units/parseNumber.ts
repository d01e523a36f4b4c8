const MIN_DENOMINATOR = 2;
const MAX_DENOMINATOR = 64;

const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;

/** Parses an unsigned decimal whose separator is a point or a comma. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(",", "."))
    : null;
}

/**
 * Parses `3/8`, `12 3/8` or `12-3/8`. Returns null for other text and for an improper
 * fraction: `123/8` is nearly always `12 3/8` with the space missing.
 */
export function parseFraction(text: string): number | null {
  const match = FRACTION_PATTERN.exec(text.trim());
  if (!match) return null;

  const whole = Number(match[1] ?? 0);
  const numerator = Number(match[2]);
  const denominator = Number(match[3]);
  const isValid =
    denominator >= MIN_DENOMINATOR &&
    denominator <= MAX_DENOMINATOR &&
    numerator < denominator;
  return isValid ? whole + numerator / denominator : null;
}
