import { randomBytes } from "node:crypto";
import type { ApiKey, CreatedSecret } from "@sheetwright/core/api/apiSettings";
import { and, desc, eq, isNull } from "drizzle-orm";
import type { Executor } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { hashToken } from "../auth/tokens";
import { type MemberKey, matchOwner } from "../workspaces/memberOwnership";
import { lockApiAccess } from "./apiAccess";
import { apiKeys } from "./tables";

const KEY_PREFIX = "sw_";
const KEY_BYTE_COUNT = 20;
const SUFFIX_LENGTH = 4;
const MAX_API_KEY_COUNT = 20;

const isActive = isNull(apiKeys.revokedAt);

export async function listApiKeys(
  executor: Executor,
  owner: MemberKey,
): Promise<ApiKey[]> {
  const rows = await executor
    .select()
    .from(apiKeys)
    .where(and(matchOwner(apiKeys, owner), isActive))
    .orderBy(desc(apiKeys.createdAt));
  return rows.map(({ id, label, suffix, createdAt, lastUsedAt }) => ({
    id,
    label,
    suffix,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  }));
}

/** Stores the hash of `secret`, never the secret itself. */
export async function insertApiKey(
  executor: Executor,
  secret: string,
  values: MemberKey & { label: string; createdAt: Date },
): Promise<CreatedSecret> {
  const [{ id }] = await executor
    .insert(apiKeys)
    .values({
      ...values,
      hash: hashToken(secret),
      suffix: secret.slice(-SUFFIX_LENGTH),
    })
    .returning();
  return { id, secret };
}

export function createApiKey(
  { database, getCurrentTime }: ServerDependencies,
  owner: MemberKey,
  label: string,
): Promise<CreatedSecret> {
  return database.transaction(async (transaction) => {
    const createdAt = getCurrentTime();
    await lockApiAccess(transaction, owner, createdAt);
    if ((await listApiKeys(transaction, owner)).length >= MAX_API_KEY_COUNT) {
      throw new ApiError(
        "limit_reached",
        `You can have up to ${MAX_API_KEY_COUNT} keys. Revoke one first.`,
      );
    }
    const secret = `${KEY_PREFIX}${randomBytes(KEY_BYTE_COUNT).toString("hex")}`;
    return insertApiKey(transaction, secret, { ...owner, label, createdAt });
  });
}

/** Needs no plan, so that a suspended key can be revoked. */
export async function revokeApiKey(
  { database, getCurrentTime }: ServerDependencies,
  userId: string,
  apiKeyId: string,
): Promise<void> {
  const { rowCount } = await database
    .update(apiKeys)
    .set({ revokedAt: getCurrentTime() })
    .where(and(eq(apiKeys.id, apiKeyId), eq(apiKeys.userId, userId), isActive));
  if (rowCount === 0)
    throw new ApiError("not_found", "This key has already been revoked.");
}

/** Records a use of the key and resolves to its owner, or to undefined when it is unknown or revoked. */
export async function authenticateApiKey(
  { database, getCurrentTime }: ServerDependencies,
  secret: string,
): Promise<MemberKey | undefined> {
  const [owner] = await database
    .update(apiKeys)
    .set({ lastUsedAt: getCurrentTime() })
    .where(and(eq(apiKeys.hash, hashToken(secret)), isActive))
    .returning({ workspaceId: apiKeys.workspaceId, userId: apiKeys.userId });
  return owner;
}
