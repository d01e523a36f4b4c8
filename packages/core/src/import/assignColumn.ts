import { isCombinedSizeColumn } from "./detection/columnProfile";
import { detectDecimalSeparator } from "./detection/detectDecimalSeparator";
import { getSizeKind, profileTable } from "./detectSettings";
import {
  getDataRows,
  IMPORT_FIELDS,
  type ImportField,
  type ImportSettings,
  SIZE_FIELDS,
} from "./importSettings";
import type { Workbook } from "./workbook";

/**
 * Reads `field` from `columnIndex`, or from no column. The field that had that column swaps
 * with `field`, and a size takes the unit that its new heading names.
 */
export function assignColumn(
  workbook: Workbook,
  settings: ImportSettings,
  field: ImportField,
  columnIndex: number | undefined,
): ImportSettings {
  const columns = { ...settings.columns, [field]: columnIndex };
  if (columnIndex === undefined) return { ...settings, columns };

  const profiles = profileTable(workbook, settings);
  const isSide = field === "length" || field === "width";
  if (isSide && isCombinedSizeColumn(profiles[columnIndex])) {
    columns.length = columnIndex;
    columns.width = columnIndex;
  } else {
    const displacedField = IMPORT_FIELDS.find(
      (other) => other !== field && columns[other] === columnIndex,
    );
    if (displacedField) columns[displacedField] = settings.columns[field];
  }

  const units = { ...settings.units };
  for (const sizeField of SIZE_FIELDS) {
    const index = columns[sizeField];
    if (index !== undefined && index !== settings.columns[sizeField]) {
      units[sizeField] = profiles[index].heading.unit ?? units[sizeField];
    }
  }
  return {
    ...settings,
    columns,
    units,
    decimalSeparator:
      settings.decimalSeparator ??
      detectDecimalSeparator(
        getDataRows(workbook, settings),
        columns,
        units.length,
      ),
    hasBoxSizes:
      settings.hasBoxSizes && columns.thickness === settings.columns.thickness,
    sizeKind: getSizeKind(
      profiles.find(({ index }) => index === columns.length),
    ),
  };
}
