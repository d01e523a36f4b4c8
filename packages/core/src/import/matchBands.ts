import type { BandDraft } from "../bands/bandForm";
import { formatBand } from "../bands/formatBand";
import type { Band } from "../records/band";
import { PROJECT_BAND_ID } from "../records/part";
import type { ImportedPart } from "./importedParts";
import { splitWords } from "./vocabulary/phrases";

/** A larger size in a band's text is its width. */
const MAX_STATED_THICKNESS_MM = 5;
/** Matches a number with `mm` after it, or on either side of the `x` in `22 x 0.8`. */
const SIZE_PATTERN = /(\d+(?:[.,]\d+)?)\s*(?:mm|мм|[x×]\s*(\d+(?:[.,]\d+)?))/gi;

export interface BandMatch {
  /** The band as the file names it; empty for edges that are only marked as banded. */
  text: string;
  edgeCount: number;
  /** `PROJECT_BAND_ID` when no library band matches; null imports the edges without a band. */
  bandId: string | null;
}

/** Returns the thickness in text such as `Oak 2mm` or `ABS 22 x 0,8`. */
function parseBandThickness(text: string): number | undefined {
  return [...text.matchAll(SIZE_PATTERN)]
    .flatMap((match) => match.slice(1).filter(Boolean))
    .map((size) => Number(size.replace(",", ".")))
    .find((sizeMm) => sizeMm <= MAX_STATED_THICKNESS_MM);
}

function getSpellingKey(text: string): string {
  return splitWords(text).join(" ");
}

/** Ignores sizes and the order of words. */
function getProductKey(text: string): string {
  const words = splitWords(text.replace(SIZE_PATTERN, " "));
  return words
    .filter((word) => word !== "mm" && word !== "x")
    .sort()
    .join(" ");
}

/** Returns the one band that `text` means. Differing thicknesses never match. */
function findBand(text: string, bands: readonly Band[]): Band | undefined {
  if (text === "") return undefined;

  const exportedBand = bands.find(
    (band) => getSpellingKey(formatBand(band, "mm")) === getSpellingKey(text),
  );
  if (exportedBand) return exportedBand;

  const productKey = getProductKey(text);
  const thicknessMm = parseBandThickness(text);
  const similarBands = bands.filter(
    (band) =>
      getProductKey(band.name) === productKey &&
      (thicknessMm === undefined || band.thicknessMm === thicknessMm),
  );
  return similarBands.length === 1 ? similarBands[0] : undefined;
}

/** Matches each distinct band text of `parts` to one of `bands`. */
export function matchBands(
  parts: readonly ImportedPart[],
  bands: readonly Band[],
): BandMatch[] {
  const edgeCounts = new Map<string, number>();
  for (const { bandTexts, qty } of parts) {
    for (const text of Object.values(bandTexts)) {
      if (text !== null)
        edgeCounts.set(text, (edgeCounts.get(text) ?? 0) + qty);
    }
  }
  return [...edgeCounts].map(([text, edgeCount]) => ({
    text,
    edgeCount,
    bandId: findBand(text, bands)?.id ?? PROJECT_BAND_ID,
  }));
}

/** Returns whether the file names a product that is imported without a thickness. */
export function isUnmatchedBand({ text, bandId }: BandMatch): boolean {
  return text !== "" && bandId === PROJECT_BAND_ID;
}

/** Returns the values of a library band for `text`, without the size at the end of its name. */
export function suggestBandDraft(text: string): Partial<BandDraft> {
  return {
    name: text.replace(/[\s·]+[\d.,]+ ?mm$/, ""),
    thicknessMm: parseBandThickness(text),
  };
}
