import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { Project } from "@sheetwright/core/records/project";
import type { Run } from "@sheetwright/core/records/run";
import { CUT_TYPE_NAMES } from "@sheetwright/core/runs/cutTypeNames";
import { formatDay } from "@sheetwright/core/text/formatDate";
import type { ReactElement } from "react";
import { BackButton } from "@/components/BackButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useEditorState } from "@/features/editor/editorState";
import { ProjectMenuButton } from "@/features/projects/components/ProjectMenuButton";
import { getEditorRoute } from "@/lib/projectRoutes";
import { useCurrentTime } from "@/lib/useCurrentTime";
import { useWindowLayout } from "@/lib/windowLayout";

interface ResultHeaderProps {
  inputs: ProjectInputs;
  run: Run | undefined;
  isProvisional: boolean;
}

function formatRunName(run: Run, isProvisional: boolean): string {
  return `Run ${run.number}${isProvisional ? " (not synced)" : ""}`;
}

function formatRunSettings({ cutType }: Run, { unit }: Project): string {
  return `${CUT_TYPE_NAMES[cutType].toLowerCase()} · ${unit}`;
}

export function ResultHeader({
  inputs,
  run,
  isProvisional,
}: ResultHeaderProps): ReactElement {
  const { isLarge } = useWindowLayout();
  const now = useCurrentTime();
  const [, updateEditorState] = useEditorState(inputs);
  const { project } = inputs;

  // The editor beside Result has the project's name, Back and the menu.
  if (isLarge) {
    return (
      <ScreenHeader
        title={run && formatRunName(run, isProvisional)}
        subtitle={
          run &&
          `${formatDay(run.createdAt, now)} · ${formatRunSettings(run, project)}`
        }
        pageTitle={project.name}
        fade={false}
      />
    );
  }

  return (
    <ScreenHeader
      title={project.name}
      subtitle={
        run &&
        `${formatRunName(run, isProvisional)} · ${formatRunSettings(run, project)}`
      }
      left={<BackButton fallbackHref={getEditorRoute(project.id)} />}
      right={
        <ProjectMenuButton
          project={project}
          onRename={() =>
            updateEditorState({ openForm: { type: "renameProject" } })
          }
        />
      }
      fade={false}
    />
  );
}
