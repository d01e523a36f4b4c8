// `toLocaleString` constructs a formatter on every call, which on Hermes is a call into the platform.
const INTEGER_FORMAT = new Intl.NumberFormat("en");
const currencyFormats = new Map<string, Intl.NumberFormat>();

/** Returns the shared formatter of the ISO 4217 `currency` for the device's locale. */
export function getCurrencyFormat(currency: string): Intl.NumberFormat {
  const format =
    currencyFormats.get(currency) ??
    new Intl.NumberFormat(undefined, { style: "currency", currency });
  currencyFormats.set(currency, format);
  return format;
}

/** Formats an integer with thousands separators. */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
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
  return getCurrencyFormat(currency).format(amount);
}
