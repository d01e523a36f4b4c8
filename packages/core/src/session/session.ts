import { sortDescending } from "@sheetwright/solver/collections";
import { z } from "zod";
import { type Account, accountSchema } from "../api/account";
import type { Entitlement } from "../plans/entitlement";
import { idSchema, lengthUnitSchema } from "../records/fields";

const guestSessionSchema = z.object({
  kind: z.literal("guest"),
  defaultUnit: lengthUnitSchema.optional(),
});

const userSessionSchema = z.object({
  kind: z.literal("user"),
  /** The last one that the server sent. */
  account: accountSchema,
  /** The open workspace; always one of `account.workspaces`. */
  workspaceId: idSchema,
});

export const storedSessionSchema = z.discriminatedUnion("kind", [
  guestSessionSchema,
  userSessionSchema,
]);

export type StoredSession = z.infer<typeof storedSessionSchema>;
export type UserSession = z.infer<typeof userSessionSchema>;

/** A user's session without a token. Their records and outbox stay on the device. */
type ExpiredSession = Omit<UserSession, "kind"> & { kind: "expired" };

export type Session = StoredSession | ExpiredSession;

export function isActiveSession(
  session: Session | null,
): session is StoredSession {
  return session !== null && session.kind !== "expired";
}

/** Returns the workspace with the most changes, which for a team member is not their own. */
export function findMostUsedWorkspaceId({ workspaces }: Account): string {
  return sortDescending(workspaces, ({ revision }) => revision)[0].id;
}

/** Opens the user's own workspace unless they are a member of `preferredWorkspaceId`. */
export function buildUserSession(
  account: Account,
  preferredWorkspaceId?: string,
): UserSession {
  const workspace = account.workspaces.find(
    ({ id }) => id === preferredWorkspaceId,
  );
  return {
    kind: "user",
    account,
    workspaceId: workspace?.id ?? account.ownWorkspaceId,
  };
}

/** Responses can arrive out of order, so an older `entitlement` is ignored. */
export function mergeEntitlement(
  account: Account,
  entitlement: Entitlement,
): Account {
  return entitlement.issuedAt < account.entitlement.issuedAt
    ? account
    : { ...account, entitlement };
}

/** Ignores `received` when it is another user's account or older than `cached`. */
export function mergeAccount(cached: Account, received: Account): Account {
  if (
    received.user.id !== cached.user.id ||
    received.serverTime < cached.serverTime
  )
    return cached;

  const { entitlement } = mergeEntitlement(cached, received.entitlement);
  return { ...received, entitlement };
}
