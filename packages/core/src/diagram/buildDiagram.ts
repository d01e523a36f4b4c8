import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { LengthUnit } from "../units/lengthUnit";
import { fitCodeLabel, fitPartLabel } from "./labelForms";
import { drawBands } from "./layers/bands";
import { drawCuts } from "./layers/cuts";
import { drawGrainSets } from "./layers/grainSets";
import { drawHatching } from "./layers/hatching";
import { drawOffcutLabels } from "./layers/offcutLabels";
import { drawPartLabels } from "./layers/partLabels";
import { drawParts } from "./layers/parts";
import { drawRulers, RULER_MARGIN } from "./layers/rulers";
import { drawTrim, MIN_TRIM_WIDTH } from "./layers/trim";
import type { Primitive } from "./primitives";
import { createScene, type DiagramView, type Scene } from "./scene";
import { fitSheet, type SheetTransform, transformRectangle } from "./transform";

export interface DiagramOptions {
  unit: LengthUnit;
  /** `codes` leaves out names, sizes and offcut labels. */
  labels: "detailed" | "codes" | "none";
  hasRulers: boolean;
}

/** Returns the transform that shows the whole diagram, trim band and rulers included, in `viewport`. */
export function fitDiagram(
  sheetBounds: Rectangle,
  viewport: Rectangle,
  hasRulers: boolean,
): SheetTransform {
  const startMargin = hasRulers ? RULER_MARGIN : MIN_TRIM_WIDTH;
  return fitSheet(sheetBounds, {
    x: viewport.x + startMargin,
    y: viewport.y + startMargin,
    w: viewport.w - startMargin - MIN_TRIM_WIDTH,
    h: viewport.h - startMargin - MIN_TRIM_WIDTH,
  });
}

/** Returns the size that a diagram with rulers takes when it is fitted to `viewport`. */
export function measureDiagram(
  sheetBounds: Rectangle,
  viewport: Rectangle,
): { width: number; height: number } {
  const { w, h } = transformRectangle(
    fitDiagram(sheetBounds, viewport, true),
    sheetBounds,
  );
  const margins = RULER_MARGIN + MIN_TRIM_WIDTH;
  return { width: w + margins, height: h + margins };
}

function drawLabels(
  scene: Scene,
  { unit, labels }: DiagramOptions,
): Primitive[] {
  if (labels === "none") return [];
  if (labels === "codes") return drawPartLabels(scene, unit, fitCodeLabel);
  return [
    ...drawOffcutLabels(scene, unit),
    ...drawPartLabels(scene, unit, fitPartLabel),
  ];
}

/** Returns the drawing of one sheet, bottom layer first. */
export function buildDiagram(
  view: DiagramView,
  options: DiagramOptions,
): Primitive[] {
  const scene = createScene(view);
  return [
    ...drawHatching(scene),
    drawTrim(scene),
    ...drawParts(scene),
    ...drawBands(scene),
    ...drawCuts(scene),
    ...drawGrainSets(scene),
    ...(options.hasRulers ? drawRulers(scene, options.unit) : []),
    ...drawLabels(scene, options),
  ];
}
