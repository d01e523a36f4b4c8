import { buildRestoreChange, buildUpdateChange } from "../records/changes";
import { getRunCollection, REMNANTS } from "../records/collections";
import type { RecordChange } from "../records/operation";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import type { Run } from "../records/run";
import type { RunContent } from "../records/runContent";
import { NO_CLAIM } from "../remnants/remnantStatus";
import { saveRun, type UnsavedRun } from "../runs/saveRun";
import { buildCutSheets } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import {
  buildCancelChanges,
  buildProgressChanges,
} from "../workshop/workshopChanges";
import {
  findContinuation,
  findReplacement,
  getOriginalRunId,
  listRecuts,
} from "./linkedRuns";
import { loadRunGroup, type StoredRun } from "./loadRunGroup";
import { ReplacementError } from "./replacementError";
import { loadRecutDeleteChanges } from "./saveRecut";
import { listStartedSheets } from "./startedSheets";

/** A new layout for a partial run. */
interface Replacement
  extends Pick<
    UnsavedRun,
    "id" | "projectId" | "content" | "isSheetCountMinimal"
  > {
  replacedRun: Run;
}

/** Returns the reason, in users' words, why the partial run `run` cannot get another layout, or undefined. */
export function findReplacementBlocker(
  liveRuns: readonly Run[],
  run: Run,
  cuttingRun: CuttingRun,
): string | undefined {
  const replacement = findReplacement(liveRuns, run);
  if (replacement) return `Run ${replacement.number} has replaced this run.`;
  const continuation = findContinuation(liveRuns, run.id);
  if (continuation)
    return `The sheets that are left to cut are in run ${continuation.number}.`;

  const isStarted =
    listStartedSheets(cuttingRun).length > 0 ||
    listRecuts(liveRuns, run.id).length > 0;
  if (!isStarted) return undefined;
  return run.kind === "recut"
    ? "This recut is already being cut, or its leftover is in use."
    : `Run ${run.number} is already being cut.`;
}

/** Claims the remnant of `content` for the recut `runId`, which takes over from `replacedRecut`. */
function buildClaimTransferChanges(
  replacedRecut: StoredRun,
  runId: string,
  { layouts: [{ remnantId }], recut }: RunContent,
): RecordChange[] {
  const remnant = remnantId && replacedRecut.remnantsById.get(remnantId);
  if (!remnant || ![null, replacedRecut.runId].includes(remnant.usedByRunId))
    return [];

  const claim = buildUpdateChange(
    REMNANTS,
    { ...remnant, ...NO_CLAIM },
    {
      usedByProjectId: replacedRecut.projectId,
      usedByRunId: runId,
      usedSheetIndex: 0,
    },
  );
  // Releasing an offcut that only a recut had added to the library deletes it.
  if (recut?.offcut?.wasKept === false)
    return [buildRestoreChange(REMNANTS, remnant.id), claim];
  return isLiveRecord(remnant) ? [claim] : [];
}

function isDeletionOf(change: RecordChange, entityId: string | null): boolean {
  return (
    change.entityId === entityId && Boolean(change.changedValues.deletedAt)
  );
}

/**
 * Every live recut is work to do, so a replaced one is deleted and its successor starts at once.
 * Of a run's continuations only the newest is cut, so a replaced one stays, with its quotes and links.
 */
async function loadReplacementChanges(
  store: RecordStore,
  replacedRun: StoredRun,
  { id, projectId, content }: Replacement,
  now: Date,
): Promise<RecordChange[]> {
  if (!replacedRun.recut) return buildCancelChanges(replacedRun, now);

  const deleteChanges = await loadRecutDeleteChanges(store, replacedRun, now);
  const [{ remnantId }] = content.layouts;
  return [
    ...buildProgressChanges({
      projectId,
      runId: id,
      sheets: buildCutSheets(content),
      progress: undefined,
    }),
    // Deleting an offcut that stays in use would conflict with another device's claim on it.
    ...deleteChanges.filter((change) => !isDeletionOf(change, remnantId)),
    ...buildClaimTransferChanges(replacedRun, id, content),
  ];
}

/** Stores `replacement` as the newest version of its partial run. Rejects with a `ReplacementError` when that is too late. */
export async function replaceRun(
  store: RecordStore,
  replacement: Replacement,
): Promise<void> {
  const { replacedRun, ...values } = replacement;
  const { projectId } = values;
  const runs = await store.loadRecords(getRunCollection(projectId));
  const group = await loadRunGroup(store, projectId, replacedRun.id);
  if (!group)
    throw new ReplacementError(
      `Run ${replacedRun.number} was cancelled or isn’t on this device.`,
    );
  const blocker = findReplacementBlocker(
    runs.filter(isLiveRecord),
    replacedRun,
    group.run,
  );
  if (blocker) throw new ReplacementError(blocker);

  const { kind, parentRunId, plan, inputsHash, stopReason } = replacedRun;
  await saveRun(
    store,
    {
      ...values,
      kind,
      parentRunId,
      originalRunId: getOriginalRunId(replacedRun),
      plan,
      inputsHash,
      stopReason,
    },
    await loadReplacementChanges(store, group.run, replacement, new Date()),
  );
}
