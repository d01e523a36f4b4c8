import { clsx } from "clsx";
import {
  type ReactElement,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import {
  type FocusEvent,
  type TextInput as NativeTextInput,
  Platform,
} from "react-native";
import { FieldFrame } from "./FieldFrame";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shown before the value, such as a currency symbol. */
  prefix?: string;
  /** Shown after the value, such as a unit. */
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  className,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle<NativeTextInput | null, NativeTextInput | null>(
    ref,
    () => inputRef.current,
  );

  function handleFocus(event: FocusEvent): void {
    setIsFocused(true);
    // iOS applies `selectTextOnFocus` only in `focus()`, not on `autoFocus` or a tap.
    if (Platform.OS === "ios" && inputProps.selectTextOnFocus)
      inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
    onFocus?.(event);
  }

  return (
    <FieldFrame
      label={label}
      focused={isFocused}
      error={error}
      hint={hint}
      className={className}
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
    >
      {prefix ? <Text className="text-gray-10">{prefix}</Text> : null}
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        onFocus={handleFocus}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        textAlignVertical={inputProps.multiline ? "top" : undefined}
        className={clsx(
          "flex-1 self-stretch font-medium",
          inputProps.multiline && "min-h-[84px] py-1",
        )}
        {...inputProps}
      />
      {suffix ? (
        <Text variant="footnote" className="text-gray-10">
          {suffix}
        </Text>
      ) : null}
    </FieldFrame>
  );
}
