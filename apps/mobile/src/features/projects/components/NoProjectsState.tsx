import { router } from "expo-router";
import { FileArrowDownIcon } from "phosphor-react-native/src/icons/FileArrowDown";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { FirstProjectIllustration } from "@/features/projects/components/FirstProjectIllustration";
import { OpenSampleButton } from "@/features/projects/components/OpenSampleButton";
import { NEW_PROJECT_IMPORT_ROUTE } from "@/lib/projectRoutes";

export function NoProjectsState({
  onNewProject,
}: {
  onNewProject: () => void;
}): ReactElement {
  return (
    <EmptyState
      illustration={<FirstProjectIllustration />}
      title="Create your first project"
      message="Add your sheets and parts to get a cutting layout with the least waste."
    >
      <Button label="New project" icon={PlusIcon} onPress={onNewProject} />
      <Button
        label="Import a part list"
        icon={FileArrowDownIcon}
        variant="secondary"
        onPress={() => router.push(NEW_PROJECT_IMPORT_ROUTE)}
      />
      <OpenSampleButton />
    </EmptyState>
  );
}
