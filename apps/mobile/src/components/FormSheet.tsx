import { type ReactElement, type ReactNode, useState } from "react";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { DiscardChangesDialog } from "./DiscardChangesDialog";

interface FormSheetProps {
  title: string;
  hasUnsavedChanges: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of text fields with a Save button. Dismissing it with unsaved changes asks first. */
export function FormSheet({
  title,
  hasUnsavedChanges,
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
        footer={<Button label="Save" onPress={onSubmit} />}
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
