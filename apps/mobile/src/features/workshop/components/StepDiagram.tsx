import type { PartInstance } from "@sheetwright/core/workshop/cutSheets";
import { FENCE_TAB_THICKNESS } from "@sheetwright/core/workshop/drawFence";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useLayoutSize } from "@/features/diagram/hooks/useLayoutSize";
import { RecutSheet } from "@/features/recuts/components/RecutSheet";
import type { StepProps } from "./types";
import { ZoomableStep } from "./ZoomableStep";

const CROSS_FADE_MS = 220;
const MIN_SIDE = 3 * FENCE_TAB_THICKNESS;

/** Fills its parent with the sheet at the current step. Each step starts with the whole sheet in view. */
export function StepDiagram(props: StepProps): ReactElement {
  const { size, onLayout } = useLayoutSize(MIN_SIDE);
  const [spoiledInstance, setSpoiledInstance] = useState<PartInstance | null>(
    null,
  );
  const { run } = props.workshop;
  const label = `Sheet ${props.workshop.sheet.sheetIndex + 1} at cut ${props.stepIndex + 1}`;

  return (
    <View testID="step-diagram" className="mx-1.5 flex-1" onLayout={onLayout}>
      {size && (
        <Animated.View
          key={label}
          entering={FadeIn.duration(CROSS_FADE_MS)}
          exiting={FadeOut.duration(CROSS_FADE_MS)}
          style={StyleSheet.absoluteFill}
        >
          <ZoomableStep
            key={`${size.width} ${size.height}`}
            {...props}
            {...size}
            label={label}
            onSelect={setSpoiledInstance}
          />
        </Animated.View>
      )}
      {spoiledInstance && !run.recut && (
        <RecutSheet
          run={run}
          instance={spoiledInstance}
          unit={props.unit}
          origin="workshop"
          onClose={() => setSpoiledInstance(null)}
        />
      )}
    </View>
  );
}
