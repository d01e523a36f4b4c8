import { describe, expect, it } from "vitest";
import { createQuoteLine } from "../test/quoteFactories";
import { createLineFormSchema, getLineFormValues } from "./quoteForms";

function parseLineForm(currency, values) {
  return createLineFormSchema(currency).safeParse({
    ...getLineFormValues(createQuoteLine(), currency),
    ...values,
  });
}

describe("the line form", () => {
  it.each([
    ["USD", "19,99", 1_999],
    ["USD", "99999999.99", 9_999_999_999],
    ["JPY", "1500", 1_500],
    ["KWD", "1.005", 1_005],
    ["USD", "", null],
  ])(
    "reads the %s cost %j as %j minor units",
    (currency, unitCost, expected) => {
      expect(parseLineForm(currency, { unitCost }).data.unitCostMinor).toBe(
        expected,
      );
    },
  );

  it.each([
    ["USD", { label: " " }, "Enter a description."],
    ["USD", { qty: "" }, "Enter the quantity."],
    ["USD", { qty: "1.234" }, "Use at most 2 decimals."],
    ["USD", { unitCost: "-5" }, "Enter a number."],
    ["USD", { unitCost: "1.005" }, "Use at most 2 decimals."],
    ["JPY", { unitCost: "1.5" }, "Enter a whole amount."],
    [
      "USD",
      { qty: "99999999", unitCost: "99999999" },
      "That amount is too large for one line.",
    ],
  ])("refuses in %s the values %j", (currency, values, expectedMessage) => {
    expect(parseLineForm(currency, values).error.issues[0].message).toBe(
      expectedMessage,
    );
  });
});
