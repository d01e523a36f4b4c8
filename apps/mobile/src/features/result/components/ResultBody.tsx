import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { Run } from "@sheetwright/core/records/run";
import type { RunContent } from "@sheetwright/core/records/runContent";
import { resolveContinuedLayouts } from "@sheetwright/core/recuts/continuedRun";
import {
  findContinuation,
  isRunOutOfDate,
} from "@sheetwright/core/recuts/linkedRuns";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import { findLayoutIndex } from "@sheetwright/core/runs/resolveLayouts";
import { computeRunFigures } from "@sheetwright/core/runs/runFigures";
import { FileDashedIcon } from "phosphor-react-native/src/icons/FileDashed";
import { type ReactElement, useMemo, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { SkeletonRows } from "@/components/SkeletonRows";
import { useAccount } from "@/features/auth/hooks/useSession";
import type { FigureFormat } from "@/features/diagram/arrangeSheetView";
import { DiagramScreenBody } from "@/features/diagram/components/DiagramScreenBody";
import { useLinkedInstance } from "@/features/labels/hooks/useLinkedInstance";
import { useContinuation } from "@/features/runs/hooks/useContinuation";
import { useIsJobCompleted } from "@/features/runs/hooks/useIsJobCompleted";
import { useMissingSheets } from "@/features/runs/hooks/useMissingSheets";
import { useRecalculate } from "@/features/runs/hooks/useRecalculate";
import { describeError } from "@/lib/describeError";
import { useRunContent } from "@/records/useRunContent";
import { useResultCuttingRun } from "../hooks/useResultCuttingRun";
import { type LayoutListKind, LayoutListSheet } from "./LayoutListSheet";
import { ResultActions } from "./ResultActions";
import { ResultBadge } from "./ResultBadge";
import { ResultSheets } from "./ResultSheets";
import { ResultSummary } from "./ResultSummary";
import { SheetFigures } from "./SheetFigures";

interface ResultBodyProps {
  details: ProjectDetails;
  run: Run;
}

function getBadgeLabel(
  isCompleted: boolean,
  isProvenMinimal: boolean,
): string | null {
  if (isCompleted) return "Completed";
  return isProvenMinimal ? "Fewest sheets possible" : null;
}

function LoadedResult({
  details,
  run,
  content,
  onRecalculate,
}: ResultBodyProps & {
  content: RunContent;
  onRecalculate: () => void;
}): ReactElement {
  const { project } = details;
  const figures = computeRunFigures(content);
  const { continuation } = useContinuation(project.id, run.id);
  const layouts = useMemo(
    () => resolveContinuedLayouts({ content, continuation }),
    [content, continuation],
  );
  const missingSheets = useMissingSheets(run.id, content);
  const cuttingRun = useResultCuttingRun(project.id, run.id);
  const linkedInstance = useLinkedInstance(content);
  const [sheetIndex, setSheetIndex] = useState(linkedInstance?.sheetIndex ?? 0);
  const [openList, setOpenList] = useState<LayoutListKind | null>(null);
  const layout = layouts.at(findLayoutIndex(layouts, sheetIndex));
  const isOutOfDate = isRunOutOfDate(run, details);
  const nextRun = findContinuation(details.runs, run.id);
  const result = {
    project,
    run,
    content,
    figures,
    nextRun,
    missingSheets: nextRun ? undefined : missingSheets,
    cuttingRun,
    isOutOfDate,
    onRecalculate,
  };
  const isProvenMinimal =
    run.isSheetCountMinimal && figures.unplacedCount === 0;
  const isCompleted = useIsJobCompleted(details, run);
  const badgeLabel = getBadgeLabel(isCompleted, isProvenMinimal);

  function renderFigures(
    shownLayout: ResolvedLayout,
    format: FigureFormat,
  ): ReactElement {
    return (
      <SheetFigures
        layout={shownLayout}
        unit={project.unit}
        format={format}
        remnantLocation={
          cuttingRun?.remnantsById.get(shownLayout.remnantId ?? "")?.location
        }
        onOpenOffcutList={() => setOpenList("offcuts")}
        onOpenPartList={() => setOpenList("parts")}
      />
    );
  }

  return (
    <DiagramScreenBody
      panel={<ResultSummary result={result} />}
      renderFigures={(format) => layout && renderFigures(layout, format)}
      actions={<ResultActions result={result} sheetIndex={sheetIndex} />}
      panelBadge={badgeLabel && <ResultBadge label={badgeLabel} />}
    >
      <ResultSheets
        layouts={layouts}
        cuttingRun={cuttingRun}
        unit={project.unit}
        sheetIndex={sheetIndex}
        initialTarget={linkedInstance ?? null}
        renderFigures={renderFigures}
        onSelectSheet={setSheetIndex}
      />
      {openList && layout && (
        <LayoutListSheet
          kind={openList}
          layout={layout}
          cuttingRun={cuttingRun}
          unit={project.unit}
          onClose={() => setOpenList(null)}
        />
      )}
    </DiagramScreenBody>
  );
}

export function ResultBody({ details, run }: ResultBodyProps): ReactElement {
  const { data: content, error, retry } = useRunContent(run.id);
  const recalculate = useRecalculate(details, run.id);
  const isSignedIn = useAccount() !== null;
  if (content)
    return (
      <LoadedResult
        details={details}
        run={run}
        content={content}
        onRecalculate={recalculate}
      />
    );
  if (error) {
    return (
      <ErrorState
        title="Couldn’t open this run"
        message={describeError(error)}
        onRetry={retry}
      />
    );
  }
  if (content === undefined) return <SkeletonRows />;

  return (
    <EmptyState
      icon={FileDashedIcon}
      tone="neutral"
      title="This layout is not on this device"
      message={
        isSignedIn
          ? "It downloads when you reconnect. Or calculate a new one now."
          : "The sheets and parts are, so you can calculate a new one."
      }
    >
      <Button label="Recalculate" onPress={recalculate} />
    </EmptyState>
  );
}
