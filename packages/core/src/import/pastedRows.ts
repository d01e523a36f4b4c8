/** Two rows with a length and a width each. */
const MIN_NUMBER_COUNT = 4;

/** Returns whether the text of a single-line field could be several pasted rows. */
export function resemblesRows(fieldText: string): boolean {
  return (fieldText.match(/\d+/g)?.length ?? 0) >= MIN_NUMBER_COUNT;
}

/** Returns whether `clipboardText` has several lines and, whitespace aside, is in `fieldText`. */
export function containsPastedRows(
  fieldText: string,
  clipboardText: string,
): boolean {
  return (
    /[\r\n]/.test(clipboardText.trim()) &&
    fieldText.replace(/\s/g, "").includes(clipboardText.replace(/\s/g, ""))
  );
}
