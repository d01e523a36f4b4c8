import {
  type GrainSet,
  indexGrainSets,
} from "@sheetwright/solver/model/grainSet";
import type { JobRemnant, SetDirection } from "@sheetwright/solver/model/job";
import { listStock } from "@sheetwright/solver/model/stock";
import { uniq } from "es-toolkit/array/uniq";
import { findSetProblem } from "../checks/findSetProblems";
import { countInstances } from "../projects/countInstances";
import type { ProjectInputs } from "../projects/projectInputs";
import { buildUpdateChange } from "../records/changes";
import { getPartCollection } from "../records/collections";
import type { RecordChange } from "../records/operation";
import { MAX_SET_SIZE, type Part } from "../records/part";
import { createMembership } from "./createMembership";

/** The values that the set form edits. Each part has `qty / copyCount` consecutive instances in a copy. */
export interface SetDraft {
  /** Null for a new set. */
  id: string | null;
  /** Distinct and in order. Never empty. */
  parts: Part[];
  direction: SetDirection;
  /** Null when the quantities allow no set. */
  copyCount: number | null;
}

/** Returns the numbers of equal sets that the quantities of `parts` divide into, in ascending order. */
export function listCopyCounts(parts: readonly Part[]): number[] {
  const instanceCount = countInstances(parts);
  const copyCounts: number[] = [];
  for (let setSize = MAX_SET_SIZE; setSize >= 2; setSize--) {
    const copyCount = instanceCount / setSize;
    if (
      Number.isInteger(copyCount) &&
      parts.every(({ qty }) => qty % copyCount === 0)
    )
      copyCounts.push(copyCount);
  }
  return copyCounts;
}

/** Parts that share only their length, such as fronts with horizontal grain, lie side by side. */
function suggestDirection(parts: readonly Part[]): SetDirection {
  const hasEqualSide = (side: "lengthMm" | "widthMm"): boolean =>
    parts.every((part) => part[side] === parts[0][side]);
  return hasEqualSide("lengthMm") && !hasEqualSide("widthMm")
    ? "sideBySide"
    : "endToEnd";
}

/** Returns the set that holds all of `selectedParts`, or else a new set of them in their order. */
export function createSetDraft(
  projectParts: readonly Part[],
  selectedParts: Part[],
): SetDraft {
  const setsByPartId = indexGrainSets(projectParts);
  const selectedSets = new Set(
    selectedParts.map(({ id }) => setsByPartId.get(id)),
  );
  const [set] = selectedSets.size === 1 ? selectedSets : [];
  const parts = set ? uniq(set.members) : selectedParts;
  const copyCounts = listCopyCounts(parts);
  return {
    id: set?.id ?? null,
    parts,
    direction: set?.direction ?? suggestDirection(parts),
    copyCount:
      copyCounts.find((count) => count === set?.copyCount) ??
      copyCounts.at(-1) ??
      null,
  };
}

/** Exchanges the part at `index` with the next one. */
export function swapDraftParts(draft: SetDraft, index: number): SetDraft {
  const parts = [...draft.parts];
  [parts[index], parts[index + 1]] = [parts[index + 1], parts[index]];
  return { ...draft, parts };
}

export function convertDraftToSet({
  id,
  parts,
  direction,
  copyCount,
}: SetDraft): GrainSet<Part> | null {
  if (copyCount === null) return null;
  const members = parts.flatMap((part) =>
    new Array<Part>(part.qty / copyCount).fill(part),
  );
  return { id: id ?? "", direction, members, copyCount };
}

/** Returns the message that prevents saving `draft`, or null. */
export function findDraftError(
  draft: SetDraft,
  inputs: ProjectInputs,
  remnants: JobRemnant[] = [],
): string | null {
  const set = convertDraftToSet(draft);
  if (!set) {
    return countInstances(draft.parts) < 2
      ? "A set needs at least two parts. Select another one."
      : `These quantities don’t divide into equal sets of up to ${MAX_SET_SIZE} parts.`;
  }
  const stockList = listStock({
    sheets: inputs.sheets,
    remnants,
    useRemnants: inputs.project.useRemnants,
  });
  return findSetProblem(set, inputs, stockList)?.message ?? null;
}

/** Also locks the grain of the members, so that the set follows the sheet's grain. */
export function buildSaveSetChanges(
  projectId: string,
  { id, direction, members }: GrainSet<Part>,
): RecordChange[] {
  const definition = { id, direction, partIds: members.map((part) => part.id) };
  return uniq(members).map((part) =>
    buildUpdateChange(getPartCollection(projectId), part, {
      grainLocked: true,
      grainSet: createMembership(definition, part.id),
    }),
  );
}
