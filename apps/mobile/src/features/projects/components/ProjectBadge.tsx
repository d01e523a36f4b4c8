import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import { listLinkedRuns } from "@sheetwright/core/recuts/linkedRuns";
import { hasSameInputs } from "@sheetwright/core/runs/hashInputs";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { LightningSlashIcon } from "phosphor-react-native/src/icons/LightningSlash";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { RunStatusBadge } from "@/features/runs/components/RunStatusBadge";

interface ProjectBadgeProps {
  details: ProjectDetails | null | undefined;
  isUnreadable: boolean;
}

/** The one badge of a project's row. The conditions are in descending priority. */
export function ProjectBadge({
  details,
  isUnreadable,
}: ProjectBadgeProps): ReactElement | null {
  if (isUnreadable)
    return (
      <Badge tone="error" icon={WarningCircleIcon} label="Couldn’t be read" />
    );
  if (!details) return null;

  const { latestRun } = details;
  if (!latestRun)
    return <Badge icon={LightningSlashIcon} label="Not calculated" />;
  if (!hasSameInputs(latestRun, details)) {
    return (
      <Badge
        tone="warning"
        icon={PencilSimpleIcon}
        label={`Changed since run ${latestRun.number}`}
      />
    );
  }
  if (latestRun.unplacedCount > 0) {
    return (
      <Badge
        tone="warning"
        icon={WarningIcon}
        label={`${formatCount(latestRun.unplacedCount, "part")} not placed`}
      />
    );
  }
  return (
    <RunStatusBadge
      projectId={details.project.id}
      runId={latestRun.id}
      linkedRunIds={listLinkedRuns(details.runs, latestRun).map(({ id }) => id)}
    />
  );
}
