import {
  LENGTH_UNITS,
  type LengthUnit,
} from "@sheetwright/core/units/lengthUnit";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SHADOWS } from "@/lib/designTokens";
import { playHaptic } from "@/lib/haptics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface UnitSwitchProps {
  value: LengthUnit;
  onChange: (unit: LengthUnit) => void;
}

export function UnitSwitch({ value, onChange }: UnitSwitchProps): ReactElement {
  function selectUnit(unit: LengthUnit): void {
    if (unit === value) return;
    playHaptic("selection");
    onChange(unit);
  }

  // The segments are 44-point targets; the negative margin lays them out as the 36-point track.
  return (
    <View
      role="radiogroup"
      aria-label="Units"
      className="-my-1 w-[136px] flex-row px-0.5"
    >
      <View className="bg-gray-3 absolute inset-x-0 inset-y-1 rounded-full" />
      {LENGTH_UNITS.map((unit) => {
        const isSelected = unit === value;
        return (
          <Touchable
            key={unit}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectUnit(unit)}
            className="h-11 w-11 py-1.5"
          >
            <View
              className={clsx(
                "flex-1 items-center justify-center rounded-full",
                isSelected && "border-gray-6 bg-card border",
              )}
              style={isSelected && SHADOWS.raised}
            >
              <Text
                variant="footnote"
                weight={isSelected ? "semibold" : "medium"}
                maxFontSizeMultiplier={1.4}
                className={isSelected ? "text-gray-12" : "text-gray-10"}
              >
                {unit}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
