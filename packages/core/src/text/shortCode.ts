/** Leaves out 0, 1, I and O, which handwriting confuses. */
const CODE_CHARACTERS = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const CODE_LENGTH = 4;

/** Returns the code by which people refer to a record. It derives from the UUID, so offline devices need no counter. */
export function getShortCode(id: string): string {
  return Array.from({ length: CODE_LENGTH }, (_, index) => {
    const byte = Number.parseInt(id.slice(2 * index, 2 * index + 2), 16);
    return CODE_CHARACTERS[byte % CODE_CHARACTERS.length];
  }).join("");
}
