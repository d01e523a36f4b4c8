import type { ErrorDetails } from "@sheetwright/core/api/errors";
import type { RunUploadRequest } from "@sheetwright/core/api/runs";
import type { OperationResult } from "@sheetwright/core/api/sync";
import {
  clampCalculationTime,
  isDerivedRun,
  isSampleSnapshot,
} from "@sheetwright/core/plans/calculations";
import { getOfflinePlan } from "@sheetwright/core/plans/entitlement";
import {
  comparePlans,
  PLANS,
  type Plan,
} from "@sheetwright/core/plans/products";
import { summarizeRun } from "@sheetwright/core/runs/summarizeRun";
import { and, eq, max } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import { listPurchases } from "../billing/listPurchases";
import { updateRunProgress } from "../cutMarks/updateRunProgress";
import { recordCalculation } from "../plans/quota";
import { buildResult } from "../sync/operationResults";
import { applyOperations } from "../sync/push";
import { lockWorkspace, requireMember } from "../workspaces/access";
import { isValidContent } from "./isValidContent";
import { findParentError, findParentRun, type ParentRun } from "./parentRun";
import { runContents, runs } from "./tables";

const INVALID_LAYOUT: ErrorDetails = {
  code: "invalid_layout",
  message:
    "This layout doesn’t match its parts and sheets. Calculate it again.",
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
    isDerivedRun(operation.changedValues) ||
    isSampleSnapshot(upload.content.snapshot);
  if (isFree) return;

  await recordCalculation(transaction, {
    runId: operation.entityId,
    userId,
    calculatedAt: clampCalculationTime(calculatedAt, entitlementIssuedAt, now),
  });
}

/** Caps the plan that the upload states by the parent's and by the user's, now or when calculating. */
async function getRunPlan(
  transaction: Transaction,
  upload: Upload,
  parent: ParentRun | undefined,
): Promise<Plan> {
  const { operation, userId, calculatedAt, entitlementIssuedAt, now } = upload;
  const { plan: statedPlan } = operation.changedValues;
  const purchases = await listPurchases(transaction, userId);
  const entitledPlans = [
    getOfflinePlan(purchases, now),
    getOfflinePlan(
      purchases,
      clampCalculationTime(calculatedAt, entitlementIssuedAt, now),
    ),
  ];
  if (parent && isDerivedRun(operation.changedValues))
    entitledPlans.push(parent.plan);

  const [maxPlan] = entitledPlans.sort(comparePlans).reverse();
  return (
    PLANS.find(
      (plan) => plan === statedPlan && comparePlans(plan, maxPlan) <= 0,
    ) ?? maxPlan
  );
}

async function insertRun(
  transaction: Transaction,
  upload: Upload,
): Promise<OperationResult> {
  const { workspaceId, userId, operation, content, now } = upload;
  const parent = await findParentRun(transaction, upload);
  const parentError = findParentError(upload, parent);
  if (parentError) return buildResult(operation.operationId, parentError);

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
    plan: await getRunPlan(transaction, upload, parent),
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
    if (parent && content.continuation)
      await updateRunProgress(transaction, workspaceId, [parent.id]);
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
