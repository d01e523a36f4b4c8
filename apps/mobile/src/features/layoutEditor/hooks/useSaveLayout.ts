import { runInSlices } from "@sheetwright/core/documents/resumable";
import { buildEditedContent } from "@sheetwright/core/layoutEditing/buildEditedContent";
import type { DraftSheet } from "@sheetwright/core/layoutEditing/draftSheet";
import { saveEditedRun } from "@sheetwright/core/layoutEditing/saveEditedRun";
import { wouldOmitMarks } from "@sheetwright/core/layoutEditing/wouldOmitMarks";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { splitRun } from "@sheetwright/core/recuts/splitRun";
import type { CutType } from "@sheetwright/solver/model/job";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import { useRequireFeature } from "@/features/plans/hooks/useFeature";
import type { LoadedRun } from "@/features/runs/components/RunLoader";
import { useFastSync } from "@/features/sync/hooks/useFastSync";
import { playHaptic } from "@/lib/haptics";
import { getResultRoute } from "@/lib/projectRoutes";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";

export interface EditorSource extends LoadedRun {
  /** The started sheets of `run`, if `content` leaves them out. */
  keptSheetIndices?: number[];
  /** Whether the user has already agreed to a copy without the marks of `run`. */
  isCopy?: boolean;
}

interface LayoutSaving {
  isSaving: boolean;
  discardDialog: ReactElement | null;
  saveLayout: () => void;
  /** Opens Plans first when the plan lacks nested cutting. */
  saveAsNested: () => void;
  /** Set while a save waits for confirmation, because cutting started during the edit. */
  copyConfirmation: { onConfirm: () => void; onClose: () => void } | null;
}

/** Saving opens the edited run's Result. Leaving with unsaved changes asks first. */
export function useSaveLayout(
  { project, run, content, keptSheetIndices, isCopy }: EditorSource,
  sheets: readonly DraftSheet[],
  hasChanges: boolean,
): LayoutSaving {
  const currentStore = useRecordStore();
  const requireFeature = useRequireFeature();
  const { discardDialog, isSaving, submitChanges } =
    useDiscardGuard(hasChanges);
  // Saving checks the marks of teammates, so they must be current.
  useFastSync(hasChanges);
  // A retry overwrites what a failed save has written.
  const [id] = useState(() => currentStore.createId());
  const [continuationId] = useState(() => currentStore.createId());
  const [pendingCutType, setPendingCutType] = useState<CutType | null>(null);

  function saveSheets(store: RecordStore, cutType: CutType): Promise<void> {
    return submitChanges(async () => {
      const editedContent = await runInSlices(
        buildEditedContent(content, sheets, cutType),
      );
      const parentRun = keptSheetIndices
        ? await splitRun(store, {
            id: continuationId,
            projectId: project.id,
            run,
            keptSheetIndices,
          })
        : run;
      await saveEditedRun(store, {
        id,
        projectId: project.id,
        parentRun,
        sheets,
        content: editedContent,
      });
      playHaptic("success");
      router.dismissTo(getResultRoute(project.id, id));
    });
  }

  function requestSave(store: RecordStore, cutType: CutType): Promise<unknown> {
    if (isCopy || keptSheetIndices) return saveSheets(store, cutType);
    return runUserAction(async () => {
      if (await wouldOmitMarks(store, project.id, run))
        setPendingCutType(cutType);
      else await saveSheets(store, cutType);
    });
  }

  function saveCopy(cutType: CutType): Promise<void> {
    setPendingCutType(null);
    return saveSheets(currentStore, cutType);
  }

  const saveLayout = useLatestCallback(() =>
    requestSave(currentStore, run.cutType),
  );
  return {
    isSaving,
    discardDialog,
    saveLayout,
    saveAsNested: () =>
      requireFeature("nested", (store) => requestSave(store, "nested")),
    copyConfirmation: pendingCutType && {
      onConfirm: () => saveCopy(pendingCutType),
      onClose: () => setPendingCutType(null),
    },
  };
}
