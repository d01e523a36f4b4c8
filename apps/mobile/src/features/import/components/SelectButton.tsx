import { clsx } from "clsx";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactElement } from "react";
import { twMerge } from "tailwind-merge";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useThemeColors } from "@/lib/theme";

interface SelectButtonProps {
  text: string;
  /** The name that screen readers announce. */
  label: string;
  state?: "set" | "unset" | "invalid";
  className?: string;
  onPress: () => void;
}

/** A compact select that opens a sheet. */
export function SelectButton({
  text,
  label,
  state = "set",
  className,
  onPress,
}: SelectButtonProps): ReactElement {
  const { gray } = useThemeColors();

  return (
    <Touchable
      aria-label={label}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={onPress}
      className={twMerge(
        "border-gray-6 bg-card min-h-8 flex-row items-center justify-between gap-0.5 rounded-lg border pr-1 pl-1.5",
        // The web ignores `hitSlop`.
        "web:before:absolute web:before:inset-x-0 web:before:-inset-y-[7px]",
        state === "unset" && "border-dashed bg-transparent",
        state === "invalid" && "border-error bg-error-surface",
        className,
      )}
    >
      <Text
        variant="footnote"
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className={clsx(
          "shrink",
          state === "unset" && "text-gray-10",
          state === "invalid" && "text-error",
        )}
      >
        {text}
      </Text>
      <CaretDownIcon size={11} weight="bold" color={gray[10]} />
    </Touchable>
  );
}
