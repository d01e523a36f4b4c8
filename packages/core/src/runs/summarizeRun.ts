import { sumBy } from "@sheetwright/solver/collections";
import type { RunValues } from "../records/run";
import type { RunContent } from "../records/runContent";
import { roundMoney } from "../units/money";
import { MM_PER_METRE } from "./runCosts";
import { computeRunFigures, type RunFigures } from "./runFigures";

type RunSummary = Pick<
  RunValues,
  "cutType" | "currency" | "unitPrices" | (keyof RunValues & keyof RunFigures)
>;

/** Like `totalCost`, but from unrounded band lengths and sheet prices. */
function computeStoredCost(
  { sheetLines, bandLines, totalCost }: RunFigures,
  currency: string,
): number | null {
  if (totalCost === null) return null;
  const lineCosts = [
    ...sheetLines.map(({ sheet, count }) => count * (sheet.pricePerSheet ?? 0)),
    ...bandLines.map(
      ({ band, orderLengthMm }) =>
        (orderLengthMm / MM_PER_METRE) * (band.pricePerM ?? 0),
    ),
  ];
  return roundMoney(
    sumBy(lineCosts, (cost) => roundMoney(cost, currency)),
    currency,
  );
}

/** Returns the fields of a run record that follow from its `content`. */
export function summarizeRun(content: RunContent): RunSummary {
  const figures = computeRunFigures(content);
  return {
    cutType: content.snapshot.cutType,
    sheetsUsed: figures.sheetsUsed,
    unplacedCount: figures.unplacedCount,
    yieldPct: figures.yieldPct,
    wasteAreaMm2: figures.wasteAreaMm2,
    cutLengthMm: figures.cutLengthMm,
    bandLengthMm: figures.bandLengthMm,
    totalCost: computeStoredCost(figures, content.snapshot.currency),
    currency: content.snapshot.currency,
    unitPrices: Object.fromEntries([
      ...figures.sheetLines.map(({ sheet }) => [sheet.id, sheet.pricePerSheet]),
      ...figures.bandLines.map(({ band }) => [band.id, band.pricePerM]),
    ]),
  };
}
