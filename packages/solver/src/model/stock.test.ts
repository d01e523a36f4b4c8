import { describe, expect, it } from "vitest";
import {
  createJob,
  createJobPart,
  createJobRemnant,
  createJobSheet,
} from "../test/factories";
import { canFitPart, canRotatePart, listStock } from "./stock";

function createStock(overrides) {
  return listStock(createJob({ sheets: [createJobSheet(overrides)] }))[0];
}

describe("listStock", () => {
  it("subtracts the trim from every edge", () => {
    expect(createStock({ trimMm: 10 }).usableBounds).toEqual({
      x: 10,
      y: 10,
      w: 2420,
      h: 1200,
    });
  });

  it("prefers edgeTrimsMm to trimMm", () => {
    const edgeTrimsMm = { top: 5, bottom: 15, left: 0, right: 0 };
    expect(createStock({ edgeTrimsMm }).usableBounds).toEqual({
      x: 0,
      y: 5,
      w: 2440,
      h: 1200,
    });
  });

  it("aligns the x axis with a grain that runs along the width", () => {
    expect(createStock({ grain: "width" }).bounds).toMatchObject({
      w: 1220,
      h: 2440,
    });
  });

  it("gives a remnant the largest kerf of its material", () => {
    const sheets = [
      createJobSheet({ kerfMm: 3 }),
      createJobSheet({ id: "s2", kerfMm: 5 }),
    ];
    const [remnant] = listStock(
      createJob({ sheets, remnants: [createJobRemnant()] }),
    );
    expect(remnant).toMatchObject({ remnantId: "r1", kerfMm: 5 });
  });

  it.each([
    [
      "of another thickness",
      { remnants: [createJobRemnant({ thicknessMm: 6 })] },
    ],
    [
      "when useRemnants is off",
      { remnants: [createJobRemnant()], useRemnants: false },
    ],
  ])("omits a remnant %s", (_description, overrides) => {
    expect(listStock(createJob(overrides))).toMatchObject([
      { stockSheetId: "s1" },
    ]);
  });
});

describe("canRotatePart", () => {
  it.each([
    [true, false, "length", true],
    [true, true, "none", true],
    [true, true, "length", false],
    [false, false, "none", false],
  ])(
    "with rotationAllowed %s, grainLocked %s and grain %s returns %s",
    (rotationAllowed, grainLocked, grain, expected) => {
      expect(
        canRotatePart({ rotationAllowed, grainLocked }, createStock({ grain })),
      ).toBe(expected);
    },
  );
});

describe("canFitPart", () => {
  it.each([
    [2420, 1200, false, true],
    [2420.001, 1200, true, false],
    [1200, 2420, true, true],
    [1200, 2420, false, false],
  ])(
    "for %d × %d mm with rotationAllowed %s returns %s",
    (lengthMm, widthMm, rotationAllowed, expected) => {
      expect(
        canFitPart(
          createJobPart({ lengthMm, widthMm, rotationAllowed }),
          createStock(),
        ),
      ).toBe(expected);
    },
  );
});
