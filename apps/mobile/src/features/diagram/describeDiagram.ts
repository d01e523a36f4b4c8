import { formatSheetName } from "@sheetwright/core/runs/formatFigures";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import { formatSize } from "@sheetwright/core/units/formatLength";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";

/** Returns the accessible name of a sheet's diagram. */
export function describeDiagram(
  layout: ResolvedLayout,
  unit: LengthUnit,
): string {
  const { w, h } = layout.stock.bounds;
  return `Cutting layout, ${formatSheetName(layout)}: ${formatCount(layout.placedParts.length, "part")} on ${formatSize(w, h, unit)}`;
}
