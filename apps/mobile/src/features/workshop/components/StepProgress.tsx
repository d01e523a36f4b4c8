import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import type { Workshop } from "../hooks/useWorkshop";

const MAX_SEGMENT_COUNT = 40;

const StepSegment = memo(function StepSegment({
  className,
}: {
  className: string;
}): ReactElement {
  return <View className={clsx("flex-1 rounded-[3px]", className)} />;
});

/** One segment for each step of the sheet, or a continuous bar when they are too many. */
export function StepProgress({
  workshop,
}: {
  workshop: Workshop;
}): ReactElement {
  const { sheet, doneFlags, stepIndex } = workshop;
  const stepCount = doneFlags.length;
  const doneCount = doneFlags.filter(Boolean).length;

  function getSegmentClassName(index: number): string {
    if (index === stepIndex) return "bg-accent-9";
    return doneFlags[index] ? "bg-gray-12" : "bg-gray-5";
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${doneCount} of ${stepCount} cuts done`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={doneCount}
      className="h-2 flex-row gap-[3px]"
    >
      {stepCount > MAX_SEGMENT_COUNT ? (
        <View className="bg-gray-5 flex-1 overflow-hidden rounded-full">
          <View
            className="bg-gray-12 h-full"
            style={{ width: `${(100 * doneCount) / stepCount}%` }}
          />
        </View>
      ) : (
        sheet.steps.map(({ cutOrders }, index) => (
          <StepSegment
            key={cutOrders[0]}
            className={getSegmentClassName(index)}
          />
        ))
      )}
    </View>
  );
}
