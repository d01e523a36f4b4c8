import { countItems, groupBy } from "../collections";
import type { JobPart, SetDirection } from "./job";

/** Parts that are cut adjacent, aligned, in order and one kerf apart. */
export interface GrainSet<Part extends JobPart = JobPart> {
  id: string;
  direction: SetDirection;
  /** One entry per instance in a copy of the set, in order. At least two. */
  members: Part[];
  /** The number of complete copies that the parts' quantities give. */
  copyCount: number;
}

/** Returns the number of instances of `part` in one copy of its set; 1 for a part in no set. */
export function countSetPositions({ grainSet }: JobPart): number {
  return grainSet?.positions.length ?? 1;
}

/** A set with a single member constrains nothing and is left out. */
export function listGrainSets<Part extends JobPart>(
  parts: readonly Part[],
): GrainSet<Part>[] {
  const entries = parts.flatMap((part) => {
    const { grainSet } = part;
    return grainSet
      ? grainSet.positions.map((position) => ({ ...grainSet, position, part }))
      : [];
  });
  return [...groupBy(entries, ({ id }) => id).values()]
    .filter((setEntries) => setEntries.length > 1)
    .map((setEntries) => {
      setEntries.sort((first, second) => first.position - second.position);
      const [{ id, direction }] = setEntries;
      const members = setEntries.map(({ part }) => part);
      const copyCounts = members.map((part) =>
        Math.floor(part.qty / countSetPositions(part)),
      );
      return { id, direction, members, copyCount: Math.min(...copyCounts) };
    });
}

/** Returns the set of each part that is in one, by part ID. */
export function indexGrainSets<Part extends JobPart>(
  parts: readonly Part[],
): Map<string, GrainSet<Part>> {
  return new Map(
    listGrainSets(parts).flatMap((set) =>
      set.members.map(({ id }) => [id, set]),
    ),
  );
}

/** Returns whether the quantities leave no instance outside a complete copy. The solver places no such instance. */
export function hasWholeCopies({ members, copyCount }: GrainSet): boolean {
  const instanceCounts = countItems(members.map(({ id }) => id));
  return members.every(
    ({ id, qty }) => qty / copyCount === instanceCounts.get(id),
  );
}
