import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LayoutEditorScreen } from "@/features/layoutEditor/components/LayoutEditorScreen";
import {
  RunLoader,
  type RunParams,
} from "@/features/result/components/RunLoader";

export default function LayoutEditorRoute(): ReactElement {
  return (
    <RunLoader {...useLocalSearchParams<RunParams>()}>
      {(loadedRun) => <LayoutEditorScreen {...loadedRun} />}
    </RunLoader>
  );
}
