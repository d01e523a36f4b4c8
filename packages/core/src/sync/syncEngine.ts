import { sumBy } from "@sheetwright/solver/collections";
import { createStore, type StoreApi } from "zustand/vanilla";
import { MAX_FEED_PAGE_SIZE } from "../api/sync";
import { hasErrorCode } from "../client/apiError";
import { countAllOwnProjects } from "../plans/countOwnProjects";
import { countQuoteDrafts } from "../quotes/countQuoteDrafts";
import type { OutboxEntry } from "../records/operation";
import type { RecordStore } from "../records/recordStore";
import type { RunContent } from "../records/runContent";
import { adoptGuestWork } from "./guestWork";
import { getWorkspaceNamespace } from "./namespaces";
import { countUnsyncedChanges } from "./pendingChanges";
import {
  copyUnsyncedWork,
  loadRemovedWorkspace,
  type RemovedWorkspace,
} from "./removedWorkspace";
import { SyncScheduler } from "./syncScheduler";
import type { SyncDevice, SyncSession } from "./syncSession";
import { syncWorkspace } from "./syncWorkspace";
import { type LocalWorkspace, WorkspaceRegistry } from "./workspaceRegistry";

const SYNC_LOCK_NAME = "sync";
/** After a failure, requests shrink to about 100 KB, which a weak connection carries within the timeout. */
const RETRY_BATCH_SIZE = 200;

export interface SyncState {
  /** Why the last cycle failed; null after a success. */
  error: unknown;
  /** When a cycle last succeeded; null until the first since the app started. */
  lastSyncedAt: Date | null;
  removedWorkspaces: RemovedWorkspace[];
}

/** Syncs the selected workspace of one session, and each of its other workspaces that has unsent changes. */
export class SyncEngine {
  readonly state: StoreApi<SyncState> = createStore<SyncState>(() => ({
    error: null,
    lastSyncedAt: null,
    removedWorkspaces: [],
  }));
  private readonly device: SyncDevice;
  private readonly session: SyncSession;
  private readonly registry: WorkspaceRegistry;
  private readonly scheduler = new SyncScheduler(() => this.runCycle());
  private selection: { id: string; unsubscribe: () => void } | null = null;
  private isStopped = false;

  private constructor(device: SyncDevice, session: SyncSession) {
    this.device = device;
    this.session = session;
    this.registry = new WorkspaceRegistry(device, session);
  }

  /** Adopts the guest's work, if there is any. It uses only device storage. */
  static async open(
    device: SyncDevice,
    session: SyncSession,
  ): Promise<SyncEngine> {
    const { user, ownWorkspaceId } = session.getAccount();
    await adoptGuestWork(
      device,
      getWorkspaceNamespace(user.id, ownWorkspaceId),
    );
    const engine = new SyncEngine(device, session);
    await engine.registry.reloadWorkspaces();
    return engine;
  }

  /** Resolves to the workspace's store without using the network. From then on, each edit in it starts a sync. */
  async selectWorkspace(id: string): Promise<RecordStore> {
    const { store } = await this.registry.openWorkspace(id);
    this.selection?.unsubscribe();
    const unsubscribe = store.state.subscribe((state, oldState) => {
      if (
        state.outbox.length > oldState.outbox.length ||
        state.corruptCollections.length > oldState.corruptCollections.length
      ) {
        this.scheduler.runAfterEdit();
      }
    });
    this.selection = { id, unsubscribe };
    return store;
  }

  /** Runs a cycle and schedules the following ones. It never rejects: a failure is reported in `state`. */
  syncNow(): Promise<void> {
    return this.scheduler.runNow();
  }

  /** Syncs every few seconds until the returned function is called. */
  startFastPolling(): () => void {
    return this.scheduler.startFastPolling();
  }

  /** Resolves to a run's content in `store`, and downloads it if the device does not have it. */
  loadRunContent(
    store: RecordStore,
    runId: string,
  ): Promise<RunContent | null> {
    const workspace = this.registry
      .listOpenWorkspaces()
      .find((open) => open.store === store);
    return workspace?.downloader.loadContent(runId) ?? Promise.resolve(null);
  }

  /** Returns the outbox entries of all workspaces. */
  listOutboxEntries(): OutboxEntry[] {
    return this.registry
      .listOpenWorkspaces()
      .flatMap(({ store }) => store.state.getState().outbox);
  }

  /** Counts the changes, in all workspaces, that exist only on this device. */
  countUnsyncedChanges(): number {
    return sumBy(this.registry.listOpenWorkspaces(), ({ store }) =>
      countUnsyncedChanges(store.state.getState()),
    );
  }

