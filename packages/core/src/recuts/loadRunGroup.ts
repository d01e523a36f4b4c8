import { weakMapMemoize } from "reselect";
import {
  getCutMarkCollection,
  getRunCollection,
  getRunProgressCollection,
  REMNANTS,
} from "../records/collections";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import type { Run } from "../records/run";
import type { Continuation, RunContent } from "../records/runContent";
import { applyContinuation, buildCutSheets } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import type { ContinuedRun } from "./continuedRun";
import {
  findCalculatedRun,
  listLaterRuns,
  listLinkedRuns,
  listReplacedRecuts,
} from "./linkedRuns";
import { mergeContinuations } from "./mergeContinuations";

export interface StoredRun extends CuttingRun {
  summary: Run;
  content: RunContent;
}

/** A run with its linked runs. Together they cut a project once. */
export interface RunGroup {
  run: StoredRun;
  /** Includes `run`. */
  linkedRuns: StoredRun[];
  /** The live versions of its recuts that a concurrent edit has replaced. */
  replacedRecuts: StoredRun[];
  /** The result of `findCalculatedRun` for `run`. */
  calculatedRun: Run;
  /** False when `linkedRuns` lacks a run whose content is not on this device. */
  isComplete: boolean;
  /** The deleted remnants that a recut has returned to the job. A user has deleted the others. */
  releasedOffcutIds: ReadonlySet<string>;
}

type ContentReader = (runId: string) => Promise<RunContent | null>;

async function loadContinuation(
  runId: string,
  liveRuns: readonly Run[],
  readContent: ContentReader,
): Promise<Continuation | undefined> {
  const [continuation, ...laterContinuations] = await Promise.all(
    listLaterRuns(liveRuns, runId).map(
      async ({ id }) => (await readContent(id))?.continuation,
    ),
  );
  return mergeContinuations(runId, continuation, laterContinuations);
}

async function loadStoredRun(
  store: RecordStore,
  projectId: string,
  summary: Run,
  { content, continuation }: ContinuedRun,
): Promise<StoredRun> {
  const runId = summary.id;
  const marks = await store.loadRecords(getCutMarkCollection(runId));
  const progressRecords = await store.loadRecords(
    getRunProgressCollection(projectId),
  );
  const remnants = await store.loadRecords(REMNANTS);
  return {
    projectId,
    runId,
    summary,
    content,
    recut: content.recut,
    sheets: applyContinuation(buildCutSheets(content), continuation),
    marks: marks.filter(isLiveRecord),
    progress: progressRecords
      .filter(isLiveRecord)
      .find(({ id }) => id === runId),
    remnantsById: new Map(remnants.map((remnant) => [remnant.id, remnant])),
  };
}

/** Loads those of `summaries` whose content is on the device. It reads each content once. */
export async function loadStoredRuns(
  store: RecordStore,
  projectId: string,
  summaries: readonly Run[],
  liveRuns: readonly Run[],
): Promise<StoredRun[]> {
  const readContent = weakMapMemoize((runId: string) =>
    store.storage.readIntactRunContent(runId),
  );
  const storedRuns = await Promise.all(
    summaries.map(async (summary) => {
      const content = await readContent(summary.id);
      const continuation = await loadContinuation(
        summary.id,
        liveRuns,
        readContent,
      );
      return (
        content &&
        loadStoredRun(store, projectId, summary, { content, continuation })
      );
    }),
  );
  return storedRuns.filter((storedRun) => storedRun !== null);
}

/** A release precedes or accompanies the deletion of its recut, so a later deletion is a user's. */
async function loadReleasedOffcutIds(
  store: RecordStore,
  runs: readonly Run[],
  { remnantsById }: CuttingRun,
): Promise<Set<string>> {
  const offcutIds = new Set<string>();
  for (const { id, kind, deletedAt } of runs) {
    if (kind !== "recut" || deletedAt === null) continue;
    const content = await store.storage.readIntactRunContent(id);
    if (content?.recut?.offcut?.wasKept !== false) continue;

    const offcut = remnantsById.get(content.layouts[0].remnantId ?? "");
    if (offcut?.deletedAt && offcut.deletedAt <= deletedAt)
      offcutIds.add(offcut.id);
  }
  return offcutIds;
}

/** Reads only from the device. Resolves to null when it lacks `runId` or its content. */
export async function loadRunGroup(
  store: RecordStore,
  projectId: string,
  runId: string,
): Promise<RunGroup | null> {
  const allRuns = await store.loadRecords(getRunCollection(projectId));
  const runs = allRuns.filter(isLiveRecord);
  const summary = runs.find(({ id }) => id === runId);
  if (!summary) return null;

  const summaries = listLinkedRuns(runs, summary);
  const linkedRuns = await loadStoredRuns(store, projectId, summaries, runs);
  const run = linkedRuns.find((linkedRun) => linkedRun.runId === runId);
  return run
    ? {
        run,
        linkedRuns,
        replacedRecuts: await loadStoredRuns(
          store,
          projectId,
          listReplacedRecuts(runs, summaries),
          runs,
        ),
        calculatedRun: findCalculatedRun(runs, summary),
        isComplete: linkedRuns.length === summaries.length,
        releasedOffcutIds: await loadReleasedOffcutIds(store, allRuns, run),
      }
    : null;
}
