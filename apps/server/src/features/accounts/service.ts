import type {
  Account,
  UpdateAccountRequest,
} from "@sheetwright/core/api/account";
import { MAX_NAME_LENGTH } from "@sheetwright/core/records/fields";
import { eq } from "drizzle-orm";
import { upperFirst } from "es-toolkit/string";
import type { Executor, Transaction } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import { getEntitlement } from "../plans/entitlements";
import { createOwnWorkspace, listWorkspaces } from "../workspaces/service";
import { workspaces } from "../workspaces/tables";
import { users } from "./tables";

interface Profile extends UpdateAccountRequest {
  email: string;
}

export interface ResolvedUser {
  userId: string;
  isNewAccount: boolean;
}

/** `anna.holt+shop@example.com` gives "Anna Holt". */
function getDefaultDisplayName(email: string): string {
  const [localPart] = email.split("@");
  const words = localPart.split("+")[0].match(/[^._]+/g) ?? [localPart];
  return words.map(upperFirst).join(" ").slice(0, MAX_NAME_LENGTH).trimEnd();
}

/** A new account gets the values of `profile` and a workspace. An existing one is left unchanged. */
export async function findOrCreateUser(
  transaction: Transaction,
  { email, defaultUnit, displayName = getDefaultDisplayName(email) }: Profile,
  now: Date,
): Promise<ResolvedUser> {
  const [newUser] = await transaction
    .insert(users)
    .values({ email, displayName, defaultUnit, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (newUser) {
    await createOwnWorkspace(transaction, newUser, now);
    return { userId: newUser.id, isNewAccount: true };
  }

  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.email, email));
  return { userId: user.id, isNewAccount: false };
}

export async function getAccount(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<Account> {
  const [{ user, ownWorkspaceId }] = await executor
    .select({
      user: {
        id: users.id,
        email: users.email,
        displayName: users.displayName,
        defaultUnit: users.defaultUnit,
      },
      ownWorkspaceId: workspaces.id,
    })
    .from(users)
    .innerJoin(workspaces, eq(workspaces.ownerId, users.id))
    .where(eq(users.id, userId));
  return {
    user,
    ownWorkspaceId,
    workspaces: await listWorkspaces(executor, userId),
    entitlement: await getEntitlement(executor, userId, now),
    serverTime: now.toISOString(),
  };
}

export async function updateAccount(
  { database, getCurrentTime }: ServerDependencies,
  userId: string,
  values: UpdateAccountRequest,
): Promise<Account> {
  if (Object.keys(values).length > 0) {
    await database.update(users).set(values).where(eq(users.id, userId));
  }
  return getAccount(database, userId, getCurrentTime());
}
