import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import type { Stock } from "@sheetwright/solver/model/stock";
import { buildUpdateChange } from "../records/changes";
import { REMNANTS } from "../records/collections";
import type { RecordChange } from "../records/operation";
import { isLiveRecord } from "../records/recordMetadata";
import type { Remnant } from "../records/remnant";
import { type CutSheet, isActiveSheet } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import { canUseRemnant, NO_CLAIM } from "./remnantStatus";

/** What happened in the library to a remnant since a run was calculated with it. */
export type RemnantProblem = "used" | "deleted" | "reserved" | "changed";

/** The current library record of a remnant that a run's layout uses. */
export interface RunRemnant {
  remnant: Remnant;
  sheetIndex: number;
  problem: RemnantProblem | null;
}

function matchesStock(
  remnant: Remnant,
  { bounds, materialKey, hasGrain }: Stock,
): boolean {
  const { lengthMm, widthMm, grain } = remnant;
  const [w, h] = grain === "width" ? [widthMm, lengthMm] : [lengthMm, widthMm];
  return (
    w === bounds.w &&
    h === bounds.h &&
    hasGrain === (grain !== "none") &&
    getMaterialKey(remnant) === materialKey
  );
}

function findProblem(
  { projectId, runId }: CuttingRun,
  remnant: Remnant,
  stock: Stock,
): RemnantProblem | null {
  if (remnant.usedByRunId === runId) return null;
  if (remnant.usedByRunId !== null) return "used";
  if (!isLiveRecord(remnant)) return "deleted";
  if (!canUseRemnant(remnant, projectId)) return "reserved";
  return matchesStock(remnant, stock) ? null : "changed";
}

/** Leaves out a remnant whose record has not reached this device. */
function listSheetRemnants(
  run: CuttingRun,
  sheets: readonly CutSheet[],
): RunRemnant[] {
  return sheets.flatMap(({ sheetIndex, layout: { remnantId, stock } }) => {
    const remnant = remnantId && run.remnantsById.get(remnantId);
    return remnant
      ? { remnant, sheetIndex, problem: findProblem(run, remnant, stock) }
      : [];
  });
}

/** Returns the remnants of the sheets that no continuation has replaced. */
export function listRunRemnants(run: CuttingRun): RunRemnant[] {
  return listSheetRemnants(run, run.sheets.filter(isActiveSheet));
}

/** Returns the remnants of `run` that are still in stock. */
export function listClaimableRemnants(run: CuttingRun): RunRemnant[] {
  return listRunRemnants(run).filter(
    ({ remnant }) => isLiveRecord(remnant) && remnant.usedByRunId === null,
  );
}

export function buildClaimChange(
  run: CuttingRun,
  { remnant, sheetIndex }: RunRemnant,
): RecordChange {
  return buildUpdateChange(REMNANTS, remnant, {
    usedByProjectId: run.projectId,
    usedByRunId: run.runId,
    usedSheetIndex: sheetIndex,
  });
}

export function buildClaimChanges(run: CuttingRun): RecordChange[] {
  return listClaimableRemnants(run).map((runRemnant) =>
    buildClaimChange(run, runRemnant),
  );
}

/** Returns the remnants that `run` has claimed and has no mark on. */
export function listReleasableRemnants(run: CuttingRun): RunRemnant[] {
  const markedSheetIndices = new Set(
    run.marks.map(({ sheetIndex }) => sheetIndex),
  );
  // A device that has not received the continuation can claim for a replaced sheet.
  return listSheetRemnants(run, run.sheets).filter(
    ({ remnant, sheetIndex }) =>
      remnant.usedByRunId === run.runId && !markedSheetIndices.has(sheetIndex),
  );
}

export function buildReleaseChanges(run: CuttingRun): RecordChange[] {
  return listReleasableRemnants(run).map(({ remnant }) =>
    buildUpdateChange(REMNANTS, remnant, NO_CLAIM),
  );
}
