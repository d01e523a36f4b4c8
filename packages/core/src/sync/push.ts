import { getPushPath, isRunUpload, type OperationResult } from "../api/sync";
import { hasErrorCode } from "../client/apiError";
import type { OutboxEntry, SyncOperation } from "../records/operation";
import { type Rejection, recordRejections } from "./failures";
import type { SyncContext } from "./syncContext";
import { uploadRun } from "./uploadRun";

interface QueuedOperation {
  operation: SyncOperation;
  entry: OutboxEntry;
}

function canShareRequest(first: SyncOperation, second: SyncOperation): boolean {
  return (
    !isRunUpload(first) &&
    !isRunUpload(second) &&
    getPushPath(first) === getPushPath(second)
  );
}

/** Splits `queue` into as few requests as its order allows. */
function splitIntoBatches(
  queue: QueuedOperation[],
  batchSize: number,
): QueuedOperation[][] {
  const batches: QueuedOperation[][] = [];
  for (const item of queue) {
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < batchSize &&
      canShareRequest(batch[0].operation, item.operation)
    ) {
      batch.push(item);
    } else {
      batches.push([item]);
    }
  }
  return batches;
}

/** Resolves to one result per item of `batch`. A batch that the server refuses whole is bisected to find the cause. */
async function sendBatch(
  context: SyncContext,
  batch: QueuedOperation[],
): Promise<OperationResult[]> {
  const [{ operation, entry }] = batch;
  try {
    return isRunUpload(operation)
      ? [await uploadRun(context, operation, entry)]
      : await context.api.pushOperations(batch.map((item) => item.operation));
  } catch (error) {
    if (!hasErrorCode(error, "invalid_request", "payload_too_large"))
      throw error;
    if (batch.length === 1)
      return [
        { operationId: operation.operationId, status: "rejected", error },
      ];

    const middleIndex = Math.floor(batch.length / 2);
    return [
      ...(await sendBatch(context, batch.slice(0, middleIndex))),
      ...(await sendBatch(context, batch.slice(middleIndex))),
    ];
  }
}

/** Sends the unacknowledged operations in order, and moves the rejected ones out of the outbox. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const { store, acknowledgedIds, batchSize } = context;
  const queue = store.state
    .getState()
    .outbox.flatMap((entry) =>
      entry.operations.map((operation) => ({ operation, entry })),
    )
    .filter(({ operation }) => !acknowledgedIds.has(operation.operationId));

  const rejections: Rejection[] = [];
  for (const batch of splitIntoBatches(queue, batchSize)) {
    const results = await sendBatch(context, batch);
    for (const [index, result] of results.entries()) {
      if (result.status === "applied") acknowledgedIds.add(result.operationId);
      else
        rejections.push({
          operation: batch[index].operation,
          message: result.error.message,
        });
    }
  }
  await recordRejections(store, rejections);
}
