import { describe, expect, it } from "vitest";
import { getShapeByName } from "../shapes/test/factories";
import {
  createPart,
  createProject,
  createProjectInputs,
  createSheet,
} from "../test/factories";
import { convertToMm } from "../units/lengthUnit";
import { checkProject } from "./checkProject";

const LONG_REMNANT = {
  id: "remnant",
  material: "Birch",
  thicknessMm: 18,
  lengthMm: 2800,
  widthMm: 1200,
  grain: "none",
} as const;
const UNSPECIFIED_MATERIAL = { material: "", thicknessMm: null };

describe("hasIneffectiveGrainLock", () => {
  it.each([
    [true, "none", { grainLocked: true }],
    [false, "length", { grainLocked: true }],
    [false, "none", { grainLocked: false }],
    [false, "none", { grainLocked: true, rotationAllowed: false }],
  ] as const)(
    "is %s for grain %s and the part %o",
    (expected, grain, partValues) => {
      const { groups } = checkProject(
        createProjectInputs({
          sheets: [createSheet({ grain })],
          parts: [createPart(partValues)],
        }),
      );

      expect(groups[0].hasIneffectiveGrainLock).toBe(expected);
    },
  );
});

describe("blocker", () => {
  it("is null for a project that can be calculated", () => {
    expect(checkProject(createProjectInputs()).blocker).toBeNull();
  });

  it.each([
    ["noSheets", { sheets: [] }],
    ["noParts", { parts: [] }],
    ["invalidTrim", { sheets: [createSheet({ trimMm: 610 })] }],
    ["unmatchedMaterial", { parts: [createPart({ thicknessMm: 6 })] }],
    [
      "ambiguousMaterial",
      {
        sheets: [createSheet(), createSheet({ thicknessMm: 6 })],
        parts: [createPart({ thicknessMm: null })],
      },
    ],
    ["doesNotFit", { parts: [createPart({ lengthMm: 2420.001 })] }],
  ])("is %s", (kind, overrides) => {
    expect(checkProject(createProjectInputs(overrides)).blocker?.kind).toBe(
      kind,
    );
  });

  it("is invalidShape for a circle whose width differs from its length", () => {
    const shapeId = getShapeByName("Circle").id;
    const parts = [createPart({ shapeId, lengthMm: 600, widthMm: 400 })];

    expect(checkProject(createProjectInputs({ parts })).blocker?.kind).toBe(
      "invalidShape",
    );
  });

  it.each([
    [2, null],
    [3, { kind: "tooManyInstances", count: 20_001 }],
  ])(
    "limits a calculation to 20,000 instances (19,998 + %i)",
    (qty, expected) => {
      const parts = [
        createPart({ qty: 9999 }),
        createPart({ qty: 9999 }),
        createPart({ qty }),
      ];

      expect(checkProject(createProjectInputs({ parts })).blocker).toEqual(
        expected,
      );
    },
  );

  it("counts the rows that share the first problem", () => {
    const parts = [
      createPart({ lengthMm: 3000 }),
      createPart({ widthMm: 3000 }),
      createPart({ material: "Oak" }),
    ];

    expect(checkProject(createProjectInputs({ parts })).blocker).toEqual({
      kind: "doesNotFit",
      count: 2,
    });
  });
});

describe("fit", () => {
  it("accepts an exact fit in inch fractions", () => {
    const sheets = [
      createSheet({
        lengthMm: convertToMm(96, "in"),
        trimMm: convertToMm(7 / 64, "in"),
      }),
    ];
    const parts = [createPart({ lengthMm: convertToMm(96 - 7 / 32, "in") })];

    expect(
      checkProject(createProjectInputs({ sheets, parts })).blocker,
    ).toBeNull();
  });

  it("accepts a part that fits only one of its material's sheets", () => {
    const sheets = [createSheet(), createSheet({ lengthMm: 3050 })];
    const parts = [createPart({ lengthMm: 3000 })];

    expect(
      checkProject(createProjectInputs({ sheets, parts })).blocker,
    ).toBeNull();
  });

  it("ignores a larger sheet of another material", () => {
    const sheets = [
      createSheet(),
      createSheet({ material: "Oak", lengthMm: 3050 }),
    ];
    const parts = [createPart({ lengthMm: 3000 })];

    expect(
      checkProject(createProjectInputs({ sheets, parts })).blocker?.kind,
    ).toBe("doesNotFit");
  });

  it.each([
    [true, undefined],
    [false, "doesNotFit"],
  ])(
    "counts a remnant only when useRemnants is on (%s)",
    (useRemnants, expectedKind) => {
      const inputs = createProjectInputs({
        project: createProject({ useRemnants }),
        parts: [createPart({ lengthMm: 2800, qty: 1 })],
      });

      expect(checkProject(inputs, [LONG_REMNANT]).blocker?.kind).toBe(
        expectedKind,
      );
    },
  );
});

describe("groups", () => {
  it("puts a part without a material in the group of the only material", () => {
    const parts = [
      createPart({ ...UNSPECIFIED_MATERIAL, qty: 1 }),
      createPart({ material: "BIRCH", qty: 2 }),
    ];

    expect(checkProject(createProjectInputs({ parts })).groups).toMatchObject([
      { material: { material: "Birch", thicknessMm: 18 }, instanceCount: 3 },
    ]);
  });

  it("flags no part while the project has no sheets", () => {
    const [group] = checkProject(createProjectInputs({ sheets: [] })).groups;

    expect(group.partProblems.size).toBe(0);
  });
});

describe("missingSheetCount", () => {
  function createHalfSheetInputs(sheetQty: number | null, partQty: number) {
    return createProjectInputs({
      sheets: [createSheet({ qty: sheetQty })],
      parts: [createPart({ lengthMm: 1210, widthMm: 1200, qty: partQty })],
    });
  }

  it.each([
    [2, 4, 0],
    [2, 5, 1],
    [2, 9, 3],
    [null, 9999, 0],
  ])(
    "with %s sheets and %i half-sheet parts is %i",
    (sheetQty, partQty, expected) => {
      expect(
        checkProject(createHalfSheetInputs(sheetQty, partQty)).groups[0]
          .missingSheetCount,
      ).toBe(expected);
    },
  );

  it("includes the area of remnants", () => {
    expect(
      checkProject(createHalfSheetInputs(2, 5), [LONG_REMNANT]).groups[0]
        .missingSheetCount,
    ).toBe(0);
  });

  it("does not block a calculation", () => {
    expect(checkProject(createHalfSheetInputs(2, 9)).blocker).toBeNull();
  });
});
