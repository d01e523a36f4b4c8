import { buildUpdatePartsChanges } from "@sheetwright/core/editor/editorChanges";
import { formatSetName } from "@sheetwright/core/grainSets/describeSet";
import { buildSaveSetChanges } from "@sheetwright/core/grainSets/setDraft";
import type { Part } from "@sheetwright/core/records/part";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { GrainSet } from "@sheetwright/solver/model/grainSet";
import { commitWithUndo } from "@/records/commitWithUndo";

// Each action is one commit with Undo, and rejects when the write fails.

/** A set with an empty `id` is new. */
export function saveGrainSet(
  store: RecordStore,
  projectId: string,
  set: GrainSet<Part>,
): Promise<void> {
  return commitWithUndo(
    store,
    buildSaveSetChanges(projectId, { ...set, id: set.id || store.createId() }),
    `${formatSetName(set)} saved`,
  );
}

export function removeGrainSet(
  store: RecordStore,
  projectId: string,
  parts: readonly Part[],
): Promise<void> {
  return commitWithUndo(
    store,
    buildUpdatePartsChanges(projectId, parts, { grainSet: null }),
    "Set removed",
  );
}
