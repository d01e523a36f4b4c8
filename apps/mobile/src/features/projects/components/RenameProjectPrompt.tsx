import { nameSchema } from "@sheetwright/core/records/fields";
import type { Project } from "@sheetwright/core/records/project";
import type { ReactElement } from "react";
import { TextPromptSheet } from "@/components/TextPromptSheet";
import { renameProject } from "@/features/projects/actions/updateProject";
import { useRecordStore } from "@/records/recordStoreContext";

export function RenameProjectPrompt({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactElement {
  const store = useRecordStore();

  return (
    <TextPromptSheet
      visible
      onClose={onClose}
      title="Rename project"
      label="Project name"
      initialValue={project.name}
      schema={nameSchema}
      onSubmit={(name) => renameProject(store, project, name)}
    />
  );
}
