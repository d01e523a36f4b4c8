import { Mutex } from "async-mutex";
import { RecordStore } from "../records/recordStore";
import { getUserPrefix, getWorkspaceNamespace } from "./namespaces";
import { RunDownloader } from "./runDownloader";
import { SyncApi } from "./syncApi";
import type { SyncDevice, SyncSession } from "./syncSession";

export interface LocalWorkspace {
  id: string;
  store: RecordStore;
  api: SyncApi;
  downloader: RunDownloader;
  /** Operations that the server has applied. They leave the outbox once a pull has brought their effect. */
  acknowledgedIds: Set<string>;
}

/** Holds one open record store for each workspace that the session's user has on this device. */
export class WorkspaceRegistry {
  private readonly device: SyncDevice;
  private readonly session: SyncSession;
  private readonly userId: string;
  private readonly workspacesById = new Map<string, LocalWorkspace>();
  private readonly mutex = new Mutex();

  constructor(device: SyncDevice, session: SyncSession) {
    this.device = device;
    this.session = session;
    this.userId = session.getAccount().user.id;
  }

  listOpenWorkspaces(): LocalWorkspace[] {
    return [...this.workspacesById.values()];
  }

  openWorkspace(id: string): Promise<LocalWorkspace> {
    return this.mutex.runExclusive(async () => {
      const workspace =
        this.workspacesById.get(id) ?? (await this.createWorkspace(id));
      this.workspacesById.set(id, workspace);
      return workspace;
    });
  }

  /** Opens every workspace that has data in storage, and reads what other tabs have stored in it. */
  async reloadWorkspaces(): Promise<void> {
    for (const { store } of this.listOpenWorkspaces())
      await store.reloadState();

    const storedIds = await this.device.documents.listDirectoryNames(
      getUserPrefix(this.userId),
    );
    for (const id of storedIds) await this.openWorkspace(id);
  }

  async destroyWorkspace({ id, api, store }: LocalWorkspace): Promise<void> {
    await store.destroyStorage();
    api.abortRequests();
    this.workspacesById.delete(id);
  }

  async destroyUserData(): Promise<void> {
    for (const workspace of this.listOpenWorkspaces())
      await this.destroyWorkspace(workspace);
    await this.device.documents.removeDocuments(getUserPrefix(this.userId));
  }

  private async createWorkspace(id: string): Promise<LocalWorkspace> {
    const store = await RecordStore.open({
      ...this.device,
      namespace: getWorkspaceNamespace(this.userId, id),
      userId: this.userId,
      getEntitlementIssuedAt: () =>
        this.session.getAccount().entitlement.issuedAt,
    });
    const api = new SyncApi(this.session.client, id);
    const downloader = new RunDownloader(store, api);
    return { id, store, api, downloader, acknowledgedIds: new Set() };
  }
}
