import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ResultScreen } from "@/features/result/components/ResultScreen";

export default function ResultRoute(): ReactElement {
  const { projectId, runId } = useLocalSearchParams<{
    projectId: string;
    runId: string;
  }>();
  return <ResultScreen projectId={projectId} runId={runId} />;
}
