import { describe, expect, it } from "vitest";
import type { Run } from "../records/run";
import { createRun } from "../test/runSummaryFactories";
import { formatMoney } from "../units/formatQuantities";
import { compareFigures } from "./compareFigures";
import { describeRanking } from "./describeRanking";
import { createMetrics } from "./metrics";
import { rankRuns } from "./rankRuns";

const METRICS = createMetrics("mm");
const FOUR_SHEETS = {
  sheetsUsed: 4,
  yieldPct: 80.1,
  wasteAreaMm2: 2.37e6,
  totalCost: 302.93,
  cutLengthMm: 75_800,
};
const FIVE_SHEETS = {
  sheetsUsed: 5,
  yieldPct: 64.1,
  wasteAreaMm2: 5.34e6,
  totalCost: 388.93,
  cutLengthMm: 88_000,
};
const LONGER_CUTS = { ...FOUR_SHEETS, cutLengthMm: 76_000 };
const INCOMPLETE = {
  sheetsUsed: 1,
  yieldPct: 95,
  wasteAreaMm2: 1e5,
  totalCost: 86,
  cutLengthMm: 9000,
  unplacedCount: 30,
};
const NO_PRICES = { totalCost: null, unitPrices: { sheet: null } };
const SHEET_PRICE = formatMoney(86, "GBP");

/** Ranks one run per entry, numbered from 1. */
function createRanking(runs: Partial<Run>[]) {
  return rankRuns(
    runs.map((run, index) =>
      createRun({
        currency: "GBP",
        unitPrices: { sheet: 86 },
        ...run,
        number: index + 1,
      }),
    ),
    METRICS,
  );
}

function listFiguresByRank(runs: Partial<Run>[]) {
  const ranking = createRanking(runs);
  return ranking.runs.map((run) => compareFigures(run, METRICS, ranking));
}

describe("rankRuns", () => {
  it("ranks by cost, then by cut length, with incomplete runs last", () => {
    const { runs } = createRanking([
      INCOMPLETE,
      { ...FIVE_SHEETS, cutLengthMm: 1000 },
      LONGER_CUTS,
      FOUR_SHEETS,
    ]);

    expect(runs.map((run) => run.number)).toEqual([4, 3, 2, 1]);
  });

  it("does not treat a run without prices as free", () => {
    expect(
      createRanking([{ ...FIVE_SHEETS, ...NO_PRICES }, FOUR_SHEETS]).bestRuns,
    ).toMatchObject([{ number: 2 }]);
  });

  it("ties runs whose difference displays as zero", () => {
    expect(
      createRanking([FOUR_SHEETS, { ...FOUR_SHEETS, cutLengthMm: 75_804 }])
        .bestRuns,
    ).toHaveLength(2);
  });
});

describe("compareFigures", () => {
  it("gives each figure's distance from the best", () => {
    const [, figures] = listFiguresByRank([FOUR_SHEETS, FIVE_SHEETS]);

    expect(figures.map(({ difference }) => difference)).toEqual([
      "+1",
      "−16.0 points",
      "+2.97 m²",
      `+${SHEET_PRICE}`,
      "+12.2 m",
    ]);
  });

  it("marks every figure that equals the best", () => {
    const [, figures] = listFiguresByRank([FOUR_SHEETS, LONGER_CUTS]);

    expect(figures.map(({ isBest }) => isBest)).toEqual([
      true,
      true,
      true,
      true,
      false,
    ]);
  });

  it("never marks a figure of an incomplete run", () => {
    const bestCounts = listFiguresByRank([FIVE_SHEETS, INCOMPLETE]).map(
      (figures) => figures.filter(({ isBest }) => isBest).length,
    );

    expect(bestCounts).toEqual([5, 0]);
  });

  it("marks nothing in a single run", () => {
    const [figures] = listFiguresByRank([FOUR_SHEETS]);

    expect(figures.filter(({ isBest }) => isBest)).toEqual([]);
  });
});

describe("describeRanking", () => {
  it.each([
    ["Run 2 is the best of these", [FIVE_SHEETS, FOUR_SHEETS]],
    ["Runs 1 and 3 tie for best", [FOUR_SHEETS, FIVE_SHEETS, FOUR_SHEETS]],
    ["3 runs tie for best", [FOUR_SHEETS, FOUR_SHEETS, FOUR_SHEETS]],
    ["Only one run so far", [FOUR_SHEETS]],
    ["None of these runs places every part", [INCOMPLETE, INCOMPLETE]],
  ])("has the title: %s", (expectedTitle, runs) => {
    expect(describeRanking(createRanking(runs), METRICS).title).toBe(
      expectedTitle,
    );
  });

  it.each([
    [
      `It saves 1 sheet and ${SHEET_PRICE} against run 1.`,
      [FIVE_SHEETS, FOUR_SHEETS, LONGER_CUTS],
    ],
    ["It saves 0.2 m of cutting against run 2.", [FOUR_SHEETS, LONGER_CUTS]],
    [
      "It saves 1 sheet and 2.97 m² of waste against run 1. Some prices are missing, so the runs are ranked by waste.",
      [{ ...FIVE_SHEETS, ...NO_PRICES }, FOUR_SHEETS],
    ],
    ["It is the only one that places every part.", [INCOMPLETE, FIVE_SHEETS]],
    [
      "It saves 0.2 m of cutting against run 2. The project changed between runs.",
      [FOUR_SHEETS, { ...LONGER_CUTS, inputsHash: "changed" }],
    ],
  ])("has the message: %s", (expectedMessage, runs) => {
    expect(describeRanking(createRanking(runs), METRICS).message).toBe(
      expectedMessage,
    );
  });
});

describe.each([
  [
    "Some prices are missing",
    { unitPrices: { sheet: 86, backPanel: null } },
    `From ${formatMoney(100, "GBP")}`,
  ],
  ["The currency changed", { currency: "EUR" }, formatMoney(100, "EUR")],
  ["Prices changed", { unitPrices: { sheet: 20 } }, formatMoney(100, "GBP")],
])(
  "a run with more sheets and a lower total (%s)",
  (reason, prices, expectedCost) => {
    const runs = [{ ...FIVE_SHEETS, totalCost: 100, ...prices }, FOUR_SHEETS];

    it("is not the best", () => {
      expect(createRanking(runs).bestRuns).toMatchObject([{ number: 2 }]);
    });

    it("shows its own cost without a mark or a difference", () => {
      expect(listFiguresByRank(runs)[1]).toContainEqual({
        label: "Cost",
        value: expectedCost,
        isBest: false,
        difference: null,
      });
    });

    it("is explained in the message", () => {
      expect(describeRanking(createRanking(runs), METRICS).message).toContain(
        `${reason}, so the runs are ranked by waste.`,
      );
    });
  },
);

it("ranks runs on different stock sheets by cost", () => {
  const cheaperStock = {
    ...FIVE_SHEETS,
    totalCost: 100,
    unitPrices: { otherSheet: 20 },
  };

  expect(createRanking([cheaperStock, FOUR_SHEETS]).bestRuns).toMatchObject([
    { number: 1 },
  ]);
});
