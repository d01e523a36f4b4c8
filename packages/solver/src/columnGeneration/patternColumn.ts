import { trimCapacity } from "../collections";
import { hashInteger, type Packing } from "../packing/packing";
import type { StockType } from "../problem/problem";

/**
 * A packing as a column of the master problem. The rows are the part types in
 * index order, followed by the stock types.
 */
export interface PatternColumn {
  readonly packing: Packing;
  readonly hash: number;
  readonly cost: number;
  readonly rows: readonly number[];
  readonly coefficients: readonly number[];
  /** The number of copies that demand and supply allow. */
  readonly maxCopyCount: number;
  /** The fractional number of copies in the current solution. */
  level: number;
  /** The logarithm of a factor on `level`, which carries over the previous solution. */
  bias: number;
}

/** Packings of the same parts on the same stock have equal hashes. A collision only loses a column. */
export function hashColumn(stockType: StockType, partHash: number): number {
  return (partHash + hashInteger(-2 - stockType.index)) | 0;
}

/** `limits` holds the demand or supply of each row. */
export function createColumn(
  packing: Packing,
  hash: number,
  bias: number,
  limits: Float64Array,
): PatternColumn {
  const rows: number[] = [];
  const coefficients: number[] = [];
  for (const { index } of packing.listParts()) {
    const entry = rows.indexOf(index);
    if (entry >= 0) {
      coefficients[entry]++;
    } else {
      rows.push(index);
      coefficients.push(1);
    }
  }

  const stockRow = getStockRow(packing.stockType);
  if (limits[stockRow] < Infinity) {
    rows.push(stockRow);
    coefficients.push(1);
  }
  const maxCopyCount = rows.reduce(
    (count, row, entry) => Math.min(count, limits[row] / coefficients[entry]),
    Infinity,
  );
  const cost = packing.stockType.relativeCost;
  return {
    packing,
    hash,
    cost,
    rows: trimCapacity(rows),
    coefficients: trimCapacity(coefficients),
    maxCopyCount,
    level: 0,
    bias,
  };
}

export function getStockRow(stockType: StockType): number {
  return stockType.footprints.partTypes.length + stockType.index;
}

export function getReducedCost(
  { cost, rows, coefficients }: PatternColumn,
  duals: Float64Array,
): number {
  let reducedCost = cost;
  for (let entry = 0; entry < rows.length; entry++)
    reducedCost -= coefficients[entry] * duals[rows[entry]];
  return reducedCost;
}
