import type { SyncConflict } from "@sheetwright/core/records/syncConflict";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { ConflictSheet } from "./ConflictSheet";

interface ConflictWarningProps {
  conflicts: SyncConflict[];
  onCalculate: () => void;
  /** Also called before `onCalculate`, and once no conflict is left. */
  onClose: () => void;
}

/** Asks before a project with open conflicts is calculated. */
export function ConflictWarning({
  conflicts,
  onCalculate,
  onClose,
}: ConflictWarningProps): ReactElement {
  const [isReviewing, setIsReviewing] = useState(false);
  const isResolved = conflicts.length === 0;

  useEffect(() => {
    if (isResolved) onClose();
  }, [isResolved, onClose]);

  function confirmCalculation(): void {
    onClose();
    onCalculate();
  }

  if (isReviewing)
    return (
      <ConflictSheet
        conflicts={conflicts}
        visible={!isResolved}
        onClose={onClose}
      />
    );
  return (
    <Dialog
      visible={!isResolved}
      title={`Check ${formatCount(conflicts.length, "conflicting edit")} first?`}
      message="This project was changed on two devices at once, so the layout could use a size you don’t expect."
      onClose={onClose}
    >
      <Button label="Review" onPress={() => setIsReviewing(true)} />
      <Button
        label="Calculate anyway"
        variant="secondary"
        onPress={confirmCalculation}
      />
    </Dialog>
  );
}
