import { isDeepStrictEqual } from "node:util";
import type { ErrorDetails } from "@sheetwright/core/api/errors";
import type { RunUploadRequest } from "@sheetwright/core/api/runs";
import type { Plan } from "@sheetwright/core/plans/products";
import { idSchema } from "@sheetwright/core/records/fields";
import type {
  RunContent,
  RunSnapshot,
} from "@sheetwright/core/records/runContent";
import { isRecutOf } from "@sheetwright/core/recuts/recutContent";
import { and, eq } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import { IS_RUN_CONTENT } from "./joinConditions";
import { runContents, runs } from "./tables";

export interface ParentRun {
  id: string;
  plan: Plan;
  content: RunContent;
}

const MISSING_PARENT_RUN: ErrorDetails = {
  code: "not_found",
  message: "The run that this layout is based on isn’t in this project.",
  field: "parentRunId",
};

const CHANGED_INPUTS: ErrorDetails = {
  code: "invalid_layout",
  message:
    "An edited layout must keep the parts and sheets of its original run.",
  field: "content.snapshot",
};

const INVALID_RECUT: ErrorDetails = {
  code: "invalid_layout",
  message: "A recut must be one unchanged part of its original run.",
  field: "content.snapshot",
};

/** Finds the run that the upload names as its parent, in the same project. */
export async function findParentRun(
  transaction: Transaction,
  { workspaceId, operation }: RunUploadRequest,
): Promise<ParentRun | undefined> {
  const parentRunId = idSchema.safeParse(
    operation.changedValues.parentRunId,
  ).data;
  if (!parentRunId) return undefined;

  const [parent] = await transaction
    .select({ id: runs.id, plan: runs.plan, content: runContents.content })
    .from(runs)
    .innerJoin(runContents, IS_RUN_CONTENT)
    .where(
      and(
        eq(runs.workspaceId, workspaceId),
        eq(runs.id, parentRunId),
        eq(runs.parentId, operation.parentId),
      ),
    );
  return parent;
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

/** Edited runs and recuts use no quota, so their inputs must come from `parent`. */
export function findParentError(
  { operation, content }: RunUploadRequest,
  parent: ParentRun | undefined,
): ErrorDetails | null {
  const { kind, parentRunId } = operation.changedValues;
  if (kind === "computed" && !parentRunId) return null;
  if (!parent) return MISSING_PARENT_RUN;
  if (kind === "continuation") return null;

  const { snapshot } = parent.content;
  if (kind === "recut")
    return isRecutOf(content, parent.id, snapshot) ? null : INVALID_RECUT;
  return hasParentInputs(content.snapshot, snapshot) ? null : CHANGED_INPUTS;
}
