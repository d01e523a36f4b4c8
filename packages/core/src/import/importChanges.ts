import { EDGES } from "@sheetwright/solver/model/job";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import { pickMaterial } from "../editor/projectMaterials";
import { isSameSheet } from "../materials/library";
import { formatPartCode, getNextPartCodeIndex } from "../projects/partCode";
import {
  getNextSortIndex,
  type ProjectInputValues,
} from "../projects/projectInputs";
import {
  buildCreateChange,
  buildDeleteChange,
  buildRestoreChange,
} from "../records/changes";
import { getPartCollection, getSheetCollection } from "../records/collections";
import type { RecordChange } from "../records/operation";
import {
  type BandEdges,
  NO_BAND_EDGES,
  type Part,
  PROJECT_BAND_ID,
  RECTANGLE_SHAPE_ID,
} from "../records/part";
import { isLiveRecord } from "../records/recordMetadata";
import type { StockSheet, StockSheetValues } from "../records/stockSheet";
import type { ImportedPart } from "./importedParts";
import type { MaterialMatch } from "./matchMaterials";
import type { BandTexts } from "./rows/parseBands";

/** What the user confirmed in the preview. */
export interface ImportPlan {
  parts: ImportedPart[];
  materials: MaterialMatch[];
  replacesParts: boolean;
}

/** A project's records before the import, deleted ones included. */
interface ExistingRecords {
  sheets: readonly StockSheet[];
  parts: readonly Part[];
}

function getBandEdges(bandTexts: BandTexts): BandEdges {
  const bandEdges = { ...NO_BAND_EDGES };
  for (const edge of EDGES) {
    if (bandTexts[edge] !== null) bandEdges[edge] = PROJECT_BAND_ID;
  }
  return bandEdges;
}

/** Returns each sheet of `materials` once, unless the project already has it. */
function listNewSheets(
  materials: MaterialMatch[],
  existingSheets: readonly StockSheet[],
): StockSheetValues[] {
  const liveSheets = existingSheets.filter(isLiveRecord);
  const firstSortIndex = getNextSortIndex(existingSheets);
  const sheets: StockSheetValues[] = [];
  for (const { target } of materials) {
    if (target?.type !== "newSheet") continue;
    if (
      [...liveSheets, ...sheets].some((sheet) =>
        isSameSheet(sheet, target.material),
      )
    )
      continue;
    sheets.push({
      ...target.material,
      sortIndex: firstSortIndex + sheets.length,
      deletedAt: null,
    });
  }
  return sheets;
}

/** Returns the sheets and parts that `plan` adds after the `existing` ones. */
export function buildImportValues(
  plan: ImportPlan,
  existing: ExistingRecords = { sheets: [], parts: [] },
): Omit<ProjectInputValues, "project"> {
  const targets = new Map(
    plan.materials.map(({ materialKey, target }) => [materialKey, target]),
  );
  const firstCodeIndex = plan.replacesParts
    ? 0
    : getNextPartCodeIndex(existing.parts);
  const firstSortIndex = getNextSortIndex(existing.parts);
  return {
    sheets: listNewSheets(plan.materials, existing.sheets),
    parts: plan.parts.map((part, index) => ({
      ...part,
      ...pickMaterial(targets.get(getMaterialKey(part))?.material ?? part),
      code: formatPartCode(firstCodeIndex + index),
      isCutSize: part.sizeKind === "cut",
      shapeId: RECTANGLE_SHAPE_ID,
      shapeParams: {},
      bandEdges: getBandEdges(part.bandTexts),
      sortIndex: firstSortIndex + index,
      deletedAt: null,
    })),
  };
}

export function buildImportChanges(
  projectId: string,
  plan: ImportPlan,
  existing: ExistingRecords,
  createId: () => string,
  now: Date,
): RecordChange[] {
  const { sheets, parts } = buildImportValues(plan, existing);
  const partCollection = getPartCollection(projectId);
  const replacedParts = plan.replacesParts
    ? existing.parts.filter(isLiveRecord)
    : [];
  return [
    ...replacedParts.map((part) =>
      buildDeleteChange(partCollection, part, now),
    ),
    ...sheets.map((sheet) =>
      buildCreateChange(getSheetCollection(projectId), createId(), sheet),
    ),
    ...parts.map((part) => buildCreateChange(partCollection, createId(), part)),
  ];
}

/** Deletes what `importChanges` created and restores what they deleted. */
export function buildUndoChanges(
  importChanges: readonly RecordChange[],
  now: Date,
): RecordChange[] {
  return importChanges.map((change) =>
    change.previousValues === null
      ? {
          ...change,
          previousValues: change.changedValues,
          changedValues: { deletedAt: now.toISOString() },
        }
      : buildRestoreChange(change, change.entityId),
  );
}
