import { describe, expect, it } from "vitest";
import { sumBy } from "./collections";
import { buildCutPlan } from "./cutPlan/buildCutPlan";
import { getReusableArea } from "./cutPlan/reusableOffcuts";
import { compareCutPlans } from "./finishing/compareCutPlans";
import { CUT_TYPES, MAX_INSTANCE_COUNT } from "./model/job";
import { solveJob } from "./solveJob";
import {
  createJob,
  createJobPart,
  createJobRemnant,
  createJobSheet,
} from "./test/factories";
import {
  createCabinetJob,
  createSquareJob,
  createSquareSheet,
  runSteps,
} from "./test/searchFactories";
import { validateLayout } from "./validation/validateLayout";

const PINWHEEL_PARTS = [
  [600, 400, 4],
  [200, 200, 1],
];

function solveWithLimit(job, options = {}) {
  return solveJob(job, {
    seed: 1,
    timeLimitMs: 20_000,
    iterationLimit: 20_000,
    ...options,
  });
}

function listSheetIds({ patterns }) {
  return patterns
    .flatMap(({ stockSheetId, remnantId, count }) =>
      new Array(count).fill(stockSheetId ?? remnantId),
    )
    .sort();
}

describe("solveJob", () => {
  it.each(CUT_TYPES)(
    "repeats a %s result for the same seed and iterationLimit",
    (cutType) => {
      const job = createCabinetJob({ cutType });
      expect(solveWithLimit(job).patterns).toEqual(
        solveWithLimit(job).patterns,
      );
    },
  );

  it("completes a first layout without any budget", () => {
    expect(
      solveJob(createCabinetJob(), { seed: 1, timeLimitMs: 0 }).unplacedParts,
    ).toEqual([]);
  });

  it("merges identical sheets into one pattern", () => {
    expect(
      solveWithLimit(createSquareJob([[500, 500, 40]])).patterns,
    ).toMatchObject([{ count: 10 }]);
  });

  it("rejects more than MAX_INSTANCE_COUNT instances", () => {
    expect(() =>
      solveWithLimit(createSquareJob([[10, 10, MAX_INSTANCE_COUNT + 1]])),
    ).toThrow(RangeError);
  });

  it.each([
    ["fits no sheet", { lengthMm: 3000 }],
    ["matches no material", { material: "Oak" }],
    ["matches two materials", { thicknessMm: null }],
  ])("leaves a part unplaced that %s", (_description, overrides) => {
    const job = createJob({
      sheets: [createJobSheet(), createJobSheet({ id: "s2", thicknessMm: 6 })],
      parts: [
        createJobPart(),
        createJobPart({ id: "p2", qty: 3, ...overrides }),
      ],
    });
    expect(solveWithLimit(job).unplacedParts).toEqual([
      { partId: "p2", qty: 3 },
    ]);
  });
});

describe("the choice of stock", () => {
  it.each([
    [50, 30, ["half", "whole"]],
    [50, 20, ["half", "half", "half"]],
    [50, 60, ["whole", "whole"]],
    [50, 0, ["half", "half", "half"]],
  ])(
    "with a whole sheet at %d and a half sheet at %d is %j",
    (wholePrice, halfPrice, expected) => {
      const sheets = [
        createSquareSheet({ id: "whole", pricePerSheet: wholePrice }),
        createSquareSheet({
          id: "half",
          widthMm: 500,
          pricePerSheet: halfPrice,
        }),
      ];
      expect(
        listSheetIds(
          solveWithLimit(createSquareJob([[500, 500, 6]], { sheets })),
        ),
      ).toEqual(expected);
    },
  );

  it("minimizes area when a sheet has no price", () => {
    const sheets = [
      createSquareSheet({ id: "whole", pricePerSheet: null }),
      createSquareSheet({ id: "half", widthMm: 500 }),
    ];
    expect(
      listSheetIds(
        solveWithLimit(createSquareJob([[500, 500, 2]], { sheets })),
      ),
    ).toEqual(["half"]);
  });

  it("leaves the least area unplaced when stock runs out", () => {
    const job = createSquareJob(
      [
        [600, 600, 1],
        [500, 500, 4],
      ],
      { sheets: [createSquareSheet({ qty: 1 })] },
    );
    expect(solveWithLimit(job).unplacedParts).toEqual([
      { partId: "p1", qty: 1 },
    ]);
  });

  it("fills a remnant even when that saves no sheet", () => {
    const job = createSquareJob([[300, 200, 6]], {
      remnants: [createJobRemnant({ lengthMm: 600, widthMm: 400 })],
    });
    const [remnantPattern] = solveWithLimit(job).patterns;
    expect(remnantPattern.placements).toHaveLength(4);
  });
});

