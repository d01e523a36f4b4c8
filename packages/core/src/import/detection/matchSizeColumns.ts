import { sortDescending } from "@sheetwright/solver/collections";
import type { ColumnMapping } from "../importSettings";
import type { HeadingTopic } from "../vocabulary/headingWords";
import {
  type ColumnProfile,
  getMedian,
  isCombinedSizeColumn,
  isNumericColumn,
} from "./columnProfile";

/** Of two of these, the earlier is the part's length: a pane's height, or a shelf's width. */
const SIDE_TOPICS = ["length", "height", "width", "depth"] as const;

export function isSideColumn({ heading }: ColumnProfile): boolean {
  return SIDE_TOPICS.some((topic) => topic === heading.topic);
}

/** "Box length" has a counterpart in "Box width". "Cutting length", a perimeter, has none. */
function hasCounterpart(
  { heading }: ColumnProfile,
  columns: ColumnProfile[],
): boolean {
  return columns.some(
    (other) =>
      isSideColumn(other) &&
      other.heading.topic !== heading.topic &&
      other.heading.modifier === heading.modifier,
  );
}

/** Returns the columns of `topic`, best first: with numbers, with a counterpart, exact, the cut size. */
function rankColumns(
  columns: ColumnProfile[],
  topic: HeadingTopic,
): ColumnProfile[] {
  const candidates = columns.filter(
    ({ heading }) =>
      heading.topic === topic &&
      (topic === "thickness" || !heading.qualifiers.includes("unrelated")),
  );
  return sortDescending(candidates, (column) => {
    const { isExact, qualifiers } = column.heading;
    return (
      8 * Number(column.magnitudes.length > 0) +
      4 * Number(hasCounterpart(column, columns)) +
      2 * Number(isExact && !qualifiers.includes("total")) +
      Number(qualifiers.includes("cut"))
    );
  });
}

function findSides(columns: ColumnProfile[]): ColumnProfile[] {
  const sides = SIDE_TOPICS.flatMap((topic) =>
    rankColumns(columns, topic).slice(0, 1),
  );
  const numericSides = sides.filter(isNumericColumn);
  const relatedSides = numericSides.filter((side) =>
    hasCounterpart(side, numericSides),
  );
  return (
    [relatedSides, numericSides].find(({ length }) => length >= 2) ??
    sides.slice(0, 2)
  );
}

/** Maps "Size": one column of `600 x 400`, or one heading over several columns. */
function matchSharedHeading(columns: ColumnProfile[]): ColumnMapping {
  const sizeColumns = rankColumns(columns, "size");
  const combinedColumn = [
    ...sizeColumns,
    ...SIDE_TOPICS.flatMap((topic) => rankColumns(columns, topic)),
  ].find(isCombinedSizeColumn);
  if (combinedColumn)
    return { length: combinedColumn.index, width: combinedColumn.index };
  if (sizeColumns.length === 0) return {};

  const spannedIndices: number[] = [];
  for (const column of columns.slice(sizeColumns[0].index)) {
    if (column.headingText !== "" && column.heading.topic !== "size") break;
    if (isNumericColumn(column)) spannedIndices.push(column.index);
  }
  const [length, width, thickness] = spannedIndices;
  return { length, width, thickness };
}

/** Maps the length, width and thickness by their headings. */
export function matchSizeColumns(columns: ColumnProfile[]): ColumnMapping {
  let sides = findSides(columns);
  let thickness = rankColumns(columns, "thickness").at(0)?.index;

  if (sides.length > 2) {
    // CAD exports name three sides of a box. The smallest is the thickness.
    const [smallestSide] = sortDescending(
      sides,
      (side) => -getMedian(side.magnitudes),
    );
    sides = sides.filter((side) => side !== smallestSide);
    thickness ??= smallestSide.index;
  }
  if (sides.length >= 2)
    return { length: sides[0].index, width: sides[1].index, thickness };

  // French lists have "L" for longueur and "l" for largeur.
  const [length, secondLength] = rankColumns(columns, "length");
  const width = secondLength?.headingText.match(/^l\b/i)
    ? secondLength
    : sides.find((side) => side !== length);
  const shared = matchSharedHeading(columns);
  return {
    length: shared.length ?? length?.index,
    width: shared.width ?? width?.index,
    thickness: thickness ?? shared.thickness,
  };
}
