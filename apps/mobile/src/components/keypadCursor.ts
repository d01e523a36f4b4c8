import type { TextInputProps } from "react-native";

type TextRange = NonNullable<TextInputProps["selection"]>;

export interface Cursor<Name extends string = string> {
  name: Name;
  /** A range covers the text that the field had when it was selected, so it never extends to typed text. */
  selection: TextRange | "end" | "uncontrolled";
}

export function getCursorSelection(
  { selection }: Cursor,
  text: string,
): TextRange | undefined {
  if (selection === "uncontrolled") return undefined;
  return selection === "end"
    ? { start: text.length, end: text.length }
    : selection;
}

export function hasSelectedText({ selection }: Cursor): boolean {
  return typeof selection === "object";
}

/** Ranges compare by identity: a new one must be applied again, because a tap has moved the input's own caret. */
export function isSameCursor(first: Cursor, second: Cursor): boolean {
  return first.name === second.name && first.selection === second.selection;
}
