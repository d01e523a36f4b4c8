import { sumBy } from "@sheetwright/solver/collections";
import type { QuoteContent, QuoteLine } from "../records/quote";
import { roundHalfUp } from "../units/money";

export interface PricedLine extends QuoteLine {
  costMinor: number;
  /** The unit cost with the margin added. */
  unitPriceMinor: number;
  /** `qty` × `unitPriceMinor`, rounded, so that a customer can verify it. */
  amountMinor: number;
}

/** Amounts are integers in minor units of the quote's currency. A missing cost counts as 0. */
export interface QuoteTotals {
  lines: PricedLine[];
  costMinor: number;
  /** The margin that the rounded prices contain. */
  marginMinor: number;
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
}

function computePercentage(amountMinor: number, ratePct: number): number {
  return roundHalfUp((amountMinor * ratePct) / 100);
}

/** In minor units. A missing cost counts as 0. */
export function computeLineCost({ qty, unitCostMinor }: QuoteLine): number {
  return roundHalfUp(qty * (unitCostMinor ?? 0));
}

function priceLine(line: QuoteLine, marginPct: number): PricedLine {
  const unitCostMinor = line.unitCostMinor ?? 0;
  const unitPriceMinor =
    unitCostMinor + computePercentage(unitCostMinor, marginPct);
  return {
    ...line,
    costMinor: computeLineCost(line),
    unitPriceMinor,
    amountMinor: roundHalfUp(line.qty * unitPriceMinor),
  };
}

export function computeQuoteTotals(quote: QuoteContent): QuoteTotals {
  const lines = quote.lines.map((line) => priceLine(line, quote.marginPct));
  const costMinor = sumBy(lines, (line) => line.costMinor);
  const subtotalMinor = sumBy(lines, (line) => line.amountMinor);
  const taxMinor = computePercentage(subtotalMinor, quote.taxPct ?? 0);
  return {
    lines,
    costMinor,
    marginMinor: subtotalMinor - costMinor,
    subtotalMinor,
    taxMinor,
    totalMinor: subtotalMinor + taxMinor,
  };
}

export function isPriceMissing(line: QuoteLine): boolean {
  return line.unitCostMinor === null && line.qty > 0;
}
