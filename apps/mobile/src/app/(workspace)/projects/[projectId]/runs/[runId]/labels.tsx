import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LabelsScreen } from "@/features/labels/components/LabelsScreen";
import {
  RunLoader,
  type RunParams,
} from "@/features/runs/components/RunLoader";

export default function LabelsRoute(): ReactElement {
  return (
    <RunLoader {...useLocalSearchParams<RunParams>()}>
      {(loadedRun) => <LabelsScreen {...loadedRun} />}
    </RunLoader>
  );
}
