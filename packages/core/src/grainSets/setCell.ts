import {
  SET_DIRECTIONS,
  type SetDirection,
  type SetMembership,
} from "@sheetwright/solver/model/job";
import { MAX_SET_SIZE } from "../records/part";
import { SET_DIRECTION_NAMES } from "./describeSet";

/** A part's membership as one cell of a part list: `Set D · 2, 3 of 3 · Side by side`. */
export interface SetCell extends Omit<SetMembership, "id"> {
  name: string;
}

const CELL_PATTERN =
  /^([^·]+) · (?:(\d{1,2}) in a row|(\d+(?:, \d+)*) of \d+) · ([^·]+)$/;

/** `membership` is a value of `describeMemberships`. */
export function formatSetCell(
  membership: string,
  direction: SetDirection,
): string {
  return `${membership} · ${SET_DIRECTION_NAMES[direction]}`;
}

/** Returns null unless all of `text` is understood. */
export function parseSetCell(text: string): SetCell | null {
  const [, name, memberCount, numbers, directionName] =
    CELL_PATTERN.exec(text) ?? [];
  const direction = SET_DIRECTIONS.find(
    (candidate) => SET_DIRECTION_NAMES[candidate] === directionName,
  );
  if (!direction) return null;

  const positions = memberCount
    ? [...new Array(Number(memberCount)).keys()]
    : numbers.split(", ").map((number) => Number(number) - 1);
  const isValid =
    positions.length > 0 &&
    positions.every(
      (position, index) =>
        position > (positions[index - 1] ?? -1) && position < MAX_SET_SIZE,
    );
  return isValid ? { name, direction, positions } : null;
}
