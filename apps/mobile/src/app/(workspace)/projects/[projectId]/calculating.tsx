import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CalculatingScreen } from "@/features/calculation/components/CalculatingScreen";

export default function CalculatingRoute(): ReactElement {
  const { projectId, sourceRunId } = useLocalSearchParams<{
    projectId: string;
    sourceRunId?: string;
  }>();
  return <CalculatingScreen projectId={projectId} sourceRunId={sourceRunId} />;
}
