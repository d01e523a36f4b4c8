/** Characters by their advance width in Inter Medium, in em. The other weights differ by under 2%. */
const CHARACTERS_BY_WIDTH: [widthEm: number, characters: string][] = [
  [0.25, " Iijl"],
  [0.3, "!',.:;·"],
  [0.35, "()/[\\]`t|"],
  [0.4, "1fr"],
  [0.45, "-_{}"],
  [0.5, '"*^'],
  [0.55, "7?Laksvxz"],
  [0.6, "25EFJbcdeghnopquy"],
  [0.65, "#$&+034689<=>BPRSTZ~×≈"],
  [0.7, "ADKVXY"],
  [0.75, "CGHNOQU"],
  [0.85, "w"],
  [0.9, "Mm"],
  [1, "%@W"],
];

const CHARACTER_WIDTHS_EM = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([widthEm, characters]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);

/** Accented Latin, Greek, Cyrillic and other alphabets. */
const OTHER_LETTER_WIDTH_EM = 0.7;
/** Symbols, CJK and emoji, which start at `FIRST_WIDE_CHARACTER`. */
const WIDE_CHARACTER_WIDTH_EM = 1.2;
const FIRST_WIDE_CHARACTER = "\u2600";

export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm +=
      CHARACTER_WIDTHS_EM.get(character) ??
      (character < FIRST_WIDE_CHARACTER
        ? OTHER_LETTER_WIDTH_EM
        : WIDE_CHARACTER_WIDTH_EM);
  }
  return widthEm * fontSize;
}
