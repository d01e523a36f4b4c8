import { sumBy } from "../collections";
import type { Packing } from "../packing/packing";
import type { PartialPlan } from "../plan/partialPlan";
import type { StockType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Steps } from "../search/steps";
import {
  createColumn,
  getReducedCost,
  getStockRow,
  hashColumn,
  type PatternColumn,
} from "./patternColumn";

const CONFIG = SEARCH_CONFIG.masterProblem;

/** Keeps the dual of a part positive, so that it can grow again and pricing still considers the part. */
const MIN_PART_DUAL = 1e-6;

/**
 * The linear program that covers the open demand of a plan with fractional
 * packings at the least cost. An entropy term makes each level a smooth function
 * of its reduced cost, and gradient steps move the duals. Unlike the simplex
 * method, this takes linear time per step and keeps the duals from oscillating.
 */
export class MasterProblem {
  readonly columns: PatternColumn[] = [];
  private readonly hashes = new Set<number>();
  private readonly limits: Float64Array;
  private readonly coverage: Float64Array;
  private readonly velocities: Float64Array;
  /** Scales steps so that their sum over a sheet does not depend on its part count. */
  private readonly meanPartDual: number;
  private readonly activeRows: number[];
  private readonly partRowCount: number;
  /** The number of columns that pruning keeps. */
  private readonly capacity: number;

  /** `duals` has one entry per row, is the starting point and is updated in place. */
  constructor(
    plan: PartialPlan,
    readonly duals: Float64Array,
    private readonly temperature: number,
  ) {
    const { demands, supplies } = plan;
    this.limits = new Float64Array([...demands, ...supplies]);
    this.coverage = new Float64Array(this.limits.length);
    this.activeRows = [...this.limits.keys()].filter(
      (row) => this.limits[row] > 0 && this.limits[row] < Infinity,
    );
    this.capacity = Math.min(
      CONFIG.minColumnCount + CONFIG.columnsPerRow * this.activeRows.length,
      Math.max(
        CONFIG.maxColumnCount,
        Math.ceil(CONFIG.columnsPerOpenSheet * plan.getOpenSheetCount()),
      ),
    );
    this.partRowCount = demands.length;
    this.velocities = new Float64Array(this.limits.length);
    const partRows = [...demands.keys()];
    this.meanPartDual =
      sumBy(partRows, (row) => demands[row] * duals[row]) /
      sumBy(partRows, (row) => demands[row]);
  }

  /** Adds `packing` without the parts that exceed the open demand. */
  addPacking(packing: Packing, bias = 0): void {
    const { stockType, partHash } = packing;
    const hash = hashColumn(stockType, partHash);
    if (this.hashes.has(hash) || this.limits[getStockRow(stockType)] === 0)
      return;

    const column = createColumn(packing, hash, bias, this.limits);
    if (column.maxCopyCount < 1) {
      const draft = packing.createDraft();
      const openCounts = column.rows.map((row) => this.limits[row]);
      draft.removeParts(
        ({ partType }) => --openCounts[column.rows.indexOf(partType.index)] < 0,
      );
      this.addPacking(draft);
    } else if (packing.listParts().length > 0) {
      this.hashes.add(hash);
      this.columns.push(column);
    }
  }

  hasColumn(stockType: StockType, partHash: number): boolean {
    return this.hashes.has(hashColumn(stockType, partHash));
  }

  /** Returns the sum of part duals above which a packing of `stockType` has a negative reduced cost. */
  getAdmissionValue(stockType: StockType): number {
    return stockType.relativeCost - this.duals[getStockRow(stockType)];
  }

  /** Moves the solution towards the optimum, and drops the least used columns when there are too many. */
  *improveSolution(): Steps {
    for (let step = 0; step < CONFIG.stepCount; step++) {
      this.updateLevels();
      this.updateDuals();
      yield;
    }
    this.updateBiases();
    if (this.columns.length > CONFIG.pruningFactor * this.capacity) {
      this.columns.sort((first, second) => second.level - first.level);
      for (const { hash } of this.columns.splice(this.capacity))
        this.hashes.delete(hash);
    }
  }

  /** Returns the Lagrangian estimate of the least relative cost. It is not a proven bound. */
  estimateCost(): number {
    const { duals, limits } = this;
    return (
      sumBy(this.activeRows, (row) => duals[row] * limits[row]) +
      sumBy(
        this.columns,
        (column) => column.level * getReducedCost(column, duals),
      )
    );
  }

  private updateLevels(): void {
    const { coverage, duals } = this;
    coverage.fill(0);
    for (const column of this.columns) {
      const { rows, coefficients, maxCopyCount } = column;
      const weight = Math.exp(
        column.bias - getReducedCost(column, duals) / this.temperature,
      );
      const level = Math.min(
        CONFIG.maxLevelFactor * maxCopyCount,
        CONFIG.neutralLevel * weight,
      );
      column.level = level;
      if (level < CONFIG.negligibleLevel) continue;
      for (let entry = 0; entry < rows.length; entry++)
        coverage[rows[entry]] += coefficients[entry] * level;
    }
  }

  /** Centres the entropy term on the current levels, as the exponential method of multipliers does, so that the solution gathers on few columns. */
  private updateBiases(): void {
    for (const column of this.columns) {
      const logWeight = Math.log(column.level / CONFIG.neutralLevel);
      column.bias = CONFIG.biasShare * Math.max(CONFIG.minLogWeight, logWeight);
    }
  }

  /** Raises the duals of undercovered parts, and lowers those of overcovered parts and overused stock. */
  private updateDuals(): void {
    const { duals, limits, coverage, velocities } = this;
    for (const row of this.activeRows) {
      const shortfall = Math.log(limits[row] / coverage[row]);
      velocities[row] =
        CONFIG.momentum * velocities[row] +
        Math.max(
          -CONFIG.maxShortfall,
          Math.min(CONFIG.maxShortfall, shortfall),
        );
      const step = CONFIG.stepSize * this.temperature * velocities[row];
      duals[row] =
        row < this.partRowCount
          ? Math.max(
              MIN_PART_DUAL,
              duals[row] + step * Math.sqrt(duals[row] * this.meanPartDual),
            )
          : Math.min(0, duals[row] + step);
    }
  }
}
