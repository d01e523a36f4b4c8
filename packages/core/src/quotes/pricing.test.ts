import { describe, expect, it } from "vitest";
import { createQuoteContent, createQuoteLine } from "../test/quoteFactories";
import { computeQuoteTotals } from "./pricing";

const createLines = (...entries) =>
  entries.map(([qty, unitCostMinor]) =>
    createQuoteLine({ qty, unitCostMinor }),
  );

describe("computeQuoteTotals", () => {
  it("adds the margin to the cost", () => {
    const lines = createLines([3, 8_600], [1, 2_400], [26.16, 80], [6, 4_200]);

    expect(
      computeQuoteTotals(createQuoteContent({ lines, marginPct: 25 })),
    ).toMatchObject({
      costMinor: 55_493,
      marginMinor: 13_873,
      totalMinor: 69_366,
    });
  });

  it("taxes the price including the margin", () => {
    const quote = createQuoteContent({
      lines: createLines([1, 8_000]),
      marginPct: 25,
      taxPct: 8.875,
    });

    expect(computeQuoteTotals(quote)).toMatchObject({
      taxMinor: 888,
      totalMinor: 10_888,
    });
  });

  it("rounds a half up where the binary product lies below it", () => {
    const quote = createQuoteContent({
      lines: createLines([1.15, 50]),
      marginPct: 0,
    });

    expect(computeQuoteTotals(quote).totalMinor).toBe(58);
  });
});
