import { dequal } from "dequal";
import { getRunCollection } from "../records/collections";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import type { Run } from "../records/run";
import { saveRun } from "../runs/saveRun";
import type { CuttingRun } from "../workshop/cuttingRun";
import { getRemainingContent } from "./continuedRun";
import { hasSuccessor } from "./linkedRuns";
import { loadRunGroup } from "./loadRunGroup";
import { ReplacementError } from "./replacementError";
import {
  buildContinuationChanges,
  hasCuttingStarted,
  listStartedSheets,
} from "./startedSheets";

interface RunSplit {
  /** The ID of the new continuation. */
  id: string;
  projectId: string;
  run: Run;
  /** From `findKeptSheetIndices`. */
  keptSheetIndices: number[];
}

/** Returns the started sheets of `run` if it is being cut and has others, which `splitRun` can move. */
export function findKeptSheetIndices(
  liveRuns: readonly Run[],
  run: Run,
  cuttingRun: CuttingRun,
): number[] | undefined {
  const isInProgress =
    run.kind === "continuation" || hasCuttingStarted(cuttingRun);
  if (!isInProgress || hasSuccessor(liveRuns, run)) return undefined;

  const indices = listStartedSheets(cuttingRun).map(
    ({ sheetIndex }) => sheetIndex,
  );
  return indices.length > 0 && indices.length < run.sheetsUsed
    ? indices
    : undefined;
}

async function saveRemainingSheets(
  store: RecordStore,
  { id, projectId, run, keptSheetIndices }: RunSplit,
  liveRuns: readonly Run[],
): Promise<void> {
  const storedRun = (await loadRunGroup(store, projectId, run.id))?.run;
  const currentIndices =
    storedRun && findKeptSheetIndices(liveRuns, run, storedRun);
  if (!storedRun || !dequal(currentIndices, keptSheetIndices))
    throw new ReplacementError(
      `Work on run ${run.number} has moved on. Cancel this edit and open it again.`,
    );

  await saveRun(
    store,
    {
      ...run,
      id,
      projectId,
      kind: "continuation",
      parentRunId: run.id,
      originalRunId: id,
      content: getRemainingContent(storedRun.content, keptSheetIndices),
    },
    buildContinuationChanges(
      storedRun,
      listStartedSheets(storedRun),
      new Date(),
    ),
  );
}

/**
 * Moves the unstarted sheets of a run to a continuation, which can be edited, and resolves to that.
 * It is idempotent. Rejects with a `ReplacementError` when other sheets are started by now.
 */
export async function splitRun(
  store: RecordStore,
  split: RunSplit,
): Promise<Run> {
  const collection = getRunCollection(split.projectId);
  const oldRuns = await store.loadRecords(collection);
  if (!oldRuns.some(({ id }) => id === split.id))
    await saveRemainingSheets(store, split, oldRuns.filter(isLiveRecord));

  const runs = await store.loadRecords(collection);
  const [continuation] = runs.filter(({ id }) => id === split.id);
  return continuation;
}
