import type { PartInstance } from "@sheetwright/core/workshop/cutSheets";
import { FENCE_TAB_THICKNESS } from "@sheetwright/core/workshop/drawFence";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { MeasuredView } from "@/components/MeasuredView";
import { RecutSheet } from "@/features/recuts/components/RecutSheet";
import type { StepProps } from "./types";
import { ZoomableStep } from "./ZoomableStep";

const MIN_SIDE = 3 * FENCE_TAB_THICKNESS;

/** Fills its parent with the sheet at the current step. Each step starts with the whole sheet in view. */
export function StepDiagram(props: StepProps): ReactElement {
  const [spoiledInstance, setSpoiledInstance] = useState<PartInstance | null>(
    null,
  );
  const { run } = props.workshop;
  const label = `Sheet ${props.workshop.sheet.sheetIndex + 1} at cut ${props.stepIndex + 1}`;

  return (
    <>
      <MeasuredView testID="step-diagram" className="m-1.5 flex-1">
        {(size) =>
          Math.min(size.width, size.height) >= MIN_SIDE && (
            <View className="absolute inset-0">
              <ZoomableStep
                {...props}
                {...size}
                label={label}
                onSelect={setSpoiledInstance}
              />
            </View>
          )
        }
      </MeasuredView>
      {spoiledInstance && !run.recut && (
        <RecutSheet
          run={run}
          instance={spoiledInstance}
          unit={props.unit}
          origin="workshop"
          onClose={() => setSpoiledInstance(null)}
        />
      )}
    </>
  );
}
