import { buildCutPlan } from "@sheetwright/solver/cutPlan/buildCutPlan";
import type { CuttingJob } from "@sheetwright/solver/model/job";
import type {
  PlannedSolution,
  Solution,
} from "@sheetwright/solver/model/solution";
import { type Resumable, runToCompletion } from "../documents/resumable";
import type { RunContent, RunSnapshot } from "../records/runContent";
import { buildJob } from "./buildJob";
import { findViolation } from "./findViolation";

/** Increase when the same placements would get different cuts or offcuts. */
export const SOLVER_VERSION = 1;

type LayoutKey = "patterns" | "unplacedParts";

/** Throws a RangeError when `solution` is not a valid layout of `job`. */
export function* assertValidLayoutInSteps(
  job: CuttingJob,
  solution: Pick<Solution, LayoutKey>,
): Resumable<void> {
  const violation = yield* findViolation(job, solution);
  if (violation) {
    throw new RangeError(
      `solution is not a valid layout of job: ${JSON.stringify(violation)}`,
    );
  }
}

/** Drops the remnants that the patterns do not use. Validates nothing. */
export function assembleRunContent(
  snapshot: RunSnapshot,
  { patterns, unplacedParts }: Pick<PlannedSolution, LayoutKey>,
): RunContent {
  const usedRemnantIds = new Set(patterns.map(({ remnantId }) => remnantId));
  return {
    solverVersion: SOLVER_VERSION,
    snapshot: {
      ...snapshot,
      remnants: snapshot.remnants.filter(({ id }) => usedRemnantIds.has(id)),
    },
    layouts: patterns,
    unplacedParts,
  };
}

/** Plans the cuts of `solution`. Throws a RangeError when it is not a valid layout of `snapshot`. */
export function buildRunContent(
  snapshot: RunSnapshot,
  solution: Pick<Solution, LayoutKey>,
): RunContent {
  const job = buildJob(snapshot);
  runToCompletion(assertValidLayoutInSteps(job, solution));
  return assembleRunContent(snapshot, {
    patterns: buildCutPlan(job, solution.patterns),
    unplacedParts: solution.unplacedParts,
  });
}
