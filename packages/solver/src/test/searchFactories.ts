import { createWarmStart } from "../columnGeneration/columnGeneration";
import { generateColumns } from "../columnGeneration/generateColumns";
import type { CuttingJob, JobPart, JobSheet } from "../model/job";
import { completePlan } from "../patterns/packSequentially";
import { Incumbent } from "../plan/incumbent";
import { PartialPlan } from "../plan/partialPlan";
import { buildProblems } from "../problem/buildProblems";
import { Random } from "../search/random";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { createJob, createJobPart, createJobSheet } from "./factories";

type PartTuple = [lengthMm: number, widthMm: number, qty: number];

/** The parts have the IDs p1, p2 and so on. */
function createParts(tuples: PartTuple[]): JobPart[] {
  return tuples.map(([lengthMm, widthMm, qty], index) =>
    createJobPart({ id: `p${index + 1}`, lengthMm, widthMm, qty }),
  );
}

/** 1000 × 1000 mm, without kerf or trim. */
export function createSquareSheet(overrides: Partial<JobSheet> = {}): JobSheet {
  return createJobSheet({
    lengthMm: 1000,
    widthMm: 1000,
    kerfMm: 0,
    trimMm: 0,
    ...overrides,
  });
}

export function createSquareJob(
  tuples: PartTuple[],
  overrides: Partial<CuttingJob> = {},
): CuttingJob {
  return createJob({
    sheets: [createSquareSheet()],
    parts: createParts(tuples),
    ...overrides,
  });
}

/** 46 cabinet parts with the area of about 3.5 sheets. */
export function createCabinetJob(
  overrides: Partial<CuttingJob> = {},
): CuttingJob {
  const parts = createParts([
    [720, 560, 8],
    [564, 560, 4],
    [562, 540, 4],
    [564, 100, 8],
    [717, 597, 4],
    [720, 300, 6],
    [464, 300, 6],
    [500, 150, 6],
  ]);
  return createJob({ parts, ...overrides });
}

/** Returns the context of the job's first material, with an empty incumbent. */
export function createSearchContext(job: CuttingJob): SearchContext {
  const [problem] = buildProblems(job);
  return {
    problem,
    random: new Random(1),
    incumbent: new Incumbent(problem),
    bounds: { cost: 0, sheetCount: 1 },
    isNestingEnabled: false,
  };
}

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Solves the linear relaxation of the job's first material. */
export function solveRelaxation(job: CuttingJob) {
  const context = createSearchContext(job);
  context.incumbent.offerPlan(runSteps(completePlan(context, [], 0)));
  const plan = new PartialPlan(context.problem);
  const master = runSteps(
    generateColumns(context, plan, createWarmStart(context), 100, 1),
  );
  return { context, plan, master };
}
