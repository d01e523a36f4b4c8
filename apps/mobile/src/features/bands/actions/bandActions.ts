import type { BandDraft } from "@sheetwright/core/bands/bandForm";
import type { Band } from "@sheetwright/core/records/band";
import {
  buildCreateChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import { BANDS } from "@sheetwright/core/records/collections";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { runUserAction } from "@/lib/runUserAction";
import { deleteWithUndo } from "@/records/deleteWithUndo";
import { commitWithSettings } from "@/records/workspaceSettings";

// Each action shows its own failure and resolves to whether it was saved.

export function addBand(
  store: RecordStore,
  draft: BandDraft,
  bandId: string = store.createId(),
): Promise<boolean> {
  return runUserAction(() =>
    commitWithSettings(store, [buildCreateChange(BANDS, bandId, draft)]),
  );
}

export function updateBand(
  store: RecordStore,
  band: Band,
  draft: BandDraft,
): Promise<boolean> {
  return runUserAction(() =>
    store.commitChanges([buildUpdateChange(BANDS, band, draft)]),
  );
}

export function deleteBand(store: RecordStore, band: Band): Promise<boolean> {
  return deleteWithUndo(store, BANDS, band, "Band deleted. Its parts keep it.");
}
