import { getReusableArea } from "@sheetwright/solver/cutPlan/reusableOffcuts";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { formatCount } from "../units/formatQuantities";
import type { CutSheet } from "./cutSheets";
import type { CutStep } from "./cutStep";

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

/** Names what `step` frees: `C Door`, `C Door + 1 more`, `Edge trim` or `Strip for 4 parts`. */
export function describeFreedPieces(
  { layout }: CutSheet,
  step: CutStep,
): string {
  const [placementIndex, ...otherIndices] = step.placementIndices;
  if (placementIndex !== undefined) {
    const { code, name } = layout.placedParts[placementIndex].part;
    const partName = name ? `${code} ${name}` : `Part ${code}`;
    return otherIndices.length > 0
      ? `${partName} + ${otherIndices.length} more`
      : partName;
  }
  if (step.kind === "trim") return "Edge trim";
  return step.fence?.partCount
    ? `Strip for ${formatCount(step.fence.partCount, "part")}`
    : "Offcut";
}
