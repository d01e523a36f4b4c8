import { randomUUID } from "node:crypto";
import { addDays } from "date-fns";
import type { Account, WorkspaceSummary } from "../api/account";
import { buildEntitlement, type Usage } from "../plans/entitlement";
import type { ProductId } from "../plans/products";
import type { TokenStore } from "../session/tokenStore";
import type { KeyValueStore } from "../storage/keyValueStore";
import { createEntitlement } from "./planFactories";

interface AccountOptions {
  /** A store purchase that lasts seven days from now. Without it, the plan is Free. */
  productId?: ProductId;
  usage?: Partial<Usage>;
  /** The first one is the user's own. */
  workspaces?: WorkspaceSummary[];
}

export function createWorkspace(
  values: Partial<WorkspaceSummary> = {},
): WorkspaceSummary {
  return {
    id: randomUUID(),
    name: "Oakline Joinery",
    role: "admin",
    memberCount: 1,
    adminCount: 1,
    ownProjectCount: 0,
    revision: 0,
    ...values,
  };
}

/** Returns an account that the server issued at the current time. */
export function createAccount({
  productId,
  usage,
  workspaces = [createWorkspace()],
}: AccountOptions = {}): Account {
  const now = new Date();
  const period = {
    startsAt: now.toISOString(),
    expiresAt: addDays(now, 7).toISOString(),
  };
  return {
    user: {
      id: randomUUID(),
      email: "maya@oakline.example",
      displayName: "Maya Lindqvist",
      defaultUnit: "mm",
    },
    ownWorkspaceId: workspaces[0].id,
    workspaces,
    entitlement: buildEntitlement(
      productId ? [{ productId, source: "store", ...period }] : [],
      createEntitlement([], usage),
      now,
    ),
    serverTime: now.toISOString(),
  };
}

/** Keeps the tokens in `storage`, so that one object holds a test device's whole state. */
export function createTokenStore(storage: KeyValueStore): TokenStore {
  return {
    readToken: (key) => storage.getItem(key),
    writeToken: (key, token) => storage.setItem(key, token),
    removeToken: (key) => storage.removeItems([key]),
  };
}
