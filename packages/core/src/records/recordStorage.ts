import type { DocumentStore } from "../storage/documentStore";
import {
  type Collection,
  type EntityRecord,
  getCollectionKey,
} from "./entities";
import type { OutboxEntry } from "./operation";
import type { RunContent } from "./runContent";

const SEQUENCE_DIGIT_COUNT = 10;

/** The key layout of one workspace's records on the device. All keys start with `namespace`. */
export class RecordStorage {
  private readonly documents: DocumentStore;
  private readonly namespace: string;

  constructor(documents: DocumentStore, namespace: string) {
    this.documents = documents;
    this.namespace = namespace;
  }

  /** Returns the outbox, oldest entry first. */
  async readOutbox(): Promise<OutboxEntry[]> {
    const keys = await this.documents.listDocumentKeys(
      `${this.namespace}/outbox/`,
    );
    const entries = await Promise.all(
      keys.map((key) => this.documents.readDocument<OutboxEntry>(key)),
    );
    // Another browser tab may have removed an entry since the keys were listed.
    return entries.filter((entry) => entry !== null);
  }

  writeOutboxEntry(entry: OutboxEntry): Promise<void> {
    return this.documents.writeDocument(this.getEntryKey(entry), entry);
  }

  removeOutboxEntry(entry: OutboxEntry): Promise<void> {
    return this.documents.removeDocument(this.getEntryKey(entry));
  }

  async readServerRecords(collection: Collection): Promise<EntityRecord[]> {
    return (
      (await this.documents.readDocument<EntityRecord[]>(
        this.getRecordsKey(collection),
      )) ?? []
    );
  }

  writeServerRecords(
    collection: Collection,
    records: EntityRecord[],
  ): Promise<void> {
    return this.documents.writeDocument(
      this.getRecordsKey(collection),
      records,
    );
  }

  /** Resolves to null when the run's content has not been downloaded. */
  readRunContent(runId: string): Promise<RunContent | null> {
    return this.documents.readDocument(this.getRunContentKey(runId));
  }

  writeRunContent(runId: string, content: RunContent): Promise<void> {
    return this.documents.writeDocument(this.getRunContentKey(runId), content);
  }

  /** Includes the entry's ID because two browser tabs can take the same sequence number. */
  private getEntryKey(entry: OutboxEntry): string {
    const sequence = String(entry.sequence).padStart(SEQUENCE_DIGIT_COUNT, "0");
    return `${this.namespace}/outbox/${sequence}-${entry.id}`;
  }

  private getRecordsKey(collection: Collection): string {
    return `${this.namespace}/records/${getCollectionKey(collection)}`;
  }

  private getRunContentKey(runId: string): string {
    return `${this.namespace}/runs/${runId}`;
  }
}
