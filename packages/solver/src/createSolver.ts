import { sortDescending } from "./collections";
import type { CuttingJob } from "./model/job";
import type { Pattern } from "./model/layout";
import type { Solution, Solver, SolverOptions } from "./model/solution";
import type { Packing } from "./packing/packing";
import { generatePacking } from "./patterns/generatePacking";
import { exportPatterns } from "./plan/exportPatterns";
import { PartialPlan } from "./plan/partialPlan";
import { buildProblems } from "./problem/buildProblems";
import type { Problem } from "./problem/problem";
import { Random } from "./search/random";
import type { Steps } from "./search/steps";

function* packGreedily(problem: Problem, random: Random): Steps<Pattern[]> {
  const plan = new PartialPlan(problem);
  const values = Float64Array.from(problem.partTypes, ({ area }) => area);
  const partTypes = sortDescending(problem.partTypes, ({ area }) => area);
  const knapsack = {
    cutType: problem.cutType,
    random,
    values,
    partTypes,
    demands: plan.demands,
  };
  for (;;) {
    const packings: Packing[] = [];
    for (const stockType of plan.listAvailableStockTypes())
      packings.push(yield* generatePacking(knapsack, stockType));
    const [best] = sortDescending(
      packings.filter(({ partArea }) => partArea > 0),
      ({ partArea, stockType }) => -stockType.cost / partArea,
    );
    if (!best) return exportPatterns(problem, plan.packings);
    plan.addCopies(best, Infinity);
  }
}

function* searchJob(
  job: CuttingJob,
  problems: Problem[],
  seed: number,
): Steps<Solution> {
  const patterns: Pattern[] = [];
  for (const problem of problems)
    patterns.push(...(yield* packGreedily(problem, new Random(seed))));
  const openCounts = new Map(job.parts.map((part) => [part.id, part.qty]));
  for (const { placements, count } of patterns) {
    for (const { partId } of placements)
      openCounts.set(partId, (openCounts.get(partId) ?? 0) - count);
  }
  return {
    patterns: sortDescending(patterns, ({ remnantId }) =>
      Number(remnantId !== null),
    ),
    unplacedParts: [...openCounts]
      .map(([partId, qty]) => ({ partId, qty }))
      .filter(({ qty }) => qty > 0),
    isSheetCountMinimal: false,
  };
}

/** Throws a RangeError when `job` has more than `MAX_INSTANCE_COUNT` part instances. */
export function createSolver(job: CuttingJob, options: SolverOptions): Solver {
  const steps = searchJob(job, buildProblems(job), options.seed);
  let solution: Solution | null = null;
  let elapsedMs = 0;
  let iterationCount = 0;
  return {
    runSlice(sliceMs) {
      const startMs = Date.now();
      while (!solution) {
        const step = steps.next();
        iterationCount++;
        if (step.done) solution = step.value;
        if (Date.now() - startMs >= sliceMs) break;
      }
      elapsedMs += Date.now() - startMs;
      return {
        elapsedMs,
        iterationCount,
        improvementCount: solution ? 1 : 0,
        stopReason: solution ? "converged" : null,
      };
    },
    getBestSolution: () => solution,
  };
}
