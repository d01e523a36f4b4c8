import { describe, expect, it } from "vitest";
import { buildUpdateChange } from "../records/changes";
import { getPartCollection } from "../records/collections";
import { getShapeByName } from "../shapes/test/factories";
import { createPart } from "../test/factories";
import { LENGTH_UNITS, type LengthUnit } from "../units/lengthUnit";
import {
  createPartFormSchema,
  getPartFormValues,
  type PartFormValues,
  parseDraftGeometry,
} from "./partForm";

function parseForm(
  overrides: Partial<PartFormValues>,
  unit: LengthUnit = "mm",
) {
  const part = createPart();
  return createPartFormSchema(unit, part).safeParse({
    ...getPartFormValues(part, unit),
    ...overrides,
  });
}

describe("createPartFormSchema", () => {
  it("converts an inch fraction to mm", () => {
    expect(parseForm({ lengthMm: "12 3/8" }, "in").data?.lengthMm).toBe(
      314.325,
    );
  });

  it("reads an empty quantity as 1", () => {
    expect(parseForm({ qty: "" }).data?.qty).toBe(1);
  });

  it.each([
    [{ lengthMm: "" }, "Enter the length."],
    [{ widthMm: "0" }, "Width must be more than 0."],
    [{ lengthMm: "10001" }, "Length can be at most 10,000 mm."],
    [{ lengthMm: "6oo" }, "Enter a size such as 600 or 596.5."],
    [{ qty: "0" }, "Quantity must be between 1 and 9,999."],
    [{ qty: "10000" }, "Quantity must be between 1 and 9,999."],
    [{ qty: "1.5" }, "Quantity must be a whole number."],
  ])("rejects %j", (overrides, message) => {
    expect(parseForm(overrides).error?.issues).toMatchObject([
      { path: Object.keys(overrides), message },
    ]);
  });

  it("rejects a size that the shape cannot have", () => {
    const shapeId = getShapeByName("Circle").id;

    expect(
      parseForm({ shapeId, lengthMm: "600", widthMm: "400" }).error?.issues,
    ).toMatchObject([{ path: ["widthMm"] }]);
  });

  it.each(LENGTH_UNITS)("changes only the edited field in %s", (unit) => {
    const part = createPart({ lengthMm: 305.196875, widthMm: 400 });
    const draft = createPartFormSchema(unit, part).parse({
      ...getPartFormValues(part, unit),
      qty: "7",
    });

    expect(
      buildUpdateChange(getPartCollection("project"), part, draft)
        .changedValues,
    ).toEqual({ qty: 7 });
  });
});

describe("parseDraftGeometry", () => {
  it("gives null for a size that is not valid yet", () => {
    const values = {
      ...getPartFormValues(createPart(), "in"),
      lengthMm: "10",
      widthMm: "12 3/",
    };

    expect(parseDraftGeometry(values, "in")).toMatchObject({
      lengthMm: 254,
      widthMm: null,
    });
  });
});
