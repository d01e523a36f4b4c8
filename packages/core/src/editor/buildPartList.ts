import { sortDescending } from "@sheetwright/solver/collections";
import type { MaterialGroup, PartProblem } from "../checks/checkProject";
import { listGroups, type NamedGroup } from "../groups/partGroups";
import type { Part } from "../records/part";

export type PartListItem =
  | { type: "header" | "notice"; key: string; group: MaterialGroup }
  | { type: "groupHeader"; key: string; group: NamedGroup }
  | { type: "part"; key: string; part: Part; problem: PartProblem | undefined };

function listGroupItems(group: MaterialGroup): PartListItem[] {
  const { materialKey, parts, partProblems } = group;
  const items: PartListItem[] = [
    { type: "header", key: `header/${materialKey}`, group },
  ];
  if (
    group.materialProblem ||
    group.missingSheetCount > 0 ||
    group.hasIneffectiveGrainLock
  ) {
    items.push({ type: "notice", key: `notice/${materialKey}`, group });
  }
  for (const part of sortDescending(parts, ({ id }) =>
    Number(partProblems.has(id)),
  )) {
    items.push({
      type: "part",
      key: part.id,
      part,
      problem: partProblems.get(part.id),
    });
  }
  return items;
}

/** Flattens `groups` into list rows. Groups and parts with a problem come first. */
export function buildPartList(
  groups: readonly MaterialGroup[],
): PartListItem[] {
  return sortDescending(groups, (group) =>
    Number(group.partProblems.size > 0),
  ).flatMap(listGroupItems);
}

/** Lists `parts` under their cabinet or room. `materialGroups` supplies their problems. */
export function buildGroupedPartList(
  parts: readonly Part[],
  materialGroups: readonly MaterialGroup[],
): PartListItem[] {
  const problems = new Map(
    materialGroups.flatMap(({ partProblems }) => [...partProblems]),
  );
  return listGroups(parts).flatMap((group): PartListItem[] => [
    { type: "groupHeader", key: `group/${group.name}`, group },
    ...group.parts.map(
      (part): PartListItem => ({
        type: "part",
        key: part.id,
        part,
        problem: problems.get(part.id),
      }),
    ),
  ]);
}
