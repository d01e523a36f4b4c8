import { isEditedRun, isPartialRun } from "@sheetwright/core/recuts/linkedRuns";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { isActiveSheet } from "@sheetwright/core/workshop/cutSheets";
import { describeSheetStock } from "@sheetwright/core/workshop/describeStep";
import { router } from "expo-router";
import { ArrowBendDownRightIcon } from "phosphor-react-native/src/icons/ArrowBendDownRight";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { useChildRuns } from "@/features/runs/hooks/useChildRuns";
import { useRunReference } from "@/features/runs/hooks/useRunReference";
import type { RunResult } from "@/features/runs/runResult";
import { getResultRoute } from "@/lib/projectRoutes";
import { useWindowLayout } from "@/lib/windowLayout";
import { DuplicateCutNotice } from "./DuplicateCutNotice";
import { RecutList } from "./RecutList";

function ParentNotice({
  project,
  run,
  cuttingRun,
}: RunResult): ReactElement | null {
  const { parentRunId } = run;
  const { runNumber } = useRunReference(project.id, parentRunId);
  const { isShort } = useWindowLayout();
  if (!parentRunId || runNumber === undefined || !isPartialRun(run))
    return null;

  const explanation = isShort ? undefined : "Started sheets stay there.";
  const noticeProps =
    run.kind === "recut"
      ? {
          icon: ArrowsClockwiseIcon,
          title: `Recut for run ${runNumber}`,
          message:
            cuttingRun &&
            describeSheetStock(cuttingRun, cuttingRun.sheets[0], project.unit),
        }
      : {
          icon: ArrowBendDownRightIcon,
          title: `The rest of run ${runNumber}`,
          message: isEditedRun(run) ? "Edited by hand" : explanation,
        };
  return (
    <Banner
      {...noticeProps}
      action={{
        label: `Open run ${runNumber}`,
        onPress: () => router.replace(getResultRoute(project.id, parentRunId)),
      }}
      className="py-2"
    />
  );
}

function ContinuationNotice({
  project,
  run,
  cuttingRun,
}: RunResult): ReactElement | null {
  const { continuation } = useChildRuns(project.id, run.id);
  const { isShort } = useWindowLayout();
  if (!continuation) return null;

  return (
    <Banner
      icon={ArrowBendDownRightIcon}
      title={`Continues in run ${continuation.number}`}
      message={
        cuttingRun && !isShort
          ? `${formatCount(cuttingRun.sheets.filter(isActiveSheet).length, "started sheet")} kept here`
          : undefined
      }
      action={{
        label: "Open",
        onPress: () =>
          router.replace(getResultRoute(project.id, continuation.id)),
      }}
      className="py-2"
    />
  );
}

function RecutsNotice({ project, run }: RunResult): ReactElement | null {
  const { recuts } = useChildRuns(project.id, run.id);
  const [isListOpen, setIsListOpen] = useState(false);
  if (recuts.length === 0) return null;

  function openRecut(recutId: string): void {
    setIsListOpen(false);
    router.push(getResultRoute(project.id, recutId));
  }

  return (
    <>
      <Banner
        icon={ArrowsClockwiseIcon}
        title={formatCount(recuts.length, "recut")}
        action={{ label: "Show", onPress: () => setIsListOpen(true) }}
        className="py-2"
      />
      <BottomSheet
        visible={isListOpen}
        onClose={() => setIsListOpen(false)}
        title="Recuts"
      >
        <RecutList
          projectId={project.id}
          recuts={recuts}
          unit={project.unit}
          onOpen={openRecut}
        />
      </BottomSheet>
    </>
  );
}

/** Result's links to a run's replacement, parent, continuation and recuts. */
export function LinkedRunNotices({
  result,
}: {
  result: RunResult;
}): ReactElement {
  return (
    <>
      {isPartialRun(result.run) && (
        <DuplicateCutNotice
          projectId={result.project.id}
          run={result.run}
          getRoute={getResultRoute}
        />
      )}
      <ParentNotice {...result} />
      <ContinuationNotice {...result} />
      <RecutsNotice {...result} />
    </>
  );
}
