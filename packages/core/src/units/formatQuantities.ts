/** Formats an integer with thousands separators. */
export function formatInteger(value: number): string {
  return value.toLocaleString("en");
}

/** Formats `count` with the matching form of its noun: `1 sheet`, `1,200 parts`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats `amount`, given in major units of the ISO 4217 `currency`, for the device's locale. */
export function formatMoney(amount: number, currency: string): string {
  return amount.toLocaleString(undefined, { style: "currency", currency });
}
