import type { ReactElement } from "react";
import { Button } from "./Button";
import { Dialog, type DialogProps } from "./Dialog";

interface ConfirmDialogProps extends Omit<DialogProps, "children"> {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** The caller hides the dialog, so that it can stay visible while `loading`. */
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
  loading,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog {...dialogProps}>
      <Button
        label={confirmLabel}
        variant={destructive ? "destructive" : "primary"}
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        onPress={dialogProps.onClose}
      />
    </Dialog>
  );
}
