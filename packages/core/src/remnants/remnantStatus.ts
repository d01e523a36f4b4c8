import type { Remnant } from "../records/remnant";

export type RemnantStatus = "available" | "reserved" | "used";

export const NO_CLAIM = {
  usedByProjectId: null,
  usedByRunId: null,
  usedSheetIndex: null,
};

export function getRemnantStatus({
  usedByRunId,
  reservedProjectId,
}: Remnant): RemnantStatus {
  if (usedByRunId !== null) return "used";
  return reservedProjectId === null ? "available" : "reserved";
}

/** Returns whether `remnant` is available or reserved. */
export function isRemnantInStock(remnant: Remnant): boolean {
  return getRemnantStatus(remnant) !== "used";
}

/** Returns whether a calculation of `projectId` may use `remnant`. */
export function canUseRemnant(remnant: Remnant, projectId: string): boolean {
  const { deletedAt, usedByRunId, reservedProjectId } = remnant;
  return (
    deletedAt === null &&
    usedByRunId === null &&
    (reservedProjectId ?? projectId) === projectId
  );
}
