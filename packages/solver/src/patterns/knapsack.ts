import type { CutType } from "../model/job";
import { createPacking } from "../packing/createPacking";
import type { DraftPacking } from "../packing/packing";
import type {
  Footprint,
  FootprintTable,
  PartType,
  StockType,
} from "../problem/problem";
import type { Random } from "../search/random";
import type { SearchContext } from "../search/searchContext";

/**
 * The problem of packing the most valuable parts on one sheet. Typed arrays are
 * indexed by part type. The caller may lower `demands` between packings.
 */
export class Knapsack {
  readonly cutType: CutType;
  readonly random: Random;
  /** The part types in demand, in descending order of value. */
  readonly partTypes: readonly PartType[];
  /** The demand that the packing in progress has not used. */
  readonly availableCounts: Int32Array;
  /** Buffers for the local search. */
  readonly drafts: readonly [DraftPacking, DraftPacking];
  private readonly footprintCache = new Map<FootprintTable, Footprint[]>();

  constructor(
    { problem, random }: SearchContext,
    readonly values: Float64Array,
    readonly demands: Int32Array,
  ) {
    this.cutType = problem.cutType;
    this.random = random;
    this.partTypes = problem.partTypes
      .filter(({ index }) => demands[index] > 0)
      .sort((first, second) => values[second.index] - values[first.index]);
    this.availableCounts = demands.slice();
    const draft = createPacking(problem.stockTypes[0], problem.cutType);
    this.drafts = [draft, draft.createDraft()];
  }

  /** Returns the footprints of `partTypes` in ascending order of width. */
  listFootprints({ footprints: table }: StockType): readonly Footprint[] {
    let footprints = this.footprintCache.get(table);
    if (!footprints) {
      footprints = table.byWidth.filter(
        ({ partType }) => this.demands[partType.index] > 0,
      );
      this.footprintCache.set(table, footprints);
    }
    return footprints;
  }

  sumValues(parts: readonly PartType[]): number {
    let value = 0;
    for (const { index } of parts) value += this.values[index];
    return value;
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
}
