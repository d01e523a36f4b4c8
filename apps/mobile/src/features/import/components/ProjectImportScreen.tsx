import type { ReactElement } from "react";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { useProjectDetails } from "@/records/useProjectDetails";
import { ImportScreen } from "./ImportScreen";

export function ProjectImportScreen({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const query = useProjectDetails(projectId);
  return query.data ? (
    <ImportScreen inputs={query.data} />
  ) : (
    <ProjectFallbackScreen query={query} />
  );
}
