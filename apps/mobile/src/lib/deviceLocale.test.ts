import { getLocales } from "expo-localization";
import { getDeviceCurrency, getDeviceLengthUnit } from "./deviceLocale";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

describe("device locale", () => {
  it.each([
    [{ regionCode: "DE", currencyCode: "CHF" }, "CHF"],
    [{ regionCode: "DE", currencyCode: null }, "EUR"],
    [{ regionCode: null, currencyCode: null }, "USD"],
  ])("gives %j the currency %s", (locale, expected) => {
    getLocales.mockReturnValue([locale]);
    expect(getDeviceCurrency()).toBe(expected);
  });

  it.each([
    [{ regionCode: "US", measurementSystem: "metric" }, "mm"],
    [{ regionCode: "US", measurementSystem: null }, "in"],
    [{ regionCode: "GB", measurementSystem: null }, "mm"],
  ])("gives %j the unit %s", (locale, expected) => {
    getLocales.mockReturnValue([locale]);
    expect(getDeviceLengthUnit()).toBe(expected);
  });
});
