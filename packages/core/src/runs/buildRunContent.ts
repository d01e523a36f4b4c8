import { buildCutPlan } from "@sheetwright/solver/cutPlan/buildCutPlan";
import type { Solution } from "@sheetwright/solver/model/solution";
import { validateLayout } from "@sheetwright/solver/validation/validateLayout";
import type { RunContent, RunSnapshot } from "../records/runContent";
import { buildJob } from "./buildJob";

/** Increase when the same placements would get different cuts or offcuts. */
const SOLVER_VERSION = 1;

/**
 * Plans the cuts of `solution` and drops the remnants that it does not use.
 * Throws a RangeError when it is not a valid layout of `snapshot`.
 */
export function buildRunContent(
  snapshot: RunSnapshot,
  solution: Pick<Solution, "patterns" | "unplacedParts">,
): RunContent {
  const job = buildJob(snapshot);
  const [violation] = validateLayout(job, solution);
  if (violation) {
    throw new RangeError(
      `solution is not a valid layout of snapshot: ${JSON.stringify(violation)}`,
    );
  }
  const usedRemnantIds = new Set(
    solution.patterns.map(({ remnantId }) => remnantId),
  );
  return {
    solverVersion: SOLVER_VERSION,
    snapshot: {
      ...snapshot,
      remnants: snapshot.remnants.filter(({ id }) => usedRemnantIds.has(id)),
    },
    layouts: buildCutPlan(job, solution.patterns),
    unplacedParts: solution.unplacedParts,
  };
}
