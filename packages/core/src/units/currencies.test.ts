import { describe, expect, it } from "vitest";
import { formatCurrency, searchCurrencies } from "./currencies";

describe("searchCurrencies", () => {
  it.each([
    ["", ["AUD", "CAD", "EUR", "GBP", "NOK", "USD"]],
    ["swedish", ["SEK"]],
    ["xof", ["XOF"]],
    ["platinum", []],
  ])("answers %j with %j while NOK is selected", (query, expectedCodes) => {
    expect(searchCurrencies(query, "NOK").map(({ code }) => code)).toEqual(
      expectedCodes,
    );
  });
});

describe("formatCurrency", () => {
  it.each([
    ["GBP", "GBP £"],
    ["CAD", "CAD $"],
    ["CHF", "CHF"],
  ])("formats %s as %s", (code, expectedText) => {
    expect(formatCurrency(code)).toBe(expectedText);
  });
});
