import { type ReactElement, useState } from "react";
import useLatestCallback from "use-latest-callback";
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
  // A new function would render the whole overlay on the first key.
  const requestClose = useLatestCallback(() =>
    hasUnsavedChanges ? setIsConfirming(true) : onClose(),
  );
  return {
    requestClose,
    discardDialog: (
      <DiscardChangesDialog
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={onClose}
      />
    ),
  };
}
