import { formatInstanceCount } from "@sheetwright/core/editor/describePart";
import type { NamedGroup } from "@sheetwright/core/groups/partGroups";
import {
  createGroupNameSchema,
  listGroupNames,
  listGroups,
} from "@sheetwright/core/groups/partGroups";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { suggestNextName } from "@sheetwright/core/projects/projectNames";
import type { Part } from "@sheetwright/core/records/part";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement } from "react";
import { useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { TextPromptSheet } from "@/components/TextPromptSheet";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import {
  deleteParts,
  duplicateGroup,
  renameGroup,
} from "../actions/groupActions";

interface GroupMenuProps {
  group: NamedGroup;
  inputs: ProjectInputs;
  onSelectParts: (parts: readonly Part[]) => void;
  onClose: () => void;
}

/** A group's actions, followed by the name prompt of Duplicate or Rename. It is open while mounted. */
export function GroupMenu({
  group,
  inputs: { project, parts },
  onSelectParts,
  onClose,
}: GroupMenuProps): ReactElement {
  const store = useRecordStore();
  const [prompt, setPrompt] = useState<"duplicate" | "rename" | null>(null);
  const groupNames = listGroupNames(parts);

  function selectParts(): void {
    onClose();
    onSelectParts(group.parts);
  }

  function deleteGroup(): void {
    onClose();
    void runUserAction(() => deleteParts(store, project.id, group.parts));
  }

  return (
    <>
      <BottomSheet
        visible={prompt === null}
        title={group.name}
        action={{ label: "Cancel", onPress: onClose }}
        onClose={onClose}
      >
        <ListSection>
          <ListRow
            title="Duplicate"
            subtitle={`Copies its ${formatInstanceCount(group.parts)} into a new group`}
            icon={CopyIcon}
            onPress={() => setPrompt("duplicate")}
          />
          <ListRow
            title="Rename"
            icon={PencilSimpleIcon}
            onPress={() => setPrompt("rename")}
          />
          <ListRow
            title="Select its parts"
            icon={CheckCircleIcon}
            onPress={selectParts}
          />
          <ListRow
            title="Delete with its parts"
            icon={TrashIcon}
            destructive
            onPress={deleteGroup}
          />
        </ListSection>
      </BottomSheet>
      <TextPromptSheet
        visible={prompt === "duplicate"}
        title="Duplicate group"
        label="Name of the copy"
        initialValue={suggestNextName(group.name, listGroups(parts))}
        submitLabel="Duplicate"
        schema={createGroupNameSchema(groupNames)}
        onSubmit={(name) => duplicateGroup(store, project.id, group, name)}
        onClose={onClose}
      />
      <TextPromptSheet
        visible={prompt === "rename"}
        title="Rename group"
        label="Cabinet or room"
        initialValue={group.name}
        schema={createGroupNameSchema(
          groupNames.filter((name) => name !== group.name),
        )}
        onSubmit={(name) => renameGroup(store, project.id, group, name)}
        onClose={onClose}
      />
    </>
  );
}
