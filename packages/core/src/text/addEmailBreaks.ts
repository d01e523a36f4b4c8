const ZERO_WIDTH_SPACE = "\u200b";

/** For display only. Lets `email` wrap before its @, dots and underscores instead of inside a word. */
export function addEmailBreaks(email: string): string {
  return email.replace(/[@._]/g, `${ZERO_WIDTH_SPACE}$&`);
}
