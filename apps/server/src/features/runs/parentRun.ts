import { isDeepStrictEqual } from "node:util";
import type { ErrorDetails } from "@sheetwright/core/api/errors";
import type { RunUploadRequest } from "@sheetwright/core/api/runs";
import { idSchema } from "@sheetwright/core/records/fields";
import type { SyncOperation } from "@sheetwright/core/records/operation";
import type { Run } from "@sheetwright/core/records/run";
import type {
  RunContent,
  RunSnapshot,
} from "@sheetwright/core/records/runContent";
import { getRemainingContent } from "@sheetwright/core/recuts/continuedRun";
import { isRecutOf } from "@sheetwright/core/recuts/recutContent";
import { and, eq } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import { IS_RUN_CONTENT } from "./joinConditions";
import { runContents, runs } from "./tables";

export interface ParentRun
  extends Pick<Run, "id" | "kind" | "parentRunId" | "plan"> {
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

function isEditedContinuation({
  entityId,
  changedValues,
}: SyncOperation): boolean {
  const { kind, originalRunId } = changedValues;
  return kind === "continuation" && (originalRunId ?? entityId) !== entityId;
}

/** Finds the run that the upload is based on, in the same project. For an edited continuation that is its original. */
export async function findParentRun(
  transaction: Transaction,
  { workspaceId, operation }: RunUploadRequest,
): Promise<ParentRun | undefined> {
  const values = operation.changedValues;
  const parentRunId = idSchema.safeParse(
    isEditedContinuation(operation) ? values.originalRunId : values.parentRunId,
  ).data;
  if (!parentRunId) return undefined;

  const [parent] = await transaction
    .select({
      id: runs.id,
      kind: runs.kind,
      parentRunId: runs.parentRunId,
      plan: runs.plan,
      content: runContents.content,
    })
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

/** Returns whether the upload continues the same sheets of the same run as `original`. */
function hasSameContinuation(
  { operation, content }: RunUploadRequest,
  original: ParentRun,
): boolean {
  return (
    original.kind === "continuation" &&
    original.parentRunId === operation.changedValues.parentRunId &&
    isDeepStrictEqual(content.continuation, original.content.continuation)
  );
}

/** Returns the inputs that an edit of `parent`, or a split of it, must have; null when the upload is neither. */
function getExpectedSnapshot(
  request: RunUploadRequest,
  parent: ParentRun,
): RunSnapshot | null {
  const { operation, content } = request;
  if (operation.changedValues.kind !== "continuation")
    return parent.content.snapshot;
  if (isEditedContinuation(operation))
    return hasSameContinuation(request, parent)
      ? parent.content.snapshot
      : null;

  const keptSheetIndices = content.continuation?.keptSheetIndices;
  return keptSheetIndices
    ? getRemainingContent(parent.content, keptSheetIndices).snapshot
    : null;
}

/** A derived run uses no quota, so its inputs must come from `parent`. */
export function findParentError(
  request: RunUploadRequest,
  parent: ParentRun | undefined,
): ErrorDetails | null {
  const { operation, content } = request;
  const { kind, parentRunId, originalRunId } = operation.changedValues;
  if (kind === "computed" && !parentRunId) return null;
  if (!parent) return MISSING_PARENT_RUN;
  if (kind === "continuation" && !originalRunId) return null;

  const { snapshot } = parent.content;
  if (kind === "recut") {
    // An edit can be saved as nested.
    const { cutType } = originalRunId ? content.snapshot : snapshot;
    return isRecutOf(content, parent.id, { ...snapshot, cutType })
      ? null
      : INVALID_RECUT;
  }
  const expectedSnapshot = getExpectedSnapshot(request, parent);
  return expectedSnapshot && hasParentInputs(content.snapshot, expectedSnapshot)
    ? null
    : CHANGED_INPUTS;
}
