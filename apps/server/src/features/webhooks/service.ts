import type {
  CreatedSecret,
  TestDelivery,
  Webhook,
  WebhookRequest,
} from "@sheetwright/core/api/apiSettings";
import { and, desc, eq } from "drizzle-orm";
import type { Database, Executor } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { lockApiAccess, requireApiPlan } from "../apiKeys/apiAccess";
import { consumeRateLimit } from "../rateLimits/service";
import { type MemberKey, matchOwner } from "../workspaces/memberOwnership";
import { attemptDelivery, createMessage } from "./deliveries";
import type { WebhookPolicy } from "./policy";
import { encryptSecret, generateSecret } from "./secrets";
import { type WebhookRow, webhooks } from "./tables";

const MAX_WEBHOOK_COUNT = 10;

interface WebhookKey {
  webhookId: string;
  userId: string;
}

/** The host is checked at each delivery instead, because its DNS records can change. */
function requireAllowedProtocol(url: string, policy: WebhookPolicy): void {
  if (new URL(url).protocol === "https:" || policy.allowsHttp) return;
  throw new ApiError(
    "invalid_request",
    "Use an address that starts with https://.",
    { field: "url" },
  );
}

async function getWebhook(
  database: Database,
  { webhookId, userId }: WebhookKey,
): Promise<WebhookRow> {
  const [webhook] = await database
    .select()
    .from(webhooks)
    .where(and(eq(webhooks.id, webhookId), eq(webhooks.userId, userId)));
  if (!webhook)
    throw new ApiError("not_found", "This webhook has been removed.");
  return webhook;
}

export async function listWebhooks(
  executor: Executor,
  owner: MemberKey,
): Promise<Webhook[]> {
  const rows = await executor
    .select()
    .from(webhooks)
    .where(matchOwner(webhooks, owner))
    .orderBy(desc(webhooks.createdAt));
  return rows.map((row) => ({
    id: row.id,
    url: row.url,
    events: row.events,
    lastAttemptAt: row.lastAttemptAt?.toISOString() ?? null,
    lastStatus: row.lastStatus,
    isDisabled: row.isDisabled,
  }));
}

export function createWebhook(
  { config, database, webhookPolicy, getCurrentTime }: ServerDependencies,
  owner: MemberKey,
  request: WebhookRequest,
): Promise<CreatedSecret> {
  requireAllowedProtocol(request.url, webhookPolicy);
  return database.transaction(async (transaction) => {
    const createdAt = getCurrentTime();
    await lockApiAccess(transaction, owner, createdAt);
    if ((await listWebhooks(transaction, owner)).length >= MAX_WEBHOOK_COUNT) {
      throw new ApiError(
        "limit_reached",
        `You can have up to ${MAX_WEBHOOK_COUNT} webhooks. Remove one first.`,
      );
    }
    const secret = generateSecret();
    const secretCiphertext = await encryptSecret(
      secret,
      config.WEBHOOK_ENCRYPTION_KEY,
    );
    const [{ id }] = await transaction
      .insert(webhooks)
      .values({ ...owner, ...request, secretCiphertext, createdAt })
      .returning();
    return { id, secret };
  });
}

/** Keeps the signing secret. A new URL starts without a delivery status. */
export async function updateWebhook(
  { database, webhookPolicy }: ServerDependencies,
  key: WebhookKey,
  request: WebhookRequest,
): Promise<void> {
  requireAllowedProtocol(request.url, webhookPolicy);
  const { id, url } = await getWebhook(database, key);
  const values =
    request.url === url
      ? request
      : {
          ...request,
          lastAttemptAt: null,
          lastStatus: null,
          isDisabled: false,
        };
  await database.update(webhooks).set(values).where(eq(webhooks.id, id));
}

export async function deleteWebhook(
  database: Database,
  key: WebhookKey,
): Promise<void> {
  const { id } = await getWebhook(database, key);
  await database.delete(webhooks).where(eq(webhooks.id, id));
}

/** Sends a `webhook.test` event at once, without retries. */
export async function sendTestDelivery(
  dependencies: ServerDependencies,
  key: WebhookKey,
): Promise<TestDelivery> {
  const { database, getCurrentTime } = dependencies;
  const webhook = await getWebhook(database, key);
  await requireApiPlan(database, key.userId, getCurrentTime());
  await consumeRateLimit(
    dependencies,
    "RATE_LIMIT_WEBHOOK_TESTS_PER_HOUR",
    key.userId,
  );
  const message = createMessage({
    type: "webhook.test",
    timestamp: getCurrentTime(),
    data: { webhookId: webhook.id },
  });
  return { lastStatus: await attemptDelivery(dependencies, webhook, message) };
}
