import type { Account } from "../api/account";
import type { ApiClient } from "../client/apiClient";
import type { Entitlement } from "../plans/entitlement";
import type { SessionStore } from "../session/sessionStore";
import type { DocumentStore } from "../storage/documentStore";
import type { TabCoordinator } from "../storage/tabCoordinator";

export interface SyncDevice {
  documents: DocumentStore;
  tabs: TabCoordinator;
  createId: () => string;
}

/** What sync needs from a signed-in session. */
export interface SyncSession {
  client: ApiClient;
  getAccount: () => Account;
  /** Fetches the account again, after the server has reported the end of a membership. */
  refreshAccount: () => Promise<unknown>;
  saveEntitlement: (entitlement: Entitlement) => Promise<unknown>;
  /** Resolves to the device's guest token, and requests one if it has none. */
  getGuestToken: () => Promise<string>;
}

/**
 * Binds `sessionStore` to `userId`; null unless that user is signed in. Once another user
 * has signed in, requests reject, so that one user's outbox is never sent with another's token.
 */
export function createSyncSession(
  sessionStore: SessionStore,
  userId: string,
): SyncSession | null {
  function findAccount(): Account | null {
    const account = sessionStore.getAccount();
    return account?.user.id === userId ? account : null;
  }

  const initialAccount = findAccount();
  if (!initialAccount) return null;
  return {
    client: {
      async sendRequest(request) {
        if (!findAccount())
          throw new Error(`The session of user ${userId} has ended`);
        return sessionStore.apiClient.sendRequest(request);
      },
    },
    getAccount: () => findAccount() ?? initialAccount,
    refreshAccount: () => sessionStore.refreshAccount(),
    saveEntitlement: (entitlement) => sessionStore.saveEntitlement(entitlement),
    getGuestToken: () => sessionStore.getGuestToken(),
  };
}
