import { buildCutPlan } from "../cutPlan/buildCutPlan";
import { getReusableArea } from "../cutPlan/reusableOffcuts";
import type { CuttingJob } from "../model/job";
import type { Pattern } from "../model/layout";
import { compareTotals } from "../plan/planScore";
import type { Steps } from "../search/steps";

interface CutPlanScore {
  largestOffcutMm2: number;
  cutCount: number;
  cutLengthMm: number;
}

function* scoreCutPlan(
  job: CuttingJob,
  patterns: readonly Pattern[],
): Steps<CutPlanScore> {
  const score = { largestOffcutMm2: 0, cutCount: 0, cutLengthMm: 0 };
  for (const pattern of patterns) {
    const [{ count, cuts, offcuts, cutLengthMm }] = buildCutPlan(job, [
      pattern,
    ]);
    score.largestOffcutMm2 = Math.max(
      score.largestOffcutMm2,
      ...offcuts.map(getReusableArea),
    );
    score.cutCount += count * cuts.length;
    score.cutLengthMm += count * cutLengthMm;
    yield;
  }
  return score;
}

/** Returns a negative number when `first` has the larger offcut, or else fewer cuts, or else shorter cuts. */
export function* compareCutPlans(
  job: CuttingJob,
  first: readonly Pattern[],
  second: readonly Pattern[],
): Steps<number> {
  const firstScore = yield* scoreCutPlan(job, first);
  const secondScore = yield* scoreCutPlan(job, second);
  return (
    compareTotals(secondScore.largestOffcutMm2, firstScore.largestOffcutMm2) ||
    firstScore.cutCount - secondScore.cutCount ||
    compareTotals(firstScore.cutLengthMm, secondScore.cutLengthMm)
  );
}
