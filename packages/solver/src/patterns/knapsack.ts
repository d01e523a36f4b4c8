import type { CutType } from "../model/job";
import { HORIZONTAL, VERTICAL } from "../packing/cutTree";
import type { FootprintTable, PartType, StockType } from "../problem/problem";
import type { Random } from "../search/random";
import type { SearchContext } from "../search/searchContext";
import { BreadthIndex } from "./breadthIndex";
import { FootprintIndex } from "./footprintIndex";

/**
 * The problem of packing the most valuable parts on one sheet. Typed arrays are
 * indexed by part type. The caller may change `values` and lower `demands` between packings.
 */
export class Knapsack {
  /** The share of a sheet that good packings are expected to waste. */
  readonly wasteShare: number;
  readonly cutType: CutType;
  readonly random: Random;
  /** The part types in demand, in ascending order of their initial value. */
  readonly partTypes: readonly PartType[];
  /** The short sides of `partTypes`. */
  readonly shortSideIndex: BreadthIndex;
  /** The demand that the packing in progress has not used. */
  readonly availableCounts: Int32Array;
  private readonly indexCache = new Map<FootprintTable, FootprintIndex[]>();

  constructor(
    { problem, random, incumbent }: SearchContext,
    readonly values: Float64Array,
    readonly demands: Int32Array,
  ) {
    this.wasteShare = incumbent.wasteShare;
    this.cutType = problem.cutType;
    this.random = random;
    this.partTypes = problem.partTypes
      .filter(({ index }) => demands[index] > 0)
      .sort((first, second) => values[first.index] - values[second.index]);
    this.shortSideIndex = new BreadthIndex(
      this.partTypes.map(({ shortSide }) => shortSide),
    );
    this.availableCounts = demands.slice();
  }

  /** Returns the footprints of `partTypes`, indexed once per dimension. */
  getFootprintIndices({
    footprints: table,
  }: StockType): readonly FootprintIndex[] {
    return this.indexCache.get(table) ?? this.buildIndices(table);
  }

  sumValues(parts: readonly PartType[]): number {
    let value = 0;
    for (const { index } of parts) value += this.values[index];
    return value;
  }

  /** Returns whether `demands` include all of `parts`. It resets `availableCounts`. */
  isInDemand(parts: readonly PartType[]): boolean {
    this.releaseAllParts();
    return parts.every(({ index }) => this.availableCounts[index]-- > 0);
  }

  takeParts(parts: readonly PartType[]): void {
    for (const { index } of parts) this.availableCounts[index]--;
  }

  releaseParts(parts: readonly PartType[]): void {
    for (const { index } of parts) this.availableCounts[index]++;
  }

  releaseAllParts(): void {
    this.availableCounts.set(this.demands);
  }

  private buildIndices(table: FootprintTable): FootprintIndex[] {
    const { demands } = this;
    const indices = [table.byWidth, table.byHeight].map(
      (footprints) =>
        new FootprintIndex(
          footprints.filter(({ partType }) => demands[partType.index] > 0),
          footprints === table.byWidth ? HORIZONTAL : VERTICAL,
        ),
    );
    this.indexCache.set(table, indices);
    return indices;
  }
}
