import { formatMoney, getCurrencyFormat } from "./formatQuantities";

/** A double holds this many significant decimal digits exactly. */
const DOUBLE_PRECISION = 15;
const MAX_PRICE_DIGIT_COUNT = 6;

/** Returns the number of decimals of the ISO 4217 `currency`: 0 for JPY, 3 for KWD. */
export function getCurrencyDigitCount(currency: string): number {
  const { maximumFractionDigits = 2 } =
    getCurrencyFormat(currency).resolvedOptions();
  return maximumFractionDigits;
}

/** Rounds to an integer without the binary error that makes 1.005 × 100 equal 100.49999999999999. */
export function roundHalfUp(value: number): number {
  return Math.round(Number(value.toPrecision(DOUBLE_PRECISION)));
}

/** Rounds to the two decimals in which a quantity is shown and priced. A positive `qty` stays positive. */
export function roundQuantity(qty: number): number {
  return Math.max(Math.sign(qty), roundHalfUp(qty * 100)) / 100;
}

export function convertToMinorUnits(amount: number, currency: string): number {
  return roundHalfUp(amount * 10 ** getCurrencyDigitCount(currency));
}

export function convertToMajorUnits(
  amountMinor: number,
  currency: string,
): number {
  return amountMinor / 10 ** getCurrencyDigitCount(currency);
}

/** Rounds `amount` half up to the minor unit of the ISO 4217 `currency`. */
export function roundMoney(amount: number, currency: string): number {
  return convertToMajorUnits(convertToMinorUnits(amount, currency), currency);
}

/** Like `formatMoney`, but keeps the fraction of a minor unit that a price per metre can have. */
export function formatBandPrice(pricePerM: number, currency: string): string {
  return roundMoney(pricePerM, currency) === pricePerM
    ? formatMoney(pricePerM, currency)
    : pricePerM.toLocaleString(undefined, {
        style: "currency",
        currency,
        maximumFractionDigits: MAX_PRICE_DIGIT_COUNT,
      });
}

export function formatMinorUnits(
  amountMinor: number,
  currency: string,
): string {
  return formatMoney(convertToMajorUnits(amountMinor, currency), currency);
}
