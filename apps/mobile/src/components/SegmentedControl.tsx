import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { playHaptic } from "@/lib/haptics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { SelectOption } from "./types";

interface SegmentedControlProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playHaptic("selection");
    onChange(nextValue);
  }

  return (
    <View
      role="tablist"
      className={twMerge(
        "border-gray-5 bg-card min-h-11 flex-row rounded-full border p-[3px]",
        className,
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => selectValue(option.value)}
            className={clsx(
              "flex-1 items-center justify-center rounded-full px-2 py-1",
              isSelected ? "bg-gray-12" : "active:bg-gray-3",
            )}
          >
            <Text
              variant="label"
              weight={isSelected ? "semibold" : "medium"}
              numberOfLines={1}
              adjustsFontSizeToFit
              className={isSelected ? "text-gray-1" : "text-gray-11"}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
