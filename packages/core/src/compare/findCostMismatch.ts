import type { Run } from "../records/run";

export type CostMismatch = "missingPrices" | "currencies" | "prices";

export function hasMissingPrices({ unitPrices }: Run): boolean {
  return Object.values(unitPrices).includes(null);
}

/** Returns why the lowest `totalCost` of `runs` need not belong to the cheapest layout, or null. */
export function findCostMismatch(runs: readonly Run[]): CostMismatch | null {
  if (runs.some(hasMissingPrices)) return "missingPrices";
  if (runs.some(({ currency }) => currency !== runs[0].currency))
    return "currencies";

  const priceEntries = runs.flatMap((run) => Object.entries(run.unitPrices));
  const lastPrices = new Map(priceEntries);
  return priceEntries.some(([id, price]) => price !== lastPrices.get(id))
    ? "prices"
    : null;
}
