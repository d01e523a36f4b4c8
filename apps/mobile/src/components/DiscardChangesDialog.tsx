import type { ReactElement } from "react";
import { ConfirmDialog } from "./ConfirmDialog";

interface DiscardChangesDialogProps {
  visible: boolean;
  /** Returns to the form. */
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardChangesDialog({
  visible,
  onClose,
  onDiscard,
}: DiscardChangesDialogProps): ReactElement {
  return (
    <ConfirmDialog
      visible={visible}
      onClose={onClose}
      title="Discard your changes?"
      message="They haven’t been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={onDiscard}
    />
  );
}
