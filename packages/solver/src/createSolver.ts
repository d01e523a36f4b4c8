import { sortDescending, sumBy } from "./collections";
import type { CuttingJob } from "./model/job";
import type { Pattern } from "./model/layout";
import type {
  Solution,
  Solver,
  SolverOptions,
  SolverProgress,
  StopReason,
  UnplacedPart,
} from "./model/solution";
import { buildProblems } from "./problem/buildProblems";
import { Budget } from "./search/budget";
import { MaterialSearch } from "./search/materialSearch";
import type { Steps } from "./search/steps";
import { validateLayout } from "./validation/validateLayout";

function listUnplacedParts(
  job: CuttingJob,
  patterns: readonly Pattern[],
): UnplacedPart[] {
  const openCounts = new Map(job.parts.map((part) => [part.id, part.qty]));
  for (const { placements, count } of patterns) {
    for (const { partId } of placements)
      openCounts.set(partId, (openCounts.get(partId) ?? 0) - count);
  }
  return [...openCounts]
    .map(([partId, qty]) => ({ partId, qty }))
    .filter(({ qty }) => qty > 0);
}

function arePatternsValid(
  job: CuttingJob,
  patterns: readonly Pattern[],
): boolean {
  return (
    validateLayout(job, {
      patterns,
      unplacedParts: listUnplacedParts(job, patterns),
    }).length === 0
  );
}

/** Runs one search per material on a shared budget. */
class JobSolver implements Solver {
  private readonly budget: Budget;
  private readonly searches: MaterialSearch[];
  private readonly steps: Steps;
  private hasSolution = false;
  private hasEnded = false;

  constructor(
    private readonly job: CuttingJob,
    options: SolverOptions,
  ) {
    const startTimeMs = Date.now();
    this.budget = new Budget(options);
    this.searches = buildProblems(job).map(
      (problem) => new MaterialSearch(job, problem, this.budget, options.seed),
    );
    this.steps = this.searchMaterials(options.initialPatterns);
    this.budget.elapsedMs = Date.now() - startTimeMs;
  }

  runSlice(sliceMs: number): SolverProgress {
    const { budget } = this;
    const sliceEndMs = budget.elapsedMs + sliceMs;
    const originMs = Date.now() - budget.elapsedMs;
    while (!this.hasEnded) {
      this.hasEnded = this.steps.next().done === true;
      budget.iterationCount++;
      budget.elapsedMs = Date.now() - originMs;
      if (budget.elapsedMs >= sliceEndMs) break;
    }
    return {
      elapsedMs: budget.elapsedMs,
      iterationCount: budget.iterationCount,
      improvementCount: this.hasSolution
        ? 1 + sumBy(this.searches, (search) => search.getRevision())
        : 0,
      stopReason: this.hasEnded ? this.getStopReason() : null,
    };
  }

  getBestSolution(): Solution | null {
    if (!this.hasSolution) return null;
    const patterns = this.searches.flatMap((search) => search.getPatterns());
    const unplacedParts = listUnplacedParts(this.job, patterns);
    return {
      patterns: sortDescending(patterns, ({ remnantId }) =>
        Number(remnantId !== null),
      ),
      unplacedParts,
      isSheetCountMinimal:
        unplacedParts.length === 0 &&
        this.searches.every((search) => search.isSheetCountMinimal()),
    };
  }

  /** The first plans complete regardless of the budget. The materials then take turns. */
  private *searchMaterials(initialPatterns: Pattern[] | undefined): Steps {
    const validPatterns =
      initialPatterns && arePatternsValid(this.job, initialPatterns)
        ? initialPatterns
        : [];
    for (const search of this.searches)
      yield* search.buildFirstPlan(validPatterns);
    this.hasSolution = true;
    this.budget.reserveResultTime();

    const queue = this.searches.map((search) => search.improvePlan());
    for (
      let steps = queue.shift();
      steps && !this.budget.isExhausted();
      steps = queue.shift()
    ) {
      if (!steps.next().done) queue.push(steps);
      yield;
    }
  }

  private getStopReason(): StopReason {
    const stopReasons = this.searches.map((search) => search.getStopReason());
    if (stopReasons.includes("timeout")) return "timeout";
    return stopReasons.includes("converged") ? "converged" : "optimal";
  }
}

/** Throws a RangeError when `job` has more than `MAX_INSTANCE_COUNT` part instances. */
export function createSolver(job: CuttingJob, options: SolverOptions): Solver {
  return new JobSolver(job, options);
}
