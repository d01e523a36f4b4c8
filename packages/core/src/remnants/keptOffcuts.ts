import { getReusableArea } from "@sheetwright/solver/cutPlan/reusableOffcuts";
import { v5 as createNameBasedId } from "uuid";
import { pickMaterial } from "../editor/projectMaterials";
import { buildCreateChange, buildRestoreChange } from "../records/changes";
import { REMNANTS } from "../records/collections";
import type { RecordChange } from "../records/operation";
import type { RemnantValues } from "../records/remnant";
import type { CuttingRun } from "../workshop/cuttingRun";
import { NO_CLAIM } from "./remnantStatus";

/** An offcut of one physical sheet that is large enough for the library. */
export interface KeepableOffcut {
  /** The same on every device, so that keeping an offcut twice adds one remnant. */
  remnantId: string;
  sheetIndex: number;
  offcutIndex: number;
  isKept: boolean;
  values: Omit<RemnantValues, "deletedAt">;
}

export function listKeepableOffcuts(
  run: CuttingRun,
  sheetIndex: number,
): KeepableOffcut[] {
  const { offcuts, stock } = run.sheets[sheetIndex].layout;
  return offcuts.flatMap((offcut, offcutIndex): KeepableOffcut[] => {
    if (getReusableArea(offcut) === 0) return [];

    const remnantId = createNameBasedId(
      `${sheetIndex}/${offcutIndex}`,
      run.runId,
    );
    const values: KeepableOffcut["values"] = {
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
    const isKept = run.remnantsById.get(remnantId)?.deletedAt === null;
    return [{ remnantId, sheetIndex, offcutIndex, isKept, values }];
  });
}

/** Adds `offcuts` to the library. One that was kept and then deleted is restored. */
export function buildKeepChanges(
  run: CuttingRun,
  offcuts: KeepableOffcut[],
): RecordChange[] {
  return offcuts.map(({ remnantId, values }) =>
    run.remnantsById.has(remnantId)
      ? buildRestoreChange(REMNANTS, remnantId)
      : buildCreateChange(REMNANTS, remnantId, values),
  );
}
