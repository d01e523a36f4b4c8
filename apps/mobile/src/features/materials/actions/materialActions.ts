import type { SheetDraft } from "@sheetwright/core/editor/sheetForm";
import { buildSaveToLibraryChange } from "@sheetwright/core/materials/library";
import {
  buildCreateChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import { MATERIALS } from "@sheetwright/core/records/collections";
import type { Material } from "@sheetwright/core/records/material";
import { isLiveRecord } from "@sheetwright/core/records/recordMetadata";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { showToast } from "@/components/showToast";
import { runUserAction } from "@/lib/runUserAction";
import { deleteWithUndo } from "@/records/deleteWithUndo";
import { commitWithSettings } from "@/records/workspaceSettings";

// Each action shows its own failure and resolves to whether it was saved.

export function addMaterial(
  store: RecordStore,
  draft: SheetDraft,
): Promise<boolean> {
  return runUserAction(() =>
    commitWithSettings(store, [
      buildCreateChange(MATERIALS, store.createId(), draft),
    ]),
  );
}

export function updateMaterial(
  store: RecordStore,
  material: Material,
  draft: SheetDraft,
): Promise<boolean> {
  return runUserAction(() =>
    store.commitChanges([buildUpdateChange(MATERIALS, material, draft)]),
  );
}

export function deleteMaterial(
  store: RecordStore,
  material: Material,
): Promise<boolean> {
  return deleteWithUndo(store, MATERIALS, material, "Material deleted");
}

export function saveSheetToLibrary(
  store: RecordStore,
  sheet: SheetDraft,
): Promise<boolean> {
  return runUserAction(async () => {
    const materials = (await store.loadRecords(MATERIALS)).filter(isLiveRecord);
    await store.commitChanges([
      buildSaveToLibraryChange(materials, store.createId(), sheet),
    ]);
    showToast("Saved to Materials");
  });
}
