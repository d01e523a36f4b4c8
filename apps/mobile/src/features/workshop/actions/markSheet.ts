import { buildUndoChanges } from "@sheetwright/core/records/changes";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { CutSheet } from "@sheetwright/core/workshop/cutSheets";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { buildSheetMarkChanges } from "@sheetwright/core/workshop/workshopChanges";
import { showUndoToast } from "@/components/showUndoToast";
import { playHaptic } from "@/lib/haptics";

/** Marks the open cuts of `sheet`. Undo removes those marks and leaves the run started. */
export async function markSheet(
  store: RecordStore,
  run: CuttingRun,
  sheet: CutSheet,
): Promise<void> {
  const changes = buildSheetMarkChanges(run, sheet, store.createId);
  const markChanges = changes.filter(
    ({ entityType }) => entityType === "cutMark",
  );
  await store.commitChanges(changes);
  playHaptic("success");
  showUndoToast(`Sheet ${sheet.sheetIndex + 1} marked as cut`, () =>
    store.commitChanges(buildUndoChanges(markChanges, new Date())),
  );
}
