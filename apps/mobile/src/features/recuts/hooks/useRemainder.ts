import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import { findContinuation } from "@sheetwright/core/recuts/linkedRuns";
import {
  planRemainder,
  type Remainder,
} from "@sheetwright/core/recuts/planRemainder";
import { useMemo } from "react";
import { useRunGroup } from "./useRunGroup";

/**
 * Returns what the started run `runId`, by default the latest one, leaves to calculate.
 * Returns undefined while loading, and null when only a full calculation is possible.
 */
export function useRemainder(
  details: ProjectDetails,
  runId: string | undefined,
): Remainder | null | undefined {
  const { project, runs, latestRun } = details;
  const run =
    runs.find(({ id }) => id === runId && !findContinuation(runs, id)) ??
    latestRun;
  const { data: group, error } = useRunGroup(project.id, run?.id);
  const remainder = useMemo(
    () => group && planRemainder(group, details, new Date()),
    [group, details],
  );

  // An unreadable run must not block a new one.
  return run && !error ? remainder : null;
}
