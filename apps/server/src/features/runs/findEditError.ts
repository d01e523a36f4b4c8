import { isDeepStrictEqual } from "node:util";
import type { ErrorDetails } from "@sheetwright/core/api/errors";
import type { RunUploadRequest } from "@sheetwright/core/api/runs";
import { idSchema } from "@sheetwright/core/records/fields";
import type { RunSnapshot } from "@sheetwright/core/records/runContent";
import { and, eq } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import { runContents, runs } from "./tables";

const MISSING_PARENT_RUN: ErrorDetails = {
  code: "not_found",
  message: "The run that this layout was edited from isn't in this project.",
  field: "parentRunId",
};

const CHANGED_INPUTS: ErrorDetails = {
  code: "invalid_layout",
  message:
    "An edited layout must keep the parts and sheets of its original run.",
  field: "content.snapshot",
};

async function findParentSnapshot(
  transaction: Transaction,
  { workspaceId, operation }: RunUploadRequest,
): Promise<RunSnapshot | undefined> {
  const parentRunId = idSchema.safeParse(
    operation.changedValues.parentRunId,
  ).data;
  if (!parentRunId) return undefined;

  const [parent] = await transaction
    .select({ content: runContents.content })
    .from(runs)
    .innerJoin(
      runContents,
      and(
        eq(runContents.workspaceId, runs.workspaceId),
        eq(runContents.runId, runs.id),
      ),
    )
    .where(
      and(
        eq(runs.workspaceId, workspaceId),
        eq(runs.id, parentRunId),
        eq(runs.parentId, operation.parentId),
      ),
    );
  return parent?.content.snapshot;
}

/** A snapshot lists only the remnants in use, so an edit that empties one has fewer. */
function hasParentInputs(snapshot: RunSnapshot, parent: RunSnapshot): boolean {
  const parentRemnantsById = new Map(
    parent.remnants.map((remnant) => [remnant.id, remnant]),
  );
  return (
    isDeepStrictEqual(snapshot.parts, parent.parts) &&
    isDeepStrictEqual(snapshot.sheets, parent.sheets) &&
    snapshot.remnants.every((remnant) =>
      isDeepStrictEqual(remnant, parentRemnantsById.get(remnant.id)),
    )
  );
}

/** An edited run uses no quota, so it needs a parent in its project with the same parts and stock. */
export async function findEditError(
  transaction: Transaction,
  upload: RunUploadRequest,
): Promise<ErrorDetails | null> {
  const { kind, parentRunId } = upload.operation.changedValues;
  if (kind !== "edited" && !parentRunId) return null;

  const parentSnapshot = await findParentSnapshot(transaction, upload);
  if (!parentSnapshot) return MISSING_PARENT_RUN;
  return hasParentInputs(upload.content.snapshot, parentSnapshot)
    ? null
    : CHANGED_INPUTS;
}
