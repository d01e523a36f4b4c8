import type { Remnant } from "../records/remnant";
import { listSheetOffcuts, type SheetOffcut } from "../remnants/keptOffcuts";
import { canUseRemnant } from "../remnants/remnantStatus";
import { pickJobRemnant } from "../runs/buildSnapshot";
import { getAreaMm2 } from "../units/panelArea";
import { getDoneFlags, indexDoneCuts } from "../workshop/cutProgress";
import type { CutSheet } from "../workshop/cutSheets";
import type { RunGroup, StoredRun } from "./loadRunGroup";
import type { RecutStock } from "./recutContent";
import {
  getPlannedRemnantIds,
  getRemainingQty,
  listConsumingRuns,
} from "./remainingStock";

interface SizedStock extends RecutStock {
  areaMm2: number;
}

export interface OffcutSource extends SizedStock {
  kind: "offcut";
  run: StoredRun;
  offcut: SheetOffcut;
  /** The open step that frees the offcut; null when it is already cut. */
  pendingStepIndex: number | null;
}

interface RemnantSource extends SizedStock {
  kind: "remnant";
  record: Remnant;
}

interface SheetSource extends SizedStock {
  kind: "sheet";
  isInStock: boolean;
}

/** A piece from which a replacement could be cut. */
export type RecutSource = OffcutSource | RemnantSource | SheetSource;

/** No step of a nested sheet names an offcut, so there it comes free with the last one. */
function findFreeingStepIndex(
  { steps }: CutSheet,
  offcutIndex: number,
): number {
  const stepIndex = steps.findIndex(({ offcutIndices }) =>
    offcutIndices.includes(offcutIndex),
  );
  return stepIndex >= 0 ? stepIndex : steps.length - 1;
}

function canUseOffcut(
  record: Remnant,
  { run, releasedOffcutIds }: RunGroup,
): boolean {
  return canUseRemnant(
    releasedOffcutIds.has(record.id) ? { ...record, deletedAt: null } : record,
    run.projectId,
  );
}

function listOffcutSources(run: StoredRun, group: RunGroup): OffcutSource[] {
  const doneCuts = indexDoneCuts(run.marks);
  return run.sheets.flatMap((sheet) => {
    const doneFlags = getDoneFlags(sheet, doneCuts);
    return listSheetOffcuts(run, sheet.sheetIndex).flatMap(
      (offcut): OffcutSource[] => {
        // The library's record, if there is one, has the piece's current size.
        const record = run.remnantsById.get(offcut.remnantId);
        if (record && !canUseOffcut(record, group)) return [];

        const remnant = pickJobRemnant(
          record ?? { ...offcut.values, id: offcut.remnantId },
        );
        const stepIndex = findFreeingStepIndex(sheet, offcut.offcutIndex);
        return [
          {
            kind: "offcut",
            run,
            offcut,
            remnant,
            stockSheetId: null,
            areaMm2: getAreaMm2(remnant),
            pendingStepIndex: doneFlags[stepIndex] ? null : stepIndex,
          },
        ];
      },
    );
  });
}

function listRemnantSources(run: StoredRun): RemnantSource[] {
  return [...run.remnantsById.values()]
    .filter((record) => canUseRemnant(record, run.projectId))
    .map((record) => ({
      kind: "remnant",
      record,
      remnant: pickJobRemnant(record),
      stockSheetId: null,
      areaMm2: getAreaMm2(record),
    }));
}

function listSheetSources(group: RunGroup): SheetSource[] {
  const consumingRuns = listConsumingRuns(group);
  return group.run.content.snapshot.sheets.map((sheet) => ({
    kind: "sheet",
    remnant: null,
    stockSheetId: sheet.id,
    areaMm2: getAreaMm2(sheet),
    isInStock: getRemainingQty(sheet, consumingRuns) !== 0,
  }));
}

/** Returns false for an offcut that is not cut yet and for a sheet that is out of stock. */
export function isSourceReady(source: RecutSource): boolean {
  if (source.kind === "offcut") return source.pendingStepIndex === null;
  return source.kind === "remnant" || source.isInStock;
}

function compareSources(first: RecutSource, second: RecutSource): number {
  return (
    Number(isSourceReady(second)) - Number(isSourceReady(first)) ||
    first.areaMm2 - second.areaMm2
  );
}

/** Returns three lists: the group's offcuts, other remnants and new sheets. Each has ready pieces first, then small ones. */
export function listRecutSources(group: RunGroup): RecutSource[][] {
  const offcuts = group.linkedRuns.flatMap((run) =>
    listOffcutSources(run, group),
  );
  const offcutIds = new Set(offcuts.map(({ offcut }) => offcut.remnantId));
  const remnants = listRemnantSources(group.run).filter(
    ({ record }) => !offcutIds.has(record.id),
  );
  const plannedIds = getPlannedRemnantIds(group.linkedRuns);
  return [offcuts, remnants, listSheetSources(group)].map((sources) =>
    sources
      .filter(({ remnant }) => !remnant || !plannedIds.has(remnant.id))
      .sort(compareSources),
  );
}
