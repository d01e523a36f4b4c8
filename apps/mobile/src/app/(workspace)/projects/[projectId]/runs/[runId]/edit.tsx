import { isPartialRun } from "@sheetwright/core/recuts/linkedRuns";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LayoutEditorScreen } from "@/features/layoutEditor/components/LayoutEditorScreen";
import {
  RunLoader,
  type RunParams,
} from "@/features/runs/components/RunLoader";
import { getResultRoute } from "@/lib/projectRoutes";

export default function LayoutEditorRoute(): ReactElement {
  const params = useLocalSearchParams<RunParams>();
  return (
    <RunLoader {...params}>
      {(loadedRun) =>
        isPartialRun(loadedRun.run) ? (
          <Redirect href={getResultRoute(params.projectId, params.runId)} />
        ) : (
          <LayoutEditorScreen {...loadedRun} />
        )
      }
    </RunLoader>
  );
}
