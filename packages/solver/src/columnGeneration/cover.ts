import { sumBy } from "../collections";
import type { Problem } from "../problem/problem";
import type { StockMix } from "../ruinRecreate/stockMix";
import { SEARCH_CONFIG } from "../search/config";
import type { PatternColumn } from "./patternColumn";

const CONFIG = SEARCH_CONFIG.coverSearch;

/** A column with the number of its copies in a cover. */
export interface Candidate {
  readonly column: PatternColumn;
  /** The sum of its parts' duals. */
  readonly value: number;
  copyCount: number;
}

/** Whole copies of columns within a stock mix, with a penalty on the demand that they leave open. */
export class Cover {
  /** Per row of the master problem. A surplus of parts is negative, and a stock row is never positive. */
  private readonly openDemands: Int32Array;
  private readonly openSheetCounts: StockMix;
  /** Per part type, the penalty for one open instance. */
  private readonly weights: Float64Array;
  /** The dual value of the demand less that of the copies. Its penalty keeps wasteful columns out. */
  private openValue: number;

  constructor(
    private readonly problem: Problem,
    private readonly duals: Float64Array,
    mix: StockMix,
  ) {
    this.openDemands = new Int32Array(duals.length);
    this.openDemands.set(problem.partTypes.map(({ demand }) => demand));
    this.openSheetCounts = [...mix];
    this.weights = duals.slice();
    this.openValue = sumBy(
      problem.partTypes,
      ({ index, demand }) => demand * duals[index],
    );
  }

  listOpenRows(): number[] {
    return this.problem.partTypes
      .map(({ index }) => index)
      .filter((row) => this.openDemands[row] > 0);
  }

  canAddCopy({ column }: Candidate): boolean {
    return this.openSheetCounts[column.packing.stockType.index] > 0;
  }

  /** Returns by how much one more copy of the candidate lowers the penalty. */
  getGain({ column: { rows, coefficients }, value }: Candidate): number {
    const { openDemands, weights } = this;
    let gain =
      CONFIG.openValueWeight * Math.max(0, Math.min(this.openValue, value));
    for (let entry = 0; entry < rows.length; entry++) {
      const row = rows[entry];
      if (openDemands[row] > 0)
        gain += weights[row] * Math.min(openDemands[row], coefficients[entry]);
    }
    return gain;
  }

  changeCopyCount(candidate: Candidate, change: 1 | -1): void {
    const { rows, coefficients, packing } = candidate.column;
    candidate.copyCount += change;
    this.openSheetCounts[packing.stockType.index] -= change;
    this.openValue -= change * candidate.value;
    for (let entry = 0; entry < rows.length; entry++)
      this.openDemands[rows[entry]] -= change * coefficients[entry];
  }

  raiseWeights(rows: readonly number[]): void {
    for (const row of rows)
      this.weights[row] += Math.max(
        CONFIG.minWeightIncrement,
        CONFIG.weightIncrementPerDual * this.duals[row],
      );
  }
}
