import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ProjectImportScreen } from "@/features/import/components/ProjectImportScreen";

export default function ProjectImportRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectImportScreen projectId={projectId} />;
}
