import { formatLength, formatSize } from "@sheetwright/core/units/formatLength";
import {
  describeFreedPieces,
  STEP_KIND_NAMES,
} from "@sheetwright/core/workshop/describeStep";
import { clsx } from "clsx";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { useThemeColors } from "@/lib/theme";
import type { StepProps } from "./types";

export function CutListRow({
  workshop,
  stepIndex,
  unit,
  onPress,
}: StepProps & { onPress: () => void }): ReactElement {
  const { gray, success } = useThemeColors();
  const step = workshop.sheet.steps[stepIndex];
  const isDone = workshop.doneFlags[stepIndex];
  const isCurrent = stepIndex === workshop.stepIndex;
  const title = describeFreedPieces(workshop.sheet, step);
  const distance = step.fence && formatLength(step.fence.distanceMm, unit);

  return (
    <Touchable
      aria-label={[`Cut ${stepIndex + 1}`, title, distance, isDone && "done"]
        .filter(Boolean)
        .join(", ")}
      aria-selected={isCurrent}
      onPress={onPress}
      className={clsx(
        "web:-outline-offset-2 border-gray-4 active:bg-gray-3 min-h-14 flex-row items-center gap-3 border-b px-4 py-2",
        isCurrent && "bg-accent-2",
      )}
    >
      <View
        className={clsx(
          "min-h-8 min-w-8 items-center justify-center rounded-full px-1",
          isCurrent ? "bg-accent-9" : "bg-gray-4",
        )}
      >
        <Text
          variant="label"
          weight="bold"
          tabular
          className={isCurrent ? "text-accent-contrast" : "text-gray-11"}
        >
          {stepIndex + 1}
        </Text>
      </View>
      <View className="flex-1">
        <Text
          weight="medium"
          numberOfLines={2}
          className={clsx(isDone && "text-gray-10")}
        >
          {title}
        </Text>
        <Text variant="caption" className="text-gray-10">
          {`${formatSize(step.piece.w, step.piece.h, unit)} · ${STEP_KIND_NAMES[step.kind]}`}
        </Text>
      </View>
      <Text
        variant="headline"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        tabular
        className={clsx(isDone && "text-gray-10")}
      >
        {distance}
      </Text>
      {isDone ? (
        <CheckCircleIcon size={22} weight="fill" color={success} />
      ) : (
        <CircleIcon size={22} color={gray[8]} />
      )}
    </Touchable>
  );
}
