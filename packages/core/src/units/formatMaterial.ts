import type { MaterialSpec } from "@sheetwright/solver/model/job";
import { formatLength } from "./formatLength";
import type { LengthUnit } from "./lengthUnit";

export function formatMaterialName(spec: MaterialSpec): string {
  return spec.material || "Sheet material";
}

/** Formats a material with its thickness, if it has one: `Oak veneer ply · 18 mm`. */
export function formatMaterial(spec: MaterialSpec, unit: LengthUnit): string {
  const name = formatMaterialName(spec);
  return spec.thicknessMm === null
    ? name
    : `${name} · ${formatLength(spec.thicknessMm, unit)}`;
}
