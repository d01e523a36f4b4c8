import { describe, expect, it } from "vitest";
import { CUT_TYPES } from "../model/job";
import { planRectangles, validateRectangles } from "../test/placedJobSteps";

/** Two full-height columns whose joints are at different heights. */
const STAGGERED_COLUMNS = [
  [0, 0, 400, 300],
  [0, 300, 400, 700],
  [400, 0, 400, 600],
  [400, 600, 400, 400],
];

function listViolationKinds(rectangles, overrides) {
  return validateRectangles(rectangles, overrides).map(({ kind }) => kind);
}

describe("firstCut", () => {
  it.each([
    [{ firstCut: "any" }, []],
    [{ firstCut: "across" }, []],
    [{ firstCut: "along" }, ["firstCut"]],
    [{ firstCut: "along", cutType: "nested" }, []],
  ])("with %o reports %o for columns", (overrides, expectedKinds) => {
    expect(listViolationKinds(STAGGERED_COLUMNS, overrides)).toEqual(
      expectedKinds,
    );
  });

  it("does not apply to a sheet that one part spans", () => {
    expect(
      listViolationKinds([[0, 0, 400, 1000]], { firstCut: "along" }),
    ).toEqual([]);
  });

  it.each([
    [{ firstCut: "along" }, { y1: 300, y2: 300 }],
    [{ firstCut: "across" }, { x1: 400, x2: 400 }],
    [
      { firstCut: "along", grain: "width" },
      { x1: 400, x2: 400 },
    ],
  ])("with %o starts with the cut %o", (overrides, expectedCut) => {
    const { cuts } = planRectangles([[0, 0, 400, 300]], {
      lengthMm: 2000,
      ...overrides,
    });

    expect(cuts[0]).toMatchObject(expectedCut);
  });
});

describe.each(CUT_TYPES)(
  "a 20 mm break-off width in a %s layout",
  (cutType) => {
    const settings = { cutType, minBreakOffMm: 20 };

    it.each([
      ["at the sheet's edge", [[0, 0, 994, 400]], {}],
      [
        "between two parts",
        [
          [0, 0, 400, 400],
          [419, 0, 400, 400],
        ],
        {},
      ],
      ["as a part", [[0, 0, 400, 15]], {}],
      ["as the trim", [[10, 10, 400, 400]], { trimMm: 10 }],
      ["after the kerf", [[0, 0, 978, 400]], { kerfMm: 3 }],
    ])("rejects a thinner strip %s", (_description, rectangles, overrides) => {
      expect(
        listViolationKinds(rectangles, { ...settings, ...overrides }),
      ).toEqual(["thinStrip"]);
    });

    it("finds a thin gap along an edge that a third part touches", () => {
      const rectangles = [
        [0, 0, 400, 900],
        [400, 0, 400, 300],
        [410, 500, 400, 300],
      ];

      expect(validateRectangles(rectangles, settings)).toMatchObject([
        { kind: "thinStrip", placementIndices: [0, 2] },
      ]);
    });

    it.each([0, 20])("accepts a remainder of %d mm", (remainderMm) => {
      expect(
        listViolationKinds([[0, 0, 1000 - remainderMm, 400]], settings),
      ).toEqual([]);
    });
  },
);

describe("two parts whose widths differ by less than the break-off width", () => {
  const parts = [
    [0, 0, 500, 400],
    [500, 0, 500, 395],
  ];

  it("block the rip when the next part follows directly", () => {
    expect(
      listViolationKinds([...parts, [0, 400, 500, 600]], {
        minBreakOffMm: 20,
        firstCut: "along",
      }),
    ).toEqual(["firstCut"]);
  });

  it("are ripped as a wider strip, so that both can be trimmed", () => {
    const { offcuts } = planRectangles(parts, {
      minBreakOffMm: 20,
      firstCut: "along",
    });

    expect(offcuts.map(({ h }) => h)).toEqual([20, 25, 580]);
  });
});
