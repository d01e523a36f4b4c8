import { dequal } from "dequal";
import type { DocumentStore } from "../storage/documentStore";
import { ignoreCorruption, isCorruptionError } from "../storage/storageError";
import { getQuoteDraftPrefix } from "../sync/namespaces";
import {
  type Collection,
  type EntityRecord,
  type EntityType,
  getCollectionKey,
} from "./entities";
import { OutboxStorage } from "./outboxStorage";
import type { RecordMetadata } from "./recordMetadata";
import type { RunContent } from "./runContent";

/** What the device has received from the server besides records. It is written after the records of each page. */
export interface FeedState {
  cursor: number;
  /** False until a pull has reached the end of the feed. Until then a project can lack records. */
  isComplete: boolean;
  /** The runs whose content is still to be downloaded, oldest first. */
  missingRunIds: string[];
  /** Names the workspace after the user has been removed from it. */
  workspaceName: string | null;
  /** By user ID. Names the authors of a conflict offline. */
  memberNames: Record<string, string>;
}

/** Outside every namespace, so that it outlives a sign-out. */
const TRIAL_KEY = "trial";

/** The key layout of one workspace's records on the device. Their keys start with `namespace`. */
export class RecordStorage {
  readonly outbox: OutboxStorage;
  private readonly documents: DocumentStore;
  private readonly namespace: string;
  /** By collection key. Valid while the stored cursor is that of `feedState`. */
  private readonly cachedRecords = new Map<string, readonly RecordMetadata[]>();
  private readonly corruptCollections = new Map<string, Collection>();
  private feedState: FeedState | null = null;
  private lastWrittenRun: { id: string; content: RunContent } | null = null;

  constructor(documents: DocumentStore, namespace: string) {
    this.documents = documents;
    this.namespace = namespace;
    this.outbox = new OutboxStorage(documents, namespace);
  }

  /** Resolves to null when the feed must be pulled from its start. */
  async readFeedState(): Promise<FeedState | null> {
    const feedState = await this.documents
      .readDocument<FeedState>(this.getKey("feed"))
      .catch(ignoreCorruption);
    if (feedState?.cursor !== this.feedState?.cursor)
      this.cachedRecords.clear();
    if (!dequal(feedState, this.feedState)) this.feedState = feedState;
    return this.feedState;
  }

  async writeFeedState(feedState: FeedState): Promise<void> {
    await this.documents.writeDocument(this.getKey("feed"), feedState);
    this.feedState = feedState;
  }

  async readServerRecords<T extends EntityType>(
    collection: Collection<T>,
  ): Promise<readonly EntityRecord<T>[]> {
    const collectionKey = getCollectionKey(collection);
    try {
      const records =
        this.cachedRecords.get(collectionKey) ??
        (await this.documents.readDocument(this.getRecordsKey(collection)));
      return (records ?? []) as readonly EntityRecord<T>[];
    } catch (error) {
      if (isCorruptionError(error))
        this.corruptCollections.set(collectionKey, collection);
      throw error;
    }
  }

  /** Like `readServerRecords`, and keeps the result in memory for later reads. */
  async cacheServerRecords(
    collection: Collection,
  ): Promise<readonly EntityRecord[]> {
    const records = await this.readServerRecords(collection);
    this.cachedRecords.set(getCollectionKey(collection), records);
    return records;
  }

  async writeServerRecords(
    collection: Collection,
    records: readonly RecordMetadata[],
  ): Promise<void> {
    const key = this.getRecordsKey(collection);
    if (records.length > 0) await this.documents.writeDocument(key, records);
    else await this.documents.removeDocument(key);

    const collectionKey = getCollectionKey(collection);
    this.corruptCollections.delete(collectionKey);
    if (this.cachedRecords.has(collectionKey))
      this.cachedRecords.set(collectionKey, records);
  }

  /** Returns the collections that a read has found corrupt since they were last written. */
  listCorruptCollections(): Collection[] {
    return [...this.corruptCollections.values()];
  }

  /** Resolves to null when the run's content has not been downloaded. */
  readRunContent(runId: string): Promise<RunContent | null> {
    return this.documents.readDocument(this.getKey(`runs/${runId}`));
  }

  /** Like `readRunContent`, and also resolves to null when the content is corrupt. */
  readIntactRunContent(runId: string): Promise<RunContent | null> {
    return this.readRunContent(runId).catch(ignoreCorruption);
  }

  async writeRunContent(runId: string, content: RunContent): Promise<void> {
    await this.documents.writeDocument(this.getKey(`runs/${runId}`), content);
    this.lastWrittenRun = { id: runId, content };
  }

  /** Returns the content of `runId` without a read if it was the last one written. */
  getWrittenRunContent(runId: string): RunContent | undefined {
    return this.lastWrittenRun?.id === runId
      ? this.lastWrittenRun.content
      : undefined;
  }

  removeRunContent(runId: string): Promise<void> {
    return this.documents.removeDocument(this.getKey(`runs/${runId}`));
  }

  async listStoredRunIds(): Promise<string[]> {
    const prefix = this.getKey("runs/");
    const keys = await this.documents.listDocumentKeys(prefix);
    return keys.map((key) => key.slice(prefix.length));
  }

  /** Removes the unsaved quotes of runs that are neither stored nor in a failure's copy. */
  async removeOrphanedQuoteDrafts(): Promise<void> {
    const { failures } = await this.outbox.readContents();
    const runIds = new Set([
      ...(await this.listStoredRunIds()),
      ...failures
        .flatMap(({ localCopy }) => localCopy?.runs ?? [])
        .map(({ run }) => run.id),
    ]);
    const prefix = getQuoteDraftPrefix(this.namespace);
    for (const key of await this.documents.listDocumentKeys(prefix)) {
      if (!runIds.has(key.slice(prefix.length)))
        await this.documents.removeDocument(key);
    }
  }

  /** Resolves to the ID of the device's trial run, once that has left the guest's outbox. */
  readTrialRunId(): Promise<string | null> {
    return this.documents
      .readDocument<string>(TRIAL_KEY)
      .catch(ignoreCorruption);
  }

  writeTrialRunId(runId: string): Promise<void> {
    return this.documents.writeDocument(TRIAL_KEY, runId);
  }

  /** The cursor is removed first, so that it never outlives the records that it covers. */
  async removeAllDocuments(): Promise<void> {
    await this.documents.removeDocument(this.getKey("feed"));
    await this.documents.removeDocuments(this.getKey(""));
  }

  private getRecordsKey(collection: Collection): string {
    return this.getKey(`records/${getCollectionKey(collection)}`);
  }

  private getKey(path: string): string {
    return `${this.namespace}/${path}`;
  }
}
