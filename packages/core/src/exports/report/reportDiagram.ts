import type { Rectangle } from "@sheetwright/solver/model/layout";
import {
  buildDiagram,
  fitDiagram,
  measureDiagram,
} from "../../diagram/buildDiagram";
import { getDiagramColors } from "../../diagram/diagramColors";
import { drawHatchedBox } from "../../diagram/layers/hatching";
import { RULER_MARGIN } from "../../diagram/layers/rulers";
import type { Primitive } from "../../diagram/primitives";
import {
  drawBox,
  drawRule,
  getCenteredBaseline,
} from "../../documents/graphics";
import { drawText, measureText, TEXT_STYLES } from "../../documents/text";
import { describeTrim } from "../../runs/describeStock";
import type { Point } from "../../shapes/outline";
import { getPartTint, LIGHT_PALETTE } from "../../theme/palette";
import type { LengthUnit } from "../../units/lengthUnit";
import type { CutSheet } from "../../workshop/cutSheets";
import { drawCutNumbers } from "./cutNumbers";

const LEGEND_MARGIN = 12;
const SWATCH = { w: 16, h: 10 };
const SWATCH_GAP = 5;
const ENTRY_GAP = 12;
const COLORS = getDiagramColors(LIGHT_PALETTE);

interface LegendEntry {
  label: string | null;
  drawSwatch: (box: Rectangle) => Primitive[];
}

function drawCutSwatch({ x, y, w, h }: Rectangle): Primitive[] {
  return [drawRule({ x, y: y + h / 2 }, w, COLORS.cut)];
}

function drawBandSwatch(box: Rectangle): Primitive[] {
  const { fill, stroke } = getPartTint(LIGHT_PALETTE, 0);
  return [
    drawBox(box, 1, { fill }),
    drawBox({ ...box, y: box.y + box.h - 2, h: 2 }, 0, { fill: stroke }),
  ];
}

function drawOffcutSwatch(box: Rectangle): Primitive[] {
  return [
    drawHatchedBox(box, LIGHT_PALETTE),
    drawBox(box, 1.5, { stroke: COLORS.trim, strokeWidth: 0.8 }),
  ];
}

function drawTrimSwatch(box: Rectangle): Primitive[] {
  return [drawBox({ ...box, y: box.y + 3, h: 4 }, 1, { fill: COLORS.trim })];
}

function drawLegend(origin: Point, trimLabel: string | null): Primitive[] {
  const { caption } = TEXT_STYLES;
  const entries: LegendEntry[] = [
    { label: "Cut", drawSwatch: drawCutSwatch },
    { label: "Edge band", drawSwatch: drawBandSwatch },
    { label: "Offcut", drawSwatch: drawOffcutSwatch },
    { label: trimLabel, drawSwatch: drawTrimSwatch },
  ];
  let nextX = origin.x;
  return entries.flatMap(({ label, drawSwatch }) => {
    if (label === null) return [];
    const swatch = { ...SWATCH, x: nextX, y: origin.y };
    const x = swatch.x + swatch.w + SWATCH_GAP;
    nextX = x + measureText(label, caption) + ENTRY_GAP;
    return [
      ...drawSwatch(swatch),
      drawText(
        label,
        { x, y: getCenteredBaseline(swatch, caption.fontSize) },
        caption,
      ),
    ];
  });
}

/** Draws the sheet with its cut numbers in the top left corner of `box`, and the legend under it. */
export function drawReportDiagram(
  sheet: CutSheet,
  box: Rectangle,
  unit: LengthUnit,
): Primitive[] {
  const { layout } = sheet;
  const { width, height } = measureDiagram(layout.stock.bounds, {
    ...box,
    h: box.h - LEGEND_MARGIN - SWATCH.h,
  });
  const viewport = { ...box, w: width, h: height };
  const transform = fitDiagram(layout.stock.bounds, viewport, true);
  const diagram = buildDiagram(
    { layout, transform, viewport, palette: LIGHT_PALETTE },
    { unit, labels: "detailed", hasRulers: true },
  );
  return [
    ...diagram,
    ...drawCutNumbers(sheet, transform, diagram),
    ...drawLegend(
      { x: box.x + RULER_MARGIN, y: box.y + height + LEGEND_MARGIN },
      describeTrim(layout.stock, unit),
    ),
  ];
}
