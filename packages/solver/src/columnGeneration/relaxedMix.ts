import { sumBy } from "../collections";
import type { Problem, StockType } from "../problem/problem";
import type { StockMix } from "../ruinRecreate/stockMix";
import { SEARCH_CONFIG } from "../search/config";
import type { MasterProblem } from "./masterProblem";
import {
  getReducedCost,
  getStockRow,
  type PatternColumn,
} from "./patternColumn";

const CONFIG = SEARCH_CONFIG.stockMix;

function listColumns(
  master: MasterProblem,
  stockType: StockType,
): PatternColumn[] {
  return master.columns.filter(
    ({ packing }) => packing.stockType === stockType,
  );
}

/** Returns by how much one more sheet of `stockType` would raise the cost of the relaxation. */
function estimateLoss(master: MasterProblem, stockType: StockType): number {
  const reducedCosts = listColumns(master, stockType).map((column) =>
    getReducedCost(column, master.duals),
  );
  return reducedCosts.length === 0
    ? CONFIG.defaultLossShare * stockType.relativeCost
    : Math.max(0, Math.min(...reducedCosts));
}

/** What the relaxation of the whole demand says about stock mixes. */
export class RelaxedMix {
  /** The sheets that the relaxation uses, plus every remnant. */
  readonly roundedMix: StockMix;
  private readonly costEstimate: number;
  private readonly losses: number[];

  constructor(
    private readonly problem: Problem,
    private readonly master: MasterProblem,
  ) {
    this.roundedMix = problem.stockTypes.map((stockType) => {
      const level = sumBy(
        listColumns(master, stockType),
        (column) => column.level,
      );
      return stockType.isRemnant
        ? 1
        : Math.min(stockType.supply, Math.round(level));
    });
    this.costEstimate = master.estimateCost();
    this.losses = problem.stockTypes.map((stockType) =>
      stockType.isRemnant ? 0 : estimateLoss(master, stockType),
    );
  }

  /** Returns the relative cost of `mix` less the estimate for a relaxation that uses its sheets. A plan is unlikely below 0. */
  estimateSurplus(mix: StockMix): number {
    const capacity = sumBy(this.problem.stockTypes, (stockType) => {
      const { index, relativeCost, supply } = stockType;
      const dual = this.master.duals[getStockRow(stockType)];
      const unusedSupplyLoss = dual < 0 ? -dual * (supply - mix[index]) : 0;
      return (
        mix[index] * (relativeCost - this.losses[index]) - unusedSupplyLoss
      );
    });
    return capacity - this.costEstimate;
  }
}
