import { EMAIL_CODE_LENGTH } from "@sheetwright/core/api/auth";
import { range } from "es-toolkit/math/range";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Text } from "@/components/Text";
import { TextInput } from "@/components/TextInput";

interface CodeFieldProps {
  code: string;
  invalid: boolean;
  /** Receives digits only, also when the pasted text holds other characters. */
  onChange: (code: string) => void;
}

/** One box per digit under a single invisible input, so that paste and autofill work. */
export function CodeField({
  code,
  invalid,
  onChange,
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {range(EMAIL_CODE_LENGTH).map((index) => {
          const hasCaret = isFocused && index === code.length;
          return (
            <View
              key={index}
              className={twMerge(
                "border-gray-6 bg-card min-h-[60px] flex-1 items-center justify-center rounded-xl border p-px",
                index === EMAIL_CODE_LENGTH / 2 && "ml-2",
                hasCaret && "border-accent-9 border-2 p-0",
                invalid && "border-error",
              )}
            >
              {hasCaret ? (
                <View className="bg-accent-9 h-6 w-0.5 rounded-full" />
              ) : (
                <Text variant="title" tabular>
                  {code[index]}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label="Code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) =>
          onChange(text.replace(/\D/g, "").slice(0, EMAIL_CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // iOS delivers no touches to a view whose opacity is below 0.01.
        className="absolute inset-0 text-[16px] text-transparent opacity-[0.02]"
      />
    </View>
  );
}
