import { formatCount } from "../units/formatQuantities";
import { isTypicalSize } from "./detection/detectUnits";
import { hasSizeColumns, type ImportSettings } from "./importSettings";
import type { ImportRow } from "./parseRows";

/** Something that the importer could not decide, or assumed. `kind` says which setting resolves it. */
export interface ImportNotice {
  kind:
    | "missingColumn"
    | "ambiguousNumber"
    | "noValidRows"
    | "inferredColumns"
    | "noQtyColumn"
    | "unusualSizes"
    | "unreadBands"
    | "unreadShapes"
    | "unreadSets"
    | "unreadableText";
  /** A blocking notice must be resolved before the import. */
  isBlocking: boolean;
  title: string;
  message: string;
}

/** Returns the first number that needs a decimal separator to be read. */
export function findAmbiguousNumber(
  rows: readonly ImportRow[],
): { rowNumber: number; text: string } | null {
  for (const { issue, numbers, rowNumber } of rows) {
    if (issue?.problem === "ambiguous")
      return { rowNumber, text: numbers[issue.field].text };
  }
  return null;
}

function findBlocker(
  rows: readonly ImportRow[],
  { columns }: ImportSettings,
): Omit<ImportNotice, "isBlocking"> | null {
  if (!hasSizeColumns(columns)) {
    const fieldName = columns.length === undefined ? "length" : "width";
    return {
      kind: "missingColumn",
      title: `Which column is the ${fieldName}?`,
      message: `No ${fieldName} column was found, and every part needs one.`,
    };
  }
  const ambiguousNumber = findAmbiguousNumber(rows);
  if (ambiguousNumber) {
    return {
      kind: "ambiguousNumber",
      title: `What does ${ambiguousNumber.text} mean?`,
      message: `In row ${ambiguousNumber.rowNumber} it could be thousands or a decimal. Your answer applies to the whole list.`,
    };
  }
  if (rows.every((row) => row.issue)) {
    return {
      kind: "noValidRows",
      title: "No row can be imported",
      message: "Check that the columns are matched, or fix the rows.",
    };
  }
  return null;
}

function listWarnings(
  rows: readonly ImportRow[],
  settings: ImportSettings,
): Omit<ImportNotice, "isBlocking">[] {
  const warnings: Omit<ImportNotice, "isBlocking">[] = [];
  const lengthsMm = rows.flatMap(({ numbers }) => numbers.length.value ?? []);
  const unreadBandCount = rows.filter(
    (row) => row.hasUnreadBands && !row.issue,
  ).length;
  const unreadShapeCount = rows.filter(
    (row) => !row.shape && !row.issue,
  ).length;
  const unreadSetCount = rows.filter(
    (row) => row.hasUnreadSet && !row.issue,
  ).length;

  if (settings.areColumnsInferred) {
    warnings.push({
      kind: "inferredColumns",
      title: "Check the columns",
      message:
        "There are no headings we know, so they were matched by their values.",
    });
  }
  if (settings.columns.qty === undefined) {
    warnings.push({
      kind: "noQtyColumn",
      title: "No quantity column",
      message: "Each row counts as one part.",
    });
  }
  if (!isTypicalSize(lengthsMm)) {
    warnings.push({
      kind: "unusualSizes",
      title: "Check the unit",
      message: `Read as ${settings.units.length}, these parts are an unusual size.`,
    });
  }
  if (unreadBandCount > 0) {
    warnings.push({
      kind: "unreadBands",
      title: `Banding is unclear in ${formatCount(unreadBandCount, "row")}`,
      message: "The file does not say which edges. Set them after the import.",
    });
  }
  if (unreadShapeCount > 0) {
    warnings.push({
      kind: "unreadShapes",
      title: `The shape is unclear in ${formatCount(unreadShapeCount, "row")}`,
      message:
        "Those parts come in as rectangles. Choose their shapes after the import.",
    });
  }
  if (unreadSetCount > 0) {
    warnings.push({
      kind: "unreadSets",
      title: `The matched set is unclear in ${formatCount(unreadSetCount, "row")}`,
      message: "Match the grain of those parts after the import.",
    });
  }
  if (
    rows.some((row) =>
      (row.name + row.material + row.groupName).includes("\ufffd"),
    )
  ) {
    warnings.push({
      kind: "unreadableText",
      title: "Some letters are unreadable",
      message: "Choose another text encoding.",
    });
  }
  return warnings;
}

/** Returns the one notice that blocks the import or, without one, every warning. */
export function listNotices(
  rows: readonly ImportRow[],
  settings: ImportSettings,
): ImportNotice[] {
  const blocker = findBlocker(rows, settings);
  if (blocker) return [{ ...blocker, isBlocking: true }];
  return listWarnings(rows, settings).map((warning) => ({
    ...warning,
    isBlocking: false,
  }));
}
