import type { ErrorDetails } from "@sheetwright/core/api/errors";
import type { RunUploadRequest } from "@sheetwright/core/api/runs";
import type { OperationResult } from "@sheetwright/core/api/sync";
import {
  clampCalculationTime,
  isSampleSnapshot,
} from "@sheetwright/core/plans/calculations";
import { summarizeRun } from "@sheetwright/core/runs/summarizeRun";
import { and, eq, max } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import { recordCalculation } from "../plans/quota";
import { buildResult } from "../sync/operationResults";
import { applyOperations } from "../sync/push";
import { lockWorkspace, requireMember } from "../workspaces/access";
import { findEditError } from "./findEditError";
import { isValidContent } from "./isValidContent";
import { runContents, runs } from "./tables";

const INVALID_LAYOUT: ErrorDetails = {
  code: "invalid_layout",
  message:
    "This layout doesn't match its parts and sheets. Calculate it again.",
  field: "content",
};

interface Upload extends RunUploadRequest {
  userId: string;
  now: Date;
}

async function chargeRun(
  transaction: Transaction,
  upload: Upload,
): Promise<void> {
  const { operation, userId, calculatedAt, entitlementIssuedAt, now } = upload;
  const isFree =
    operation.changedValues.kind === "edited" ||
    isSampleSnapshot(upload.content.snapshot);
  if (isFree) return;

  await recordCalculation(transaction, {
    runId: operation.entityId,
    userId,
    calculatedAt: clampCalculationTime(calculatedAt, entitlementIssuedAt, now),
  });
}

async function insertRun(
  transaction: Transaction,
  upload: Upload,
): Promise<OperationResult> {
  const { workspaceId, userId, operation, content, now } = upload;
  const editError = await findEditError(transaction, upload);
  if (editError) return buildResult(operation.operationId, editError);

  const [{ lastNumber }] = await transaction
    .select({ lastNumber: max(runs.number) })
    .from(runs)
    .where(
      and(
        eq(runs.workspaceId, workspaceId),
        eq(runs.parentId, operation.parentId),
      ),
    );

  const changedValues = {
    ...operation.changedValues,
    ...summarizeRun(content),
    number: (lastNumber ?? 0) + 1,
  };
  const { results, changedRecords } = await applyOperations(
    transaction,
    { workspaceId, userId, timestamp: now.toISOString() },
    [{ ...operation, changedValues }],
  );
  const isNewRun = changedRecords.length > 0;
  if (isNewRun) {
    await transaction
      .insert(runContents)
      .values({ workspaceId, runId: operation.entityId, content });
    await chargeRun(transaction, upload);
  }
  return results[0];
}

/** Stores a run with its content and counts its calculation, all in one transaction. */
export function uploadRun(
  { database, getCurrentTime }: ServerDependencies,
  userId: string,
  request: RunUploadRequest,
): Promise<OperationResult> {
  const { workspaceId, operation, content } = request;
  const isValid = isValidContent(content);
  return database.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    await requireMember(transaction, { workspaceId, userId });
    return isValid
      ? insertRun(transaction, { ...request, userId, now: getCurrentTime() })
      : buildResult(operation.operationId, INVALID_LAYOUT);
  });
}
