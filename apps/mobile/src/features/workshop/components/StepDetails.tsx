import { formatLength } from "@sheetwright/core/units/formatLength";
import { findOpenIndex } from "@sheetwright/core/workshop/cutProgress";
import {
  describeFreedPieces,
  STEP_KIND_NAMES,
} from "@sheetwright/core/workshop/describeStep";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { DeferredMount } from "@/components/DeferredMount";
import { Text } from "@/components/Text";
import { RecutButton } from "@/features/recuts/components/RecutButton";
import {
  FACT_MAX_FONT_SCALE,
  useWorkshopLayout,
} from "../hooks/useWorkshopLayout";
import { FreedPieces } from "./FreedPieces";
import { formatFactSize, StepFact } from "./StepFact";
import type { StepProps } from "./types";

/** The column beside the diagram, at the default text size. */
const COLUMN_WIDTH_PCT = 37.5;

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

function FactList({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="grow justify-between gap-1"
    >
      <DeferredMount>{children}</DeferredMount>
    </ScrollView>
  );
}

/** The step's number, the piece to take, what comes free and the next step. Recut stays in view when they scroll. */
export function StepDetails({
  onRecut,
  ...props
}: StepProps & { onRecut: () => void }): ReactElement {
  const { workshop, stepIndex, unit } = props;
  const { steps } = workshop.sheet;
  const { kind, piece } = steps[stepIndex];
  const { size, isLandscape, factFontScale } = useWorkshopLayout();
  const divider = <View className="bg-gray-4 h-px" />;

  const heading = (
    <View
      accessible
      aria-live="polite"
      className={clsx(
        size !== "regular" && "flex-row flex-wrap items-baseline gap-x-2",
      )}
    >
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
      label="Recut"
      onPress={onRecut}
      size="compact"
      radiusClassName="rounded-2xl"
      className={clsx(
        "min-h-14",
        size === "small" && "min-w-14 flex-col gap-0 px-1",
      )}
    />
  );

  const footer = (
    <View className="flex-row items-center justify-between gap-1">
      <NextStepFact {...props} />
      {recutButton}
    </View>
  );

  if (size === "small" && isLandscape) {
    return (
      <View className="border-gray-4 -mt-1.5 mb-1.5 flex-1 border-b px-1 pb-1.5">
        <FactList>
          <View className="flex-row gap-2">
            <View className="flex-1">
              {heading}
              {pieceFact}
            </View>
            <View className="flex-1">
              <FreedPieces {...props} />
            </View>
          </View>
        </FactList>
        {footer}
      </View>
    );
  }
  if (size === "small") {
    return (
      <View className="w-[156px] gap-2.5 pt-2 pr-4 pb-3">
        <FactList>
          {heading}
          {pieceFact}
          <FreedPieces {...props} />
        </FactList>
        {footer}
      </View>
    );
  }
  return (
    <View
      className={clsx(
        "gap-2",
        isLandscape
          ? "border-gray-4 mb-3 flex-1 border-b px-1 pb-2"
          : "pt-3 pr-4 pb-4",
      )}
      style={{
        width: isLandscape
          ? "auto"
          : `${COLUMN_WIDTH_PCT * Math.max(1, factFontScale)}%`,
      }}
    >
      <FactList>
        {heading}
        {divider}
        {pieceFact}
        {divider}
        <FreedPieces {...props} />
        {divider}
        {!isLandscape && <NextStepFact {...props} />}
      </FactList>
      {isLandscape ? footer : recutButton}
    </View>
  );
}
