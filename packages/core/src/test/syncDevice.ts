import { randomUUID } from "node:crypto";
import type { AxiosAdapter } from "axios";
import type { Account } from "../api/account";
import { fetchAccount } from "../client/accountRequests";
import { createApiClient } from "../client/apiClient";
import { createGuestToken } from "../client/authRequests";
import { buildProjectChanges } from "../projects/projectChanges";
import type { RecordStore } from "../records/recordStore";
import { DocumentStore } from "../storage/documentStore";
import {
  createSingleTabCoordinator,
  type TabCoordinator,
} from "../storage/tabCoordinator";
import { SyncEngine } from "../sync/syncEngine";
import type { SyncSession } from "../sync/syncSession";
import { createProjectInputs } from "./factories";
import { USER_TOKEN } from "./fakeServer";
import {
  createMemoryKeyValueStore,
  type MemoryKeyValueStore,
} from "./memoryKeyValueStore";

/** A `FakeServer`, or the address of a real one with a session. */
interface ServerConnection {
  account: Account;
  adapter?: AxiosAdapter;
  baseUrl?: string;
  token?: string;
}

interface DeviceOptions {
  storage?: MemoryKeyValueStore;
  tabs?: TabCoordinator;
  workspaceId?: string;
}

/** Opens the real client, engine and record store on in-memory storage. It does not sync yet. */
export async function openSyncDevice(
  server: ServerConnection,
  options: DeviceOptions = {},
) {
  const {
    storage = createMemoryKeyValueStore(),
    tabs = createSingleTabCoordinator(),
  } = options;
  let { account } = server;
  const client = createApiClient({
    baseUrl: server.baseUrl ?? "",
    adapter: server.adapter,
    getToken: () => server.token ?? USER_TOKEN,
    onUnauthorized: () => undefined,
  });
  const session: SyncSession = {
    client,
    getAccount: () => account,
    getGuestToken: () => createGuestToken(client),
    async refreshAccount() {
      account = await fetchAccount(client);
    },
    async saveEntitlement(entitlement) {
      account = { ...account, entitlement };
    },
  };
  const device = {
    documents: new DocumentStore(storage),
    tabs,
    createId: randomUUID,
  };
  const engine = await SyncEngine.open(device, session);
  const store = await engine.selectWorkspace(
    options.workspaceId ?? account.ownWorkspaceId,
  );
  return { engine, store, storage, session };
}

/** Stores `inputs`, with their IDs, as one outbox entry. */
export async function commitProject(
  store: RecordStore,
  inputs = createProjectInputs(),
) {
  const ids = [...inputs.sheets, ...inputs.parts].map(({ id }) => id);
  let idIndex = 0;
  await store.commitChanges(
    buildProjectChanges(inputs.project.id, inputs, () => ids[idIndex++]),
  );
  return inputs;
}
