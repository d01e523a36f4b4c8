import { RECTANGLE_SHAPE_ID } from "../records/part";
import { getShapeName } from "../shapes/catalog";
import { formatLength } from "../units/formatLength";
import { formatCount } from "../units/formatQuantities";
import type { LengthUnit } from "../units/lengthUnit";
import type { ImportRow, RowIssue, RowProblem } from "./parseRows";
import type { ValueProblem } from "./rows/parseNumbers";

const VALUE_PROBLEM_TEXTS: Record<ValueProblem, string> = {
  missing: "is missing",
  date: "became a date in the spreadsheet",
  notNumber: "is not a number",
  ambiguous: "could be thousands or a decimal",
  zero: "is zero",
  negative: "is negative",
  tooLarge: "is too large",
  notInteger: "is not a whole number",
};

const ROW_PROBLEM_TEXTS: Record<RowProblem, string> = {
  total: "a total, not a part",
  disabled: "switched off in the file",
  extraCells: "more cells than headings",
  otherTable: "belongs to another table",
};

/** Returns `Row 5: length is not a number`. */
export function describeRowIssue(rowNumber: number, issue: RowIssue): string {
  if (issue.field === null)
    return `Row ${rowNumber}: ${ROW_PROBLEM_TEXTS[issue.problem]}`;

  const fieldName = issue.field === "qty" ? "quantity" : issue.field;
  return `Row ${rowNumber}: ${fieldName} ${VALUE_PROBLEM_TEXTS[issue.problem]}`;
}

function describeShape({ shape }: ImportRow): string {
  if (!shape) return "shape not understood";
  if (shape.shapeId === RECTANGLE_SHAPE_ID) return "";
  return (
    getShapeName(shape.shapeId) + (shape.finishedSize ? ", finished size" : "")
  );
}

/** Summarizes what the preview has no column for: `Sink base · Oak · 18 mm · 2 edges banded`. */
export function describeRowDetails(row: ImportRow, unit: LengthUnit): string {
  const thicknessMm = row.numbers.thickness.value;
  const bandedEdgeCount = Object.values(row.bandTexts).filter(
    (text) => text !== null,
  ).length;
  return [
    row.groupName,
    row.material,
    thicknessMm !== null && formatLength(thicknessMm, unit),
    bandedEdgeCount > 0 && `${formatCount(bandedEdgeCount, "edge")} banded`,
    row.hasUnreadBands && "banding not understood",
    describeShape(row),
    row.isCrossGrain && "grain along the width",
    !row.rotationAllowed && "no rotation",
  ]
    .filter(Boolean)
    .join(" · ");
}
