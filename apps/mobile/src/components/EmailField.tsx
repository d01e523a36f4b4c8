import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { TextField } from "@/components/TextField";

interface EmailFieldProps {
  /** "email" suggests the user's own address. */
  autoComplete: "email" | "off";
  onSubmit: () => void;
}

/** The `email` field of the surrounding FormProvider. */
export function EmailField({
  autoComplete,
  onSubmit,
}: EmailFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
    formState,
  } = useController<{ email: string }>({
    name: "email",
  });

  return (
    <TextField
      ref={ref}
      label="E-mail address"
      placeholder="name@example.com"
      autoFocus
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={autoComplete}
      enterKeyHint="send"
      submitBehavior="submit"
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onSubmitEditing={formState.isSubmitting ? undefined : () => onSubmit()}
    />
  );
}
