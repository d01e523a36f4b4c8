import type { Rectangle } from "@sheetwright/solver/model/layout";
import { format } from "date-fns/format";
import type { Primitive } from "../../diagram/primitives";
import { drawRule } from "../../documents/graphics";
import { splitColumns } from "../../documents/pageFlow";
import {
  drawFittedText,
  drawText,
  measureText,
  TEXT_STYLES,
  type TextStyle,
} from "../../documents/text";
import { describeSawSettings } from "../../runs/sawSettings";
import { getShortCode } from "../../text/shortCode";
import { LIGHT_PALETTE } from "../../theme/palette";
import type { LengthUnit } from "../../units/lengthUnit";
import type { ExportSource } from "../exportSource";

const HEADER_HEIGHT = 67;
const FIGURES_HEIGHT = 48;
const BODY_MARGIN = 14;
const TEXT_GAP = 20;
const UNIT_NAMES: Record<LengthUnit, string> = {
  mm: "mm",
  cm: "cm",
  in: "inches",
};
const OVERLINE_STYLE: TextStyle = {
  fontSize: 8,
  fontWeight: "semibold",
  fill: LIGHT_PALETTE.accent[11],
};

/** What all pages of one report share. */
export interface ReportContext {
  source: ExportSource;
  contentBox: Rectangle;
}

function describeRun({
  runId,
  runNumber,
  runCreatedAt,
  content,
  unit,
}: ExportSource): string {
  const code = getShortCode(runId);
  return [
    runNumber === null ? `Run ${code}` : `Run ${runNumber} (${code})`,
    format(runCreatedAt, "d MMMM yyyy"),
    describeSawSettings(content.snapshot),
    `sizes in ${UNIT_NAMES[unit]}`,
  ].join(" · ");
}

/** Draws the project and run on the left, and `title` above `subtitle` on the right. */
export function drawHeader(
  { source, contentBox: { x, y, w } }: ReportContext,
  title: string,
  subtitle: string,
): Primitive[] {
  const { title: titleStyle, secondary } = TEXT_STYLES;
  const runText = describeRun(source);
  const nameWidth = w - measureText(title, titleStyle) - TEXT_GAP;
  const subtitleWidth = w - measureText(runText, secondary) - TEXT_GAP;
  return [
    drawText("CUTTING REPORT", { x, y: y + 9 }, OVERLINE_STYLE),
    drawFittedText(
      source.projectName,
      { x, y: y + 34 },
      titleStyle,
      nameWidth,
      12,
    ),
    drawText(runText, { x, y: y + 51 }, secondary),
    drawText(title, { x: x + w, y: y + 34 }, { ...titleStyle, anchor: "end" }),
    drawFittedText(
      subtitle,
      { x: x + w, y: y + 51 },
      { ...secondary, anchor: "end" },
      subtitleWidth,
      6,
    ),
    drawRule({ x, y: y + HEADER_HEIGHT }, w),
  ];
}

/** Draws a row of labelled figures under the header. */
export function drawFigures(
  { contentBox }: ReportContext,
  valuesByLabel: Record<string, string>,
): Primitive[] {
  const y = contentBox.y + HEADER_HEIGHT;
  const entries = Object.entries(valuesByLabel);
  const columns = splitColumns(contentBox, entries.length, 0);
  return [
    ...entries.flatMap(([label, value], index) => [
      drawText(label, { x: columns[index].x, y: y + 18 }, TEXT_STYLES.caption),
      drawText(value, { x: columns[index].x, y: y + 35 }, TEXT_STYLES.figure),
    ]),
    drawRule({ x: contentBox.x, y: y + FIGURES_HEIGHT }, contentBox.w),
  ];
}

/** Returns the region of a page that lies under its header, or under its figures. */
export function getBodyBox(
  { contentBox }: ReportContext,
  precedingContent: "header" | "figures",
): Rectangle {
  const offsetY =
    HEADER_HEIGHT +
    BODY_MARGIN +
    (precedingContent === "figures" ? FIGURES_HEIGHT : 0);
  return {
    ...contentBox,
    y: contentBox.y + offsetY,
    h: contentBox.h - offsetY,
  };
}
