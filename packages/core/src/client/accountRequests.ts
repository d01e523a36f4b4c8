import {
  type Account,
  accountSchema,
  type DeleteAccountRequest,
  type UpdateAccountRequest,
} from "../api/account";
import { entitlementResponseSchema } from "../api/plans";
import type { Entitlement } from "../plans/entitlement";
import { type ApiClient, noContentSchema } from "./apiClient";

export function fetchAccount(client: ApiClient): Promise<Account> {
  return client.sendRequest({
    method: "get",
    path: "/me",
    responseSchema: accountSchema,
  });
}

export function updateAccount(
  client: ApiClient,
  body: UpdateAccountRequest,
): Promise<Account> {
  return client.sendRequest({
    method: "patch",
    path: "/me",
    body,
    responseSchema: accountSchema,
  });
}

export function deleteAccount(
  client: ApiClient,
  body: DeleteAccountRequest,
): Promise<void> {
  return client.sendRequest({
    method: "post",
    path: "/me/delete",
    body,
    responseSchema: noContentSchema,
  });
}

/** Counts the calculation of `runId` for the user or, with `guestToken`, as that guest's trial. */
export async function consumeQuota(
  client: ApiClient,
  runId: string,
  guestToken?: string,
): Promise<Entitlement> {
  const { entitlement } = await client.sendRequest({
    method: "post",
    path: "/quota/consume",
    body: { runId },
    token: guestToken,
    responseSchema: entitlementResponseSchema,
  });
  return entitlement;
}
