import {
  buildAddPartChange,
  buildDuplicatePartChange,
  buildSetMaterialChanges,
} from "@sheetwright/core/editor/editorChanges";
import type { PartDraft } from "@sheetwright/core/editor/partForm";
import { buildUpdateChange } from "@sheetwright/core/records/changes";
import { getPartCollection } from "@sheetwright/core/records/collections";
import type { RecordChange } from "@sheetwright/core/records/operation";
import type { Part } from "@sheetwright/core/records/part";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { MaterialSpec } from "@sheetwright/solver/model/job";
import { showToast } from "@/components/showToast";
import { runUserAction } from "@/lib/runUserAction";
import { deleteWithUndo } from "@/records/deleteWithUndo";

/** A new part's code follows from `parts`, which include those that are still being written. */
async function commitNewPart(
  store: RecordStore,
  projectId: string,
  buildChange: (parts: readonly Part[]) => RecordChange,
): Promise<void> {
  const collection = getPartCollection(projectId);
  const parts =
    store.getExpectedRecords(collection) ??
    (await store.loadRecords(collection));
  await store.commitChanges([buildChange(parts)]);
}

// Each action shows its own failure and resolves to whether it was saved.

export function addPart(
  store: RecordStore,
  projectId: string,
  draft: PartDraft,
): Promise<boolean> {
  return runUserAction(() =>
    commitNewPart(store, projectId, (parts) =>
      buildAddPartChange(projectId, parts, store.createId(), draft),
    ),
  );
}

export function updatePart(
  store: RecordStore,
  projectId: string,
  part: Part,
  values: Partial<PartDraft>,
): Promise<boolean> {
  return runUserAction(() =>
    store.commitChanges([
      buildUpdateChange(getPartCollection(projectId), part, values),
    ]),
  );
}

export function setPartsMaterial(
  store: RecordStore,
  projectId: string,
  parts: Part[],
  material: MaterialSpec,
): Promise<boolean> {
  return runUserAction(() =>
    store.commitChanges(buildSetMaterialChanges(projectId, parts, material)),
  );
}

export function duplicatePart(
  store: RecordStore,
  projectId: string,
  part: Part,
): Promise<boolean> {
  return runUserAction(async () => {
    await commitNewPart(store, projectId, (parts) =>
      buildDuplicatePartChange(projectId, parts, store.createId(), part),
    );
    showToast(`Part ${part.code} duplicated`);
  });
}

export function deletePart(
  store: RecordStore,
  projectId: string,
  part: Part,
): Promise<boolean> {
  return deleteWithUndo(
    store,
    getPartCollection(projectId),
    part,
    `Part ${part.code} deleted`,
  );
}
