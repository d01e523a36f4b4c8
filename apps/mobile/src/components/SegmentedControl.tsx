import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { playHaptic } from "@/lib/haptics";
import { SegmentThumb } from "./SegmentThumb";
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
      className={twMerge("min-h-11 flex-row px-1", className)}
    >
      <View className="border-gray-5 bg-card absolute inset-0 rounded-full border" />
      <View className="flex-1 flex-row">
        <SegmentThumb
          selectedIndex={options.findIndex((option) => option.value === value)}
          segmentCount={options.length}
        >
          <View className="bg-gray-12 my-1 flex-1 rounded-full" />
        </SegmentThumb>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectValue(option.value)}
              className="web:-outline-offset-2 flex-1 items-center justify-center rounded-full p-2"
            >
              <Text
                variant="label"
                weight={isSelected ? "semibold" : "medium"}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                className={isSelected ? "text-gray-1" : "text-gray-11"}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
