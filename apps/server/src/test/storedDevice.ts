import { randomUUID } from "node:crypto";
import { SessionStore } from "@sheetwright/core/session/sessionStore";
import { DocumentStore } from "@sheetwright/core/storage/documentStore";
import { createSingleTabCoordinator } from "@sheetwright/core/storage/tabCoordinator";
import { SyncEngine } from "@sheetwright/core/sync/syncEngine";
import { createSyncSession } from "@sheetwright/core/sync/syncSession";
import { createTokenStore } from "@sheetwright/core/test/accountFactories";
import { createMemoryKeyValueStore } from "@sheetwright/core/test/memoryKeyValueStore";

export function getFixtureUrl(formatVersion: number, fileName: string): URL {
  return new URL(
    `fixtures/format-${formatVersion}/${fileName}`,
    import.meta.url,
  );
}

/** Starts the app's core, session included, on a storage that holds `values`. */
export async function openStoredDevice(
  baseUrl: string,
  values: Record<string, string> = {},
) {
  const storage = createMemoryKeyValueStore();
  storage.values = new Map(Object.entries(values));
  const device = {
    documents: new DocumentStore(storage),
    tabs: createSingleTabCoordinator(),
    createId: randomUUID,
  };
  const sessionStore = await SessionStore.open({
    ...device,
    tokenStore: createTokenStore(storage),
    baseUrl,
  });

  async function openOwnWorkspace() {
    const account = sessionStore.getAccount();
    const session = account && createSyncSession(sessionStore, account.user.id);
    if (!session) throw new Error("The device has no user session");
    const engine = await SyncEngine.open(device, session);
    return {
      engine,
      store: await engine.selectWorkspace(account.ownWorkspaceId),
    };
  }
  return { ...device, storage, sessionStore, openOwnWorkspace };
}
