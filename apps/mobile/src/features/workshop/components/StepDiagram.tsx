import { insetRectangle } from "@sheetwright/core/diagram/rectangles";
import { fitSheet } from "@sheetwright/core/diagram/transform";
import { buildStepDiagram } from "@sheetwright/core/workshop/buildStepDiagram";
import { FENCE_TAB_THICKNESS } from "@sheetwright/core/workshop/drawFence";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { Drawing } from "@/components/Drawing";
import type { Size } from "@/features/diagram/zoom";
import { useThemeColors } from "@/lib/theme";
import type { StepProps } from "./types";

const CROSS_FADE_MS = 220;
const MIN_SIDE = 3 * FENCE_TAB_THICKNESS;

function StepDrawing({
  workshop: { sheet, doneFlags },
  stepIndex,
  unit,
  width,
  height,
}: StepProps & Size): ReactElement {
  const palette = useThemeColors();
  const primitives = useMemo(() => {
    const { layout } = sheet;
    const viewport = { x: 0, y: 0, w: width, h: height };
    const transform = fitSheet(
      layout.stock.bounds,
      insetRectangle(viewport, FENCE_TAB_THICKNESS),
    );
    return buildStepDiagram(
      { layout, transform, viewport, palette },
      { sheet, stepIndex, doneFlags, unit },
    );
  }, [sheet, stepIndex, doneFlags, unit, width, height, palette]);

  return <Drawing primitives={primitives} width={width} height={height} />;
}

/** Fills its parent with the sheet at the current step. */
export function StepDiagram(props: StepProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const label = `Sheet ${props.workshop.sheet.sheetIndex + 1} at cut ${props.stepIndex + 1}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="mr-1.5 flex-1"
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // The website reports an empty layout for a screen that another one covers.
        if (Math.min(width, height) >= MIN_SIDE) setSize({ width, height });
      }}
    >
      {size && (
        <Animated.View
          key={label}
          entering={FadeIn.duration(CROSS_FADE_MS)}
          exiting={FadeOut.duration(CROSS_FADE_MS)}
          style={StyleSheet.absoluteFill}
        >
          <StepDrawing {...props} {...size} />
        </Animated.View>
      )}
    </View>
  );
}
