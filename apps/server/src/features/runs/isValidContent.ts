import type { RunContent } from "@sheetwright/core/records/runContent";
import { buildJob } from "@sheetwright/core/runs/buildJob";
import { sumBy } from "@sheetwright/solver/collections";
import { MAX_INSTANCE_COUNT } from "@sheetwright/solver/model/job";
import { validateLayout } from "@sheetwright/solver/validation/validateLayout";

/** Returns whether the layouts are a solution of the snapshot. The size check comes first, because it bounds the time of the other. */
export function isValidContent({
  snapshot,
  layouts,
  unplacedParts,
}: RunContent): boolean {
  const instanceCount = sumBy(
    layouts,
    ({ placements, count }) => placements.length * count,
  );
  if (instanceCount > MAX_INSTANCE_COUNT) return false;

  const violations = validateLayout(buildJob(snapshot), {
    patterns: layouts,
    unplacedParts,
  });
  return violations.length === 0;
}
