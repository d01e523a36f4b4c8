import type { PaperSize } from "@sheetwright/core/documents/paperSize";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { getLocales } from "expo-localization";

const DEFAULT_CURRENCY = "USD";
const LETTER_PAPER_REGIONS = ["US", "CA", "MX", "CL", "CO", "PH"];

export function getDeviceCurrency(): string {
  return getLocales()[0].currencyCode ?? DEFAULT_CURRENCY;
}

export function getDeviceLengthUnit(): LengthUnit {
  return getLocales()[0].measurementSystem === "us" ? "in" : "mm";
}

export function getDevicePaperSize(): PaperSize {
  return LETTER_PAPER_REGIONS.includes(getLocales()[0].regionCode ?? "")
    ? "letter"
    : "a4";
}
