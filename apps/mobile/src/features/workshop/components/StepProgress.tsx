import {
  formatRelativeRectangle,
  mergePaths,
} from "@sheetwright/core/diagram/paths";
import type { PathPrimitive } from "@sheetwright/core/diagram/primitives";
import { formatMove } from "@sheetwright/core/shapes/svgPath";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Drawing } from "@/components/Drawing";
import { MeasuredView, type Size } from "@/components/MeasuredView";
import { useThemeColors } from "@/lib/theme";
import type { Workshop } from "../hooks/useWorkshop";

const MAX_SEGMENT_COUNT = 40;
const SEGMENT_GAP = 3;
const SEGMENT_RADIUS = 3;

function drawSegments(
  fills: string[],
  { width, height }: Size,
): PathPrimitive[] {
  const pitch = (width + SEGMENT_GAP) / fills.length;
  const segmentPath = formatRelativeRectangle(
    { x: 0, y: 0, w: pitch - SEGMENT_GAP, h: height },
    SEGMENT_RADIUS,
  );
  return mergePaths(
    fills.map((fill, index) => ({
      kind: "path",
      fill,
      data: formatMove({ x: index * pitch, y: 0 }) + segmentPath,
    })),
  );
}

/** One segment for each step of the sheet, or a continuous bar when they are too many. */
export function StepProgress({
  workshop: { doneFlags, stepIndex },
}: {
  workshop: Workshop;
}): ReactElement {
  const { accent, gray } = useThemeColors();
  const stepCount = doneFlags.length;
  const doneCount = doneFlags.filter(Boolean).length;

  function getFill(isDone: boolean, index: number): string {
    if (index === stepIndex) return accent[9];
    return isDone ? gray[12] : gray[5];
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${doneCount} of ${stepCount} cuts done`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={doneCount}
      className="h-2"
    >
      {stepCount > MAX_SEGMENT_COUNT ? (
        <View className="bg-gray-5 flex-1 overflow-hidden rounded-full">
          <View
            className="bg-gray-12 h-full"
            style={{ width: `${(100 * doneCount) / stepCount}%` }}
          />
        </View>
      ) : (
        <MeasuredView className="absolute inset-0">
          {(size) => (
            <Drawing
              primitives={drawSegments(doneFlags.map(getFill), size)}
              {...size}
            />
          )}
        </MeasuredView>
      )}
    </View>
  );
}
