import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { Run } from "@sheetwright/core/records/run";
import {
  findContinuation,
  isPartialRun,
  isRunOutOfDate,
} from "@sheetwright/core/recuts/linkedRuns";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { DuplicateCutNotice } from "@/features/recuts/components/DuplicateCutNotice";
import { RemnantProblemNotice } from "@/features/remnants/components/RemnantProblemNotice";
import { useRecalculate } from "@/features/runs/hooks/useRecalculate";
import { getWorkshopRoute } from "@/lib/projectRoutes";

interface WorkshopNoticesProps {
  run: CuttingRun;
  summary: Run;
  details: ProjectDetails;
}

export function WorkshopNotices({
  run,
  summary,
  details,
}: WorkshopNoticesProps): ReactElement {
  const recalculate = useRecalculate(details, run.runId);

  return (
    <>
      {isPartialRun(summary) && (
        <DuplicateCutNotice
          projectId={run.projectId}
          run={summary}
          getRoute={getWorkshopRoute}
        />
      )}
      <RemnantProblemNotice run={run} />
      {summary.unplacedCount > 0 &&
        !findContinuation(details.runs, run.runId) && (
          <Banner
            tone="warning"
            title={`${formatCount(summary.unplacedCount, "part")} not placed`}
            className="py-1.5"
          />
        )}
      {isRunOutOfDate(summary, details) && (
        <Banner
          tone="warning"
          icon={PencilSimpleIcon}
          title={`Project changed since run ${summary.number}`}
          action={{ label: "Recalculate", onPress: recalculate }}
          className="py-1.5"
        />
      )}
    </>
  );
}
