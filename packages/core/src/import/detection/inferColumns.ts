import { sortDescending } from "@sheetwright/solver/collections";
import { maxBy } from "es-toolkit/array/maxBy";
import { MAX_LENGTH_MM } from "../../records/fields";
import type { ColumnMapping } from "../importSettings";
import {
  type ColumnProfile,
  getMedian,
  isCombinedSizeColumn,
  isNumericColumn,
  isRowNumberColumn,
  isTextColumn,
} from "./columnProfile";

const MIN_THICKNESS_MM = 3;
/** A number further to the right of the width is too unlikely to be the quantity. */
const MAX_QTY_OFFSET = 3;

function isCountColumn({ magnitudes }: ColumnProfile): boolean {
  return magnitudes.every(Number.isInteger) && getMedian(magnitudes) >= 1;
}

/** Returns the two consecutive numeric columns with the largest values. */
function findSizePair(
  numericColumns: ColumnProfile[],
): ColumnProfile[] | undefined {
  const pairs = numericColumns
    .slice(1)
    .map((column, index) => [numericColumns[index], column]);
  return maxBy(
    pairs,
    ([first, second]) =>
      getMedian(first.magnitudes) * getMedian(second.magnitudes),
  );
}

/** `candidates` are the numeric columns nearest to the sizes. Of two counts, the larger is the thickness. */
function inferQtyAndThickness(candidates: ColumnProfile[]): ColumnMapping {
  const countColumns = candidates.filter(isCountColumn);
  const thicknessColumn =
    countColumns.length < 2
      ? candidates.find(({ magnitudes }) => !magnitudes.every(Number.isInteger))
      : sortDescending(countColumns, ({ magnitudes }) =>
          getMedian(magnitudes),
        ).find(({ magnitudes }) => Math.min(...magnitudes) >= MIN_THICKNESS_MM);
  return {
    qty: countColumns.find((column) => column !== thicknessColumn)?.index,
    thickness: thicknessColumn?.index,
  };
}

/** Maps the columns of a list without known headings by their values. */
export function inferColumns(columns: ColumnProfile[]): ColumnMapping {
  const numericColumns = columns.filter(
    (column) =>
      isNumericColumn(column) && getMedian(column.magnitudes) <= MAX_LENGTH_MM,
  );
  const combinedColumn = columns.find(isCombinedSizeColumn);
  const sizePair = combinedColumn
    ? [combinedColumn, combinedColumn]
    : findSizePair(numericColumns);
  if (!sizePair) return {};

  const [length, width] = sizePair;
  const followingColumns = numericColumns.filter(
    ({ index }) => index > width.index && index <= width.index + MAX_QTY_OFFSET,
  );
  const precedingColumns = numericColumns
    .filter(
      (column) => column.index < length.index && !isRowNumberColumn(column),
    )
    .reverse();
  const [name, material] = columns.filter(
    (column) => isTextColumn(column) && column !== combinedColumn,
  );
  return {
    length: length.index,
    width: width.index,
    name: name?.index,
    material: material?.index,
    ...inferQtyAndThickness(
      [...followingColumns, ...precedingColumns].slice(0, 2),
    ),
  };
}
