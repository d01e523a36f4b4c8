import { describe, expect, it } from "vitest";
import { sumBy } from "./collections";
import { buildCutPlan } from "./cutPlan/buildCutPlan";
import { CUT_TYPES } from "./model/job";
import { getMaterialKey } from "./model/materialKey";
import { findStock, listStock } from "./model/stock";
import { canFitItem, listItems } from "./problem/buildPartTypes";
import { solveJob } from "./solveJob";
import { constrainedJobArbitrary } from "./test/arbitraries";
import { createRandomJobAssertion } from "./test/createRandomJobAssertion";
import {
  createJob,
  createJobPart,
  createJobSheet,
  createSetMembers,
} from "./test/factories";
import { findMissingPieces } from "./test/replayCuts";
import { validateLayout } from "./validation/validateLayout";

const SOLVER_OPTIONS = { seed: 1, timeLimitMs: 20_000, iterationLimit: 1_500 };
const RANDOM_JOB_COUNT = 15;

/** Three panes as high as the sheet, so that they can only lie across its 3210 mm. */
function countGlassSheets(cutType, paneLengthMm, minBreakOffMm) {
  const job = createJob({
    cutType,
    sheets: [
      createJobSheet({
        lengthMm: 3210,
        widthMm: 2250,
        kerfMm: 0,
        trimMm: 0,
        minBreakOffMm,
      }),
    ],
    parts: [createJobPart({ lengthMm: paneLengthMm, widthMm: 2250, qty: 3 })],
  });
  return sumBy(solveJob(job, SOLVER_OPTIONS).patterns, ({ count }) => count);
}

describe.each(CUT_TYPES)("a %s job", (cutType) => {
  it.each([
    [1068, 0, 1],
    [1068, 20, 2],
    [1070, 20, 1],
    [1063, 20, 1],
  ])(
    "cuts three %d mm panes with a %d mm break-off width from %d sheets",
    (paneLengthMm, minBreakOffMm, expectedCount) => {
      expect(countGlassSheets(cutType, paneLengthMm, minBreakOffMm)).toBe(
        expectedCount,
      );
    },
  );

  it("places a set in order and one kerf apart", () => {
    const parts = createSetMembers(
      [140, 300, 280].map((lengthMm, index) =>
        createJobPart({
          id: `p${index}`,
          lengthMm,
          qty: 1,
          rotationAllowed: false,
        }),
      ),
    );

    const { patterns } = solveJob(
      createJob({ cutType, parts }),
      SOLVER_OPTIONS,
    );

    expect(patterns[0].placements).toMatchObject([
      { partId: "p0", x: 10, y: 10 },
      { partId: "p1", x: 154, y: 10 },
      { partId: "p2", x: 458, y: 10 },
    ]);
  });
});

describe.each(CUT_TYPES)(
  "the solution of a random %s job with sets and saw settings",
  (cutType) => {
    const assertForRandomJobs = createRandomJobAssertion(
      constrainedJobArbitrary.map((job) => ({ ...job, cutType })),
      SOLVER_OPTIONS,
      RANDOM_JOB_COUNT,
    );

    it("is a valid layout", () => {
      assertForRandomJobs((job, solution) => {
        expect(validateLayout(job, solution)).toEqual([]);
      }, 1);
    });

    it("stays valid when a second search starts from it", () => {
      assertForRandomJobs((job, { patterns }) => {
        const solution = solveJob(job, {
          ...SOLVER_OPTIONS,
          seed: 2,
          initialPatterns: patterns,
        });
        expect(validateLayout(job, solution)).toEqual([]);
      }, 2);
    });

    it("has cuts that free every part at its exact size", () => {
      assertForRandomJobs((job, { patterns }) => {
        expect(
          buildCutPlan(job, patterns).flatMap((layout) =>
            findMissingPieces(job, layout),
          ),
        ).toEqual([]);
      }, 3);
    });

    it("has no offcut under the break-off width", () => {
      assertForRandomJobs((job, { patterns }) => {
        const thinOffcuts = buildCutPlan(job, patterns).flatMap((layout) => {
          const { minBreakOffMm } = findStock(listStock(job), layout);
          return layout.offcuts.filter(
            ({ w, h }) => Math.min(w, h) < minBreakOffMm,
          );
        });
        expect(thinOffcuts).toEqual([]);
      }, 4);
    });

    it("places every part and set that fits unlimited stock", () => {
      assertForRandomJobs((job, { unplacedParts }) => {
        const unlimitedStock = listStock(job).filter(({ qty }) => qty === null);
        const fittingIds = listItems(job.parts)
          .filter((item) =>
            unlimitedStock.some(
              (stock) =>
                stock.materialKey === getMaterialKey(item.part) &&
                canFitItem(item, stock),
            ),
          )
          .map(({ part }) => part.id);
        expect(
          unplacedParts.filter(({ partId }) => fittingIds.includes(partId)),
        ).toEqual([]);
      }, 5);
    });
  },
);
