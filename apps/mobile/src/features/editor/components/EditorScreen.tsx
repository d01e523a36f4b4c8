import type { ReactElement } from "react";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { useProjectDetails } from "@/records/useProjectDetails";
import { ProjectEditor } from "./ProjectEditor";

export function EditorScreen({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const query = useProjectDetails(projectId);
  return query.data ? (
    <ProjectEditor key={projectId} details={query.data} />
  ) : (
    <ProjectFallbackScreen query={query} />
  );
}
