import type {
  SignInResponse,
  VerifyCodeRequest,
} from "@sheetwright/core/api/auth";
import type { Transaction } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import {
  findOrCreateUser,
  getAccount,
  type ResolvedUser,
} from "../accounts/service";
import { linkPendingIdentity } from "../oauth/identities";
import { consumeEmailCode } from "./emailCodes";
import { createSession } from "./sessions";

export async function signInUser(
  transaction: Transaction,
  { userId, isNewAccount }: ResolvedUser,
  now: Date,
): Promise<SignInResponse> {
  return {
    status: "signedIn",
    token: await createSession(transaction, userId, now),
    account: await getAccount(transaction, userId, now),
    isNewAccount,
  };
}

export async function signInWithCode(
  dependencies: ServerDependencies,
  { email, code, linkToken, defaultUnit }: VerifyCodeRequest,
): Promise<SignInResponse> {
  await consumeEmailCode(dependencies, email, code);

  const now = dependencies.getCurrentTime();
  return dependencies.database.transaction(async (transaction) => {
    const user = await findOrCreateUser(
      transaction,
      { email, defaultUnit },
      now,
    );
    if (linkToken) {
      await linkPendingIdentity(
        transaction,
        { linkToken, email, userId: user.userId },
        now,
      );
    }
    return signInUser(transaction, user, now);
  });
}
