import { mapDistinct } from "@sheetwright/solver/collections";
import type { Part } from "../records/part";

/** Gives the sets among `parts` new IDs, so that copies of the parts form sets of their own. */
export function copyGrainSets(
  parts: readonly Part[],
  createId: () => string,
): Part[] {
  const newSetIds = mapDistinct(
    parts.map(({ grainSet }) => grainSet?.id),
    () => createId(),
  );
  return parts.map((part, index) => ({
    ...part,
    grainSet: part.grainSet && { ...part.grainSet, id: newSetIds[index] },
  }));
}
