import { getRunCollection } from "@sheetwright/core/records/collections";
import type { Run } from "@sheetwright/core/records/run";
import { listLinkedRuns } from "@sheetwright/core/recuts/linkedRuns";
import { findLatestRun } from "@sheetwright/core/runs/findLatestRun";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { useRunStatuses } from "@/features/runs/hooks/useRunStatuses";
import { useRecords } from "@/records/useRecords";

/** Returns the first other run or recut of the same job that has open cuts. */
export function useNextRun({ projectId, runId }: CuttingRun): Run | undefined {
  const { data: runs = [] } = useRecords(getRunCollection(projectId));
  const run = runs.find(({ id }) => id === runId);
  const linkedRuns = run ? listLinkedRuns(runs, run) : [];
  const latestRun = findLatestRun(linkedRuns);
  const otherRuns = linkedRuns.filter((other) => other !== run);
  const statuses = useRunStatuses(
    projectId,
    otherRuns.map(({ id }) => id),
  );

  // An earlier draft has been stopped or replaced.
  return otherRuns.find(
    (other, index) =>
      statuses?.[index] === "in_workshop" ||
      (statuses?.[index] === "draft" && other === latestRun),
  );
}
