import type { CuttingJob } from "@sheetwright/solver/model/job";
import type { Solution } from "@sheetwright/solver/model/solution";
import type { LayoutViolation } from "@sheetwright/solver/validation/layoutViolation";
import { validateLayoutInSteps } from "@sheetwright/solver/validation/validateLayout";
import type { Resumable } from "../documents/resumable";

/** Returns the first reason why `solution` is not a valid layout of `job`; null when it is valid. */
export function* findViolation(
  job: CuttingJob,
  solution: Pick<Solution, "patterns" | "unplacedParts">,
): Resumable<LayoutViolation | null> {
  let stepCount = 0;
  for (const [violation] of validateLayoutInSteps(job, solution)) {
    if (violation) return violation;
    stepCount += 1;
    yield stepCount / (solution.patterns.length + 1);
  }
  return null;
}
