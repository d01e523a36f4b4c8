import { describe, expect, it } from "vitest";
import { sumBy } from "./collections";
import { buildCutPlan } from "./cutPlan/buildCutPlan";
import { CUT_TYPES } from "./model/job";
import { getMaterialKey } from "./model/materialKey";
import { canFitPart, findStock, listStock } from "./model/stock";
import { jobArbitrary } from "./test/arbitraries";
import { createRandomJobAssertion } from "./test/createRandomJobAssertion";
import { findMissingPieces } from "./test/replayCuts";
import { validateLayout } from "./validation/validateLayout";

const SOLVER_OPTIONS = { seed: 1, timeLimitMs: 20_000, iterationLimit: 5_000 };
const RANDOM_JOB_COUNT = 60;

function canHoldPart(stock, part) {
  return stock.materialKey === getMaterialKey(part) && canFitPart(part, stock);
}

function listAvailableStock(job, patterns) {
  const stockList = listStock(job);
  return stockList.filter((stock) => {
    const usedCount = sumBy(patterns, (pattern) =>
      findStock(stockList, pattern) === stock ? pattern.count : 0,
    );
    return usedCount < (stock.qty ?? Infinity);
  });
}

describe.each(CUT_TYPES)("the solution of a random %s job", (cutType) => {
  const assertForRandomJobs = createRandomJobAssertion(
    jobArbitrary.map((job) => ({ ...job, cutType })),
    SOLVER_OPTIONS,
    RANDOM_JOB_COUNT,
  );

  it("is a valid layout", () => {
    assertForRandomJobs((job, solution) => {
      expect(validateLayout(job, solution)).toEqual([]);
    });
  });

  it("has cuts that free every part at its exact size", () => {
    assertForRandomJobs((job, { patterns }) => {
      expect(
        buildCutPlan(job, patterns).flatMap((layout) =>
          findMissingPieces(job, layout),
        ),
      ).toEqual([]);
    });
  });

  it("starts with a remnant whenever one fits a part", () => {
    assertForRandomJobs((job, { patterns }) => {
      const hasFittingRemnant = listStock(job).some(
        (stock) =>
          stock.remnantId && job.parts.some((part) => canHoldPart(stock, part)),
      );
      expect(Boolean(patterns[0]?.remnantId)).toBe(hasFittingRemnant);
    });
  });

  it("leaves a part unplaced only when no available stock fits it", () => {
    assertForRandomJobs((job, { patterns, unplacedParts }) => {
      const parts = job.parts.filter(({ id }) =>
        unplacedParts.some(({ partId }) => partId === id),
      );
      const fittingStock = listAvailableStock(job, patterns).filter((stock) =>
        parts.some((part) => canHoldPart(stock, part)),
      );
      expect(fittingStock).toEqual([]);
    });
  });
});
