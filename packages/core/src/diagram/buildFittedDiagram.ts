import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { ResolvedLayout } from "../runs/resolveLayouts";
import type { Palette } from "../theme/palette";
import type { LengthUnit } from "../units/lengthUnit";
import { buildDiagram, fitDiagram, measureDiagram } from "./buildDiagram";
import type { Primitive } from "./primitives";

interface FittedDiagram {
  primitives: Primitive[];
  size: { width: number; height: number };
}

/** Returns the drawing of `layout`, with labels and rulers, at the largest size that fits `frame`. */
export function buildFittedDiagram(
  layout: ResolvedLayout,
  frame: Rectangle,
  palette: Palette,
  unit: LengthUnit,
): FittedDiagram {
  const size = measureDiagram(layout.stock.bounds, frame);
  const viewport = { x: 0, y: 0, w: size.width, h: size.height };
  const transform = fitDiagram(layout.stock.bounds, viewport, true);
  const primitives = buildDiagram(
    { layout, transform, viewport, palette },
    { unit, labels: "detailed", hasRulers: true },
  );
  return { primitives, size };
}
