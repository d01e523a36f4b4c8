import { describeOffcutUse } from "@sheetwright/core/recuts/describeRecut";
import {
  listRunRemnants,
  type RemnantProblem,
  type RunRemnant,
} from "@sheetwright/core/remnants/runRemnants";
import { getShortCode } from "@sheetwright/core/text/shortCode";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useCancelRecut } from "@/features/recuts/hooks/useCancelRecut";
import { useRunReference } from "@/features/runs/hooks/useRunReference";
import { getCalculatingRoute } from "@/lib/projectRoutes";

interface ProblemBannerProps extends RunRemnant {
  run: CuttingRun;
  problem: RemnantProblem;
}

function ProblemBanner({
  run,
  remnant,
  sheetIndex,
  problem,
}: ProblemBannerProps): ReactElement {
  const { projectId, runId } = run;
  const cancelRecut = useCancelRecut(run);
  const otherProjectId =
    remnant.usedByProjectId ?? remnant.reservedProjectId ?? projectId;
  const { projectName, runNumber } = useRunReference(
    otherProjectId,
    remnant.usedByRunId,
  );
  const runName = runNumber === undefined ? "a run" : `run ${runNumber}`;
  const predicates: Record<RemnantProblem, string> = {
    used: `was used by ${runName}${otherProjectId === projectId ? "" : ` of ${projectName}`}`,
    deleted: "was deleted",
    reserved: `is reserved for ${projectName}`,
    changed: "was changed",
  };

  return (
    <Banner
      tone="warning"
      title={`This remnant ${predicates[problem]}`}
      message={
        describeOffcutUse(run) ??
        `Sheet ${sheetIndex + 1} · ${getShortCode(remnant.id)}`
      }
      action={
        cancelRecut
          ? { label: "Cancel recut", onPress: cancelRecut }
          : {
              label: "Recalculate",
              onPress: () =>
                router.replace(getCalculatingRoute(projectId, runId)),
            }
      }
      className="py-2"
    />
  );
}

/** Warns about the first remnant of `run` that is no longer in the library as it was calculated. */
export function RemnantProblemNotice({
  run,
}: {
  run: CuttingRun;
}): ReactElement | null {
  const runRemnant = listRunRemnants(run).find(
    ({ problem }) => problem !== null,
  );
  if (!runRemnant?.problem) return null;
  return (
    <ProblemBanner {...runRemnant} problem={runRemnant.problem} run={run} />
  );
}
