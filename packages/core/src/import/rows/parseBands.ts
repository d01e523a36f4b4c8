import { EDGES, type Edge } from "@sheetwright/solver/model/job";
import type { ImportField } from "../importSettings";
import { splitWords } from "../vocabulary/phrases";
import { QUALIFIERS_BY_WORD } from "../vocabulary/qualifierWords";
import { parseKeyword } from "../vocabulary/valueWords";

/** The file's text for each edge's band: empty when it names no product, null without a band. */
export type BandTexts = Record<Edge, string | null>;

export const EDGE_FIELDS: Record<Edge, ImportField> = {
  top: "bandTop",
  bottom: "bandBottom",
  left: "bandLeft",
  right: "bandRight",
};

const LENGTH_EDGES: Edge[] = ["top", "bottom"];
const WIDTH_EDGES: Edge[] = ["left", "right"];
/** The initials of "length" or "long", and of "width" or "short", in the supported languages. */
const LENGTH_INITIALS = "ldд";
const WIDTH_INITIALS = "wbskш";
const SIDE_PATTERN = `[${LENGTH_INITIALS}${WIDTH_INITIALS}]`;
const COUNTS_PATTERN = new RegExp(`^([012]${SIDE_PATTERN})+$`);
const EDGE_CODES_PATTERN = new RegExp(`^(${SIDE_PATTERN}[12])+$`);

function getSideEdges(initial: string): Edge[] {
  return LENGTH_INITIALS.includes(initial) ? LENGTH_EDGES : WIDTH_EDGES;
}

/** Parses `all`, counts (`2L-1W`), edge codes (`L1 W2`) or edge names. Returns null for other text. */
function parseEdgeList(text: string): readonly Edge[] | null {
  const words = splitWords(text);
  const keyword = parseKeyword(text);
  if (keyword === "allEdges" || (keyword === "yes" && text !== "1"))
    return EDGES;
  if (keyword === "no" || words.every((word) => parseKeyword(word) === "no"))
    return [];

  const code = words.join("");
  const pairs = code.match(/../g) ?? [];
  if (COUNTS_PATTERN.test(code)) {
    return pairs.flatMap(([count, initial]) =>
      getSideEdges(initial).slice(0, Number(count)),
    );
  }
  if (EDGE_CODES_PATTERN.test(code)) {
    return pairs.map(
      ([initial, ordinal]) => getSideEdges(initial)[Number(ordinal) - 1],
    );
  }
  const namedEdges = EDGES.filter((edge) =>
    words.some((word) => QUALIFIERS_BY_WORD.get(word) === edge),
  );
  return namedEdges.length > 0 ? namedEdges : null;
}

/** Returns the band text of a cell that holds a yes, a no or a product name. */
function parseEdgeCell(text: string, bandName: string): string | null {
  const keyword = parseKeyword(text);
  if (keyword === "blank" || keyword === "no") return null;
  return keyword === "yes" ? bandName : text;
}

export function parseBands(getText: (field: ImportField) => string): {
  bandTexts: BandTexts;
  hasUnreadBands: boolean;
} {
  const bandName = getText("bandName");
  const bandTexts: BandTexts = {
    top: null,
    bottom: null,
    left: null,
    right: null,
  };

  const listedEdges = parseEdgeList(getText("bands"));
  for (const edge of listedEdges ?? []) bandTexts[edge] = bandName;

  for (const [field, [firstEdge, secondEdge]] of [
    ["bandLengthCount", LENGTH_EDGES],
    ["bandWidthCount", WIDTH_EDGES],
  ] as const) {
    const isBothEdges = /^2([.,]0+)?$|^xx$/i.test(getText(field));
    bandTexts[firstEdge] ??= isBothEdges
      ? bandName
      : parseEdgeCell(getText(field), bandName);
    if (isBothEdges) bandTexts[secondEdge] = bandName;
  }

  for (const edge of EDGES) {
    bandTexts[edge] =
      parseEdgeCell(getText(EDGE_FIELDS[edge]), bandName) ?? bandTexts[edge];
  }
  return { bandTexts, hasUnreadBands: listedEdges === null };
}
