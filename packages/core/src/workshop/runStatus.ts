import {
  getCutMarkCollection,
  getRunCollection,
  getRunProgressCollection,
} from "../records/collections";
import type { CutMark } from "../records/cutMark";
import type { OutboxEntry } from "../records/operation";
import type { Project } from "../records/project";
import { isLiveRecord } from "../records/recordMetadata";
import { type RecordState, selectRecords } from "../records/recordState";
import type { RecordStore } from "../records/recordStore";
import type { RunProgress } from "../records/runProgress";
import { findReplacement } from "../recuts/linkedRuns";
import { countDoneCuts, indexDoneCuts } from "./cutProgress";

export type RunStatus = "draft" | "in_workshop" | "completed";

/** Returns whether the server's `doneCutCount` of `runId` lacks changes of this device. */
export function hasUnsentMarks(
  outbox: readonly OutboxEntry[],
  runId: string,
): boolean {
  return outbox.some(({ operations }) =>
    operations.some(
      ({ entityType, parentId }) =>
        entityType === "cutMark" && parentId === runId,
    ),
  );
}

/** Counts `marks` if they are given, and otherwise relies on the server's count. */
export function getRunStatus(
  progress: RunProgress | undefined,
  marks?: readonly CutMark[],
): RunStatus {
  if (!progress || !isLiveRecord(progress)) return "draft";
  const doneCutCount = marks
    ? countDoneCuts(indexDoneCuts(marks.filter(isLiveRecord)))
    : progress.doneCutCount;
  return doneCutCount >= progress.cutCount ? "completed" : "in_workshop";
}

/** Returns undefined until the project's progress is loaded. It counts a run's loaded marks when some are unsent. */
export function selectRunStatuses(
  state: RecordState,
  projectId: string,
  runIds: readonly string[],
): RunStatus[] | undefined {
  const records = selectRecords(state, getRunProgressCollection(projectId));
  return (
    records &&
    runIds.map((runId) =>
      getRunStatus(
        records.find(({ id }) => id === runId),
        hasUnsentMarks(state.outbox, runId)
          ? selectRecords(state, getCutMarkCollection(runId))
          : undefined,
      ),
    )
  );
}

/** Returns the status of a job from that of its latest run, followed by those of its linked runs. */
export function getJobStatus([
  status,
  ...linkedStatuses
]: RunStatus[]): RunStatus {
  return linkedStatuses.some((other) => other !== "draft" && other !== status)
    ? "in_workshop"
    : status;
}

async function isRunReplaced(
  store: RecordStore,
  projectId: string,
  runId: string,
): Promise<boolean> {
  const runs = await store.loadRecords(getRunCollection(projectId));
  const run = runs.find(({ id }) => id === runId);
  return Boolean(run && findReplacement(runs.filter(isLiveRecord), run));
}

/** Resolves to the runs of `projects` that are started, and neither completed nor replaced. */
export async function loadRunsInWorkshop(
  store: RecordStore,
  projects: readonly Project[],
): Promise<{ project: Project; runId: string }[]> {
  const runs = [];
  for (const project of projects) {
    for (const progress of await store.loadRecords(
      getRunProgressCollection(project.id),
    )) {
      const marks = hasUnsentMarks(store.state.getState().outbox, progress.id)
        ? await store.loadRecords(getCutMarkCollection(progress.id))
        : undefined;
      if (getRunStatus(progress, marks) !== "in_workshop") continue;
      if (!(await isRunReplaced(store, project.id, progress.id)))
        runs.push({ project, runId: progress.id });
    }
  }
  return runs;
}
