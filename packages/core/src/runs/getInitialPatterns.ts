import type { CuttingJob } from "@sheetwright/solver/model/job";
import type { Pattern } from "@sheetwright/solver/model/layout";
import type { Resumable } from "../documents/resumable";
import type { RunContent } from "../records/runContent";
import { findViolation } from "./findViolation";

/**
 * Returns the patterns of an earlier run as the start of a search, or undefined when they
 * do not solve `job`. An equal `inputsHash` does not ensure that: it leaves out record IDs
 * and the remnant library.
 */
export function* getInitialPatterns(
  job: CuttingJob,
  { layouts, unplacedParts }: RunContent,
): Resumable<Pattern[] | undefined> {
  const patterns = layouts.map(
    ({ stockSheetId, remnantId, count, placements }) => ({
      stockSheetId,
      remnantId,
      count,
      placements,
    }),
  );
  const violation = yield* findViolation(job, { patterns, unplacedParts });
  return violation ? undefined : patterns;
}
