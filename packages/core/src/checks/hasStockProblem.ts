import type { ProjectCheck } from "./checkProject";

/** Returns whether a check has a shortage or a part's problem, which more stock might solve. */
export function hasStockProblem({ groups }: ProjectCheck): boolean {
  return groups.some(
    ({ missingSheetCount, partProblems }) =>
      missingSheetCount > 0 || partProblems.size > 0,
  );
}
