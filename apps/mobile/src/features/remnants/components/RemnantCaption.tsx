import type { Remnant } from "@sheetwright/core/records/remnant";
import type { ReactNode } from "react";
import { useAccount } from "@/features/auth/hooks/useSession";
import { useRunReference } from "@/features/runs/hooks/useRunReference";
import { useAuthorName } from "@/features/sync/hooks/useAuthorName";

function RunName({
  prefix,
  projectId,
  runId,
}: {
  prefix: string;
  projectId: string;
  runId: string | null;
}): ReactNode {
  const { projectName, runNumber } = useRunReference(projectId, runId);
  return `${prefix} ${projectName}${runNumber === undefined ? "" : ` · run ${runNumber}`}`;
}

/** Text for use inside a Text: who has the remnant, or else where it came from. */
export function RemnantCaption({ remnant }: { remnant: Remnant }): ReactNode {
  const {
    usedByProjectId,
    usedByRunId,
    reservedProjectId,
    sourceProjectId,
    sourceRunId,
    createdBy,
  } = remnant;
  const userId = useAccount()?.user.id ?? null;
  const authorName = useAuthorName(createdBy);

  if (usedByProjectId)
    return (
      <RunName
        prefix="Used by"
        projectId={usedByProjectId}
        runId={usedByRunId}
      />
    );
  if (reservedProjectId)
    return <RunName prefix="For" projectId={reservedProjectId} runId={null} />;
  if (sourceProjectId)
    return (
      <RunName prefix="From" projectId={sourceProjectId} runId={sourceRunId} />
    );
  return `Added by ${createdBy === userId ? "you" : authorName}`;
}
