import { randomUUID } from "node:crypto";
import {
  isSuccessStatus,
  type WebhookEvent,
} from "@sheetwright/core/api/apiSettings";
import { and, arrayContains, eq, not } from "drizzle-orm";
import type PgBoss from "pg-boss";
import type { Transaction } from "../../database/database";
import { joinTransaction, QUEUES } from "../../database/jobQueue";
import type { WorkerDependencies } from "../../dependencies";
import { type MemberKey, matchOwner } from "../workspaces/memberOwnership";
import { postMessage, type WebhookMessage } from "./postMessage";
import { decryptSecret } from "./secrets";
import { type WebhookRow, webhooks } from "./tables";

const GONE_STATUS = 410;

/** The delay starts at 5 to 10 s and doubles, so the last attempt follows the first by 23 to 46 hours. */
const RETRY_OPTIONS: PgBoss.SendOptions = {
  retryLimit: 14,
  retryDelay: 5,
  retryBackoff: true,
  expireInSeconds: 30,
};

interface EventPayload<Type> {
  type: Type;
  timestamp: Date;
  data: unknown;
}

export interface Delivery {
  webhookId: string;
  message: WebhookMessage;
}

export function createMessage(
  payload: EventPayload<WebhookEvent | "webhook.test">,
): WebhookMessage {
  return { id: `msg_${randomUUID()}`, body: JSON.stringify(payload) };
}

/** Queues one delivery for each subscribed webhook of `owner`, in the transaction that causes the event. */
export async function publishEvent(
  jobQueue: PgBoss,
  transaction: Transaction,
  owner: MemberKey,
  payload: EventPayload<WebhookEvent>,
): Promise<void> {
  const subscribers = await transaction
    .select({ webhookId: webhooks.id })
    .from(webhooks)
    .where(
      and(
        matchOwner(webhooks, owner),
        arrayContains(webhooks.events, [payload.type]),
      ),
    );
  const message = createMessage(payload);
  for (const { webhookId } of subscribers) {
    const delivery: Delivery = { webhookId, message };
    await jobQueue.send(QUEUES.webhookDeliveries, delivery, {
      ...RETRY_OPTIONS,
      db: joinTransaction(transaction),
    });
  }
}

/** Sends `message` once and records the outcome. Resolves to the status, or to null without a response. */
export async function attemptDelivery(
  dependencies: WorkerDependencies,
  { id, url, secretCiphertext, isDisabled }: WebhookRow,
  message: WebhookMessage,
): Promise<number | null> {
  const { config, database, logger, webhookPolicy, getCurrentTime } =
    dependencies;
  const secret = await decryptSecret(
    secretCiphertext,
    config.WEBHOOK_ENCRYPTION_KEY,
  );
  const status = await postMessage(
    message,
    { url, secret },
    webhookPolicy,
  ).catch((error) => {
    // Logged as text, because an AxiosError holds the URL and the headers.
    logger.info({ webhookId: id, cause: String(error) }, "Webhook unreachable");
    return null;
  });
  await database
    .update(webhooks)
    .set({
      lastStatus: status,
      lastAttemptAt: getCurrentTime(),
      isDisabled: isDisabled
        ? !isSuccessStatus(status)
        : status === GONE_STATUS,
    })
    // The outcome says nothing about a URL that was saved during the attempt.
    .where(and(eq(webhooks.id, id), eq(webhooks.url, url)));
  return status;
}

/** Rejects when the delivery must be retried. A removed or disabled webhook drops its deliveries. */
export async function processDelivery(
  dependencies: WorkerDependencies,
  { webhookId, message }: Delivery,
): Promise<void> {
  const [webhook] = await dependencies.database
    .select()
    .from(webhooks)
    .where(and(eq(webhooks.id, webhookId), not(webhooks.isDisabled)));
  if (!webhook) return;

  const status = await attemptDelivery(dependencies, webhook, message);
  if (!isSuccessStatus(status) && status !== GONE_STATUS)
    throw new Error(
      `Delivery to webhook ${webhookId} ended with status ${status}`,
    );
}
