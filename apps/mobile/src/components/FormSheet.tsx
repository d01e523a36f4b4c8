import type { ReactElement, ReactNode } from "react";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { useCloseGuard } from "./useCloseGuard";

interface FormSheetProps {
  title: string;
  hasUnsavedChanges: boolean;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  isSubmitting?: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of fields with a submit button. Dismissing it with unsaved changes asks first. */
export function FormSheet({
  title,
  hasUnsavedChanges,
  submitLabel = "Save",
  isSubmitDisabled,
  isSubmitting,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { requestClose, discardDialog } = useCloseGuard(
    hasUnsavedChanges,
    onClose,
  );

  return (
    <>
      <BottomSheet
        visible
        title={title}
        onClose={requestClose}
        action={{ label: "Cancel", onPress: onClose }}
        footer={
          <Button
            label={submitLabel}
            disabled={isSubmitDisabled}
            loading={isSubmitting}
            onPress={onSubmit}
          />
        }
      >
        {children}
      </BottomSheet>
      {discardDialog}
    </>
  );
}
