import { buildDeleteChange } from "../records/changes";
import {
  getRunCollection,
  getRunProgressCollection,
  REMNANTS,
} from "../records/collections";
import type { RecordChange } from "../records/operation";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import { buildAddOffcutChange } from "../remnants/keptOffcuts";
import { buildUnclaimChanges } from "../remnants/releaseRemnants";
import { NO_CLAIM } from "../remnants/remnantStatus";
import { listReleasableRemnants } from "../remnants/runRemnants";
import { saveRun } from "../runs/saveRun";
import { buildCutSheets } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import { buildProgressChanges } from "../workshop/workshopChanges";
import { findReplacement } from "./linkedRuns";
import { loadRunGroup, type StoredRun } from "./loadRunGroup";
import type { RecutOption } from "./planRecut";
import type { RecutSource } from "./recutSources";

/** An offcut is claimed as the remnant that keeping it creates, so the server arbitrates it like any other. */
function buildSourceChanges(
  source: RecutSource,
  projectId: string,
  runId: string,
): RecordChange[] {
  if (!source.remnant) return [];
  const claim = {
    ...REMNANTS,
    entityId: source.remnant.id,
    previousValues: NO_CLAIM,
    changedValues: {
      usedByProjectId: projectId,
      usedByRunId: runId,
      usedSheetIndex: 0,
    },
  };
  return source.kind === "offcut" && !source.offcut.isKept
    ? [buildAddOffcutChange(source.run, source.offcut), claim]
    : [claim];
}

/** Stores a started recut of `parent` and claims its piece. Resolves to the recut's ID. */
export async function saveRecut(
  store: RecordStore,
  parent: StoredRun,
  { source, content }: RecutOption,
): Promise<string> {
  const { projectId, summary } = parent;
  const runId = store.createId();
  await saveRun(
    store,
    {
      id: runId,
      projectId,
      content,
      kind: "recut",
      parentRunId: summary.id,
      plan: summary.plan,
      inputsHash: summary.inputsHash,
      stopReason: "optimal",
      isSheetCountMinimal: false,
    },
    [
      ...buildProgressChanges({
        projectId,
        runId,
        sheets: buildCutSheets(content),
        progress: undefined,
      }),
      ...buildSourceChanges(source, projectId, runId),
    ],
  );
  return runId;
}

/** Deletes the progress of the recut `run`, then releases its piece unless that has a mark. */
export function buildRecutCancelChanges(
  run: CuttingRun,
  now: Date,
): RecordChange[] {
  const { projectId, progress, recut } = run;
  const releases = listReleasableRemnants(run).flatMap(({ remnant }) =>
    buildUnclaimChanges(remnant, recut, now),
  );
  if (!progress) return releases;
  return [
    buildDeleteChange(getRunProgressCollection(projectId), progress, now),
    ...releases,
  ];
}

/** Resolves to the changes that delete a recut and the live versions that it replaces, and release their pieces. */
export async function loadRecutDeleteChanges(
  store: RecordStore,
  { projectId, runId }: CuttingRun,
  now: Date,
): Promise<RecordChange[]> {
  const collection = getRunCollection(projectId);
  const runs = (await store.loadRecords(collection)).filter(isLiveRecord);
  const versions = runs.filter(
    (run) => run.id === runId || findReplacement(runs, run)?.id === runId,
  );

  const changes: RecordChange[] = [];
  for (const version of versions) {
    const group = await loadRunGroup(store, projectId, version.id);
    if (group) changes.push(...buildRecutCancelChanges(group.run, now));
    changes.push(buildDeleteChange(collection, version, now));
  }
  return changes;
}

/** Deletes the recut `run` and releases its piece. */
export async function cancelRecut(
  store: RecordStore,
  run: CuttingRun,
  now: Date,
): Promise<void> {
  await store.commitChanges(await loadRecutDeleteChanges(store, run, now));
}
