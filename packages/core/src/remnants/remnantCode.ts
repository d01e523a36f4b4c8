import type { Remnant } from "../records/remnant";

/** Leaves out 0, 1, I and O, which handwriting confuses. */
const CODE_CHARACTERS = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const CODE_LENGTH = 4;

/** Returns the code to write on the piece. It derives from the UUID, so offline devices need no counter. */
export function getRemnantCode(remnantId: string): string {
  return Array.from({ length: CODE_LENGTH }, (_, index) => {
    const byte = Number.parseInt(remnantId.slice(2 * index, 2 * index + 2), 16);
    return CODE_CHARACTERS[byte % CODE_CHARACTERS.length];
  }).join("");
}

/** Returns what finds a remnant in the shop: `7K2M · Rack B`. */
export function describeRemnantLocation({
  id,
  location,
}: Pick<Remnant, "id" | "location">): string {
  return location ? `${getRemnantCode(id)} · ${location}` : getRemnantCode(id);
}
