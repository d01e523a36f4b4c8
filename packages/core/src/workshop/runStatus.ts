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
import type { Run } from "../records/run";
import type { RunProgress } from "../records/runProgress";
import { listKeptSheets } from "../recuts/continuedRun";
import { findContinuation, findReplacement } from "../recuts/linkedRuns";
import { countDoneCuts, indexDoneCuts, isSheetFinished } from "./cutProgress";
import type { CutSheet } from "./cutSheets";

export const RUN_STATUSES = ["draft", "in_workshop", "completed"] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];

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

/** Resolves to the sheets that each of `continuations` keeps, by its parent's ID. It omits a parent without any on this device. */
export async function loadKeptSheets(
  store: RecordStore,
  continuations: readonly Run[],
): Promise<Map<string, CutSheet[]>> {
  const sheetsByRunId = new Map<string, CutSheet[]>();
  for (const { id, parentRunId } of continuations) {
    const continuation = (await store.storage.readIntactRunContent(id))
      ?.continuation;
    if (!parentRunId || !continuation?.keptSheetIndices.length) continue;
    const content = await store.storage.readIntactRunContent(parentRunId);
    if (content)
      sheetsByRunId.set(parentRunId, listKeptSheets({ content, continuation }));
  }
  return sheetsByRunId;
}

/** Counts `marks` if they are given, and otherwise relies on the server's count. Only the `keptSheets` of a continued run count. */
export function getRunStatus(
  progress: RunProgress | undefined,
  marks?: readonly CutMark[],
  keptSheets?: readonly CutSheet[],
): RunStatus {
  if (!progress || !isLiveRecord(progress)) return "draft";
  const doneCuts = marks && indexDoneCuts(marks.filter(isLiveRecord));
  const doneCutCount = doneCuts
    ? countDoneCuts(doneCuts)
    : progress.doneCutCount;
  const isCompleted =
    doneCuts && keptSheets
      ? keptSheets.every((sheet) => isSheetFinished(sheet, doneCuts))
      : doneCutCount >= progress.cutCount;
  return isCompleted ? "completed" : "in_workshop";
}

/** Returns undefined until the project's progress is loaded. It counts a run's loaded marks when some are unsent. */
export function selectRunStatuses(
  state: RecordState,
  projectId: string,
  runIds: readonly string[],
  keptSheetsByRunId?: ReadonlyMap<string, CutSheet[]>,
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
        keptSheetsByRunId?.get(runId),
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

async function loadRunStatus(
  store: RecordStore,
  projectId: string,
  progress: RunProgress,
): Promise<RunStatus> {
  const runId = progress.id;
  if (!hasUnsentMarks(store.state.getState().outbox, runId))
    return getRunStatus(progress);

  const marks = await store.loadRecords(getCutMarkCollection(runId));
  const runs = await store.loadRecords(getRunCollection(projectId));
  const continuation = findContinuation(runs.filter(isLiveRecord), runId);
  const keptSheetsByRunId =
    continuation && (await loadKeptSheets(store, [continuation]));
  return getRunStatus(progress, marks, keptSheetsByRunId?.get(runId));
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
      const status = await loadRunStatus(store, project.id, progress);
      if (status !== "in_workshop") continue;
      if (!(await isRunReplaced(store, project.id, progress.id)))
        runs.push({ project, runId: progress.id });
    }
  }
  return runs;
}
