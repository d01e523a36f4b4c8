import { describeRanking } from "@sheetwright/core/compare/describeRanking";
import { createMetrics } from "@sheetwright/core/compare/metrics";
import { rankRuns } from "@sheetwright/core/compare/rankRuns";
import { getRunCollection } from "@sheetwright/core/records/collections";
import type { Project } from "@sheetwright/core/records/project";
import type { Run } from "@sheetwright/core/records/run";
import {
  isPartialRun,
  listVersions,
} from "@sheetwright/core/recuts/linkedRuns";
import { hasSameInputs } from "@sheetwright/core/runs/hashInputs";
import { sortRuns } from "@sheetwright/core/runs/sortRuns";
import { Redirect } from "expo-router";
import { type ReactElement, useState } from "react";
import { BackButton } from "@/components/BackButton";
import { Banner } from "@/components/Banner";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { playHaptic } from "@/lib/haptics";
import { getResultRoute } from "@/lib/projectRoutes";
import { useProjectDetails } from "@/records/useProjectDetails";
import { useAllRecords } from "@/records/useRecords";
import { usePricedRuns } from "../hooks/usePricedRuns";
import { CompareBody } from "./CompareBody";
import {
  type CompareOptions,
  CompareOptionsButton,
} from "./CompareOptionsButton";
import { RunTable } from "./RunTable";
import { SelectedRunButton } from "./SelectedRunButton";

const DEFAULT_OPTIONS: CompareOptions = {
  isBestFirst: false,
  requiresSameInputs: false,
};

interface RunComparisonProps {
  project: Project;
  runs: Run[];
  sourceRun: Run;
}

function RunComparison({
  project,
  runs,
  sourceRun,
}: RunComparisonProps): ReactElement {
  const metrics = createMetrics(project.unit);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [selectedRunId, setSelectedRunId] = useState<string | null>(null);

  const pricedRuns = usePricedRuns(runs);
  const comparedRuns = sortRuns(pricedRuns).filter(
    (run) => !options.requiresSameInputs || hasSameInputs(run, sourceRun),
  );
  const ranking = rankRuns(comparedRuns, metrics);
  const defaultRun =
    ranking.bestRuns.find(({ id }) => id === sourceRun.id) ??
    ranking.bestRuns.at(0) ??
    sourceRun;
  const selectedRun =
    comparedRuns.find(({ id }) => id === selectedRunId) ?? defaultRun;

  function selectRun({ id }: Run): void {
    playHaptic("selection");
    setSelectedRunId(id);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Compare runs"
        subtitle={project.name}
        left={
          <BackButton fallbackHref={getResultRoute(project.id, sourceRun.id)} />
        }
        right={
          runs.length > 1 && (
            <CompareOptionsButton
              options={options}
              sourceRunNumber={sourceRun.number}
              onChange={setOptions}
            />
          )
        }
      />
      <CompareBody
        banner={<Banner {...describeRanking(ranking, metrics)} />}
        action={<SelectedRunButton projectId={project.id} run={selectedRun} />}
      >
        <RunTable
          // A scroll position belongs to one list of columns.
          key={JSON.stringify(options)}
          projectId={project.id}
          runs={options.isBestFirst ? ranking.runs : comparedRuns}
          metrics={metrics}
          ranking={ranking}
          initialIndex={
            options.isBestFirst
              ? 0
              : comparedRuns.findIndex(({ id }) => id === sourceRun.id)
          }
          selectedRun={selectedRun}
          onSelect={selectRun}
        />
      </CompareBody>
    </Screen>
  );
}

/** Compares the runs that cover a whole project, or the versions of a partial run. `runId` is the run whose Result opened the screen. */
export function CompareScreen({
  projectId,
  runId,
}: {
  projectId: string;
  runId: string;
}): ReactElement {
  const query = useProjectDetails(projectId);
  const { data: allRuns = [] } = useAllRecords(getRunCollection(projectId));
  if (!query.data) return <ProjectFallbackScreen query={query} />;

  const sourceRun = allRuns.find(({ id }) => id === runId);
  // Result explains a run that is missing.
  if (!sourceRun) return <Redirect href={getResultRoute(projectId, runId)} />;

  const runs = isPartialRun(sourceRun)
    ? listVersions(allRuns, sourceRun)
    : query.data.runs.filter((run) => !isPartialRun(run));
  return (
    <RunComparison
      project={query.data.project}
      runs={runs}
      sourceRun={sourceRun}
    />
  );
}
