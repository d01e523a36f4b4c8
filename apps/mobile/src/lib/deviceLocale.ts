/* A browser reports a region, but neither a currency nor a measurement system. */
import type { PaperSize } from "@sheetwright/core/documents/paperSize";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import countryToCurrency from "country-to-currency";
import { getLocales } from "expo-localization";

const DEFAULT_CURRENCY = "USD";
const CURRENCIES_BY_REGION: Partial<Record<string, string>> = countryToCurrency;
const LETTER_PAPER_REGIONS = ["US", "CA", "MX", "CL", "CO", "PH"];

function getRegionCode(): string {
  return getLocales()[0].regionCode ?? "";
}

export function getDeviceCurrency(): string {
  return (
    getLocales()[0].currencyCode ??
    CURRENCIES_BY_REGION[getRegionCode()] ??
    DEFAULT_CURRENCY
  );
}

export function getDeviceLengthUnit(): LengthUnit {
  const { measurementSystem } = getLocales()[0];
  const usesInches = measurementSystem
    ? measurementSystem === "us"
    : getRegionCode() === "US";
  return usesInches ? "in" : "mm";
}

export function getDevicePaperSize(): PaperSize {
  return LETTER_PAPER_REGIONS.includes(getRegionCode()) ? "letter" : "a4";
}
