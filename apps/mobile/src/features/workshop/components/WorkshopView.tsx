import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { Run } from "@sheetwright/core/records/run";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { clsx } from "clsx";
import { useKeepAwake } from "expo-keep-awake";
import { type ReactElement, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen } from "@/components/Screen";
import { SpoiledPartSheet } from "@/features/recuts/components/SpoiledPartSheet";
import { useFastSync } from "@/features/sync/hooks/useFastSync";
import { SHADOWS } from "@/lib/designTokens";
import { useWorkshop, type Workshop } from "../hooks/useWorkshop";
import { useWorkshopLayout } from "../hooks/useWorkshopLayout";
import { ActivityPill } from "./ActivityPill";
import { FenceReadout } from "./FenceReadout";
import { FinishedSheet } from "./FinishedSheet";
import { NextSheetPreview } from "./NextSheetPreview";
import { StartCuttingDialog } from "./StartCuttingDialog";
import { StepDetails } from "./StepDetails";
import { StepDiagram } from "./StepDiagram";
import { StepProgress } from "./StepProgress";
import type { StepProps } from "./types";
import { WorkshopControls } from "./WorkshopControls";
import { WorkshopHeader } from "./WorkshopHeader";
import { WorkshopNotices } from "./WorkshopNotices";

interface WorkshopViewProps {
  run: CuttingRun;
  summary: Run;
  details: ProjectDetails;
}

/** Returns null for a finished sheet. */
function getStepProps(workshop: Workshop, unit: LengthUnit): StepProps | null {
  const { stepIndex } = workshop;
  return stepIndex === null ? null : { workshop, stepIndex, unit };
}

export function WorkshopView({
  run,
  summary,
  details,
}: WorkshopViewProps): ReactElement {
  // A browser may refuse the wake lock, and releasing it then fails.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFastSync();
  const workshop = useWorkshop(run);
  const [isRecutOpen, setIsRecutOpen] = useState(false);
  const openRecut = (): void => setIsRecutOpen(true);
  const { isLandscape } = useWorkshopLayout();
  const insets = useSafeAreaInsets();
  const bottomSpace = { paddingBottom: Math.max(insets.bottom, 12) };
  const { unit } = details.project;
  const stepProps = getStepProps(workshop, unit);
  // The fence distance and the controls change at once, and the sheet above them follows.
  const deferredWorkshop = useDeferredValue(workshop);
  const deferredStepProps = getStepProps(deferredWorkshop, unit);

  return (
    <Screen>
      <View
        className={clsx("flex-1", isLandscape ? "flex-row" : "flex-col")}
        style={{
          paddingTop: Math.max(insets.top, 12),
          ...(isLandscape && bottomSpace),
        }}
      >
        <View className="flex-1">
          <View className="gap-2.5 px-4">
            <WorkshopHeader workshop={deferredWorkshop} unit={unit} />
            <StepProgress workshop={workshop} />
            <WorkshopNotices
              run={deferredWorkshop.run}
              summary={summary}
              details={details}
            />
          </View>
          {deferredStepProps ? (
            <View className="flex-1 flex-row">
              <StepDiagram {...deferredStepProps} />
              {!isLandscape && (
                <StepDetails {...deferredStepProps} onRecut={openRecut} />
              )}
            </View>
          ) : (
            <FinishedSheet
              workshop={deferredWorkshop}
              unit={unit}
              onRecut={openRecut}
            />
          )}
        </View>
        <View
          className={clsx(
            "border-gray-5 bg-card px-4 pt-3.5",
            isLandscape && !stepProps && "self-end",
            isLandscape
              ? "mr-3 w-2/5 min-w-[310px] rounded-3xl border pb-4"
              : "rounded-t-3xl border-t",
          )}
          style={!isLandscape && { ...SHADOWS.sheet, ...bottomSpace }}
        >
          {stepProps && isLandscape && (
            <StepDetails {...stepProps} onRecut={openRecut} />
          )}
          {stepProps ? (
            <FenceReadout {...stepProps} />
          ) : (
            <NextSheetPreview workshop={workshop} unit={unit} />
          )}
          <WorkshopControls workshop={workshop} />
          <View className="pointer-events-none absolute inset-x-4 -top-3.5 items-center">
            <ActivityPill workshop={workshop} />
          </View>
        </View>
      </View>
      {isRecutOpen && (
        <SpoiledPartSheet
          run={run}
          unit={unit}
          onClose={() => setIsRecutOpen(false)}
        />
      )}
      <StartCuttingDialog run={run} unit={unit} />
    </Screen>
  );
}
