import { getReusableArea } from "@sheetwright/solver/cutPlan/reusableOffcuts";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { formatPartTitle } from "../editor/describePart";
import { describeOffcutOrigin } from "../recuts/describeRecut";
import { describeRemnantLocation } from "../remnants/describeRemnantLocation";
import { formatMaterial } from "../units/formatMaterial";
import type { LengthUnit } from "../units/lengthUnit";
import type { CutSheet } from "./cutSheets";
import type { CutStep } from "./cutStep";
import type { CuttingRun } from "./cuttingRun";

export const STEP_KIND_NAMES: Record<CutStep["kind"], string> = {
  trim: "trim",
  rip: "rip",
  crossCut: "cross-cut",
  outline: "outline",
  wholeSheet: "no cut",
};

export function listFreedReusableOffcuts(
  { layout }: CutSheet,
  step: CutStep,
): Rectangle[] {
  return step.offcutIndices
    .map((index) => layout.offcuts[index])
    .filter((offcut) => getReusableArea(offcut) > 0);
}

/** Names what `step` frees: `C Door`, `C Door + 1 more`, `Edge trim` or `Strip`. */
export function describeFreedPieces(
  { layout }: CutSheet,
  step: CutStep,
): string {
  const [placementIndex, ...otherIndices] = step.placementIndices;
  if (placementIndex !== undefined) {
    const partName = formatPartTitle(layout.placedParts[placementIndex].part);
    return otherIndices.length > 0
      ? `${partName} + ${otherIndices.length} more`
      : partName;
  }
  if (step.kind === "trim") return "Edge trim";
  return step.fence?.partCount ? "Strip" : "Offcut";
}

/** Returns `Sheet 2 of 4`, or `Recut of C` in a recut. */
export function describeSheetPosition(
  run: CuttingRun,
  { sheetIndex, instances }: CutSheet,
): string {
  return run.recut
    ? `Recut of ${instances[0].part.code}`
    : `Sheet ${sheetIndex + 1} of ${run.sheets.length}`;
}

/** Names what to fetch for `sheet`: its material, a remnant's code and location, or a recut's offcut. */
export function describeSheetStock(
  run: CuttingRun,
  { layout }: CutSheet,
  unit: LengthUnit,
): string {
  const { recut } = run;
  if (recut?.offcut && !recut.offcut.wasKept)
    return describeOffcutOrigin(recut.offcut, recut.runId);

  const remnant = layout.remnantId && run.remnantsById.get(layout.remnantId);
  return remnant
    ? `Remnant ${describeRemnantLocation(remnant)}`
    : formatMaterial(layout.stock, unit);
}
