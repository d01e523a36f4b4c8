import { sumBy } from "../collections";
import type { Packing } from "../packing/packing";
import { compareTotals } from "../plan/planScore";
import { listSheetTypes, type StockType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";

const CONFIG = SEARCH_CONFIG.stockMix;

/** The number of sheets per stock type. */
export type StockMix = number[];

/** Proposes mixes that cost less than the incumbent, and avoids repeating them. */
export class StockMixSelector {
  private readonly attemptCounts = new Map<string, number>();
  private readonly sheetTypes: StockType[];

  constructor(private readonly context: SearchContext) {
    this.sheetTypes = listSheetTypes(context.problem);
  }

  /** Returns the mix of `packings` plus every unused remnant. */
  getCurrentMix(packings: readonly Packing[]): StockMix {
    const mix = this.context.problem.stockTypes.map(({ isRemnant }) =>
      Number(isRemnant),
    );
    for (const { stockType } of packings) {
      if (!stockType.isRemnant) mix[stockType.index]++;
    }
    return mix;
  }

  /** Returns the relative cost of the new sheets in `mix`. */
  getMixCost(mix: StockMix): number {
    return sumBy(
      this.sheetTypes,
      ({ index, relativeCost }) => mix[index] * relativeCost,
    );
  }

  /** Returns a cheaper mix near that of `packings` with much spare area, or null when no sample has spare area. */
  selectMixByArea(packings: readonly Packing[]): StockMix | null {
    const partArea = sumBy(packings, (packing) => packing.partArea);
    return this.selectCheaperMix(this.getCurrentMix(packings), (mix) =>
      compareTotals(
        sumBy(
          this.context.problem.stockTypes,
          ({ index, area }) => mix[index] * area,
        ),
        partArea,
      ),
    );
  }

  /** Returns a cheaper mix near `baseMix` with a high surplus, or null when that of every sample is negative. */
  selectCheaperMix(
    baseMix: StockMix,
    getSurplus: (mix: StockMix) => number,
  ): StockMix | null {
    const sampleCount = this.sheetTypes.length > 1 ? CONFIG.sampleCount : 1;
    let bestMix: StockMix | null = null;
    let bestPriority = 0;
    for (let sample = 0; sample < sampleCount; sample++) {
      const mix = this.sampleCheaperMix(baseMix);
      const droppedCount = sumBy(this.sheetTypes, ({ index }) =>
        Math.max(0, baseMix[index] - mix[index]),
      );
      const priority =
        getSurplus(mix) /
        (1 + this.getAttemptCount(mix)) ** CONFIG.attemptExponent /
        (1 + CONFIG.droppedSheetPenalty * droppedCount);
      if (priority >= bestPriority) {
        bestMix = mix;
        bestPriority = priority;
      }
    }
    if (bestMix)
      this.attemptCounts.set(bestMix.join(), this.getAttemptCount(bestMix) + 1);
    return bestMix;
  }

  private getAttemptCount(mix: StockMix): number {
    return this.attemptCounts.get(mix.join()) ?? 0;
  }

  /** Removes random sheets, then adds random sheets while the mix stays cheaper than the incumbent. */
  private sampleCheaperMix(baseMix: StockMix): StockMix {
    const { random, incumbent } = this.context;
    const mix = [...baseMix];
    let cost = sumBy(
      this.sheetTypes,
      (stockType) => mix[stockType.index] * stockType.cost,
    );
    let removalCount = random.sampleCount(CONFIG.maxRemovedSheetCount);
    for (
      ;
      removalCount > 0 || compareTotals(cost, incumbent.score.cost) >= 0;
      removalCount--
    ) {
      const usedTypes = this.sheetTypes.filter(({ index }) => mix[index] > 0);
      if (usedTypes.length === 0) break;
      const stockType = random.sampleItem(usedTypes);
      mix[stockType.index]--;
      cost -= stockType.cost;
    }
    for (let count = 0; count < CONFIG.maxAddedSheetCount; count++) {
      const affordableTypes = this.sheetTypes.filter(
        (stockType) =>
          mix[stockType.index] < stockType.supply &&
          compareTotals(cost + stockType.cost, incumbent.score.cost) < 0,
      );
      if (affordableTypes.length === 0) break;
      const stockType = random.sampleItem(affordableTypes);
      mix[stockType.index]++;
      cost += stockType.cost;
    }
    return mix;
  }
}
