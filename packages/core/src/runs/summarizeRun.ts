import type { RunValues } from "../records/run";
import type { RunContent } from "../records/runContent";
import { computeRunFigures, type RunFigures } from "./runFigures";

type RunSummary = Pick<
  RunValues,
  "cutType" | "currency" | "unitPrices" | (keyof RunValues & keyof RunFigures)
>;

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
    totalCost: figures.totalCost,
    currency: content.snapshot.currency,
    unitPrices: Object.fromEntries([
      ...figures.sheetLines.map(({ sheet }) => [sheet.id, sheet.pricePerSheet]),
      ...figures.bandLines.map(({ band }) => [band.id, band.pricePerM]),
    ]),
  };
}
