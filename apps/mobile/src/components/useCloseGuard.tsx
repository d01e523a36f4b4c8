import { type ReactElement, useState } from "react";
import { DiscardChangesDialog } from "./DiscardChangesDialog";

interface CloseGuard {
  requestClose: () => void;
  discardDialog: ReactElement;
}

/** Asks before an overlay that `hasUnsavedChanges` closes. Screens use `useDiscardGuard`. */
export function useCloseGuard(
  hasUnsavedChanges: boolean,
  onClose: () => void,
): CloseGuard {
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    requestClose: hasUnsavedChanges ? () => setIsConfirming(true) : onClose,
    discardDialog: (
      <DiscardChangesDialog
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={onClose}
      />
    ),
  };
}
