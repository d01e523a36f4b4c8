import { sortDescending } from "@sheetwright/solver/collections";
import type { LengthUnit } from "../units/lengthUnit";
import { type ColumnProfile, profileColumns } from "./detection/columnProfile";
import { detectDecimalSeparator } from "./detection/detectDecimalSeparator";
import { detectUnits } from "./detection/detectUnits";
import { findHeaderRow, getHeadingTexts } from "./detection/findHeaderRow";
import { inferColumns } from "./detection/inferColumns";
import { matchColumns } from "./detection/matchColumns";
import { isSideColumn } from "./detection/matchSizeColumns";
import { ImportError } from "./importError";
import {
  type ColumnMapping,
  getDataRows,
  hasSizeColumns,
  IMPORT_FIELDS,
  type ImportSettings,
  SIZE_FIELDS,
  type SizeKind,
  type TableLocation,
} from "./importSettings";
import { MAX_ROW_COUNT } from "./limits";
import { parseKeyword } from "./vocabulary/valueWords";
import type { Workbook } from "./workbook";

type SizeFormat = Pick<
  ImportSettings,
  "hasBoxSizes" | "units" | "decimalSeparator" | "sizeKind"
>;

export function profileTable(
  workbook: Workbook,
  location: TableLocation,
): ColumnProfile[] {
  const { rows } = workbook.worksheets[location.worksheetIndex];
  return profileColumns(
    getHeadingTexts(rows, location.headerRowIndex),
    getDataRows(workbook, location),
  );
}

export function getSizeKind(lengthColumn: ColumnProfile | undefined): SizeKind {
  return (
    lengthColumn?.heading.qualifiers.find(
      (qualifier) => qualifier === "cut" || qualifier === "finished",
    ) ?? "unspecified"
  );
}

function detectSizeFormat(
  workbook: Workbook,
  location: TableLocation,
  columns: ColumnMapping,
  projectUnit: LengthUnit,
): SizeFormat {
  const profiles = profileTable(workbook, location);
  const [length, width, thickness] = SIZE_FIELDS.map((field) =>
    profiles.find(({ index }) => index === columns[field]),
  );
  const titleRows = workbook.worksheets[location.worksheetIndex].rows.slice(
    0,
    location.headerRowIndex ?? 0,
  );
  const hasInchRemainder =
    (columns.lengthRemainder ?? columns.widthRemainder) !== undefined;
  const units = detectUnits(
    { length, width, thickness },
    titleRows,
    hasInchRemainder ? "in" : projectUnit,
  );
  return {
    hasBoxSizes: thickness !== undefined && isSideColumn(thickness),
    units,
    decimalSeparator: detectDecimalSeparator(
      getDataRows(workbook, location),
      columns,
      units.length,
    ),
    sizeKind: getSizeKind(length),
  };
}

/** Detects the columns and the size format of the table at `location`. */
export function detectTableSettings(
  workbook: Workbook,
  location: TableLocation,
  projectUnit: LengthUnit,
): ImportSettings {
  const profiles = profileTable(workbook, location);
  const namedColumns = matchColumns(profiles);
  const areColumnsInferred =
    namedColumns.length === undefined && namedColumns.width === undefined;
  const columns = { ...namedColumns };
  if (areColumnsInferred) {
    const inferredColumns = inferColumns(
      profiles.filter(
        ({ index }) => !Object.values(namedColumns).includes(index),
      ),
    );
    for (const field of IMPORT_FIELDS)
      columns[field] ??= inferredColumns[field];
  }
  return {
    ...location,
    columns,
    areColumnsInferred,
    ...detectSizeFormat(workbook, location, columns, projectUnit),
  };
}

export function detectWorksheetSettings(
  workbook: Workbook,
  worksheetIndex: number,
  projectUnit: LengthUnit,
): ImportSettings {
  const headerRowIndex = findHeaderRow(
    workbook.worksheets[worksheetIndex].rows,
  );
  return detectTableSettings(
    workbook,
    { worksheetIndex, headerRowIndex },
    projectUnit,
  );
}

/** Ranks by size columns, then by known headings, then by a name other than "Stock", then by row count. */
function scoreWorksheet(workbook: Workbook, settings: ImportSettings): number {
  const { name, rows } = workbook.worksheets[settings.worksheetIndex];
  const isStockList = parseKeyword(name) === "stockList";
  return (
    4 * Number(hasSizeColumns(settings.columns)) +
    2 * Number(!settings.areColumnsInferred) +
    Number(!isStockList) +
    rows.length / (rows.length + 1)
  );
}

export function hasTooManyRows(
  workbook: Workbook,
  location: TableLocation,
): boolean {
  return getDataRows(workbook, location).length > MAX_ROW_COUNT;
}

/** Finds the part list in `workbook`. Throws an `ImportError` when it has no table or too many rows. */
export function detectSettings(
  workbook: Workbook,
  projectUnit: LengthUnit,
): ImportSettings {
  const [settings] = sortDescending(
    workbook.worksheets.map((_, index) =>
      detectWorksheetSettings(workbook, index, projectUnit),
    ),
    (candidate) => scoreWorksheet(workbook, candidate),
  );
  const isTable =
    workbook.format === "xlsx" ||
    settings.headerRowIndex !== null ||
    hasSizeColumns(settings.columns);
  if (!isTable) throw new ImportError("notSpreadsheet");
  if (getDataRows(workbook, settings).length === 0)
    throw new ImportError("empty");
  if (hasTooManyRows(workbook, settings)) throw new ImportError("tooManyRows");
  return settings;
}
