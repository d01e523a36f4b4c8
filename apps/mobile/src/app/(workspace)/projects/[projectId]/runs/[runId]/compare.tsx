import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CompareScreen } from "@/features/compare/components/CompareScreen";
import type { RunParams } from "@/features/runs/components/RunLoader";

export default function CompareRoute(): ReactElement {
  const { projectId, runId } = useLocalSearchParams<RunParams>();
  return <CompareScreen projectId={projectId} runId={runId} />;
}
