import type { MaterialSpec } from "@sheetwright/solver/model/job";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import { formatPartCode, getNextPartCodeIndex } from "../projects/partCode";
import {
  getNextSortIndex,
  type ProjectInputs,
} from "../projects/projectInputs";
import { buildCreateChange, buildUpdateChange } from "../records/changes";
import { getPartCollection, getSheetCollection } from "../records/collections";
import type { RecordChange } from "../records/operation";
import type { Part } from "../records/part";
import type { StockSheet } from "../records/stockSheet";
import type { PartDraft } from "./partForm";
import { findPartsOfMaterial, pickMaterial } from "./projectMaterials";
import type { SheetDraft } from "./sheetForm";

/** `existingParts` includes deleted parts: restoring one must not produce a duplicate code. */
export function buildAddPartChange(
  projectId: string,
  existingParts: readonly Part[],
  partId: string,
  draft: PartDraft,
): RecordChange {
  return buildCreateChange(getPartCollection(projectId), partId, {
    ...draft,
    grainSet: null,
    code: formatPartCode(getNextPartCodeIndex(existingParts)),
    sortIndex: getNextSortIndex(existingParts),
  });
}

/** Like `buildAddPartChange`, but the copy is listed right after `original`. */
export function buildDuplicatePartChange(
  projectId: string,
  existingParts: readonly Part[],
  partId: string,
  original: Part,
): RecordChange {
  const followingSortIndex = existingParts.reduce(
    (lowest, { sortIndex }) =>
      sortIndex > original.sortIndex ? Math.min(lowest, sortIndex) : lowest,
    original.sortIndex + 2,
  );
  return buildCreateChange(getPartCollection(projectId), partId, {
    ...original,
    grainSet: null,
    code: formatPartCode(getNextPartCodeIndex(existingParts)),
    sortIndex: (original.sortIndex + followingSortIndex) / 2,
  });
}

export function buildUpdatePartsChanges(
  projectId: string,
  parts: readonly Part[],
  values: Partial<PartDraft>,
): RecordChange[] {
  const collection = getPartCollection(projectId);
  return parts.map((part) => buildUpdateChange(collection, part, values));
}

export function buildSetMaterialChanges(
  projectId: string,
  parts: readonly Part[],
  material: MaterialSpec,
): RecordChange[] {
  return buildUpdatePartsChanges(projectId, parts, pickMaterial(material));
}

export function buildAddSheetChange(
  { project, sheets }: ProjectInputs,
  sheetId: string,
  draft: SheetDraft,
): RecordChange {
  return buildCreateChange(getSheetCollection(project.id), sheetId, {
    ...draft,
    sortIndex: getNextSortIndex(sheets),
  });
}

/** Changing the material or thickness of a material's only sheet changes its parts as well. */
export function buildUpdateSheetChanges(
  inputs: ProjectInputs,
  sheet: StockSheet,
  draft: SheetDraft,
): RecordChange[] {
  const projectId = inputs.project.id;
  const isMaterialChanged =
    draft.material !== sheet.material ||
    draft.thicknessMm !== sheet.thicknessMm;
  const isOnlySheet = inputs.sheets.every(
    (other) =>
      other.id === sheet.id || getMaterialKey(other) !== getMaterialKey(sheet),
  );
  const affectedParts =
    isMaterialChanged && isOnlySheet ? findPartsOfMaterial(inputs, sheet) : [];
  return [
    buildUpdateChange(getSheetCollection(projectId), sheet, draft),
    ...buildSetMaterialChanges(projectId, affectedParts, draft),
  ];
}
