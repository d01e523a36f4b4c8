import type { Account } from "../api/account";
import type { ApiClient } from "../client/apiClient";
import type { Entitlement } from "../plans/entitlement";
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
