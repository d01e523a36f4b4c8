import { sortDescending } from "@sheetwright/solver/collections";
import { INCHES_PER_FOOT } from "../../units/parseLength";
import type { ColumnMapping } from "../importSettings";
import type { HeadingTopic } from "../vocabulary/headingWords";
import { UNITS_BY_WORD } from "../vocabulary/qualifierWords";
import { formatCell } from "../workbook";
import {
  type ColumnProfile,
  isNumericColumn,
  isRowNumberColumn,
  isTextColumn,
} from "./columnProfile";
import { matchBandColumns } from "./matchBandColumns";
import { matchSizeColumns } from "./matchSizeColumns";

const FRACTION_PATTERN = /^(\d+\/\d+|[¼-¾⅛-⅞])$/;

/** Returns the columns of each topic in turn, exact headings first. */
function listColumns(
  columns: ColumnProfile[],
  ...topics: HeadingTopic[]
): ColumnProfile[] {
  return topics.flatMap((topic) =>
    sortDescending(
      columns.filter(({ heading }) => heading.topic === topic),
      ({ heading }) => Number(heading.isExact),
    ),
  );
}

/** A leading "No." column whose values only ascend numbers the rows, even with gaps. */
function isPositionColumn(column: ColumnProfile): boolean {
  const { index, magnitudes } = column;
  return index === 0
    ? magnitudes.every(
        (value, rowIndex) => rowIndex === 0 || value > magnitudes[rowIndex - 1],
      )
    : magnitudes.length > 2 && isRowNumberColumn(column);
}

function findQtyColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const namedColumns = listColumns(columns, "qty").filter(
    ({ heading }) => !heading.qualifiers.includes("unrelated"),
  );
  return (
    [...namedColumns, ...listColumns(columns, "nameOrQty")].find(
      isNumericColumn,
    ) ??
    listColumns(columns, "number").find(
      (column) => isNumericColumn(column) && !isPositionColumn(column),
    ) ??
    namedColumns.at(0)
  );
}

function isUnitColumn({ cells }: ColumnProfile): boolean {
  return cells.some((cell) =>
    UNITS_BY_WORD.has(formatCell(cell).toLowerCase()),
  );
}

function findNameColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  return (
    listColumns(columns, "name", "nameOrQty", "description", "reference").find(
      (column) => isTextColumn(column) && !isUnitColumn(column),
    ) ?? listColumns(columns, "name", "description").at(0)
  );
}

/** Finds the column after a size that continues it: `24 | 3/8`, or `6 | 3` in feet and inches. */
function findRemainderIndex(
  columns: ColumnProfile[],
  sizeIndex: number | undefined,
): number | undefined {
  if (sizeIndex === undefined || !columns[sizeIndex + 1]) return undefined;

  const size = columns[sizeIndex].heading;
  const { index, heading, magnitudes } = columns[sizeIndex + 1];
  const isInchColumn =
    size.unit === "ft" &&
    heading.unit === "in" &&
    magnitudes.every((value) => value < INCHES_PER_FOOT);
  const isFractionColumn =
    magnitudes.length > 0 &&
    columns[index].cells.every((cell) =>
      FRACTION_PATTERN.test(formatCell(cell)),
    );
  return (heading.topic ?? size.topic) === size.topic &&
    (isInchColumn || isFractionColumn)
    ? index
    : undefined;
}

/** Maps columns by their headings. Their values decide between several candidates. */
export function matchColumns(columns: ColumnProfile[]): ColumnMapping {
  const sizeColumns = matchSizeColumns(columns);
  const otherColumns = columns.filter(
    ({ index }) => !Object.values(sizeColumns).includes(index),
  );
  const findColumnIndex = (topic: HeadingTopic): number | undefined =>
    listColumns(columns, topic).at(0)?.index;

  return {
    ...sizeColumns,
    ...matchBandColumns(otherColumns),
    lengthRemainder: findRemainderIndex(columns, sizeColumns.length),
    widthRemainder: findRemainderIndex(columns, sizeColumns.width),
    name: findNameColumn(columns)?.index,
    qty: findQtyColumn(columns)?.index,
    // A heading with a unit, such as "Board feet", is an amount of material.
    material: listColumns(columns, "material").find(
      ({ heading }) => !heading.unit,
    )?.index,
    unit: listColumns(columns, "unit", "number").find(isUnitColumn)?.index,
    grain: findColumnIndex("grain"),
    rotation: findColumnIndex("rotation"),
    group: findColumnIndex("group"),
    shape: findColumnIndex("shape"),
    grainSet: findColumnIndex("grainSet"),
    enabled: findColumnIndex("enabled"),
  };
}
