import { formatMoney, getCurrencyFormat } from "./formatQuantities";

/** A double holds this many significant decimal digits exactly. */
const DOUBLE_PRECISION = 15;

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

export function convertToMinorUnits(amount: number, currency: string): number {
  return roundHalfUp(amount * 10 ** getCurrencyDigitCount(currency));
}

export function convertToMajorUnits(
  amountMinor: number,
  currency: string,
): number {
  return amountMinor / 10 ** getCurrencyDigitCount(currency);
}

export function formatMinorUnits(
  amountMinor: number,
  currency: string,
): string {
  return formatMoney(convertToMajorUnits(amountMinor, currency), currency);
}
