import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { useThemeColors } from "@/lib/theme";
import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the name that screen readers announce. */
  placeholder: string;
  className?: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  className,
}: SearchFieldProps): ReactElement {
  const { gray } = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={twMerge(
        "bg-card min-h-11 flex-row items-center gap-2 rounded-full border pl-3.5",
        isFocused
          ? "border-accent-9 web:outline web:outline-1 web:outline-accent-9"
          : "border-gray-5",
        className,
      )}
    >
      <MagnifyingGlassIcon size={18} color={gray[10]} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1 self-stretch"
      />
      {value !== "" && (
        <IconButton
          icon={XCircleIcon}
          label="Clear search"
          iconSize={18}
          weight="fill"
          color={gray[9]}
          className="-my-px"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
