import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import { hasSuccessor } from "@sheetwright/core/recuts/linkedRuns";
import {
  planRemainder,
  type Remainder,
} from "@sheetwright/core/recuts/planRemainder";
import { useMemo, useState } from "react";
import { useRunStatuses } from "@/features/runs/hooks/useRunStatuses";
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
    runs.find((other) => other.id === runId && !hasSuccessor(runs, other)) ??
    latestRun;
  const statuses = useRunStatuses(project.id, run ? [run.id] : []);
  // A run that nobody has started is not read. Decided once, so that a teammate's first cut does not restart the search.
  const [isUnstarted] = useState(
    statuses?.at(0) === "draft" && run?.kind !== "continuation",
  );
  const groupRunId = isUnstarted ? undefined : run?.id;
  const { data: group, error } = useRunGroup(project.id, groupRunId);
  const remainder = useMemo(
    () => group && planRemainder(group, details, new Date()),
    [group, details],
  );

  // An unreadable run must not block a new one.
  return groupRunId && !error ? remainder : null;
}
