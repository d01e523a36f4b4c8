import {
  LENGTH_UNITS,
  type LengthUnit,
} from "@sheetwright/core/units/lengthUnit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SHADOWS } from "@/lib/designTokens";
import { playHaptic } from "@/lib/haptics";
import { CompactPill } from "./CompactPill";
import { SegmentThumb } from "./SegmentThumb";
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

  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label="Units"
      className="-my-1 w-[136px] px-0.5"
    >
      <CompactPill className="bg-gray-3" />
      <View className="flex-row">
        <SegmentThumb
          selectedIndex={LENGTH_UNITS.indexOf(value)}
          segmentCount={LENGTH_UNITS.length}
        >
          <View
            className="border-gray-6 bg-raised my-1.5 flex-1 rounded-full border"
            style={SHADOWS.raised}
          />
        </SegmentThumb>
        {LENGTH_UNITS.map((unit) => {
          const isSelected = unit === value;
          return (
            <Touchable
              key={unit}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectUnit(unit)}
              className="h-11 w-11 items-center justify-center rounded-full"
            >
              <Text
                variant="footnote"
                weight={isSelected ? "semibold" : "medium"}
                maxFontSizeMultiplier={1.4}
                className={isSelected ? "text-gray-12" : "text-gray-10"}
              >
                {unit}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
