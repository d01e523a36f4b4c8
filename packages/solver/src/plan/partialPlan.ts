import { countItems, sumBy } from "../collections";
import type { Packing } from "../packing/packing";
import {
  getMaxStockArea,
  type PartType,
  type Problem,
  type StockType,
} from "../problem/problem";

/** A plan under construction, with the demand and the supply that remain. */
export class PartialPlan {
  /** One entry per physical sheet. */
  readonly packings: Packing[] = [];
  readonly demands: Int32Array;
  readonly supplies: Float64Array;

  constructor(
    private readonly problem: Problem,
    packings: readonly Packing[] = [],
  ) {
    this.demands = Int32Array.from(
      problem.partTypes,
      (partType) => partType.demand,
    );
    this.supplies = Float64Array.from(
      problem.stockTypes,
      (stockType) => stockType.supply,
    );
    for (const [packing, count] of countItems(packings))
      this.addCopies(packing, count);
  }

  listOpenPartTypes(): PartType[] {
    return this.problem.partTypes.filter(
      ({ index }) => this.demands[index] > 0,
    );
  }

  /** Returns the open part area in sheets of the largest size. */
  getOpenSheetCount(): number {
    const openArea = sumBy(
      this.problem.partTypes,
      ({ index, area }) => this.demands[index] * area,
    );
    return openArea / getMaxStockArea(this.problem);
  }

  /** Returns the share of the part area of `packing` whose part types have open demand. */
  getOpenShare(packing: Packing): number {
    const openArea = sumBy(packing.listParts(), ({ index, area }) =>
      this.demands[index] > 0 ? area : 0,
    );
    return openArea / packing.partArea;
  }

  listAvailableStockTypes(): StockType[] {
    return this.problem.stockTypes.filter(
      ({ index }) => this.supplies[index] > 0,
    );
  }

  /** Adds up to `maxCount` copies of `packing`, as far as demand and supply allow. */
  addCopies(packing: Packing, maxCount: number): void {
    const parts = packing.listParts();
    const stockIndex = packing.stockType.index;
    for (
      let count = 0;
      count < maxCount && parts.length > 0 && this.supplies[stockIndex] > 0;
      count++
    ) {
      for (const { index } of parts) this.demands[index]--;
      if (parts.some(({ index }) => this.demands[index] < 0)) {
        for (const { index } of parts) this.demands[index]++;
        return;
      }
      this.supplies[stockIndex]--;
      this.packings.push(packing);
    }
  }
}
