import { mapDistinct } from "@sheetwright/solver/collections";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import { mapEdges } from "../bands/mapEdges";
import {
  mapResumably,
  type Resumable,
  scaleProgress,
} from "../documents/resumable";
import { pickMaterial } from "../editor/projectMaterials";
import { isSameSheet } from "../materials/library";
import { formatPartCode, getNextPartCodeIndex } from "../projects/partCode";
import {
  getNextSortIndex,
  type ProjectInputValues,
} from "../projects/projectInputs";
import { buildCreateChange, buildDeleteChange } from "../records/changes";
import { getPartCollection, getSheetCollection } from "../records/collections";
import type { RecordChange } from "../records/operation";
import type { Part } from "../records/part";
import { isLiveRecord } from "../records/recordMetadata";
import type { StockSheet, StockSheetValues } from "../records/stockSheet";
import type { ImportedPart } from "./importedParts";
import type { BandMatch } from "./matchBands";
import type { MaterialMatch } from "./matchMaterials";

/** The share of the time that passes before the values become changes. */
const VALUES_PROGRESS = 0.5;

/** What the user confirmed in the preview. */
export interface ImportPlan {
  parts: ImportedPart[];
  materials: MaterialMatch[];
  bands: BandMatch[];
  replacesParts: boolean;
}

/** A project's records before the import, deleted ones included. */
interface ExistingRecords {
  sheets: readonly StockSheet[];
  parts: readonly Part[];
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
export function* buildImportValues(
  plan: ImportPlan,
  createId: () => string,
  existing: ExistingRecords = { sheets: [], parts: [] },
): Resumable<Omit<ProjectInputValues, "project">> {
  const targets = new Map(
    plan.materials.map(({ materialKey, target }) => [materialKey, target]),
  );
  const bandIds = new Map<string | null, string | null>(
    plan.bands.map(({ text, bandId }) => [text, bandId]),
  );
  const firstCodeIndex = plan.replacesParts
    ? 0
    : getNextPartCodeIndex(existing.parts);
  const firstSortIndex = getNextSortIndex(existing.parts);
  const setIds = mapDistinct(
    plan.parts.map(({ setCell }) => setCell?.name),
    () => createId(),
  );
  return {
    sheets: listNewSheets(plan.materials, existing.sheets),
    parts: yield* mapResumably(plan.parts, (part, index) => ({
      ...part,
      ...pickMaterial(targets.get(getMaterialKey(part))?.material ?? part),
      code: formatPartCode(firstCodeIndex + index),
      isCutSize: part.sizeKind === "cut",
      grainSet: part.setCell && {
        id: setIds[index],
        direction: part.setCell.direction,
        positions: part.setCell.positions,
      },
      bandEdges: mapEdges((edge) => bandIds.get(part.bandTexts[edge]) ?? null),
      sortIndex: firstSortIndex + index,
      deletedAt: null,
    })),
  };
}

export function* buildImportChanges(
  projectId: string,
  plan: ImportPlan,
  existing: ExistingRecords,
  createId: () => string,
  now: Date,
): Resumable<RecordChange[]> {
  const { sheets, parts } = yield* scaleProgress(
    buildImportValues(plan, createId, existing),
    0,
    VALUES_PROGRESS,
  );
  const partCollection = getPartCollection(projectId);
  const partChanges = yield* scaleProgress(
    mapResumably(parts, (part) =>
      buildCreateChange(partCollection, createId(), part),
    ),
    VALUES_PROGRESS,
    1,
  );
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
    ...partChanges,
  ];
}
