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
  const Editor =
    scope === "unstarted" ? UnstartedSheetsEditor : LayoutEditorScreen;
  return (
    <RunLoader {...params}>
      {(loadedRun) => <Editor {...loadedRun} />}
    </RunLoader>
  );
}
