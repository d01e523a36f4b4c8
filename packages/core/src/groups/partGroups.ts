import { groupBy, sortDescending } from "@sheetwright/solver/collections";
import type { z } from "zod";
import { copyGrainSets } from "../grainSets/copyGrainSets";
import { formatPartCode, getNextPartCodeIndex } from "../projects/partCode";
import { getNextSortIndex } from "../projects/projectInputs";
import { buildCreateChange } from "../records/changes";
import { getPartCollection } from "../records/collections";
import { nameSchema } from "../records/fields";
import type { RecordChange } from "../records/operation";
import type { Part } from "../records/part";

/** The parts of one cabinet or room. */
export interface NamedGroup {
  /** Empty for the parts that are in no group. */
  name: string;
  parts: Part[];
}

/** Returns the groups in the order of their first parts, and the ungrouped parts last. */
export function listGroups(parts: readonly Part[]): NamedGroup[] {
  const groups = [...groupBy(parts, (part) => part.groupName)].map(
    ([name, groupParts]) => ({ name, parts: groupParts }),
  );
  return sortDescending(groups, ({ name }) => Number(name !== ""));
}

export function listGroupNames(parts: readonly Part[]): string[] {
  return listGroups(parts)
    .map(({ name }) => name)
    .filter(Boolean);
}

/** Refuses `usedNames`, because a second group with the same name would merge with the first. */
export function createGroupNameSchema(
  usedNames: readonly string[],
): z.ZodType<string, string> {
  return nameSchema.refine(
    (name) => !usedNames.includes(name),
    "Another group has this name.",
  );
}

/** Appends a copy of each part of `group` under the group's name. `existingParts` includes deleted parts. */
export function buildCopyGroupChanges(
  projectId: string,
  existingParts: readonly Part[],
  group: NamedGroup,
  createId: () => string,
): RecordChange[] {
  const firstCodeIndex = getNextPartCodeIndex(existingParts);
  const firstSortIndex = getNextSortIndex(existingParts);
  return copyGrainSets(group.parts, createId).map((part, index) =>
    buildCreateChange(getPartCollection(projectId), createId(), {
      ...part,
      groupName: group.name,
      code: formatPartCode(firstCodeIndex + index),
      sortIndex: firstSortIndex + index,
    }),
  );
}
