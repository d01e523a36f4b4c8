import { sumBy } from "@sheetwright/solver/collections";
import { getReusableArea } from "@sheetwright/solver/cutPlan/reusableOffcuts";
import { weakMapMemoize } from "reselect";
import { countInstances } from "../projects/countInstances";
import type { RunContent } from "../records/runContent";
import { type ResolvedLayout, resolveLayouts } from "./resolveLayouts";
import { computeRunCosts, type RunCosts } from "./runCosts";

/** Areas use bounding boxes and the untrimmed sheet. Cuts include the trim cuts. */
export interface SheetFigures {
  sheetAreaMm2: number;
  partAreaMm2: number;
  wasteAreaMm2: number;
  yieldPct: number;
  partCount: number;
  cutCount: number;
  cutLengthMm: number;
  reusableOffcutCount: number;
  /** The area of the largest reusable offcut; 0 when there is none. */
  largestOffcutAreaMm2: number;
}

/** The figures of all physical sheets together. */
export interface RunFigures extends SheetFigures, RunCosts {
  /** Remnants included. */
  sheetsUsed: number;
  unplacedCount: number;
  /** The net length of all bands on the placed parts. */
  bandLengthMm: number;
}

function computeAreaFigures(
  partAreaMm2: number,
  sheetAreaMm2: number,
): Pick<
  SheetFigures,
  "sheetAreaMm2" | "partAreaMm2" | "wasteAreaMm2" | "yieldPct"
> {
  return {
    sheetAreaMm2,
    partAreaMm2,
    // On a full sheet the floating-point sum of the parts can exceed the sheet's area.
    wasteAreaMm2: Math.max(0, sheetAreaMm2 - partAreaMm2),
    yieldPct: sheetAreaMm2 === 0 ? 0 : (100 * partAreaMm2) / sheetAreaMm2,
  };
}

/** Returns the figures of one physical sheet of `layout`. */
export function computeSheetFigures(layout: ResolvedLayout): SheetFigures {
  const { stock, placedParts, cuts, offcuts, cutLengthMm } = layout;
  const reusableAreas = offcuts.map(getReusableArea).filter((area) => area > 0);
  return {
    ...computeAreaFigures(
      sumBy(placedParts, ({ bounds }) => bounds.w * bounds.h),
      stock.bounds.w * stock.bounds.h,
    ),
    partCount: placedParts.length,
    cutCount: cuts.length,
    cutLengthMm,
    reusableOffcutCount: reusableAreas.length,
    largestOffcutAreaMm2: Math.max(0, ...reusableAreas),
  };
}

/** The one calculation behind every total on screen, on paper and in a run's summary. */
export const computeRunFigures = weakMapMemoize(
  (content: RunContent): RunFigures => {
    const sheets = resolveLayouts(content).map((layout) => ({
      ...computeSheetFigures(layout),
      count: layout.count,
    }));
    const costs = computeRunCosts(content);

    function sumFigure(name: keyof SheetFigures): number {
      return sumBy(sheets, (sheet) => sheet.count * sheet[name]);
    }

    return {
      ...computeAreaFigures(
        sumFigure("partAreaMm2"),
        sumFigure("sheetAreaMm2"),
      ),
      ...costs,
      partCount: sumFigure("partCount"),
      cutCount: sumFigure("cutCount"),
      cutLengthMm: sumFigure("cutLengthMm"),
      reusableOffcutCount: sumFigure("reusableOffcutCount"),
      largestOffcutAreaMm2: Math.max(
        0,
        ...sheets.map((sheet) => sheet.largestOffcutAreaMm2),
      ),
      sheetsUsed: sumBy(sheets, ({ count }) => count),
      unplacedCount: countInstances(content.unplacedParts),
      bandLengthMm: sumBy(costs.bandLines, (line) => line.netLengthMm),
    };
  },
);
