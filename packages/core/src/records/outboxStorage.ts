import { z } from "zod";
import type { DocumentStore } from "../storage/documentStore";
import { ignoreCorruption, StorageError } from "../storage/storageError";
import { ENTITY_TYPES } from "./hierarchy";
import type { OutboxEntry, SyncFailure } from "./operation";

const SEQUENCE_DIGIT_COUNT = 10;

/** Checks the structure that the device relies on. The server validates the values. */
const operationListSchema = z.object({
  id: z.string(),
  operations: z.array(
    z.object({
      operationId: z.string(),
      entityType: z.enum(ENTITY_TYPES),
      changedValues: z.object({}),
    }),
  ),
});

export interface OutboxContents {
  /** Oldest first. */
  outbox: readonly OutboxEntry[];
  failures: readonly SyncFailure[];
  /** The keys of corrupt entries and failures. They stay in storage and are skipped. */
  unreadableKeys: readonly string[];
}

/** Stores the unsynced work of one workspace. Its documents are immutable, so each is read once. */
export class OutboxStorage {
  private readonly documents: DocumentStore;
  private readonly namespace: string;
  private entriesByKey = new Map<string, OutboxEntry>();
  private failuresByKey = new Map<string, SyncFailure>();

  constructor(documents: DocumentStore, namespace: string) {
    this.documents = documents;
    this.namespace = namespace;
  }

  async readContents(): Promise<OutboxContents> {
    const [entries, failures] = await Promise.all([
      this.readDirectory("outbox", this.entriesByKey),
      this.readDirectory("failures", this.failuresByKey),
    ]);
    this.entriesByKey = entries.valuesByKey;
    this.failuresByKey = failures.valuesByKey;
    return {
      outbox: [...entries.valuesByKey.values()],
      failures: [...failures.valuesByKey.values()],
      unreadableKeys: [...entries.unreadableKeys, ...failures.unreadableKeys],
    };
  }

  async writeEntry(entry: OutboxEntry): Promise<void> {
    const key = this.getEntryKey(entry);
    await this.documents.createDocument(key, entry);
    this.entriesByKey.set(key, entry);
  }

  removeEntry(entry: OutboxEntry): Promise<void> {
    return this.documents.removeDocument(this.getEntryKey(entry));
  }

  writeFailure(failure: SyncFailure): Promise<void> {
    return this.documents.writeDocument(this.getFailureKey(failure), failure);
  }

  removeFailure(failure: SyncFailure): Promise<void> {
    return this.documents.removeDocument(this.getFailureKey(failure));
  }

  async removeUnreadableDocuments(): Promise<void> {
    const { unreadableKeys } = await this.readContents();
    for (const key of unreadableKeys) await this.documents.removeDocuments(key);
  }

  private async readDirectory<T>(
    directoryName: string,
    knownValues: ReadonlyMap<string, T>,
  ): Promise<{ valuesByKey: Map<string, T>; unreadableKeys: string[] }> {
    const keys = await this.documents.listDocumentKeys(
      `${this.namespace}/${directoryName}/`,
    );
    const values = await Promise.all(
      keys.map(
        async (key) =>
          knownValues.get(key) ??
          this.readValue<T>(key).catch(ignoreCorruption),
      ),
    );

    const valuesByKey = new Map<string, T>();
    const unreadableKeys: string[] = [];
    for (const [index, value] of values.entries()) {
      if (value) valuesByKey.set(keys[index], value);
      else unreadableKeys.push(keys[index]);
    }
    return { valuesByKey, unreadableKeys };
  }

  private async readValue<T>(key: string): Promise<T> {
    const value = await this.documents.readDocument<T>(key);
    const { error } = operationListSchema.safeParse(value);
    if (error || value === null) throw new StorageError("corrupt", key, error);
    return value;
  }

  /** Includes the entry's ID because two browser tabs can take the same sequence number. */
  private getEntryKey(entry: OutboxEntry): string {
    const sequence = String(entry.sequence).padStart(SEQUENCE_DIGIT_COUNT, "0");
    return `${this.namespace}/outbox/${sequence}-${entry.id}`;
  }

  private getFailureKey(failure: SyncFailure): string {
    return `${this.namespace}/failures/${failure.id}`;
  }
}
