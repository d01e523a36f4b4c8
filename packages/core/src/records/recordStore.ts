import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { DocumentStore } from "../storage/documentStore";
import { applyOutbox } from "./applyOutbox";
import {
  type Collection,
  type EntityRecord,
  type EntityType,
  getCollectionKey,
} from "./entities";
import type { OutboxEntry, RecordChange } from "./operation";
import type { RecordMetadata } from "./recordMetadata";
import { RecordStorage } from "./recordStorage";

interface LoadedCollection {
  collection: Collection;
  /** Server records with the outbox applied, deleted ones included. */
  records: readonly EntityRecord[];
}

export interface RecordState {
  outbox: readonly OutboxEntry[];
  /** By collection key. */
  loadedCollections: Readonly<Record<string, LoadedCollection>>;
}

interface RecordStoreOptions {
  documents: DocumentStore;
  /** The prefix of this store's keys; distinct for each user and workspace. */
  namespace: string;
  /** Null for a guest. */
  userId: string | null;
  createId: () => string;
}

/** Returns the records of `collection`, deleted ones included; undefined until it is loaded. */
export function selectRecords<T extends EntityType>(
  state: RecordState,
  collection: Collection<T>,
): readonly EntityRecord<T>[] | undefined {
  const records: readonly RecordMetadata[] | undefined =
    state.loadedCollections[getCollectionKey(collection)]?.records;
  return records as readonly EntityRecord<T>[] | undefined;
}

/**
 * One workspace's records on this device: what the server sent, with the outbox
 * applied on top. Collections load on demand. `state` changes only after the
 * storage write has succeeded, so nothing on screen is lost in a kill.
 */
export class RecordStore {
  /** Distinguishes this store from one opened earlier on the same namespace. */
  readonly instanceId: string;
  readonly storage: RecordStorage;
  readonly createId: () => string;
  readonly state: StoreApi<RecordState> = createStore<RecordState>(() => ({
    outbox: [],
    loadedCollections: {},
  }));
  private readonly userId: string | null;
  private readonly mutex = new Mutex();

  private constructor({
    documents,
    namespace,
    userId,
    createId,
  }: RecordStoreOptions) {
    this.instanceId = createId();
    this.storage = new RecordStorage(documents, namespace);
    this.userId = userId;
    this.createId = createId;
  }

  static async open(options: RecordStoreOptions): Promise<RecordStore> {
    const store = new RecordStore(options);
    await store.reloadState();
    return store;
  }

  /** Returns the current records of `collection`, deleted ones included, and keeps them in `state`. */
  async loadRecords<T extends EntityType>(
    collection: Collection<T>,
  ): Promise<readonly EntityRecord<T>[]> {
    return this.mutex.runExclusive(async () => {
      if (!selectRecords(this.state.getState(), collection)) {
        await this.readCollections([collection], this.state.getState().outbox);
      }
      return selectRecords(this.state.getState(), collection) ?? [];
    });
  }

  /** Stores `changes` as one outbox entry: all of them or, on a `StorageError`, none. */
  commitChanges(changes: RecordChange[]): Promise<void> {
    const operations = changes
      .filter((change) => Object.keys(change.changedValues).length > 0)
      .map((change) => ({ ...change, operationId: this.createId() }));

    return this.mutex.runExclusive(async () => {
      if (operations.length === 0) return;

      const { outbox, loadedCollections } = this.state.getState();
      const entry: OutboxEntry = {
        id: this.createId(),
        sequence: (outbox.at(-1)?.sequence ?? 0) + 1,
        createdAt: new Date().toISOString(),
        operations,
      };
      await this.storage.writeOutboxEntry(entry);

      const updatedCollections = Object.values(loadedCollections).map(
        ({ collection, records }) => ({
          collection,
          records: applyOutbox(collection, records, [entry], this.userId),
        }),
      );
      this.publishState([...outbox, entry], updatedCollections);
    });
  }

  /** Reads the outbox and the loaded collections from storage again. */
  reloadState(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const collections = Object.values(
        this.state.getState().loadedCollections,
      ).map(({ collection }) => collection);
      await this.readCollections(collections, await this.storage.readOutbox());
    });
  }

  private async readCollections(
    collections: Collection[],
    outbox: readonly OutboxEntry[],
  ): Promise<void> {
    const updatedCollections = await Promise.all(
      collections.map(async (collection) => {
        const serverRecords = await this.storage.readServerRecords(collection);
        return {
          collection,
          records: applyOutbox(collection, serverRecords, outbox, this.userId),
        };
      }),
    );
    this.publishState(outbox, updatedCollections);
  }

  private publishState(
    outbox: readonly OutboxEntry[],
    updatedCollections: LoadedCollection[],
  ): void {
    const loadedCollections = { ...this.state.getState().loadedCollections };
    for (const updated of updatedCollections) {
      loadedCollections[getCollectionKey(updated.collection)] = updated;
    }
    this.state.setState({ outbox, loadedCollections });
  }
}
