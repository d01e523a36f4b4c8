import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import type { SheetDraft } from "../editor/sheetForm";
import { buildCreateChange, buildUpdateChange } from "../records/changes";
import { MATERIALS } from "../records/collections";
import type { Material } from "../records/material";
import type { RecordChange } from "../records/operation";
import { TOTAL_UNITS } from "../runs/formatFigures";
import { compareNames } from "../text/compareNames";
import { matchesQuery } from "../text/matchesQuery";
import { formatSize } from "../units/formatLength";
import { formatMaterial } from "../units/formatMaterial";
import type { LengthUnit } from "../units/lengthUnit";
import { getAreaMm2 } from "../units/panelArea";

type SheetIdentity = Pick<
  SheetDraft,
  "material" | "thicknessMm" | "lengthMm" | "widthMm"
>;

/** Returns whether both have the same material, thickness and size. */
export function isSameSheet(
  first: SheetIdentity,
  second: SheetIdentity,
): boolean {
  return (
    getMaterialKey(first) === getMaterialKey(second) &&
    first.lengthMm === second.lengthMm &&
    first.widthMm === second.widthMm
  );
}

/** The library keeps no stock count, so a project gets an unlimited quantity. */
export function convertToSheetDraft(material: Material): SheetDraft {
  return { ...material, qty: null };
}

/** Returns the price per square foot for inches, and per square metre otherwise. */
export function getAreaPrice(
  sheet: SheetDraft,
  unit: LengthUnit,
): number | null {
  const unitAreaMm2 = TOTAL_UNITS[unit].lengthMm ** 2;
  return sheet.pricePerSheet === null
    ? null
    : (sheet.pricePerSheet * unitAreaMm2) / getAreaMm2(sheet);
}

/** Sorts by name, then thickness, then length. */
export function sortMaterials(materials: readonly Material[]): Material[] {
  return [...materials].sort(
    (first, second) =>
      compareNames(first.material, second.material) ||
      (first.thicknessMm ?? 0) - (second.thicknessMm ?? 0) ||
      first.lengthMm - second.lengthMm,
  );
}

/** Searches the name, and the thickness and size as `unit` shows them. */
export function matchesSheetQuery(
  sheet: SheetIdentity,
  query: string,
  unit: LengthUnit,
): boolean {
  return matchesQuery(
    `${formatMaterial(sheet, unit)} ${formatSize(sheet.lengthMm, sheet.widthMm, unit)}`,
    query,
  );
}

/** Updates the library's entry for the same sheet or, without one, creates `materialId`. */
export function buildSaveToLibraryChange(
  materials: readonly Material[],
  materialId: string,
  sheet: SheetDraft,
): RecordChange {
  const savedMaterial = materials.find((material) =>
    isSameSheet(material, sheet),
  );
  return savedMaterial
    ? buildUpdateChange(MATERIALS, savedMaterial, sheet)
    : buildCreateChange(MATERIALS, materialId, sheet);
}
