import type {
  SetDirection,
  SetMembership,
} from "@sheetwright/solver/model/job";

interface SetDefinition {
  id: string;
  direction: SetDirection;
  /** One entry per instance in a copy of the set, in order. */
  partIds: readonly string[];
}

export function createMembership(
  { id, direction, partIds }: SetDefinition,
  partId: string,
): SetMembership {
  return {
    id,
    direction,
    positions: [...partIds.keys()].filter((index) => partIds[index] === partId),
  };
}
