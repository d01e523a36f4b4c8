import { router } from "expo-router";
import { FileArrowDownIcon } from "phosphor-react-native/src/icons/FileArrowDown";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { openSampleProject } from "@/features/projects/actions/openProject";
import { FirstProjectIllustration } from "@/features/projects/components/FirstProjectIllustration";
import { NEW_PROJECT_IMPORT_ROUTE } from "@/lib/projectRoutes";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";

export function NoProjectsState({
  onNewProject,
}: {
  onNewProject: () => void;
}): ReactElement {
  const store = useRecordStore();
  const [isOpeningSample, setIsOpeningSample] = useState(false);

  async function handleOpenSample(): Promise<void> {
    setIsOpeningSample(true);
    await runUserAction(() => openSampleProject(store));
    setIsOpeningSample(false);
  }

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
      <Button
        label="Open a sample kitchen"
        variant="text"
        loading={isOpeningSample}
        onPress={handleOpenSample}
      />
    </EmptyState>
  );
}
