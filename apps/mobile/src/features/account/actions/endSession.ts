import type { DeleteAccountRequest } from "@sheetwright/core/api/account";
import { deleteAccount } from "@sheetwright/core/client/accountRequests";
import { revokeSession } from "@sheetwright/core/client/authRequests";
import type { SessionStore } from "@sheetwright/core/session/sessionStore";
import type { SyncEngine } from "@sheetwright/core/sync/syncEngine";
import { logger } from "@/lib/logger";

async function removeUserFromDevice(
  sessionStore: SessionStore,
  syncEngine: SyncEngine,
): Promise<void> {
  await syncEngine.removeLocalData();
  await sessionStore.clearSession();
}

/** Removes the user's data from this device, unsynced changes included. It also works offline. */
export async function signOut(
  sessionStore: SessionStore,
  syncEngine: SyncEngine,
): Promise<void> {
  const { token } = sessionStore.state.getState();
  await removeUserFromDevice(sessionStore, syncEngine);
  if (!token) return;

  await revokeSession(sessionStore.apiClient, token).catch((error: unknown) =>
    logger.warn("The session was not revoked on the server", error),
  );
}

export async function deleteUser(
  sessionStore: SessionStore,
  syncEngine: SyncEngine,
  request: DeleteAccountRequest,
): Promise<void> {
  // Delivers the user's last changes to the teams that outlive the account.
  await syncEngine.syncNow();
  await deleteAccount(sessionStore.apiClient, request);
  await removeUserFromDevice(sessionStore, syncEngine);
}
