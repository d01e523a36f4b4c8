import { sortDescending } from "@sheetwright/solver/collections";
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

/** Maps columns by their headings. Their values decide between several candidates. */
export function matchColumns(columns: ColumnProfile[]): ColumnMapping {
  const sizeColumns = matchSizeColumns(columns);
  const otherColumns = columns.filter(
    ({ index }) => !Object.values(sizeColumns).includes(index),
  );
  const findIndex = (topic: HeadingTopic): number | undefined =>
    listColumns(columns, topic).at(0)?.index;

  return {
    ...sizeColumns,
    ...matchBandColumns(otherColumns),
    name: findNameColumn(columns)?.index,
    qty: findQtyColumn(columns)?.index,
    // A heading with a unit, such as "Board feet", is an amount of material.
    material: listColumns(columns, "material").find(
      ({ heading }) => !heading.unit,
    )?.index,
    unit: listColumns(columns, "unit", "number").find(isUnitColumn)?.index,
    grain: findIndex("grain"),
    rotation: findIndex("rotation"),
    group: findIndex("group"),
    enabled: findIndex("enabled"),
  };
}
