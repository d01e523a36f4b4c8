/** I and O are left out because they read as 1 and 0. */
const CODE_LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ";

/** Returns the code at `codeIndex` in the sequence A…Z, AA, AB… */
export function formatPartCode(codeIndex: number): string {
  const letter = CODE_LETTERS[codeIndex % CODE_LETTERS.length];
  const prefixIndex = Math.floor(codeIndex / CODE_LETTERS.length) - 1;
  return prefixIndex < 0 ? letter : formatPartCode(prefixIndex) + letter;
}

/** The inverse of `formatPartCode`. */
export function getPartCodeIndex(code: string): number {
  let ordinal = 0;
  for (const letter of code) {
    ordinal = ordinal * CODE_LETTERS.length + CODE_LETTERS.indexOf(letter) + 1;
  }
  return ordinal - 1;
}

/** Returns the index after the highest code in `parts`. */
export function getNextPartCodeIndex(
  parts: readonly { code: string }[],
): number {
  return parts.reduce(
    (nextIndex, part) => Math.max(nextIndex, getPartCodeIndex(part.code) + 1),
    0,
  );
}
