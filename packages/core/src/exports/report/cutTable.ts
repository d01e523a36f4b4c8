import type { Rectangle } from "@sheetwright/solver/model/layout";
import { formatRelativeRectangle } from "../../diagram/paths";
import type { Primitive } from "../../diagram/primitives";
import { centerRectangle, getCenter } from "../../diagram/rectangles";
import type { Table } from "../../documents/table";
import { formatMove } from "../../shapes/svgPath";
import { LIGHT_PALETTE } from "../../theme/palette";
import { formatLengthValue } from "../../units/formatLength";
import type { LengthUnit } from "../../units/lengthUnit";
import type { CutSheet } from "../../workshop/cutSheets";
import type { CutStep } from "../../workshop/cutStep";
import { describeFreedPieces } from "../../workshop/describeStep";

const CHECKBOX_SIZE = 7;
const CHECKBOX_PATH = formatRelativeRectangle(
  { x: 0, y: 0, w: CHECKBOX_SIZE, h: CHECKBOX_SIZE },
  2,
);

const STEP_KIND_ABBREVIATIONS: Record<CutStep["kind"], string> = {
  trim: "Trim",
  rip: "Rip",
  crossCut: "Cross",
  outline: "Outline",
  wholeSheet: "No cut",
};

function drawCheckbox(box: Rectangle): Primitive[] {
  const origin = centerRectangle(getCenter(box), CHECKBOX_SIZE, CHECKBOX_SIZE);
  return [
    {
      kind: "path",
      data: formatMove(origin) + CHECKBOX_PATH,
      stroke: LIGHT_PALETTE.gray[10],
      strokeWidth: 0.8,
    },
  ];
}

/** Lists the steps with the numbers that Workshop mode gives them. */
export function createCutTable(sheet: CutSheet, unit: LengthUnit): Table {
  return {
    title: "Cut order",
    columns: [
      { heading: "", width: CHECKBOX_SIZE },
      { heading: "No.", isBold: true },
      { heading: "Cut" },
      { heading: "Fence", isNumeric: true, isBold: true },
      { heading: "Frees", width: "fill" },
    ],
    rows: sheet.steps.map((step, stepIndex) => [
      drawCheckbox,
      String(stepIndex + 1),
      STEP_KIND_ABBREVIATIONS[step.kind],
      step.fence ? formatLengthValue(step.fence.distanceMm, unit) : "–",
      describeFreedPieces(sheet, step),
    ]),
  };
}
