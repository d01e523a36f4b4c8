import { formatLength } from "@sheetwright/core/units/formatLength";
import { findOpenIndex } from "@sheetwright/core/workshop/cutProgress";
import {
  describeFreedPieces,
  STEP_KIND_NAMES,
} from "@sheetwright/core/workshop/describeStep";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "@/components/Text";
import { RecutButton } from "@/features/recuts/components/RecutButton";
import { useWorkshopLayout } from "../hooks/useWorkshopLayout";
import { FreedPieces } from "./FreedPieces";
import { FACT_MAX_FONT_SCALE, formatFactSize, StepFact } from "./StepFact";
import type { StepProps } from "./types";

function NextStepFact({
  workshop: { sheet, doneFlags },
  stepIndex,
  unit,
}: StepProps): ReactElement {
  const nextIndex = findOpenIndex(doneFlags, stepIndex + 1) ?? stepIndex;
  if (nextIndex === stepIndex)
    return <StepFact label="Then" value="Sheet done" />;

  const nextStep = sheet.steps[nextIndex];
  return (
    <StepFact
      label={`Then cut ${nextIndex + 1}`}
      value={
        nextStep.fence
          ? formatLength(nextStep.fence.distanceMm, unit)
          : describeFreedPieces(sheet, nextStep)
      }
    />
  );
}

/** The step's number, the piece to take, what comes free and the next step. */
export function StepDetails(props: StepProps): ReactElement {
  const { workshop, stepIndex, unit } = props;
  const { steps } = workshop.sheet;
  const { kind, piece } = steps[stepIndex];
  const { size, isLandscape } = useWorkshopLayout();
  const divider = size !== "small" && <View className="bg-gray-4 h-px" />;

  const heading = (
    <View accessible aria-live="polite">
      <Text
        role="heading"
        variant={size === "small" ? "title" : "display"}
        weight="bold"
        maxFontSizeMultiplier={FACT_MAX_FONT_SCALE}
        className="text-accent-11"
      >
        {`Cut ${stepIndex + 1}`}
      </Text>
      <Text
        variant={size === "small" ? "footnote" : "body"}
        weight="medium"
        maxFontSizeMultiplier={FACT_MAX_FONT_SCALE}
        className="text-gray-11"
      >
        {`of ${steps.length} · ${STEP_KIND_NAMES[kind]}`}
      </Text>
    </View>
  );
  const pieceFact = (
    <StepFact
      label="Take piece"
      value={formatFactSize(piece.w, piece.h, unit)}
    />
  );
  const recutButton = (
    <RecutButton
      run={workshop.run}
      unit={unit}
      label="Recut"
      size="compact"
      radiusClassName="rounded-2xl"
      className="min-h-14"
    />
  );

  if (isLandscape && size === "small") {
    return (
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        className="border-gray-4 mb-1.5 border-b"
        contentContainerClassName="flex-row gap-3 px-1 pb-2"
      >
        <View className="flex-1 gap-1">
          {heading}
          {pieceFact}
          <NextStepFact {...props} />
        </View>
        <View className="flex-1 gap-2">
          <FreedPieces {...props} />
          {recutButton}
        </View>
      </ScrollView>
    );
  }
  return (
    <View
      className={
        isLandscape
          ? "border-gray-4 -mt-3 mb-3 flex-1 border-b px-1"
          : "w-[37.5%]"
      }
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName={clsx(
          "grow justify-between gap-1 py-4",
          !isLandscape && "pr-4",
        )}
      >
        {heading}
        {divider}
        {pieceFact}
        {divider}
        <FreedPieces {...props} />
        {divider}
        <NextStepFact {...props} />
        {recutButton}
      </ScrollView>
    </View>
  );
}
