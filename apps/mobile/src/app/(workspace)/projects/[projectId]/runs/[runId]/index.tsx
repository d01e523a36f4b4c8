import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ResultScreen } from "@/features/result/components/ResultScreen";
import type { RunParams } from "@/features/runs/components/RunLoader";

export default function ResultRoute(): ReactElement {
  const { projectId, runId } = useLocalSearchParams<RunParams>();
  return <ResultScreen projectId={projectId} runId={runId} />;
}
