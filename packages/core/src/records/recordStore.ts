import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { DocumentStore } from "../storage/documentStore";
import {
  createSingleTabCoordinator,
  type TabCoordinator,
} from "../storage/tabCoordinator";
import {
  type Collection,
  type EntityRecord,
  type EntityType,
  getCollectionKey,
} from "./entities";
import { loadCollections, reloadCollections } from "./loadCollections";
import type { OutboxEntry, RecordChange } from "./operation";
import {
  appendEntries,
  INITIAL_RECORD_STATE,
  type LoadedCollection,
  mergeCollections,
  type RecordState,
  selectReadError,
  selectRecords,
} from "./recordState";
import { RecordStorage } from "./recordStorage";
import { reuseArray } from "./structuralSharing";

export interface RecordStoreOptions {
  documents: DocumentStore;
  /** The prefix of this store's keys; distinct for each user and workspace. */
  namespace: string;
  /** Null for a guest. */
  userId: string | null;
  createId: () => string;
  /** Required when another store can use `namespace` at the same time. */
  tabs?: TabCoordinator;
  getEntitlementIssuedAt?: () => string;
}

function getLastSequence(entries: readonly OutboxEntry[]): number {
  return entries.at(-1)?.sequence ?? 0;
}

/**
 * One workspace's records on this device: what the server sent, with the outbox
 * applied on top. Collections load on demand. `state` changes only after the
 * storage write has succeeded, so nothing on screen is lost in a kill.
 */
export class RecordStore {
  /** Distinguishes this store from one opened earlier on the same namespace. */
  readonly instanceId: string;
  readonly namespace: string;
  readonly userId: string | null;
  readonly storage: RecordStorage;
  readonly createId: () => string;
  readonly state: StoreApi<RecordState> = createStore(
    () => INITIAL_RECORD_STATE,
  );
  private readonly tabs: TabCoordinator;
  private readonly getEntitlementIssuedAt?: () => string;
  /** The collections that `nextRead` will load, by collection key. */
  private readonly requestedCollections = new Map<string, Collection>();
  /** The commits that `state` does not show yet, oldest first. */
  private readonly pendingEntries = new Set<OutboxEntry>();
  private nextRead: Promise<void> | null = null;
  private isDestroyed = false;

  private constructor(options: RecordStoreOptions) {
    this.instanceId = options.createId();
    this.namespace = options.namespace;
    this.userId = options.userId;
    this.storage = new RecordStorage(options.documents, options.namespace);
    this.createId = options.createId;
    this.tabs = options.tabs ?? createSingleTabCoordinator();
    this.getEntitlementIssuedAt = options.getEntitlementIssuedAt;
  }

  static async open(options: RecordStoreOptions): Promise<RecordStore> {
    const store = new RecordStore(options);
    await store.reloadState();
    return store;
  }

  /**
   * Loads those of `collections` that `state` lacks; a failure goes to `state.readErrors`.
   * Calls in the same tick are batched into one change of `state`.
   */
  async preloadCollections(collections: readonly Collection[]): Promise<void> {
    if (!collections.every((collection) => this.isLoaded(collection)))
      await this.requestRead(collections);
  }

  /** Returns the current records of `collection`, deleted ones included, and keeps them in `state`. */
  loadRecords<T extends EntityType>(
    collection: Collection<T>,
  ): Promise<readonly EntityRecord<T>[]> {
    return this.tabs.runExclusive(this.namespace, async () => {
      await this.readCollections([collection]);
      const state = this.state.getState();
      const records = selectRecords(state, collection);
      if (!records) throw selectReadError(state, [collection]);
      return records;
    });
  }

  /** Returns the records of `collection` as they will be after the pending commits; undefined until it is loaded. */
  getExpectedRecords<T extends EntityType>(
    collection: Collection<T>,
  ): readonly EntityRecord<T>[] | undefined {
    const entries = [...this.pendingEntries];
    const state = appendEntries(this.state.getState(), entries, this.userId);
    return selectRecords(state, collection);
  }

  hasPendingCommits(): boolean {
    return this.pendingEntries.size > 0;
  }

  /**
   * Stores `changes` as one outbox entry: all of them or, on a `StorageError`, none.
   * The write starts in the same tick. Only the change of `state` waits for earlier work.
   */
  async commitChanges(changes: RecordChange[]): Promise<void> {
    const entry = this.createEntry(changes);
    if (entry.operations.length === 0) return;

    this.pendingEntries.add(entry);
    const write = Promise.allSettled([this.storage.outbox.writeEntry(entry)]);
    try {
      await this.runWrite(async () => {
        const [outcome] = await write;
        if (outcome.status === "rejected") throw outcome.reason;
        await this.publishEntry(entry);
      });
    } catch (error) {
      this.pendingEntries.delete(entry);
      if (this.isDestroyed)
        await write.then(() => this.storage.outbox.removeEntry(entry));
      throw error;
    }
  }