describe("the nested cut type", () => {
  it("saves a sheet with a layout that has no edge-to-edge cut", () => {
    expect(
      listSheetIds(
        solveWithLimit(createSquareJob(PINWHEEL_PARTS, { cutType: "nested" })),
      ),
    ).toHaveLength(1);
  });

  it("searches nested layouts when the budget ends within the first guillotine turn", () => {
    const job = createSquareJob(PINWHEEL_PARTS, { cutType: "nested" });
    expect(
      listSheetIds(solveWithLimit(job, { iterationLimit: 2000 })),
    ).toHaveLength(1);
  });

  it("needs no more sheets than guillotine", () => {
    const nestedSheets = listSheetIds(
      solveWithLimit(createCabinetJob({ cutType: "nested" })),
    );
    expect(nestedSheets.length).toBeLessThanOrEqual(
      listSheetIds(solveWithLimit(createCabinetJob())).length,
    );
  });
});

describe("the end of the search", () => {
  it("is optimal at the lower bound", () => {
    expect(solveWithLimit(createSquareJob([[600, 600, 3]]))).toMatchObject({
      stopReason: "optimal",
      isSheetCountMinimal: true,
    });
  });

  it("proves the sheet count when the first bounds only prove the cost", () => {
    // The strips add so many thresholds that the first bounds skip those from 261 to 320 mm.
    const strips = Array.from({ length: 140 }, (_, index) => [
      222 + 2 * index,
      1,
      1,
    ]);
    const remnants = ["r1", "r2", "r3"].map((id) =>
      createJobRemnant({ id, lengthMm: 1000, widthMm: 1000 }),
    );
    const job = createSquareJob([[740, 740, 2], [320, 320, 1], ...strips], {
      remnants,
    });
    expect(
      solveWithLimit(job, { iterationLimit: 2000 }).isSheetCountMinimal,
    ).toBe(true);
  });

  it("is converged when the search stagnates above the bound", () => {
    expect(solveWithLimit(createSquareJob(PINWHEEL_PARTS))).toMatchObject({
      stopReason: "converged",
      isSheetCountMinimal: false,
    });
  });

  it("is a timeout when the budget ends first", () => {
    expect(
      solveWithLimit(createSquareJob(PINWHEEL_PARTS), { iterationLimit: 100 })
        .stopReason,
    ).toBe("timeout");
  });
});

describe("initialPatterns", () => {
  it.each(CUT_TYPES)(
    "of a %s job are returned unchanged without any budget",
    (cutType) => {
      const job = createCabinetJob({ cutType });
      const initialPatterns = solveWithLimit(job).patterns;
      expect(
        solveWithLimit(job, { initialPatterns, iterationLimit: 0 }).patterns,
      ).toEqual(initialPatterns);
    },
  );

  it.each(CUT_TYPES)(
    "of a %s job are never replaced by a worse cut plan",
    (cutType) => {
      const job = createCabinetJob({ cutType });
      const initialPatterns = solveWithLimit(job).patterns;
      const { patterns } = solveWithLimit(job, {
        initialPatterns,
        seed: 2,
        iterationLimit: 100_000,
      });
      expect(
        runSteps(compareCutPlans(job, patterns, initialPatterns)),
      ).toBeLessThanOrEqual(0);
    },
  );

  it("are completed when the job has more parts", () => {
    const initialPatterns = solveWithLimit(
      createSquareJob([[500, 500, 4]]),
    ).patterns;
    expect(
      solveWithLimit(createSquareJob([[500, 500, 6]]), { initialPatterns })
        .unplacedParts,
    ).toEqual([]);
  });

  it("are ignored when the cut type no longer allows them", () => {
    const initialPatterns = solveWithLimit(
      createSquareJob(PINWHEEL_PARTS, { cutType: "nested" }),
    ).patterns;
    const job = createSquareJob(PINWHEEL_PARTS);
    expect(
      validateLayout(job, solveWithLimit(job, { initialPatterns })),
    ).toEqual([]);
  });
});

describe("the finishing pass", () => {
  function planCuts(job) {
    return buildCutPlan(job, solveWithLimit(job).patterns);
  }

  it("gathers all waste into one offcut on the last sheet", () => {
    const layouts = planCuts(
      createSquareJob([
        [500, 400, 4],
        [250, 200, 8],
        [500, 100, 4],
      ]),
    );
    expect(layouts.map(({ offcuts }) => offcuts.map(getReusableArea))).toEqual([
      [],
      [600 * 1000],
    ]);
  });

  it("puts equal widths in one strip, so that each cut frees a part", () => {
    const layouts = planCuts(
      createSquareJob([
        [600, 310, 1],
        [400, 310, 1],
        [450, 170, 1],
        [330, 170, 1],
        [220, 170, 1],
      ]),
    );
    expect(sumBy(layouts, ({ cuts }) => cuts.length)).toBe(5);
  });
});
