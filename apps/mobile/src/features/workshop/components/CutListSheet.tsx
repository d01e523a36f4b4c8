import { describeOffcutUse } from "@sheetwright/core/recuts/describeRecut";
import { buildCancelChanges } from "@sheetwright/core/workshop/workshopChanges";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useCancelRecut } from "@/features/recuts/hooks/useCancelRecut";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { markSheet } from "../actions/markSheet";
import { closeWorkshop } from "../closeWorkshop";
import { CutListRow } from "./CutListRow";
import { CutSheetTabs } from "./CutSheetTabs";
import type { WorkshopProps } from "./types";

const LIST_HEIGHT_RATIO = 0.55;
/** The done rows that stay visible above the current one. */
const CONTEXT_ROW_COUNT = 2;

const STOP_RUN_TEXT = {
  title: "Stop cutting this job?",
  message:
    "It becomes a draft again, and remnants that you have not cut go back to the library. Marked cuts stay marked.",
  confirmLabel: "Stop cutting",
};
const CANCEL_RECUT_TEXT = {
  title: "Cancel this recut?",
  message:
    "It is removed from the job. Its piece is free again unless you have cut into it.",
  confirmLabel: "Cancel recut",
};

/** The sheets of the run and the cuts of the current one. Selecting either jumps to it. */
export function CutListSheet({
  workshop,
  unit,
  onClose,
}: WorkshopProps & { onClose: () => void }): ReactElement {
  const { run, sheet, doneFlags, stepIndex, moveCursor } = workshop;
  const { sheetIndex } = sheet;
  const store = useRecordStore();
  const { height } = useWindowDimensions();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const cancelRecut = useCancelRecut(run);
  const cancelText = cancelRecut ? CANCEL_RECUT_TEXT : STOP_RUN_TEXT;

  function selectStep(index: number): void {
    moveCursor({ sheetIndex, stepIndex: index, isPinned: doneFlags[index] });
    onClose();
  }

  function finishSheet(): void {
    moveCursor({ sheetIndex, stepIndex: 0 });
    onClose();
    void runUserAction(() => markSheet(store, run, sheet));
  }

  function cancelRun(): void {
    onClose();
    if (cancelRecut) {
      cancelRecut();
      return;
    }
    // Leaving first keeps "Start cutting?" from appearing for the released remnants.
    closeWorkshop(run);
    void runUserAction(() =>
      store.commitChanges(buildCancelChanges(run, new Date())),
    );
  }

  return (
    <>
      <BottomSheet
        visible
        onClose={onClose}
        title="Sheets and cuts"
        scrollable={false}
        contentClassName="gap-3 p-0 pt-1"
        footerClassName="border-gray-4 border-t py-1"
        footer={
          <View className="flex-row flex-wrap justify-around">
            {doneFlags.includes(false) && (
              <Button
                label="Mark sheet as cut"
                variant="text"
                onPress={finishSheet}
              />
            )}
            {run.progress && (
              <Button
                label={cancelText.confirmLabel}
                variant="destructiveText"
                onPress={() => setIsConfirmingCancel(true)}
              />
            )}
          </View>
        }
      >
        <CutSheetTabs workshop={workshop} />
        <View
          className="border-gray-4 bg-card shrink border-t"
          style={{ height: height * LIST_HEIGHT_RATIO }}
        >
          <FlashList
            key={sheetIndex}
            data={sheet.steps}
            initialScrollIndex={Math.max(
              0,
              (stepIndex ?? 0) - CONTEXT_ROW_COUNT,
            )}
            renderItem={({ index }) => (
              <CutListRow
                workshop={workshop}
                stepIndex={index}
                unit={unit}
                onPress={() => selectStep(index)}
              />
            )}
          />
        </View>
      </BottomSheet>
      <ConfirmDialog
        visible={isConfirmingCancel}
        onClose={() => setIsConfirmingCancel(false)}
        {...cancelText}
        message={describeOffcutUse(run) ?? cancelText.message}
        cancelLabel="Keep cutting"
        destructive
        onConfirm={cancelRun}
      />
    </>
  );
}
