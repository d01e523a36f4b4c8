import type { MaterialSpec } from "@sheetwright/solver/model/job";
import { findMaterialKeys } from "@sheetwright/solver/model/materialKey";
import type { MaterialGroup } from "../checks/checkProject";
import type { SheetDraft } from "./sheetForm";

/** Returns the groups whose parts name a material that none of `sheets` has. */
export function listGroupsWithoutSheet(
  groups: readonly MaterialGroup[],
  sheets: readonly MaterialSpec[],
): MaterialGroup[] {
  return groups.filter(({ material }) => {
    const isSpecified =
      material.material !== "" || material.thicknessMm !== null;
    return isSpecified && findMaterialKeys(material, sheets).length === 0;
  });
}

/** Returns what a new sheet for `group` starts with. A grain lock has no effect on a sheet without grain. */
export function getGroupSheetValues({
  material,
  parts,
}: MaterialGroup): Partial<SheetDraft> {
  const hasGrainLock = parts.some(({ grainLocked }) => grainLocked);
  return { ...material, grain: hasGrainLock ? "length" : "none" };
}
