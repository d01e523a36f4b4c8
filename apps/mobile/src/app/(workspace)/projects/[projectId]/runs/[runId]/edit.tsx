import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LayoutEditorScreen } from "@/features/layoutEditor/components/LayoutEditorScreen";
import { UnstartedSheetsEditor } from "@/features/layoutEditor/components/UnstartedSheetsEditor";
import {
  RunLoader,
  type RunParams,
} from "@/features/runs/components/RunLoader";

export default function LayoutEditorRoute(): ReactElement {
  const { scope, ...params } = useLocalSearchParams<
    RunParams & { scope?: string }
  >();
  return (
    <RunLoader {...params}>
      {(loadedRun) =>
        scope === "unstarted" ? (
          <UnstartedSheetsEditor {...loadedRun} />
        ) : (
          <LayoutEditorScreen {...loadedRun} isCopy={scope === "copy"} />
        )
      }
    </RunLoader>
  );
}
