import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LayoutEditorScreen } from "@/features/layoutEditor/components/LayoutEditorScreen";
import {
  RunLoader,
  type RunParams,
} from "@/features/runs/components/RunLoader";

export default function LayoutEditorRoute(): ReactElement {
  const params = useLocalSearchParams<RunParams>();
  return (
    <RunLoader {...params}>
      {(loadedRun) => <LayoutEditorScreen {...loadedRun} />}
    </RunLoader>
  );
}
