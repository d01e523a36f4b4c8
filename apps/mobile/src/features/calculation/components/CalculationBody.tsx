import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { Remainder } from "@sheetwright/core/recuts/planRemainder";
import { router, useIsFocused } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { ErrorState } from "@/components/ErrorState";
import { DiagramScreenBody } from "@/features/diagram/components/DiagramScreenBody";
import { PlanRequiredState } from "@/features/plans/components/PlanRequiredState";
import { playHaptic } from "@/lib/haptics";
import { getResultRoute } from "@/lib/projectRoutes";
import { useRunContent } from "@/records/useRunContent";
import { useCalculation } from "../hooks/useCalculation";
import { CalculationButton, CalculationPanel } from "./CalculationPanel";
import { PreviewFigures } from "./PreviewFigures";
import { PreviewSheets } from "./PreviewSheets";
import { PreviewSkeleton } from "./PreviewSkeleton";

/** Calculates `details`, then replaces the screen with the new run's Result. */
export function CalculationBody({
  details,
  remainder,
  onRestart,
}: {
  details: ProjectDetails;
  remainder: Remainder | null;
  /** Must mount this component anew, so that it reads the current plan. */
  onRestart: () => void;
}): ReactElement | null {
  const { project, sheets } = details;
  const calculation = useCalculation(details, remainder);
  const { status, progress } = calculation;
  const runId = status.phase === "saved" ? status.runId : undefined;
  // With the content in the cache, Result's first frame is complete.
  const content = useRunContent(runId);
  const isResultReady = content.data !== undefined || content.error !== null;

  // `replace` acts on the focused screen, which is another one after a deep link.
  const canShowResult = useIsFocused() && isResultReady;

  useEffect(() => {
    if (!runId || !canShowResult) return;
    playHaptic("success");
    router.replace(getResultRoute(project.id, runId));
  }, [project.id, runId, canShowResult]);

  if (status.phase === "quotaExceeded")
    return (
      <PlanRequiredState feature="unlimitedCalculations" onUnlock={onRestart} />
    );
  if (status.phase === "searchFailed") {
    return (
      <ErrorState
        title="Couldn’t calculate a layout"
        message="Something went wrong during the search. Your sheets and parts are unchanged."
        onRetry={calculation.retry}
      />
    );
  }

  return (
    <DiagramScreenBody
      panel={<CalculationPanel {...calculation} />}
      renderFigures={(format) =>
        progress.preview && (
          <PreviewFigures
            preview={progress.preview}
            iterationCount={progress.iterationCount}
            unit={project.unit}
            format={format}
          />
        )
      }
      actions={<CalculationButton {...calculation} />}
    >
      {progress.preview ? (
        <PreviewSheets
          preview={progress.preview}
          iterationCount={progress.iterationCount}
          unit={project.unit}
        />
      ) : (
        <PreviewSkeleton sheet={sheets[0]} />
      )}
    </DiagramScreenBody>
  );
}
