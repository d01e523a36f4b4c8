import {
  buildAddSheetChange,
  buildUpdateSheetChanges,
} from "@sheetwright/core/editor/editorChanges";
import type { SheetDraft } from "@sheetwright/core/editor/sheetForm";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { getSheetCollection } from "@sheetwright/core/records/collections";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { StockSheet } from "@sheetwright/core/records/stockSheet";
import { runUserAction } from "@/lib/runUserAction";
import { deleteWithUndo } from "@/records/deleteWithUndo";

// Each action shows its own failure and resolves to whether it was saved.

export function addSheet(
  store: RecordStore,
  inputs: ProjectInputs,
  draft: SheetDraft,
): Promise<boolean> {
  return runUserAction(() =>
    store.commitChanges([buildAddSheetChange(inputs, store.createId(), draft)]),
  );
}

export function updateSheet(
  store: RecordStore,
  inputs: ProjectInputs,
  sheet: StockSheet,
  draft: SheetDraft,
): Promise<boolean> {
  return runUserAction(() =>
    store.commitChanges(buildUpdateSheetChanges(inputs, sheet, draft)),
  );
}

export function deleteSheet(
  store: RecordStore,
  projectId: string,
  sheet: StockSheet,
): Promise<boolean> {
  return deleteWithUndo(
    store,
    getSheetCollection(projectId),
    sheet,
    "Sheet deleted",
  );
}
