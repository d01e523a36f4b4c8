import { data as isoCurrencies } from "currency-codes";
import { matchesQuery } from "../text/matchesQuery";

/** The other ISO 4217 codes that start with X are metals and accounting units. */
const SUPRANATIONAL_CODES = ["XAF", "XCD", "XOF", "XPF"];

interface Currency {
  code: string;
  name: string;
}

const CURRENCIES: Currency[] = isoCurrencies
  .filter(
    ({ code }) => !code.startsWith("X") || SUPRANATIONAL_CODES.includes(code),
  )
  .map(({ code, currency }) => ({ code, name: currency }));

const COMMON_CODES = ["AUD", "CAD", "EUR", "GBP", "USD"];

/** Without a `query`, returns the currency of `selectedCode` and the common ones. */
export function searchCurrencies(
  query: string,
  selectedCode: string,
): Currency[] {
  return CURRENCIES.filter(({ code, name }) =>
    query.trim()
      ? matchesQuery(`${code} ${name}`, query)
      : code === selectedCode || COMMON_CODES.includes(code),
  );
}

/** Formats a currency's code with its symbol, if it has one: `GBP £`, `CHF`. */
export function formatCurrency(code: string): string {
  const symbol = (0)
    .toLocaleString("en", { style: "currency", currency: code })
    .replace(/[A-Z\d.\s]/g, "");
  return `${code} ${symbol}`.trim();
}
