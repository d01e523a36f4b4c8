import { describe, expect, it } from "vitest";
import {
  createPart,
  createProjectInputs,
  createSheet,
} from "../test/factories";
import { createFrontSet } from "../test/grainSetFactories";
import { checkProject } from "./checkProject";
import { findTrimError } from "./findTrimError";
import { findTrimFix } from "./findTrimFix";

const GLASS = { kerfMm: 0, trimMm: 0, minBreakOffMm: 20 };

function listProblems(overrides) {
  return checkProject(createProjectInputs(overrides)).groups.flatMap(
    ({ partProblems }) => [...partProblems.values()],
  );
}

describe("the check of a set", () => {
  it.each([
    [
      "is longer than the sheet",
      { lengthMm: 2000 },
      "setDoesNotFit",
      "Together these parts take 2588 × 596 mm.",
    ],
    [
      "has uneven quantities",
      { qty: 2 },
      "invalidSet",
      "no longer make whole sets",
    ],
    ["mixes materials", { material: "Oak" }, "invalidSet", "the same material"],
  ])("reports one that %s", (_description, firstPart, kind, expectedText) => {
    const sheets = [createSheet(), createSheet({ material: "Oak" })];

    expect(listProblems({ sheets, parts: createFrontSet(firstPart) })).toEqual([
      { kind, message: expect.stringContaining(expectedText) },
    ]);
  });

  it("accepts the rest of a set after a member is deleted", () => {
    expect(listProblems({ parts: createFrontSet().slice(1) })).toEqual([]);
  });
});

describe("the check of a break-off width", () => {
  it.each([
    [{ widthMm: 15 }, "narrower than the 20 mm break-off width"],
    [{ lengthMm: 2434 }, "The strip left beside it is under the 20 mm"],
  ])("reports a part of %o", (part, expectedText) => {
    expect(
      listProblems({ sheets: [createSheet(GLASS)], parts: [createPart(part)] }),
    ).toEqual([
      { kind: "thinStrip", message: expect.stringContaining(expectedText) },
    ]);
  });

  it("refuses a thinner trim", () => {
    expect(findTrimError(createSheet({ ...GLASS, trimMm: 10 }), "mm")).toMatch(
      /must be 0 or at least 20 mm/,
    );
  });
});

describe("findTrimFix", () => {
  it.each([
    [2440, 400, { top: 10, bottom: 10, left: 0, right: 0 }],
    [2000, 1220, { top: 0, bottom: 0, left: 10, right: 10 }],
    [2440, 1220, { top: 0, bottom: 0, left: 0, right: 0 }],
    [2441, 400, undefined],
  ])(
    "gives a %d × %d mm part the trims %o",
    (lengthMm, widthMm, expectedTrims) => {
      expect(
        findTrimFix(createPart({ lengthMm, widthMm }), createSheet())
          ?.edgeTrimsMm,
      ).toEqual(expectedTrims);
    },
  );
});
