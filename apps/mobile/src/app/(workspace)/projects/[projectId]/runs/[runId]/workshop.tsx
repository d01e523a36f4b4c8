import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { WorkshopScreen } from "@/features/workshop/components/WorkshopScreen";

export default function WorkshopRoute(): ReactElement {
  const { projectId, runId } = useLocalSearchParams<{
    projectId: string;
    runId: string;
  }>();
  return <WorkshopScreen projectId={projectId} runId={runId} />;
}
