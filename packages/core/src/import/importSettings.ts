import { type LengthUnit, MM_PER_UNIT } from "../units/lengthUnit";
import type { Workbook, WorksheetRow } from "./workbook";

/** Everything that a column can hold. A remainder is the fraction after whole inches, or the inches after feet. */
export const IMPORT_FIELDS = [
  "name",
  "length",
  "width",
  "qty",
  "grain",
  "material",
  "thickness",
  "rotation",
  "group",
  "shape",
  "grainSet",
  "bands",
  "bandTop",
  "bandBottom",
  "bandLeft",
  "bandRight",
  "bandLengthCount",
  "bandWidthCount",
  "bandName",
  "lengthRemainder",
  "widthRemainder",
  "unit",
  "enabled",
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** Column indices. Length and width share a column whose cells read `600 x 400`. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export const SIZE_FIELDS = ["length", "width", "thickness"] as const;
export type SizeField = (typeof SIZE_FIELDS)[number];

export type SourceUnit = LengthUnit | "m" | "ft";
export const MM_PER_SOURCE_UNIT: Record<SourceUnit, number> = {
  ...MM_PER_UNIT,
  m: 1000,
  ft: 304.8,
};

/** The app shows neither metres nor feet. */
export const DISPLAY_UNITS: Record<SourceUnit, LengthUnit> = {
  mm: "mm",
  cm: "cm",
  m: "mm",
  in: "in",
  ft: "in",
};

export type DecimalSeparator = "." | ",";

/** A cut size already has the edge bands deducted; a finished size includes them. */
export type SizeKind = "cut" | "finished" | "unspecified";

export interface ImportSettings {
  worksheetIndex: number;
  /** An index into the worksheet's `rows`; null when it has no header. */
  headerRowIndex: number | null;
  columns: ColumnMapping;
  /** True when `columns` come from the values because no heading was recognized. */
  areColumnsInferred: boolean;
  /** True when the three size columns are the axes of a box, any of which can be the thickness. */
  hasBoxSizes: boolean;
  /** Applies to cells that name no unit of their own. */
  units: Record<SizeField, SourceUnit>;
  /** Null when the file does not show it, which makes a number such as `1.234` ambiguous. */
  decimalSeparator: DecimalSeparator | null;
  sizeKind: SizeKind;
}

export type TableLocation = Pick<
  ImportSettings,
  "worksheetIndex" | "headerRowIndex"
>;

export function getHeaderRow(
  workbook: Workbook,
  { worksheetIndex, headerRowIndex }: TableLocation,
): WorksheetRow | null {
  return headerRowIndex === null
    ? null
    : workbook.worksheets[worksheetIndex].rows[headerRowIndex];
}

export function getDataRows(
  workbook: Workbook,
  { worksheetIndex, headerRowIndex }: TableLocation,
): WorksheetRow[] {
  const { rows } = workbook.worksheets[worksheetIndex];
  return headerRowIndex === null ? rows : rows.slice(headerRowIndex + 1);
}

/** Sets the unit of length and width. A thickness column follows only between metric and imperial. */
export function replaceSideUnit(
  { units, hasBoxSizes }: ImportSettings,
  unit: SourceUnit,
): ImportSettings["units"] {
  if (hasBoxSizes) return { length: unit, width: unit, thickness: unit };

  const isImperial = DISPLAY_UNITS[unit] === "in";
  const wasImperial = DISPLAY_UNITS[units.length] === "in";
  const usualThicknessUnit = isImperial ? "in" : "mm";
  return {
    length: unit,
    width: unit,
    thickness:
      isImperial === wasImperial ? units.thickness : usualThicknessUnit,
  };
}

export function hasSizeColumns(columns: ColumnMapping): boolean {
  return columns.length !== undefined && columns.width !== undefined;
}
