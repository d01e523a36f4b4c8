import type { Project } from "@sheetwright/core/records/project";
import { router } from "expo-router";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { type ReactElement, useState } from "react";
import type { SheetAction } from "@/components/ActionSheet";
import { IconButton } from "@/components/IconButton";
import { ProjectMenu } from "@/features/projects/components/ProjectMenu";

/** The right header button of a project's screens. Deleting the project returns to Projects. */
export function ProjectMenuButton({
  project,
  screenActions,
  onRename,
}: {
  project: Project;
  screenActions?: SheetAction[];
  onRename: () => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        label="Project options"
        onPress={() => setIsOpen(true)}
      />
      <ProjectMenu
        project={project}
        screenActions={screenActions}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        onRename={onRename}
        onDeleted={() => router.dismissTo("/")}
      />
    </>
  );
}
