import { describe, expect, it } from "vitest";
import { sumBy } from "../collections";
import { CUT_TYPES } from "../model/job";
import { exportPatterns } from "../plan/exportPatterns";
import { importPatterns } from "../plan/importPatterns";
import { FOUR_STAGES, PINWHEEL, THREE_STAGES } from "../test/arrangements";
import { createPlacedJob } from "../test/factories";
import { createCabinetJob, createSearchContext } from "../test/searchFactories";
import { validateLayout } from "../validation/validateLayout";
import { findBestFit, getWastePenalty } from "./bestFit";
import { convertToNested, convertToTree } from "./convertPacking";
import { createPacking } from "./createPacking";

/** Returns the states of one sheet under random removals and insertions. */
function samplePackings({ problem, random }) {
  const treePacking = createPacking(problem.stockTypes[0], problem.cutType);
  const draft =
    problem.cutType === "nested"
      ? convertToNested(treePacking).createDraft()
      : treePacking;
  return Array.from({ length: 200 }, () => {
    draft.removeRandomParts(random, []);
    for (let count = 0; count < 6; count++) {
      const insertion = findBestFit(
        [draft],
        random.sampleItem(problem.partTypes),
        getWastePenalty,
        random,
      );
      if (insertion) draft.insertPart(insertion.slot, insertion.footprint);
    }
    return draft.createDraft();
  });
}

describe.each(CUT_TYPES)("a %s packing under random edits", (cutType) => {
  const job = createCabinetJob({ cutType });

  it("stays a valid sheet", () => {
    const context = createSearchContext(
      createCabinetJob({
        cutType,
        parts: job.parts.map((part) => ({ ...part, qty: 2500 })),
      }),
    );
    const patterns = exportPatterns(context.problem, samplePackings(context));
    expect(
      validateLayout(job, { patterns, unplacedParts: [] }).filter(
        ({ kind }) => kind !== "partCount",
      ),
    ).toEqual([]);
  });

  it("keeps partArea equal to the area of its parts", () => {
    for (const packing of samplePackings(createSearchContext(job))) {
      expect(packing.partArea).toBe(
        sumBy(packing.listParts(), ({ area }) => area),
      );
    }
  });
});

describe("convertToTree", () => {
  it.each([
    ["three stages", "multistage", true, THREE_STAGES],
    ["four stages", "multistage", false, FOUR_STAGES],
    ["four stages", "guillotine", true, FOUR_STAGES],
    ["a pinwheel", "guillotine", false, PINWHEEL],
  ])(
    "for %s and cut type %s finds a tree: %s",
    (_description, cutType, expected, rectangles) => {
      const { job, patterns } = createPlacedJob(rectangles);
      const [packing] = importPatterns(
        createSearchContext(job).problem,
        patterns,
      ).values();
      expect(convertToTree(packing, cutType) !== null).toBe(expected);
    },
  );
});
