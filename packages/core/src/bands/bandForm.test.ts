import { describe, expect, it } from "vitest";
import { createBandFormSchema } from "./bandForm";
import { formatBand } from "./formatBand";

function parseForm(values, unit = "mm") {
  return createBandFormSchema({}, unit).safeParse({
    name: "Oak",
    thicknessMm: "2",
    overhangMm: "",
    pricePerM: "",
    ...values,
  });
}

describe("the band form", () => {
  it("needs only a name and a thickness", () => {
    expect(parseForm({}).data).toEqual({
      name: "Oak",
      thicknessMm: 2,
      overhangMm: 0,
      pricePerM: null,
    });
  });

  it.each([
    [{ name: " " }, "mm", "Enter a name."],
    [{ thicknessMm: "" }, "mm", "Thickness must be between 0 and 50 mm."],
    [{ thicknessMm: "3" }, "in", 'Thickness must be between 0 and 1 15/16".'],
  ])("refuses %j in %s", (values, unit, message) => {
    expect(parseForm(values, unit).error.issues[0].message).toBe(message);
  });
});

describe("formatBand", () => {
  it.each([
    [2, "cm", "Oak · 2 mm"],
    [2, "in", "Oak · 2 mm"],
    [6.35, "in", 'Oak · 1/4"'],
    [0, "mm", "Oak"],
  ])("shows %d mm in a %s project as %j", (thicknessMm, unit, expected) => {
    expect(formatBand({ name: "Oak", thicknessMm }, unit)).toBe(expected);
  });
});
