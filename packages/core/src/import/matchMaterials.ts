import { groupBy } from "@sheetwright/solver/collections";
import type { MaterialSpec } from "@sheetwright/solver/model/job";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import { uniq } from "es-toolkit/array/uniq";
import {
  indexMaterials,
  pickMaterial,
  resolveMaterial,
} from "../editor/projectMaterials";
import type { SheetDraft } from "../editor/sheetForm";
import { countInstances } from "../projects/countInstances";
import type { ImportedPart } from "./importedParts";
import { splitWords } from "./vocabulary/phrases";

/** What the parts of one imported material are cut from. */
export type MaterialTarget =
  | { type: "projectMaterial"; material: MaterialSpec }
  | { type: "newSheet"; material: SheetDraft };

export interface MaterialMatch {
  materialKey: string;
  /** The material as the file names it. */
  source: MaterialSpec;
  instanceCount: number;
  hasGrainLock: boolean;
  /** Null leaves the parts with the file's material and without a sheet. */
  target: MaterialTarget | null;
}

/** Gives "18mm Oak", "oak 18" and "Oak" with a thickness of 18 the same key. */
function getSpellingKey({ material, thicknessMm }: MaterialSpec): string {
  const words = splitWords(`${material} ${thicknessMm ?? ""}`).filter(
    (word) => word !== "mm",
  );
  return uniq(words).sort().join(" ");
}

/** Returns the one material of `sheets` that `source` means. Differing thicknesses never match. */
function findMaterial(
  source: MaterialSpec,
  sheets: readonly MaterialSpec[],
): MaterialSpec | undefined {
  const sourceKey = getSpellingKey(source);
  const similarMaterials = [...indexMaterials(sheets).values()].filter(
    ({ material, thicknessMm }) =>
      getSpellingKey({
        material,
        thicknessMm: thicknessMm ?? source.thicknessMm,
      }) === sourceKey,
  );
  return (
    resolveMaterial(source, sheets) ??
    (similarMaterials.length === 1 ? similarMaterials[0] : undefined)
  );
}

function suggestTarget(
  source: MaterialSpec,
  projectSheets: readonly MaterialSpec[],
  librarySheets: readonly SheetDraft[],
): MaterialTarget | null {
  const material = findMaterial(source, projectSheets);
  if (material) return { type: "projectMaterial", material };
  if (source.material === "") return null;

  const libraryMaterial = findMaterial(source, librarySheets);
  const sheet =
    libraryMaterial &&
    librarySheets.find(
      (candidate) =>
        getMaterialKey(candidate) === getMaterialKey(libraryMaterial),
    );
  return sheet ? { type: "newSheet", material: sheet } : null;
}

/**
 * Returns a sheet for `match` with the size and saw settings of `template`. It has a grain
 * when a part is locked to one, since the lock has no effect on a sheet without grain.
 */
export function createMatchingSheet(
  { source, hasGrainLock }: MaterialMatch,
  template: SheetDraft,
): SheetDraft {
  return {
    ...template,
    material: source.material || template.material,
    thicknessMm: source.thicknessMm ?? template.thicknessMm,
    grain: hasGrainLock ? "length" : template.grain,
  };
}

/** Matches each distinct material of `parts` to the project's, else to the library's. */
export function matchMaterials(
  parts: readonly ImportedPart[],
  projectSheets: readonly MaterialSpec[],
  librarySheets: readonly SheetDraft[],
): MaterialMatch[] {
  return [...groupBy(parts, getMaterialKey)].map(
    ([materialKey, materialParts]) => {
      const source = pickMaterial(materialParts[0]);
      return {
        materialKey,
        source,
        instanceCount: countInstances(materialParts),
        hasGrainLock: materialParts.some((part) => part.grainLocked),
        target: suggestTarget(source, projectSheets, librarySheets),
      };
    },
  );
}
