import { sortDescending } from "../collections";
import { getReducedCost, type PatternColumn } from "./patternColumn";

/** Gathers the columns of many master problems, and keeps the `capacity` distinct ones of lowest reduced cost. */
export class ColumnPool {
  private columnsByHash = new Map<number, PatternColumn>();

  constructor(private readonly capacity: number) {}

  addColumns(columns: readonly PatternColumn[], duals: Float64Array): void {
    for (const column of columns) this.columnsByHash.set(column.hash, column);
    // The margin makes sorting rare.
    if (this.columnsByHash.size > 2 * this.capacity)
      this.columnsByHash = new Map(
        this.listBestColumns(duals).map((column) => [column.hash, column]),
      );
  }

  listBestColumns(duals: Float64Array): PatternColumn[] {
    return sortDescending(
      [...this.columnsByHash.values()],
      (column) => -getReducedCost(column, duals),
    ).slice(0, this.capacity);
  }
}
