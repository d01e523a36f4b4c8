import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { type ReactElement, useState } from "react";
import { useThemeColors } from "@/lib/theme";
import { FieldFrame } from "./FieldFrame";
import { SelectSheet } from "./SelectSheet";
import { Text } from "./Text";
import type { SelectOption } from "./types";

interface SelectFieldProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Shown when no option has `value`. */
  placeholder?: string;
  error?: string;
  hint?: string;
  disabled?: boolean;
  className?: string;
}

/** A field that opens a SelectSheet with `options`. */
export function SelectField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  placeholder = "Choose",
  ...frameProps
}: SelectFieldProps<Value>): ReactElement {
  const { gray } = useThemeColors();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? placeholder;

  return (
    <>
      <FieldFrame
        role="button"
        aria-label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        label={label}
        focused={isOpen}
        onPress={() => setIsOpen(true)}
        {...frameProps}
      >
        <Text
          weight="medium"
          numberOfLines={1}
          className={selectedOption ? "flex-1" : "text-gray-9 flex-1"}
        >
          {valueText}
        </Text>
        <CaretDownIcon size={14} weight="bold" color={gray[10]} />
      </FieldFrame>
      <SelectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
