import type { Recut } from "../records/runContent";
import { describeRemnantLocation } from "../remnants/describeRemnantLocation";
import { listSheetOffcuts } from "../remnants/keptOffcuts";
import { getShortCode } from "../text/shortCode";
import { formatInteger } from "../units/formatQuantities";
import type { PartInstance } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import { getOffcutOrigin } from "./planRecut";
import type { OffcutSource, RecutSource } from "./recutSources";

/** Returns `2 of 3`. */
export function formatInstanceNumber({ instance, part }: PartInstance): string {
  return `${formatInteger(instance + 1)} of ${formatInteger(part.qty)}`;
}

/** Returns `Offcut of sheet 2`. It names the sheet's run unless that is `parentRunId`. */
export function describeOffcutOrigin(
  { runId, sheetIndex }: NonNullable<Recut["offcut"]>,
  parentRunId: string,
): string {
  if (sheetIndex === null) return "Offcut of an earlier recut";
  const name = `Offcut of sheet ${sheetIndex + 1}`;
  return runId === parentRunId ? name : `${name}, run ${getShortCode(runId)}`;
}

function describeOffcutStatus({
  run,
  offcut,
  pendingStepIndex,
}: OffcutSource): string {
  if (pendingStepIndex !== null)
    return `Comes free at cut ${pendingStepIndex + 1}`;
  const remnant = run.remnantsById.get(offcut.remnantId);
  return remnant && offcut.isKept
    ? `Kept as ${describeRemnantLocation(remnant)}`
    : "Already cut";
}

/** Says which piece `source` is, and where or when to get it. */
export function describeRecutSource(
  source: RecutSource,
  parentRunId: string,
): { name: string; status: string } {
  switch (source.kind) {
    case "offcut":
      return {
        name: describeOffcutOrigin(getOffcutOrigin(source), parentRunId),
        status: describeOffcutStatus(source),
      };
    case "remnant":
      return {
        name: `Remnant ${getShortCode(source.record.id)}`,
        status: source.record.location || "In the library",
      };
    case "sheet":
      return {
        name: "New sheet",
        status: source.isInStock ? "One more sheet" : "None left in stock",
      };
  }
}

/** Names the remnant `remnantId` by its code or, if it is the job's own offcut, by its origin. */
export function describeRemnantStock(
  remnantId: string,
  recut: Recut | undefined,
): string {
  return recut?.offcut && !recut.offcut.wasKept
    ? describeOffcutOrigin(recut.offcut, recut.runId)
    : `Remnant ${getShortCode(remnantId)}`;
}

/** Returns the warning for cancelling the recut `run`; null unless another run is planned on one of its offcuts. */
export function describeOffcutUse(run: CuttingRun): string | null {
  return run.recut && listSheetOffcuts(run, 0).some(({ isUsed }) => isUsed)
    ? "Another recut or run is planned on this recut’s leftover. Cancel that one too, or cut its piece to size first."
    : null;
}
