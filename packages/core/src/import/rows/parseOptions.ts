import { RECTANGLE_SHAPE_ID } from "../../records/part";
import { parseShapeCell, type ShapeCell } from "../../shapes/shapeCell";
import type { ColumnMapping, ImportField } from "../importSettings";
import { type Keyword, parseKeyword } from "../vocabulary/valueWords";
import { formatCell, getCell, type WorksheetRow } from "../workbook";
import { type BandTexts, EDGE_FIELDS, parseBands } from "./parseBands";

const OPTION_FIELDS: ImportField[] = [
  "grain",
  "rotation",
  "enabled",
  "shape",
  "bands",
  "bandName",
  "bandLengthCount",
  "bandWidthCount",
  ...Object.values(EDGE_FIELDS),
];
const FIXED_ROTATION_KEYWORDS: Keyword[] = ["no", "lengthwise", "crosswise"];

export interface RowOptions {
  grainLocked: boolean;
  rotationAllowed: boolean;
  /** True when the grain runs along the file's width. */
  isCrossGrain: boolean;
  isEnabled: boolean;
  bandTexts: BandTexts;
  /** True when the banding cell does not say which edges it means. */
  hasUnreadBands: boolean;
  /** Null when the cell is not understood, which imports a rectangle. */
  shape: ShapeCell | null;
}

function parseOptions(getText: (field: ImportField) => string): RowOptions {
  // Some exporters repeat the value for each copy of the part: `L,L,L`.
  const getKeyword = (field: ImportField): Keyword =>
    parseKeyword(getText(field).split(",")[0]);
  const grain = getKeyword("grain");
  const rotation = getKeyword("rotation");
  const rotationAllowed = !FIXED_ROTATION_KEYWORDS.includes(rotation);
  const isCrossGrain = (grain === "blank" ? rotation : grain) === "crosswise";
  const shape = parseShapeCell(getText("shape"));
  return {
    // An unknown grain value locks the part: that can cost yield, but never spoils a panel.
    grainLocked:
      grain === "blank" ? !rotationAllowed : grain !== "no" && grain !== "any",
    rotationAllowed,
    isCrossGrain,
    // A cross-grain row swaps its sides, which would distort any other shape.
    shape: isCrossGrain && shape?.shapeId !== RECTANGLE_SHAPE_ID ? null : shape,
    isEnabled: getKeyword("enabled") !== "no",
    ...parseBands(getText),
  };
}

/** Returns a parser of a row's options, memoized because a long list repeats few combinations. */
export function createOptionsParser(
  columns: ColumnMapping,
): (row: WorksheetRow) => RowOptions {
  const mappedFields = OPTION_FIELDS.filter(
    (field) => columns[field] !== undefined,
  );
  const cache = new Map<string, RowOptions>();
  return (row) => {
    const getText = (field: ImportField): string =>
      formatCell(getCell(row, columns[field]));
    const cacheKey = mappedFields.map(getText).join("\n");
    const options = cache.get(cacheKey) ?? parseOptions(getText);
    cache.set(cacheKey, options);
    return options;
  };
}
