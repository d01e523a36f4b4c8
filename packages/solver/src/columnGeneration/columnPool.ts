import { sortDescending } from "../collections";
import { SEARCH_CONFIG } from "../search/config";
import type { WarmStart } from "./generateColumns";
import { getReducedCost, type PatternColumn } from "./patternColumn";

/** Gathers the columns of many master problems, and keeps the `capacity` distinct ones of lowest reduced cost. */
export class ColumnPool {
  columns: readonly PatternColumn[] = [];

  /** `duals` should be those of the whole demand, so that the columns suit every plan. */
  constructor(
    private readonly capacity: number,
    public duals: Float64Array,
  ) {}

  addColumns(columns: readonly PatternColumn[]): void {
    const columnsByHash = new Map(
      [...this.columns, ...columns].map((column) => [column.hash, column]),
    );
    this.columns = sortDescending(
      [...columnsByHash.values()],
      (column) => -getReducedCost(column, this.duals),
    ).slice(0, this.capacity);
  }

  /** Appends the pool's columns with the bias of an unused column. */
  extendWarmStart({ columns, duals }: WarmStart): WarmStart {
    const bias = SEARCH_CONFIG.masterProblem.minLogWeight;
    const pooledColumns = this.columns.map(({ packing }) => ({
      packing,
      bias,
    }));
    return { columns: [...columns, ...pooledColumns], duals };
  }
}
