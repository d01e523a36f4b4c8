import {
  buildKeepChanges,
  type SheetOffcut,
} from "@sheetwright/core/remnants/keptOffcuts";
import {
  indexDoneCuts,
  isSheetFinished,
} from "@sheetwright/core/workshop/cutProgress";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { type ComponentProps, type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { playHaptic } from "@/lib/haptics";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";

interface KeepOffcutsButtonProps
  extends Omit<ComponentProps<typeof Button>, "onPress"> {
  run: CuttingRun;
  /** Of one sheet. Must not be empty. */
  offcuts: SheetOffcut[];
}

/** Adds `offcuts` to the library. It asks first when their sheet is not cut yet. */
export function KeepOffcutsButton({
  run,
  offcuts,
  ...buttonProps
}: KeepOffcutsButtonProps): ReactElement {
  const store = useRecordStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const [{ sheetIndex }] = offcuts;

  async function keepOffcuts(): Promise<void> {
    setIsConfirming(false);
    if (
      await runUserAction(() =>
        store.commitChanges(buildKeepChanges(run, offcuts)),
      )
    )
      playHaptic("lightImpact");
  }

  function handlePress(): void {
    if (isSheetFinished(run.sheets[sheetIndex], indexDoneCuts(run.marks)))
      void keepOffcuts();
    else setIsConfirming(true);
  }

  return (
    <>
      <Button {...buttonProps} onPress={handlePress} />
      <ConfirmDialog
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Sheet ${sheetIndex + 1} is not cut yet`}
        message="Other jobs can plan with a remnant as soon as you keep it, even before it is on the rack."
        confirmLabel="Keep anyway"
        onConfirm={keepOffcuts}
      />
    </>
  );
}
