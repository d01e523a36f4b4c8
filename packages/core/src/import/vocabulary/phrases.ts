import { normalizeText } from "../../text/matchesQuery";

type Language = "en" | "de" | "fr" | "es" | "it" | "pt" | "nl" | "pl" | "ru";

/** Comma-separated phrases by language. Case, accents and punctuation are not significant. */
export type Translations = Partial<Record<Language, string>>;

/** Splits `text` into normalized words and numbers: `Kante_Länge1` gives kante, lange, 1. */
export function splitWords(text: string): string[] {
  const spacedText = text
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replace(/[#№]|\bn[°º]/gi, " no ");
  return normalizeText(spacedText).match(/\p{L}+|\d+/gu) ?? [];
}

/** Indexes the keys of `table` by each of their phrases, as `splitWords` normalizes them. */
export function indexPhrases<Key extends string>(
  table: Record<Key, Translations>,
): Map<string, Key> {
  const index = new Map<string, Key>();
  for (const key of Object.keys(table) as Key[]) {
    for (const phrase of Object.values(table[key]).join(",").split(",")) {
      index.set(splitWords(phrase).join(" "), key);
    }
  }
  return index;
}
