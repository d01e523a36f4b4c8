import type { MaterialSpec } from "@sheetwright/solver/model/job";
import {
  createMaterialMatcher,
  findMaterialKeys,
  getMaterialKey,
} from "@sheetwright/solver/model/materialKey";
import type { ProjectInputs } from "../projects/projectInputs";
import type { Part } from "../records/part";
import type { StockSheet } from "../records/stockSheet";

const UNSPECIFIED_MATERIAL: MaterialSpec = { material: "", thicknessMm: null };

export function pickMaterial({
  material,
  thicknessMm,
}: MaterialSpec): MaterialSpec {
  return { material, thicknessMm };
}

/** Returns the distinct materials of `sheets` by material key, each as its first sheet spells it. */
export function indexMaterials(
  sheets: readonly MaterialSpec[],
): Map<string, MaterialSpec> {
  const materials = new Map<string, MaterialSpec>();
  for (const sheet of sheets) {
    const materialKey = getMaterialKey(sheet);
    if (!materials.has(materialKey))
      materials.set(materialKey, pickMaterial(sheet));
  }
  return materials;
}

/** Returns the one material of `sheets` that `part` means; undefined when none or several match. */
export function resolveMaterial(
  part: MaterialSpec,
  sheets: readonly MaterialSpec[],
): MaterialSpec | undefined {
  const materialKeys = findMaterialKeys(part, sheets);
  return materialKeys.length === 1
    ? indexMaterials(sheets).get(materialKeys[0])
    : undefined;
}

/** Returns the material that a new part starts with: the last part's, else the first sheet's. */
export function getDefaultMaterial({
  sheets,
  parts,
}: ProjectInputs): MaterialSpec {
  const lastPart = parts.at(-1);
  const lastMaterial = lastPart && resolveMaterial(lastPart, sheets);
  return pickMaterial(lastMaterial ?? sheets.at(0) ?? UNSPECIFIED_MATERIAL);
}

/** Returns the parts that are cut from `material`. */
export function findPartsOfMaterial(
  { sheets, parts }: ProjectInputs,
  material: MaterialSpec,
): Part[] {
  const materialKey = getMaterialKey(material);
  const matchMaterial = createMaterialMatcher(sheets);
  return parts.filter((part) => {
    const materialKeys = matchMaterial(part);
    return materialKeys.length === 1 && materialKeys[0] === materialKey;
  });
}

export function findSheetOfMaterial(
  sheets: readonly StockSheet[],
  materialKey: string,
): StockSheet | undefined {
  return sheets.find((sheet) => getMaterialKey(sheet) === materialKey);
}
