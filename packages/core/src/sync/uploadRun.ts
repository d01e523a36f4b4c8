import type { ErrorDetails } from "../api/errors";
import type { OperationResult } from "../api/sync";
import { hasErrorCode } from "../client/apiError";
import type { OutboxEntry, SyncOperation } from "../records/operation";
import type { SyncContext } from "./syncContext";

const UNREADABLE_CONTENT: ErrorDetails = {
  code: "invalid_layout",
  message: "This layout is damaged on this device. Calculate it again.",
};

/** Registers `runId` as the guest's trial, so that its upload uses none of the account's quota. */
async function consumeTrial(
  { api, session }: SyncContext,
  runId: string,
): Promise<void> {
  try {
    await api.consumeTrial(runId, await session.getGuestToken());
  } catch (error) {
    // Without a trial the run is still uploaded, and counts toward the monthly quota.
    if (!hasErrorCode(error, "trial_used", "unauthorized")) throw error;
  }
}

/** Uploads the run that `operation` of `entry` creates, with its content. */
export async function uploadRun(
  context: SyncContext,
  operation: SyncOperation,
  entry: OutboxEntry,
): Promise<OperationResult> {
  const { store, api, session } = context;
  const { operationId, entityId: runId } = operation;
  const content = await store.storage.readIntactRunContent(runId);
  if (!content)
    return { operationId, status: "rejected", error: UNREADABLE_CONTENT };

  if (runId === (await store.storage.readTrialRunId()))
    await consumeTrial(context, runId);
  const { result, entitlement } = await api.uploadRun(operation, {
    content,
    calculatedAt: entry.createdAt,
    entitlementIssuedAt: entry.entitlementIssuedAt,
  });
  await session.saveEntitlement(entitlement);
  return result;
}
