import { estimateTextWidth } from "@sheetwright/core/diagram/estimateTextWidth";
import { formatLengthValue } from "@sheetwright/core/units/formatLength";
import { splitMixedNumber } from "@sheetwright/core/units/splitMixedNumber";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { FRACTION_SCALE, MixedNumber } from "@/components/MixedNumber";
import { Text } from "@/components/Text";
import { useLiveRegion } from "@/lib/useLiveRegion";
import { useWorkshopLayout } from "../hooks/useWorkshopLayout";
import { FenceStatus } from "./FenceStatus";
import type { StepProps } from "./types";

/** The size of the unit, relative to the value. */
const SUFFIX_SCALE = 0.32;
/** Tabular digits are all as wide as the widest one. */
const WIDEST_DIGIT = "4";

/** The fence distance or, for a step without a fence, the part's code. */
export function FenceReadout(props: StepProps): ReactElement {
  const {
    workshop: { sheet },
    stepIndex,
    unit,
  } = props;
  const { kind, fence, placementIndices } = sheet.steps[stepIndex];
  const { readoutFontSize } = useWorkshopLayout();
  const [width, setWidth] = useState(Number.POSITIVE_INFINITY);

  const partTitle =
    kind === "wholeSheet" ? "Use the whole sheet as part" : "Cut out part";
  const title = fence ? "Set fence to" : partTitle;
  const value = fence
    ? formatLengthValue(fence.distanceMm, unit)
    : sheet.layout.placedParts[placementIndices[0]].part.code;
  const suffix = fence ? ` ${unit}` : "";
  const { whole, fraction } = splitMixedNumber(
    value.replace(/\d/g, WIDEST_DIGIT),
  );
  const widthPerPoint =
    estimateTextWidth(whole, 1) +
    estimateTextWidth(fraction, FRACTION_SCALE) +
    estimateTextWidth(suffix, SUFFIX_SCALE);
  const fontSize = Math.min(readoutFontSize, Math.floor(width / widthPerPoint));
  const lineHeight = readoutFontSize + 4;
  useLiveRegion(`${title} ${value}${suffix}`);

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="pb-1.5"
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      <View className="min-h-7 flex-row items-center justify-between gap-2 pl-1">
        <Text
          variant="headline"
          maxFontSizeMultiplier={1.2}
          className="text-gray-11 shrink-0"
        >
          {title}
        </Text>
        <FenceStatus {...props} />
      </View>
      <View
        className="flex-row items-baseline justify-center"
        // A fraction makes the line taller, which would resize the diagram between steps.
        style={{ height: lineHeight }}
      >
        <Text variant="readout" tabular style={{ fontSize, lineHeight }}>
          <MixedNumber text={value} fontSize={fontSize} />
        </Text>
        <Text
          variant="display"
          weight="semibold"
          maxFontSizeMultiplier={1}
          className="text-gray-10"
          style={{
            fontSize: fontSize * SUFFIX_SCALE,
            lineHeight: fontSize / 2,
          }}
        >
          {suffix}
        </Text>
      </View>
    </View>
  );
}
