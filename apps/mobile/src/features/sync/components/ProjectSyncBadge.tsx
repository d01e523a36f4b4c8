import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { CloudArrowDownIcon } from "phosphor-react-native/src/icons/CloudArrowDown";
import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { useProjectConflicts } from "../hooks/useConflicts";
import { useIsDownloadIncomplete } from "../hooks/useIsDownloadIncomplete";
import { useIsWaitingToSync } from "../hooks/useIsWaitingToSync";

interface ProjectSyncBadgeProps {
  projectId: string;
  /** The badge of a project that sync has nothing to report on. */
  children: ReactNode;
}

export function ProjectSyncBadge({
  projectId,
  children,
}: ProjectSyncBadgeProps): ReactNode {
  const isWaiting = useIsWaitingToSync(projectId);
  const isDownloadIncomplete = useIsDownloadIncomplete(projectId);
  const conflictCount = useProjectConflicts(projectId).length;

  if (isWaiting)
    return (
      <Badge tone="info" icon={CloudArrowUpIcon} label="Waiting to sync" />
    );
  if (isDownloadIncomplete)
    return <Badge icon={CloudArrowDownIcon} label="Downloading" />;
  if (conflictCount > 0) {
    return (
      <Badge
        tone="warning"
        icon={WarningIcon}
        label={formatCount(conflictCount, "conflict")}
      />
    );
  }
  return children;
}