  /** Counts the unsaved quotes in all workspaces. They never sync. */
  countQuoteDrafts(): Promise<number> {
    return countQuoteDrafts(
      this.device.documents,
      this.registry.listOpenWorkspaces().map(({ store }) => store.namespace),
    );
  }

  /** Counts the projects, in all workspaces, to which the Free limit applies. */
  countOwnProjects(): Promise<number> {
    return countAllOwnProjects(
      this.session.getAccount().workspaces,
      this.registry.listOpenWorkspaces(),
    );
  }

  /** Removes a workspace that the user has left. With unsynced changes it goes to `removedWorkspaces` instead. */
  async releaseWorkspace(id: string): Promise<void> {
    const workspace = await this.registry.openWorkspace(id);
    if (countUnsyncedChanges(workspace.store.state.getState()) > 0)
      await this.reportRemoval(workspace);
    else await this.discardWorkspace(id);
  }

  /** Copies the unsynced work to the user's own workspace, then discards the workspace `id`. */
  async copyToOwnWorkspace(id: string): Promise<void> {
    const source = await this.registry.openWorkspace(id);
    const target = await this.registry.openWorkspace(
      this.session.getAccount().ownWorkspaceId,
    );
    await copyUnsyncedWork(source, target.store, this.device.documents);
    await this.discardWorkspace(id);
    this.scheduler.runAfterEdit();
  }

  /** Removes the workspace from this device, unsynced changes included. */
  async discardWorkspace(id: string): Promise<void> {
    await this.registry.destroyWorkspace(await this.registry.openWorkspace(id));
    this.replaceRemoval(id, null);
  }

  /** Stops syncing permanently and ignores pending responses. Stored data stays. */
  stopSyncing(): void {
    this.isStopped = true;
    this.scheduler.stopCycles();
    for (const { api } of this.registry.listOpenWorkspaces())
      api.abortRequests();
  }

  /** Stops syncing and removes all of the user's data from this device, unsynced changes included. */
  async removeLocalData(): Promise<void> {
    this.stopSyncing();
    await this.registry.destroyUserData();
  }

  private async runCycle(): Promise<void> {
    try {
      await this.device.tabs.runExclusive(SYNC_LOCK_NAME, () =>
        this.syncWorkspaces(),
      );
      this.state.setState({
        error: null,
        lastSyncedAt: new Date(),
      });
    } catch (error) {
      this.state.setState({ error });
      throw error;
    }
  }

  /** A failure in one workspace does not block the others. */
  private async syncWorkspaces(): Promise<void> {
    await this.registry.reloadWorkspaces();
    const errors: unknown[] = [];
    for (const workspace of this.registry.listOpenWorkspaces()) {
      if (this.isStopped || !this.needsSync(workspace)) continue;
      await this.syncMembership(workspace).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  /** The cached account can be out of date, so only the server decides that an unlisted workspace is gone. */
  private needsSync({ id, store }: LocalWorkspace): boolean {
    const hasOutbox = store.state.getState().outbox.length > 0;
    return id === this.selection?.id || hasOutbox || !this.isListed(id);
  }

  private isListed(id: string): boolean {
    return this.session
      .getAccount()
      .workspaces.some((workspace) => workspace.id === id);
  }

  private async syncMembership(workspace: LocalWorkspace): Promise<void> {
    const batchSize = this.state.getState().error
      ? RETRY_BATCH_SIZE
      : MAX_FEED_PAGE_SIZE;
    try {
      await syncWorkspace({ ...workspace, session: this.session, batchSize });
    } catch (error) {
      if (!hasErrorCode(error, "not_member")) throw error;
      if (this.isListed(workspace.id)) await this.session.refreshAccount();
      return this.reportRemoval(workspace);
    }
    this.replaceRemoval(workspace.id, null);
    // Not awaited, so that edits do not wait for downloads. A failed one is repeated after the next cycle.
    workspace.downloader.downloadMissingContents().catch(() => undefined);
  }

  private async reportRemoval(workspace: LocalWorkspace): Promise<void> {
    const removal = await loadRemovedWorkspace(workspace);
    const isOnDevice = this.registry.listOpenWorkspaces().includes(workspace);
    if (isOnDevice) this.replaceRemoval(workspace.id, removal);
  }

  private replaceRemoval(id: string, removal: RemovedWorkspace | null): void {
    const others = this.state
      .getState()
      .removedWorkspaces.filter((other) => other.id !== id);
    this.state.setState({
      removedWorkspaces: removal ? [...others, removal] : others,
    });
  }
}
