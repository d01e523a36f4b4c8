import { sumBy } from "@sheetwright/solver/collections";
import type { JobSheet } from "@sheetwright/solver/model/job";
import type { Pattern } from "@sheetwright/solver/model/layout";
import type { RunContent, RunSnapshot } from "../records/runContent";
import { convertToMajorUnits, convertToMinorUnits } from "../units/money";

export const MM_PER_METRE = 1000;

/** The sheets to buy of one stock sheet. */
export interface SheetLine {
  sheet: JobSheet;
  count: number;
  /** Null when the sheet has no price. */
  cost: number | null;
}

/** Amounts are in major units of the snapshot's currency. */
export interface RunCosts {
  sheetLines: SheetLine[];
  /** Null without band or without a band price. */
  bandCost: number | null;
  /** The sum of the rounded lines; null when something is bought and nothing has a price. */
  totalCost: number | null;
  /** True when `totalCost` leaves out a sheet or the band. */
  hasMissingPrices: boolean;
}

/** Rounds `amount` half up to the minor unit of the ISO 4217 `currency`. */
function roundMoney(amount: number, currency: string): number {
  return convertToMajorUnits(convertToMinorUnits(amount, currency), currency);
}

function computeLineCost(
  quantity: number,
  unitPrice: number | null,
  currency: string,
): number | null {
  return unitPrice === null ? null : roundMoney(quantity * unitPrice, currency);
}

/** Returns one line for each stock sheet that `patterns` use. Remnants cost nothing and have none. */
export function listSheetLines(
  { sheets, currency }: RunSnapshot,
  patterns: readonly Pattern[],
): SheetLine[] {
  return sheets.flatMap((sheet) => {
    const count = sumBy(patterns, (pattern) =>
      pattern.stockSheetId === sheet.id ? pattern.count : 0,
    );
    if (count === 0) return [];
    return {
      sheet,
      count,
      cost: computeLineCost(count, sheet.pricePerSheet, currency),
    };
  });
}

export function computeRunCosts(
  { snapshot, layouts }: RunContent,
  bandLengthMm: number,
): RunCosts {
  const { bandPricePerM, currency } = snapshot;
  const sheetLines = listSheetLines(snapshot, layouts);
  const bandCosts =
    bandLengthMm > 0
      ? [computeLineCost(bandLengthMm / MM_PER_METRE, bandPricePerM, currency)]
      : [];
  const lineCosts = [...sheetLines.map(({ cost }) => cost), ...bandCosts];
  const knownCosts = lineCosts.filter((cost) => cost !== null);
  const hasMissingPrices = knownCosts.length < lineCosts.length;
  const knownTotal = sumBy(knownCosts, (cost) => cost);

  return {
    sheetLines,
    bandCost: bandCosts.at(0) ?? null,
    totalCost:
      hasMissingPrices && knownCosts.length === 0
        ? null
        : roundMoney(knownTotal, currency),
    hasMissingPrices,
  };
}
