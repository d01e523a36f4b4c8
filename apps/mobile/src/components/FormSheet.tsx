import { type ReactElement, type ReactNode, useState } from "react";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { DiscardChangesDialog } from "./DiscardChangesDialog";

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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      <BottomSheet
        visible
        title={title}
        onClose={
          hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose
        }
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
      <DiscardChangesDialog
        visible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </>
  );
}
