import { sumBy } from "@sheetwright/solver/collections";
import type { JobSheet } from "@sheetwright/solver/model/job";
import type { Pattern } from "@sheetwright/solver/model/layout";
import { sum } from "es-toolkit/math/sum";
import { weakMapMemoize } from "reselect";
import { type BandTotal, listBandTotals } from "../bands/bandTotals";
import type { RunContent, RunSnapshot } from "../records/runContent";
import { roundMoney, roundQuantity } from "../units/money";
import { countPlacedParts, type PartCount } from "./partCounts";

export const MM_PER_METRE = 1000;

/** The sheets to buy of one stock sheet. */
export interface SheetLine {
  sheet: JobSheet;
  count: number;
  /** Null when the sheet has no price. */
  cost: number | null;
}

/** The length to buy of one band. */
export interface BandLine extends BandTotal {
  /** `orderLengthMm` as it is shown, so that a reader can verify `cost`. */
  orderLengthM: number;
  /** Null when the band has no price. */
  cost: number | null;
}

/** Amounts are in major units of the snapshot's currency. */
export interface RunCosts {
  sheetLines: SheetLine[];
  bandLines: BandLine[];
  /** The sum of the rounded lines; null when something is bought and nothing has a price. */
  totalCost: number | null;
  /** True when `totalCost` leaves out a sheet or a band. */
  hasMissingPrices: boolean;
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
    const unitPrice =
      sheet.pricePerSheet && roundMoney(sheet.pricePerSheet, currency);
    return { sheet, count, cost: computeLineCost(count, unitPrice, currency) };
  });
}

/** Returns one line for each band that `partCounts` use. */
export function listBandLines(
  snapshot: RunSnapshot,
  partCounts: readonly PartCount[],
): BandLine[] {
  return listBandTotals(snapshot, partCounts).map((total) => {
    const orderLengthM = roundQuantity(total.orderLengthMm / MM_PER_METRE);
    return {
      ...total,
      orderLengthM,
      cost: computeLineCost(
        orderLengthM,
        total.band.pricePerM,
        snapshot.currency,
      ),
    };
  });
}

/** Returns the costs that Result and Compare show. A new quote's sheet and band lines add up to the same. */
export const computeRunCosts = weakMapMemoize(
  (content: RunContent): RunCosts => {
    const { currency } = content.snapshot;
    const sheetLines = listSheetLines(content.snapshot, content.layouts);
    const bandLines = listBandLines(
      content.snapshot,
      countPlacedParts(content),
    );
    const lineCosts = [...sheetLines, ...bandLines].map(({ cost }) => cost);
    const knownCosts = lineCosts.filter((cost) => cost !== null);
    const hasMissingPrices = knownCosts.length < lineCosts.length;
    const knownTotal = sum(knownCosts);

    return {
      sheetLines,
      bandLines,
      totalCost:
        hasMissingPrices && knownCosts.length === 0
          ? null
          : roundMoney(knownTotal, currency),
      hasMissingPrices,
    };
  },
);
