import { suggestProjectName } from "@sheetwright/core/projects/projectNames";
import { PROJECTS } from "@sheetwright/core/records/collections";
import { nameSchema } from "@sheetwright/core/records/fields";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { TextPromptSheet } from "@/components/TextPromptSheet";
import { useDefaultUnit } from "@/features/auth/hooks/useDefaultUnit";
import { createEmptyProject } from "@/features/projects/actions/createProject";
import { getEditorRoute } from "@/lib/projectRoutes";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRecords } from "@/records/useRecords";

interface NewProjectPromptProps {
  visible: boolean;
  onClose: () => void;
}

/** Asks for a name, with a suggestion selected, and then opens the new project's editor. */
export function NewProjectPrompt({
  visible,
  onClose,
}: NewProjectPromptProps): ReactElement {
  const store = useRecordStore();
  const defaultUnit = useDefaultUnit();
  const { data: projects = [] } = useRecords(PROJECTS);

  async function handleSubmit(name: string): Promise<void> {
    const projectId = await createEmptyProject(store, name, defaultUnit);
    router.push(getEditorRoute(projectId));
  }

  return (
    <TextPromptSheet
      visible={visible}
      onClose={onClose}
      title="New project"
      label="Project name"
      initialValue={suggestProjectName(projects)}
      submitLabel="Create project"
      schema={nameSchema}
      onSubmit={handleSubmit}
    />
  );
}
