import { EDGES } from "@sheetwright/solver/model/job";
import type { ColumnMapping, ImportField } from "../importSettings";
import { EDGE_FIELDS } from "../rows/parseBands";
import type { ColumnProfile } from "./columnProfile";
import type { Heading } from "./parseHeading";

/** Indexed by the heading's ordinal. Without one, the column counts the banded edges of that side. */
const LENGTH_FIELDS: ImportField[] = [
  "bandLengthCount",
  "bandTop",
  "bandBottom",
];
const WIDTH_FIELDS: ImportField[] = ["bandWidthCount", "bandLeft", "bandRight"];
const NUMBERED_FIELDS: ImportField[] = ["bands", ...Object.values(EDGE_FIELDS)];

const INITIAL_L_PATTERN = /\bL ?([12])$/i;

function getBandField({
  topic,
  topics,
  qualifiers,
  ordinal = 0,
}: Heading): ImportField | undefined {
  // "L1" and "W2" name edges without a word for band.
  const isEdgeCode = (topic === "length" || topic === "width") && ordinal > 0;
  if (topic !== "band" && !isEdgeCode) return undefined;
  if (
    topics.includes("thickness") ||
    qualifiers.includes("unrelated") ||
    qualifiers.includes("total")
  )
    return undefined;

  const edge = EDGES.find((candidate) => qualifiers.includes(candidate));
  if (edge) return EDGE_FIELDS[edge];
  if (topics.includes("length")) return LENGTH_FIELDS[ordinal];
  if (topics.includes("width") || qualifiers.includes("short"))
    return WIDTH_FIELDS[ordinal];
  return NUMBERED_FIELDS[ordinal];
}

/** Maps each band field to the first column whose heading names it. */
export function matchBandColumns(columns: ColumnProfile[]): ColumnMapping {
  const edgeColumns: ColumnMapping = {};
  const generalIndices: number[] = [];
  for (const { heading, headingText, index } of columns) {
    const field = getBandField(heading);
    if (field === "bands") generalIndices.push(index);
    else if (field && edgeColumns[field] === undefined)
      edgeColumns[field] = index;
    else {
      // After the long edges, "L1" and "L2" abbreviate largeur, larghezza or largura.
      const ordinal = INITIAL_L_PATTERN.exec(headingText)?.[1];
      if (field && ordinal)
        edgeColumns[WIDTH_FIELDS[Number(ordinal)]] ??= index;
    }
  }

  // Once other columns say which edges are banded, a general column names the product.
  return Object.keys(edgeColumns).length > 0
    ? { ...edgeColumns, bandName: generalIndices[0] }
    : { bands: generalIndices[0], bandName: generalIndices[1] };
}
