import type { LowerBounds } from "../bounds/lowerBounds";
import type { Incumbent } from "../plan/incumbent";
import { countInstances, type Problem } from "../problem/problem";
import { SEARCH_CONFIG } from "./config";
import type { Random } from "./random";

/** The state that the algorithms of one material share. */
export interface SearchContext {
  readonly problem: Problem;
  readonly random: Random;
  readonly incumbent: Incumbent;
  /** The highest that are proven so far. */
  bounds: LowerBounds;
  /** True once the local searches may leave the guillotine layouts. */
  isNestingEnabled: boolean;
}

/** Returns a factor of at most 1 for move counts: a job with few instances needs few moves, and many parts per sheet make them slow. */
export function getMoveScale({ problem, incumbent }: SearchContext): number {
  const { typicalPartCount } = SEARCH_CONFIG.schedule;
  const instanceCount = countInstances(problem);
  const partsPerSheet = instanceCount / incumbent.packings.length;
  return Math.min(
    1,
    instanceCount / typicalPartCount,
    typicalPartCount / partsPerSheet,
  );
}
