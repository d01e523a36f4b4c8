import { type ReactElement, useState } from "react";
import { useUnloadGuard } from "@/platform/useUnloadGuard";
import { DiscardChangesDialog } from "./DiscardChangesDialog";

interface CloseGuard {
  requestClose: () => void;
  discardDialog: ReactElement;
}

/** Asks before an overlay that `hasUnsavedChanges` closes or its page unloads. Screens use `useDiscardGuard`. */
export function useCloseGuard(
  hasUnsavedChanges: boolean,
  onClose: () => void,
): CloseGuard {
  const [isConfirming, setIsConfirming] = useState(false);
  useUnloadGuard(() => hasUnsavedChanges);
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
