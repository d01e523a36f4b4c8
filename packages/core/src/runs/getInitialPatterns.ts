import type { CuttingJob } from "@sheetwright/solver/model/job";
import type { Pattern } from "@sheetwright/solver/model/layout";
import { validateLayout } from "@sheetwright/solver/validation/validateLayout";
import type { RunContent } from "../records/runContent";

/**
 * Returns the patterns of an earlier run as the start of a search, or undefined when they
 * do not solve `job`. An equal `inputsHash` does not ensure that: it leaves out record IDs
 * and the remnant library.
 */
export function getInitialPatterns(
  job: CuttingJob,
  { layouts, unplacedParts }: RunContent,
): Pattern[] | undefined {
  const patterns = layouts.map(
    ({ stockSheetId, remnantId, count, placements }) => ({
      stockSheetId,
      remnantId,
      count,
      placements,
    }),
  );
  return validateLayout(job, { patterns, unplacedParts }).length === 0
    ? patterns
    : undefined;
}
