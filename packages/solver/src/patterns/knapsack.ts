import type { CutType } from "../model/job";
import type { PartType } from "../problem/problem";
import type { Random } from "../search/random";

/** The problem of packing the most valuable parts on one sheet. Arrays are indexed by part type. */
export interface Knapsack {
  readonly cutType: CutType;
  readonly random: Random;
  readonly values: Float64Array;
  /** The maximum number of copies. */
  readonly demands: Int32Array;
  /** In descending order of value. */
  readonly partTypes: readonly PartType[];
}
