import { formatInstanceCount } from "@sheetwright/core/editor/describePart";
import { buildUpdatePartsChanges } from "@sheetwright/core/editor/editorChanges";
import type { PartDraft } from "@sheetwright/core/editor/partForm";
import type { NamedGroup } from "@sheetwright/core/groups/partGroups";
import { buildCopyGroupChanges } from "@sheetwright/core/groups/partGroups";
import {
  buildDeleteChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import { getPartCollection } from "@sheetwright/core/records/collections";
import type { Part } from "@sheetwright/core/records/part";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { commitWithUndo } from "@/records/commitWithUndo";
import type { SelectionActionProps } from "../types";

// Each action is one commit with Undo, and rejects when the write fails.

export function renameGroup(
  store: RecordStore,
  projectId: string,
  group: NamedGroup,
  groupName: string,
): Promise<void> {
  return commitWithUndo(
    store,
    buildUpdatePartsChanges(projectId, group.parts, { groupName }),
    "Group renamed",
  );
}

export async function duplicateGroup(
  store: RecordStore,
  projectId: string,
  { parts }: NamedGroup,
  name: string,
): Promise<void> {
  const existingParts = await store.loadRecords(getPartCollection(projectId));
  await commitWithUndo(
    store,
    buildCopyGroupChanges(
      projectId,
      existingParts,
      { name, parts },
      store.createId,
    ),
    "Group duplicated",
  );
}

export function deleteParts(
  store: RecordStore,
  projectId: string,
  parts: readonly Part[],
): Promise<void> {
  const now = new Date();
  return commitWithUndo(
    store,
    parts.map((part) =>
      buildDeleteChange(getPartCollection(projectId), part, now),
    ),
    `${formatInstanceCount(parts)} deleted`,
  );
}

/** `getValues` receives each part's index in `parts`. `subject` names the change in the toast. */
export function changeParts(
  store: RecordStore,
  { inputs, parts }: SelectionActionProps,
  subject: string,
  getValues: (index: number) => Partial<PartDraft>,
): Promise<void> {
  const collection = getPartCollection(inputs.project.id);
  return commitWithUndo(
    store,
    parts.map((part, index) =>
      buildUpdateChange(collection, part, getValues(index)),
    ),
    `${subject} set for ${formatInstanceCount(parts)}`,
  );
}
