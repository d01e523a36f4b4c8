import { zodResolver } from "@hookform/resolvers/zod";
import {
  type WebhookRequest,
  webhookRequestSchema,
} from "@sheetwright/core/api/apiSettings";
import type { ReactElement, ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { FormSheet } from "@/components/FormSheet";
import { FormTextField } from "@/components/FormTextField";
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
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(webhookRequestSchema),
    defaultValues: initialValues,
  });
  const { errors, isDirty, isSubmitting } = formState;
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
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      hasUnsavedChanges={isDirty}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <View className="gap-4">
        <FormTextField
          control={control}
          name="url"
          label="URL"
          placeholder="https://"
          hint="An https address that can be reached from the internet."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={initialValues.url === ""}
          enterKeyHint="done"
        />
        <WebhookEventsField
          events={eventsField.value}
          error={errors.events?.message}
          onChange={eventsField.onChange}
        />
        {children}
      </View>
    </FormSheet>
  );
}
