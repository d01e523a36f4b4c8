import { getStringAsync } from "expo-clipboard";

/** Returns the text of the user's last paste, with its line breaks. */
export function getPastedText(): Promise<string> {
  return getStringAsync();
}
