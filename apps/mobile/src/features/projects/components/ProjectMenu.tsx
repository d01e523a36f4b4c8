import {
  PROJECT_RETENTION_DAYS,
  type Project,
} from "@sheetwright/core/records/project";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { router } from "expo-router";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement } from "react";
import type { SheetAction } from "@/components/ActionSheet";
import { ActionSheet } from "@/components/ActionSheet";
import { showToast } from "@/components/showToast";
import { showUndoToast } from "@/components/showUndoToast";
import { useRequireProjectCapacity } from "@/features/plans/hooks/useRequireProjectCapacity";
import { duplicateProject } from "@/features/projects/actions/createProject";
import {
  deleteProject,
  restoreProject,
} from "@/features/projects/actions/updateProject";
import { getEditorRoute } from "@/lib/projectRoutes";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";

interface ProjectMenuProps {
  project: Project;
  /** Actions of the current screen, listed first. */
  screenActions?: SheetAction[];
  visible: boolean;
  onClose: () => void;
  onRename: () => void;
  /** Called after the deletion is stored. */
  onDeleted?: () => void;
}

export function ProjectMenu({
  project,
  screenActions = [],
  visible,
  onClose,
  onRename,
  onDeleted,
}: ProjectMenuProps): ReactElement {
  const store = useRecordStore();
  const requireProjectCapacity = useRequireProjectCapacity();

  async function handleDuplicate(currentStore: RecordStore): Promise<void> {
    const copyId = await duplicateProject(currentStore, project);
    showToast("Project duplicated", {
      action: {
        label: "Open copy",
        onPress: () => router.push(getEditorRoute(copyId)),
      },
    });
  }

  async function handleDelete(): Promise<void> {
    await deleteProject(store, project);
    onDeleted?.();
    showUndoToast("Project deleted", () => restoreProject(store, project.id));
  }

  return (
    <ActionSheet
      visible={visible}
      onClose={onClose}
      title={project.name}
      actions={[
        ...screenActions,
        {
          label: "Rename",
          icon: PencilSimpleIcon,
          onPress: onRename,
        },
        {
          label: "Duplicate",
          description: "Copies sheets, parts and settings",
          icon: CopyIcon,
          onPress: () =>
            requireProjectCapacity((currentStore) =>
              runUserAction(() => handleDuplicate(currentStore)),
            ),
        },
        {
          label: "Delete",
          description: `You can restore it for ${PROJECT_RETENTION_DAYS} days`,
          icon: TrashIcon,
          destructive: true,
          onPress: () => runUserAction(handleDelete),
        },
      ]}
    />
  );
}
