import { clsx } from "clsx";
import { type ReactElement, type Ref, useLayoutEffect, useState } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";
import { twMerge } from "tailwind-merge";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { useThemeColors } from "@/lib/theme";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input in the app's font and colors. */
export function TextInput({
  value,
  onChangeText,
  className,
  ...inputProps
}: TextInputProps): ReactElement {
  const colors = useThemeColors();

  // Inside an Overlay, `value` arrives one commit after the keystroke. Showing the typed text for
  // that commit stops React Native from restoring the old value, which would move the caret.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => {
    if (typedText !== null) setTypedText(null);
  }, [typedText]);

  function handleChangeText(text: string): void {
    if (value !== undefined) setTypedText(text);
    onChangeText?.(text);
  }

  return (
    <NativeTextInput
      value={typedText ?? value}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.gray[9]}
      cursorColor={colors.accent[9]}
      selectionColor={colors.accent[7]}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      // `text-body` is not used because a line height shifts a single-line input's text on iOS.
      className={clsx(
        "web:outline-none",
        twMerge("text-gray-12 min-w-0 p-0 text-[15px] font-normal", className),
      )}
      {...inputProps}
    />
  );
}
