import { zodResolver } from "@hookform/resolvers/zod";
import {
  type WebhookRequest,
  webhookRequestSchema,
} from "@sheetwright/core/api/apiSettings";
import { type ReactElement, type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { DiscardChangesDialog } from "@/components/DiscardChangesDialog";
import { TextField } from "@/components/TextField";
import { WebhookEventsField } from "@/features/apiSettings/components/WebhookEventsField";
import { describeError } from "@/lib/describeError";

interface WebhookSheetProps {
  title: string;
  submitLabel: string;
  initialValues: WebhookRequest;
  /** The sheet closes when this resolves. If it rejects, the sheet keeps the input. */
  onSubmit: (request: WebhookRequest) => Promise<void>;
  onClose: () => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function WebhookSheet({
  title,
  submitLabel,
  initialValues,
  onSubmit,
  onClose,
  children,
}: WebhookSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(webhookRequestSchema),
    defaultValues: initialValues,
  });
  const { errors, isDirty, isSubmitting } = formState;
  const { field: urlField } = useController({ control, name: "url" });
  const { field: eventsField } = useController({ control, name: "events" });

  const submitForm = handleSubmit(async (request) => {
    try {
      await onSubmit(request);
      onClose();
    } catch (error) {
      setError("url", { message: describeError(error) });
    }
  });

  return (
    <>
      <BottomSheet
        visible
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        title={title}
        action={{ label: "Cancel", onPress: onClose }}
        contentClassName="gap-4"
        footer={
          <Button
            label={submitLabel}
            loading={isSubmitting}
            onPress={submitForm}
          />
        }
      >
        <TextField
          label="URL"
          placeholder="https://"
          hint="An https address that can be reached from the internet."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={initialValues.url === ""}
          enterKeyHint="done"
          value={urlField.value}
          error={errors.url?.message}
          onChangeText={urlField.onChange}
        />
        <WebhookEventsField
          events={eventsField.value}
          error={errors.events?.message}
          onChange={eventsField.onChange}
        />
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
