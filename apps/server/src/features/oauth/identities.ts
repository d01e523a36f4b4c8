import type { OAuthProviderId } from "@sheetwright/core/api/oauth";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt } from "drizzle-orm";
import type { Executor } from "../../database/database";
import { generateToken, hashToken } from "../auth/tokens";
import { identities, pendingIdentities } from "./tables";

/** Longer than a code's lifetime, so that a link token also works with a code that was sent again. */
const LINK_LIFETIME_MINUTES = 60;

interface Identity {
  provider: OAuthProviderId;
  subject: string;
}

interface LinkRequest {
  linkToken: string;
  /** The address that the user has just proved. */
  email: string;
  userId: string;
}

export async function findIdentityUserId(
  executor: Executor,
  { provider, subject }: Identity,
): Promise<string | null> {
  const [identity] = await executor
    .select()
    .from(identities)
    .where(
      and(eq(identities.provider, provider), eq(identities.subject, subject)),
    );
  return identity?.userId ?? null;
}

export async function linkIdentity(
  executor: Executor,
  { provider, subject }: Identity,
  userId: string,
): Promise<void> {
  await executor
    .insert(identities)
    .values({ provider, subject, userId })
    .onConflictDoNothing();
}

/** Resolves to the link token. */
export async function createPendingIdentity(
  executor: Executor,
  identity: Identity & { email: string },
  now: Date,
): Promise<string> {
  const linkToken = generateToken();
  await executor.insert(pendingIdentities).values({
    ...identity,
    tokenHash: hashToken(linkToken),
    expiresAt: addMinutes(now, LINK_LIFETIME_MINUTES),
  });
  return linkToken;
}

/** Links nothing when `linkToken` is unknown, has expired or belongs to another address. */
export async function linkPendingIdentity(
  executor: Executor,
  { linkToken, email, userId }: LinkRequest,
  now: Date,
): Promise<void> {
  const [identity] = await executor
    .delete(pendingIdentities)
    .where(
      and(
        eq(pendingIdentities.tokenHash, hashToken(linkToken)),
        eq(pendingIdentities.email, email),
        gt(pendingIdentities.expiresAt, now),
      ),
    )
    .returning();
  if (identity) await linkIdentity(executor, identity, userId);
}
