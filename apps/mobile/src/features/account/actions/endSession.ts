import type { DeleteAccountRequest } from "@sheetwright/core/api/account";
import { deleteAccount } from "@sheetwright/core/client/accountRequests";
import type { SessionStore } from "@sheetwright/core/session/sessionStore";
import type { SyncEngine } from "@sheetwright/core/sync/syncEngine";

/** Removes the user's data from this device, unsynced changes included. `useSessionRefresh` revokes the session. */
export async function signOut(
  sessionStore: SessionStore,
  syncEngine: SyncEngine,
): Promise<void> {
  const { token } = sessionStore.state.getState();
  await syncEngine.removeLocalData();
  if (token) await sessionStore.revocations.addToken(token);
  await sessionStore.clearSession();
}

export async function deleteUser(
  sessionStore: SessionStore,
  syncEngine: SyncEngine,
  request: DeleteAccountRequest,
): Promise<void> {
  // Delivers the user's last changes to the teams that outlive the account.
  await syncEngine.syncNow();
  await deleteAccount(sessionStore.apiClient, request);
  await syncEngine.removeLocalData();
  await sessionStore.clearSession();
}
