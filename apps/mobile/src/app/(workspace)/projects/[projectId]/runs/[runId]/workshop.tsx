import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import type { RunParams } from "@/features/runs/components/RunLoader";
import { WorkshopScreen } from "@/features/workshop/components/WorkshopScreen";

export default function WorkshopRoute(): ReactElement {
  const { projectId, runId } = useLocalSearchParams<RunParams>();
  return <WorkshopScreen projectId={projectId} runId={runId} />;
}
