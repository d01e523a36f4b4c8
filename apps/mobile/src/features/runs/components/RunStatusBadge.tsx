import { getJobStatus } from "@sheetwright/core/workshop/runStatus";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CircleDashedIcon } from "phosphor-react-native/src/icons/CircleDashed";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { useRunStatuses } from "../hooks/useRunStatuses";

const STATUS_BADGES = {
  draft: { tone: "neutral", icon: CircleDashedIcon, label: "Draft" },
  in_workshop: { tone: "accent", icon: PlayIcon, label: "In workshop" },
  completed: { tone: "success", icon: CheckIcon, label: "Completed" },
} as const;

export function RunStatusBadge({
  projectId,
  runId,
  linkedRunIds = [],
}: {
  projectId: string;
  runId: string;
  /** With these, the badge covers the whole job. */
  linkedRunIds?: string[];
}): ReactElement | null {
  const statuses = useRunStatuses(projectId, [runId, ...linkedRunIds]);
  return statuses ? <Badge {...STATUS_BADGES[getJobStatus(statuses)]} /> : null;
}