  /** Reads what other tabs have stored. Unchanged values keep their identity. */
  reloadState(): Promise<void> {
    return this.tabs.runExclusive(this.namespace, () => this.readState());
  }

  /** Gives `update` exclusive access to the storage, then publishes its writes as one change of `state`. */
  updateStorage<T>(
    update: (storage: RecordStorage, state: RecordState) => Promise<T>,
  ): Promise<T> {
    return this.runWrite(async () => {
      await this.readState();
      try {
        return await update(this.storage, this.state.getState());
      } finally {
        await this.readState();
      }
    });
  }

  /** Removes the workspace from the device, unsynced work included. Later writes reject. */
  destroyStorage(): Promise<void> {
    return this.runWrite(async () => {
      await this.storage.removeAllDocuments();
      this.isDestroyed = true;
    });
  }

  private createEntry(changes: RecordChange[]): OutboxEntry {
    const lastSequence = Math.max(
      getLastSequence(this.state.getState().outbox),
      getLastSequence([...this.pendingEntries]),
    );
    return {
      id: this.createId(),
      sequence: lastSequence + 1,
      createdAt: new Date().toISOString(),
      entitlementIssuedAt: this.getEntitlementIssuedAt?.() ?? null,
      operations: changes
        .filter((change) => Object.keys(change.changedValues).length > 0)
        .map((change) => ({ ...change, operationId: this.createId() })),
    };
  }

  private async publishEntry(entry: OutboxEntry): Promise<void> {
    const state = this.state.getState();
    // A read since the write began can have found later entries of another tab.
    if (getLastSequence(state.outbox) >= entry.sequence)
      await this.readState(entry);
    else this.state.setState(appendEntries(state, [entry], this.userId));
    this.pendingEntries.delete(entry);
  }

  private async runWrite<T>(write: () => Promise<T>): Promise<T> {
    const result = await this.tabs.runExclusive(this.namespace, async () => {
      if (this.isDestroyed)
        throw new Error(`Namespace "${this.namespace}" has been destroyed`);
      return write();
    });
    this.tabs.publishChange(this.namespace);
    return result;
  }

  private isLoaded(collection: Collection): boolean {
    return selectRecords(this.state.getState(), collection) !== undefined;
  }

  private requestRead(collections: readonly Collection[]): Promise<void> {
    for (const collection of collections)
      this.requestedCollections.set(getCollectionKey(collection), collection);

    this.nextRead ??= this.tabs.runExclusive(this.namespace, () => {
      const batch = [...this.requestedCollections.values()];
      this.requestedCollections.clear();
      this.nextRead = null;
      return this.readCollections(batch);
    });
    return this.nextRead;
  }

  private async readCollections(collections: Collection[]): Promise<void> {
    const missingCollections = collections.filter(
      (collection) => !this.isLoaded(collection),
    );
    if (missingCollections.length === 0) return;

    const { outbox, readErrors, corruptCollections } = this.state.getState();
    const { loadedCollections, errors } = await loadCollections(
      this,
      missingCollections,
      outbox,
    );
    this.publishState(
      {
        readErrors: { ...readErrors, ...errors },
        corruptCollections: reuseArray(
          corruptCollections,
          this.storage.listCorruptCollections(),
        ),
      },
      loadedCollections,
    );
  }

  private async readState(committedEntry?: OutboxEntry): Promise<void> {
    const oldState = this.state.getState();
    const [feed, trialRunId, contents] = await Promise.all([
      this.storage.readFeedState(),
      this.storage.readTrialRunId(),
      this.storage.outbox.readContents(),
    ]);
    // Writes can finish out of order, so only its own commit publishes a pending entry.
    const pendingIds = [...this.pendingEntries]
      .filter((entry) => entry !== committedEntry)
      .map(({ id }) => id);
    const outbox = reuseArray(
      oldState.outbox,
      contents.outbox.filter(({ id }) => !pendingIds.includes(id)),
    );
    const updatedCollections = await reloadCollections(this, oldState, outbox);

    this.publishState(
      {
        feed,
        trialRunId,
        outbox,
        failures: reuseArray(oldState.failures, contents.failures),
        unreadableKeys: reuseArray(
          oldState.unreadableKeys,
          contents.unreadableKeys,
        ),
        corruptCollections: reuseArray(
          oldState.corruptCollections,
          this.storage.listCorruptCollections(),
        ),
      },
      updatedCollections,
    );
  }

  private publishState(
    values: Partial<RecordState>,
    updatedCollections: LoadedCollection[] = [],
  ): void {
    const oldState = this.state.getState();
    const newState = {
      ...mergeCollections(oldState, updatedCollections),
      ...values,
    };
    if (!shallow(oldState, newState)) this.state.setState(newState);
  }
}
