const FRACTION_SUFFIX_PATTERN = /\s\d+\/\d*$/;

/** Splits `12 3/8` before its space. `fraction` is empty unless `text` has both parts. */
export function splitMixedNumber(text: string): {
  whole: string;
  fraction: string;
} {
  const index = text.search(FRACTION_SUFFIX_PATTERN);
  return index > 0
    ? { whole: text.slice(0, index), fraction: text.slice(index) }
    : { whole: text, fraction: "" };
}
