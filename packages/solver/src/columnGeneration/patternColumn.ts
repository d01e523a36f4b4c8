import type { Packing } from "../packing/packing";

/**
 * A packing as a column of the master problem. The rows are the part types in
 * index order, followed by the stock types.
 */
export interface PatternColumn {
  readonly packing: Packing;
  readonly hash: number;
  readonly rows: readonly number[];
  readonly coefficients: readonly number[];
  /** The number of copies that demand and supply allow. */
  readonly maxCopyCount: number;
  /** The fractional number of copies in the current solution. */
  level: number;
}

function hashInteger(integer: number): number {
  const bits = Math.imul(integer + 1, 0x9e3779b1);
  const mixedBits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  return mixedBits ^ (mixedBits >>> 13);
}

/** Packings of the same parts on the same stock have equal hashes. A collision only loses a column. */
export function hashContents(packing: Packing): number {
  let hash = hashInteger(-2 - packing.stockType.index);
  for (const { index } of packing.listParts())
    hash = (hash + hashInteger(index)) | 0;
  return hash;
}

/** `limits` holds the demand or supply of each row. */
export function createColumn(
  packing: Packing,
  hash: number,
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

  const stockRow = getStockRow(packing);
  if (limits[stockRow] < Infinity) {
    rows.push(stockRow);
    coefficients.push(1);
  }
  const maxCopyCount = rows.reduce(
    (count, row, entry) => Math.min(count, limits[row] / coefficients[entry]),
    Infinity,
  );
  return { packing, hash, rows, coefficients, maxCopyCount, level: 0 };
}

export function getStockRow({ stockType }: Packing): number {
  return stockType.footprints.partTypes.length + stockType.index;
}

export function getReducedCost(
  { packing, rows, coefficients }: PatternColumn,
  duals: Float64Array,
): number {
  let reducedCost = packing.stockType.relativeCost;
  for (let entry = 0; entry < rows.length; entry++)
    reducedCost -= coefficients[entry] * duals[rows[entry]];
  return reducedCost;
}
