import { type ReactElement, useState } from "react";
import type { ZodType } from "zod";
import { describeError } from "@/lib/describeError";
import { logger } from "@/lib/logger";
import { FormSheet } from "./FormSheet";
import { TextField, type TextFieldProps } from "./TextField";

interface TextPromptProps<Value>
  extends Pick<
    TextFieldProps,
    | "label"
    | "placeholder"
    | "hint"
    | "prefix"
    | "suffix"
    | "inputMode"
    | "autoCapitalize"
    | "autoComplete"
    | "autoCorrect"
  > {
  onClose: () => void;
  title: string;
  initialValue?: string;
  submitLabel?: string;
  /** Parses the text. Its first issue is shown below the field. */
  schema: ZodType<Value, string>;
  /** The sheet closes when this returns or resolves. If it fails, the sheet keeps the text. */
  onSubmit: (value: Value) => unknown;
}

/** A sheet with one field, such as a name or a price. Each opening starts from `initialValue`. */
export function TextPromptSheet<Value>({
  visible,
  ...promptProps
}: TextPromptProps<Value> & { visible: boolean }): ReactElement | null {
  return visible ? <TextPrompt {...promptProps} /> : null;
}

function TextPrompt<Value>({
  onClose,
  title,
  initialValue = "",
  submitLabel,
  schema,
  onSubmit,
  ...fieldProps
}: TextPromptProps<Value>): ReactElement {
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  async function submitText(): Promise<void> {
    if (isSubmitting) return;
    const result = schema.safeParse(text);
    if (!result.success) {
      setErrorMessage(result.error.issues[0].message);
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit(result.data);
      onClose();
    } catch (error) {
      logger.warn(`onSubmit of prompt "${title}" failed`, error);
      setErrorMessage(describeError(error));
    }
    setIsSubmitting(false);
  }

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={text !== initialValue}
      submitLabel={submitLabel}
      isSubmitting={isSubmitting}
      onSubmit={submitText}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        {...fieldProps}
      />
    </FormSheet>
  );
}
