import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CircleDashedIcon } from "phosphor-react-native/src/icons/CircleDashed";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { useRunStatus } from "../hooks/useRunStatus";

const STATUS_BADGES = {
  draft: { tone: "neutral", icon: CircleDashedIcon, label: "Draft" },
  in_workshop: { tone: "accent", icon: PlayIcon, label: "In workshop" },
  completed: { tone: "success", icon: CheckIcon, label: "Completed" },
} as const;

export function RunStatusBadge({
  projectId,
  runId,
}: {
  projectId: string;
  runId: string;
}): ReactElement | null {
  const status = useRunStatus(projectId, runId);
  return status ? <Badge {...STATUS_BADGES[status]} /> : null;
}
