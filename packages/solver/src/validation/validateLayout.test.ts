import { describe, expect, it } from "vitest";
import { FOUR_STAGES, PINWHEEL, THREE_STAGES } from "../test/arrangements";
import {
  createJob,
  createJobPart,
  createJobRemnant,
  createJobSheet,
  createPattern,
  createPlacement,
} from "../test/factories";
import { validateRectangles } from "../test/placedJobSteps";
import { validateLayout } from "./validateLayout";

function validateOnePart({ part, sheet, pattern, unplacedParts = [] }) {
  const job = createJob({
    sheets: [createJobSheet(sheet)],
    remnants: [createJobRemnant()],
    parts: [createJobPart({ qty: 1, ...part })],
  });
  return validateLayout(job, {
    patterns: [createPattern(pattern)],
    unplacedParts,
  });
}

describe("validateLayout positions", () => {
  it("accepts inch parts that fill a sheet exactly", () => {
    const strips = Array.from({ length: 7 }, (_, index) => [
      0,
      index * 6.875 * 25.4,
      96 * 25.4,
      6.75 * 25.4,
    ]);
    expect(
      validateRectangles(strips, {
        lengthMm: 2438.4,
        widthMm: 1219.2,
        kerfMm: 3.175,
      }),
    ).toEqual([]);
  });

  it.each([
    ["outOfBounds", -1, 10],
    ["outOfBounds", 10, 901],
    ["trim", 9.999, 10],
    ["trim", 10, 890.001],
  ])("reports %s for a part at x = %d, y = %d", (kind, x, y) => {
    expect(
      validateRectangles([[x, y, 100, 100]], { kerfMm: 4, trimMm: 10 }),
    ).toEqual([{ kind, patternIndex: 0, placementIndices: [0] }]);
  });

  it.each([
    [99, ["overlap"]],
    [100, ["kerfGap"]],
    [103.999, ["kerfGap"]],
    [104, []],
  ])(
    "with a 100 mm part at x = 0 and another at x = %d reports %j",
    (x, expectedKinds) => {
      const violations = validateRectangles(
        [
          [0, 0, 100, 100],
          [x, 0, 100, 100],
        ],
        { kerfMm: 4 },
      );
      expect(violations.map(({ kind }) => kind)).toEqual(expectedKinds);
    },
  );

  it("names every part that a moved part overlaps", () => {
    const violations = validateRectangles([
      [0, 0, 100, 100],
      [100, 0, 100, 100],
      [50, 50, 100, 100],
    ]);
    expect(violations).toMatchObject([
      { placementIndices: [0, 2] },
      { placementIndices: [1, 2] },
    ]);
  });

  it("names the pattern of a violation", () => {
    const patterns = [
      createPattern({ count: 3 }),
      createPattern({ placements: [createPlacement({ x: 0 })] }),
    ];
    expect(
      validateLayout(createJob(), { patterns, unplacedParts: [] }),
    ).toMatchObject([{ patternIndex: 1 }]);
  });
});

describe("validateLayout cut types", () => {
  it.each([
    ["multistage", THREE_STAGES],
    ["guillotine", FOUR_STAGES],
    ["nested", PINWHEEL],
  ])("accepts a %s layout", (cutType, rectangles) => {
    expect(validateRectangles(rectangles, { cutType })).toEqual([]);
  });

  it.each(["guillotine", "multistage"])(
    "names only the parts that no %s cut separates",
    (cutType) => {
      const violations = validateRectangles(
        [[1000, 0, 500, 1000], ...PINWHEEL],
        { cutType, lengthMm: 1500 },
      );
      expect(violations).toEqual([
        {
          kind: "notGuillotine",
          patternIndex: 0,
          placementIndices: [1, 2, 3, 4],
        },
      ]);
    },
  );

  it("names the part that needs a fourth stage", () => {
    expect(validateRectangles(FOUR_STAGES, { cutType: "multistage" })).toEqual([
      { kind: "stageLimit", patternIndex: 0, placementIndices: [3] },
    ]);
  });
});

describe("validateLayout parts and stock", () => {
  const rotatedPattern = { placements: [createPlacement({ rotated: true })] };

  it.each([
    ["rotation", { part: { rotationAllowed: false }, pattern: rotatedPattern }],
    [
      "grain",
      {
        part: { grainLocked: true },
        sheet: { grain: "length" },
        pattern: rotatedPattern,
      },
    ],
    ["material", { part: { thicknessMm: 6 } }],
    ["unknownStock", { pattern: { stockSheetId: "s2" } }],
    [
      "emptySheet",
      {
        pattern: { placements: [] },
        unplacedParts: [{ partId: "p1", qty: 1 }],
      },
    ],
  ])("reports %s", (kind, overrides) => {
    expect(validateOnePart(overrides)).toMatchObject([
      { kind, patternIndex: 0 },
    ]);
  });

  it("lets a grain-locked part rotate on a sheet without grain", () => {
    expect(
      validateOnePart({ part: { grainLocked: true }, pattern: rotatedPattern }),
    ).toEqual([]);
  });

  it("matches a part without a material to the only one", () => {
    expect(
      validateOnePart({ part: { material: "", thicknessMm: null } }),
    ).toEqual([]);
  });

  it("reports a placement of an unknown part", () => {
    expect(validateOnePart({ part: { id: "p2" } })).toContainEqual({
      kind: "unknownPart",
      patternIndex: 0,
      placementIndices: [0],
    });
  });

  it.each([1, 3])("reports %d instances of a part with qty 2", (count) => {
    expect(validateOnePart({ part: { qty: 2 }, pattern: { count } })).toEqual([
      { kind: "partCount", partId: "p1", expectedCount: 2, actualCount: count },
    ]);
  });

  it("counts unplaced instances toward a part's qty", () => {
    expect(
      validateOnePart({
        part: { qty: 3 },
        unplacedParts: [{ partId: "p1", qty: 2 }],
      }),
    ).toEqual([]);
  });

  it.each([
    { stockSheetId: "s1", remnantId: null },
    { stockSheetId: null, remnantId: "r1" },
  ])("reports more uses than are available of %j", (reference) => {
    const violations = validateOnePart({
      part: { qty: 2 },
      sheet: { qty: 1 },
      pattern: { ...reference, count: 2 },
    });
    expect(violations).toEqual([
      { kind: "stockCount", ...reference, availableCount: 1, usedCount: 2 },
    ]);
  });
});
