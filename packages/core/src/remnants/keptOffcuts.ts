import { getReusableArea } from "@sheetwright/solver/cutPlan/reusableOffcuts";
import { v5 as createNameBasedId } from "uuid";
import { pickMaterial } from "../editor/projectMaterials";
import { buildCreateChange, buildRestoreChange } from "../records/changes";
import { REMNANTS } from "../records/collections";
import type { RecordChange } from "../records/operation";
import type { RemnantValues } from "../records/remnant";
import { isActiveSheet } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import { NO_CLAIM } from "./remnantStatus";

/** An offcut of one physical sheet, with the remnant that it becomes. */
export interface SheetOffcut {
  /** The same on every device, so that keeping an offcut twice adds one remnant. */
  remnantId: string;
  sheetIndex: number;
  offcutIndex: number;
  isKept: boolean;
  /** A recut or another run has claimed it. */
  isUsed: boolean;
  values: Omit<RemnantValues, "deletedAt">;
}

export function listSheetOffcuts(
  run: CuttingRun,
  sheetIndex: number,
): SheetOffcut[] {
  const sheet = run.sheets[sheetIndex];
  if (!isActiveSheet(sheet)) return [];

  const { offcuts, stock } = sheet.layout;
  return offcuts.map((offcut, offcutIndex) => {
    const remnantId = createNameBasedId(
      `${sheetIndex}/${offcutIndex}`,
      run.runId,
    );
    const values: SheetOffcut["values"] = {
      ...pickMaterial(stock),
      // The layout's x axis follows the grain, so the sides must not be sorted.
      lengthMm: offcut.w,
      widthMm: offcut.h,
      grain: stock.hasGrain ? "length" : "none",
      location: "",
      sourceProjectId: run.projectId,
      sourceRunId: run.runId,
      reservedProjectId: null,
      ...NO_CLAIM,
    };
    const remnant = run.remnantsById.get(remnantId);
    const isKept = remnant?.deletedAt === null;
    const isUsed = Boolean(remnant?.usedByRunId);
    return { remnantId, sheetIndex, offcutIndex, isKept, isUsed, values };
  });
}

/** Returns the offcuts that are large enough for the library. */
export function listKeepableOffcuts(
  run: CuttingRun,
  sheetIndex: number,
): SheetOffcut[] {
  const { offcuts } = run.sheets[sheetIndex].layout;
  return listSheetOffcuts(run, sheetIndex).filter(
    ({ offcutIndex }) => getReusableArea(offcuts[offcutIndex]) > 0,
  );
}

/** Creates the remnant of `offcut`, or restores it if it was deleted. It does not count as kept by a user. */
export function buildAddOffcutChange(
  run: CuttingRun,
  { remnantId, values }: SheetOffcut,
): RecordChange {
  return run.remnantsById.has(remnantId)
    ? buildRestoreChange(REMNANTS, remnantId)
    : buildCreateChange(REMNANTS, remnantId, {
        ...values,
        isKeptByUser: false,
      });
}

/** Adds `offcuts` to the library, where they stay when a recut on them is cancelled. */
export function buildKeepChanges(
  run: CuttingRun,
  offcuts: SheetOffcut[],
): RecordChange[] {
  return offcuts.map((offcut) => {
    const change = buildAddOffcutChange(run, offcut);
    return {
      ...change,
      changedValues: { ...change.changedValues, isKeptByUser: true },
    };
  });
}
