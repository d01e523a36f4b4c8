import { describe, expect, it } from "vitest";
import type { LengthUnit } from "../units/lengthUnit";
import {
  createShapeFormSchema,
  type DraftGeometry,
  getShapeFormValues,
} from "./shapeForm";
import { createGeometry, getShapeByName } from "./test/factories";

const EMPTY_DRAFT: DraftGeometry = {
  shapeId: 1,
  shapeParams: {},
  lengthMm: null,
  widthMm: null,
};

function parseForm(
  shapeName: string,
  typedValues: object,
  unit: LengthUnit = "mm",
  draft = EMPTY_DRAFT,
) {
  const shape = getShapeByName(shapeName);
  return createShapeFormSchema(shape, unit, draft).safeParse({
    ...getShapeFormValues(shape, unit, draft),
    ...typedValues,
  });
}

describe("the shape form", () => {
  it("converts inch fractions to mm", () => {
    const { data } = parseForm(
      "Rounded corners",
      { lengthMm: "24", widthMm: "12 3/8", radiusMm: "3/4" },
      "in",
    );

    expect(data).toEqual(
      createGeometry("Rounded corners", 609.6, 314.325, { radiusMm: 19.05 }),
    );
  });

  it.each([
    ["mm", "413", 105],
    ["in", "16 1/8", 101.6],
  ] as const)(
    "gives an empty parameter a round default in %s",
    (unit, sideText, radiusMm) => {
      const { data } = parseForm(
        "Rounded corners",
        { lengthMm: sideText, widthMm: sideText },
        unit,
      );

      expect(data?.shapeParams).toEqual({ radiusMm });
    },
  );

  it("centres a default apex exactly", () => {
    expect(
      parseForm("Triangle", { lengthMm: "605", widthMm: "400" }).data
        ?.shapeParams,
    ).toEqual({ apexMm: 302.5 });
  });

  it("derives the width of a half circle from its diameter", () => {
    expect(
      parseForm("Half circle", { lengthMm: "500", widthMm: "90" }).data
        ?.widthMm,
    ).toBe(250);
  });

  it("asks for a missing size by the name of its field", () => {
    expect(parseForm("Circle", {}).error?.issues).toMatchObject([
      { path: ["lengthMm"], message: "Enter the diameter." },
    ]);
  });

  it("rejects a parameter that is not a length", () => {
    const { error } = parseForm("Leaf", {
      lengthMm: "600",
      widthMm: "400",
      radiusMm: "1..2",
    });

    expect(error?.issues).toMatchObject([{ path: ["radiusMm"] }]);
  });

  it("keeps unedited values exact in another unit", () => {
    const draft = createGeometry("L shape", 860, 860, {
      legAMm: 540,
      legBMm: 480,
    });

    expect(parseForm("L shape", {}, "in", draft).data).toEqual(draft);
  });

  it("drops the parameters of the previous shape", () => {
    const draft = createGeometry("Leaf", 600, 400, { radiusMm: 300 });

    expect(parseForm("Wedge", {}, "mm", draft).data?.shapeParams).toEqual({});
  });
});
