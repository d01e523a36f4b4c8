import type { OAuthRequest, OAuthResponse } from "@sheetwright/core/api/oauth";
import type { ServerDependencies } from "../../dependencies";
import { findOrCreateUser } from "../accounts/service";
import { sendEmailCode } from "../auth/emailCodes";
import { signInUser } from "../auth/service";
import {
  createPendingIdentity,
  findIdentityUserId,
  linkIdentity,
} from "./identities";
import { consumeIdToken, createIdTokenError } from "./idTokens";

/**
 * Signs in a known identity, or creates an account for a new, verified address. Any
 * other identity needs an e-mail code, so a provider alone never opens an existing account.
 */
export async function signInWithIdToken(
  dependencies: ServerDependencies,
  request: OAuthRequest,
): Promise<OAuthResponse> {
  const { database, getCurrentTime } = dependencies;
  const claims = await consumeIdToken(dependencies, request);
  const { email } = claims;
  const identity = { provider: request.provider, subject: claims.sub };
  const profile = {
    displayName: claims.name ?? request.displayName,
    defaultUnit: request.defaultUnit,
  };
  const now = getCurrentTime();

  const signInResponse = await database.transaction(async (transaction) => {
    const userId = await findIdentityUserId(transaction, identity);
    if (userId)
      return signInUser(transaction, { userId, isNewAccount: false }, now);
    if (!email || !claims.email_verified) return null;

    const user = await findOrCreateUser(
      transaction,
      { ...profile, email },
      now,
    );
    if (!user.isNewAccount) return null;
    await linkIdentity(transaction, identity, user.userId);
    return signInUser(transaction, user, now);
  });
  if (signInResponse) return signInResponse;
  if (!email) throw createIdTokenError();

  await sendEmailCode(dependencies, email);
  const linkToken = await createPendingIdentity(
    database,
    { ...identity, email },
    now,
  );
  return { status: "codeRequired", email, linkToken };
}
