import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { getLocales } from "expo-localization";

const DEFAULT_CURRENCY = "USD";

export function getDeviceCurrency(): string {
  return getLocales()[0].currencyCode ?? DEFAULT_CURRENCY;
}

export function getDeviceLengthUnit(): LengthUnit {
  return getLocales()[0].measurementSystem === "us" ? "in" : "mm";
}
