import { describe, expect, it } from "vitest";
import { ColumnPool } from "./columnPool";

const DUALS = Float64Array.of(0.1);

function createColumn(partCount) {
  return { hash: partCount, cost: 1, rows: [0], coefficients: [partCount] };
}

describe("ColumnPool", () => {
  it("keeps the columns of lowest reduced cost", () => {
    const pool = new ColumnPool(2, DUALS);
    pool.addColumns([1, 5, 2].map(createColumn));
    pool.addColumns([4, 3].map(createColumn));
    expect(pool.columns).toEqual([5, 4].map(createColumn));
  });

  it("keeps one column per hash", () => {
    const pool = new ColumnPool(2, DUALS);
    pool.addColumns([1, 1].map(createColumn));
    expect(pool.columns).toHaveLength(1);
  });
});
