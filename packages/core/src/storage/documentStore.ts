import { Semaphore } from "async-mutex";
import type { z } from "zod";
import { getPrefixRange, type KeyValueStore } from "./keyValueStore";
import { ignoreCorruption, StorageError } from "./storageError";

export const STORAGE_FORMAT_VERSION = 1;

/** At most 480 KB in UTF-8. Android writes a value over about 2 MB but cannot read it back. */
const MAX_CHUNK_LENGTH = 160_000;
const CHUNK_KEY_SEPARATOR = "#";
const MAX_CONCURRENT_READ_COUNT = 64;

/** The value under a document's own key: the document itself, or the address of its chunks. */
interface DocumentHeader {
  version: number;
  value?: unknown;
  chunks?: { generation: number; count: number };
}

function parseJson<T>(key: string, json: string): T {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new StorageError("corrupt", key, error);
  }
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const maxEnd = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(maxEnd - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? maxEnd - 1 : maxEnd;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function listChunkKeys(
  key: string,
  chunks: DocumentHeader["chunks"],
): string[] {
  if (!chunks) return [];
  return Array.from(
    { length: chunks.count },
    (_, index) => `${key}${CHUNK_KEY_SEPARATOR}${chunks.generation}.${index}`,
  );
}

/**
 * Stores versioned JSON documents of any size. A write is atomic: a large
 * document's chunks go to new keys, and one header write then switches to them.
 * Calls start in order and reject with a `StorageError`. Reads overlap each other, and only
 * `createDocument` overlaps anything else.
 */
export class DocumentStore {
  private readonly storage: KeyValueStore;
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_READ_COUNT);

  constructor(storage: KeyValueStore) {
    this.storage = storage;
  }

  /** Resolves to null only when no document exists under `key`. */
  readDocument<T>(key: string): Promise<T | null> {
    return this.runWithLock("read", key, async () => {
      const header = await this.readHeader(key);
      if (!header) return null;
      if (!header.chunks) return header.value as T;

      const chunks = await Promise.all(
        listChunkKeys(key, header.chunks).map((chunkKey) =>
          this.storage.getItem(chunkKey),
        ),
      );
      if (chunks.includes(null)) throw new StorageError("corrupt", key);
      return parseJson<T>(key, chunks.join(""));
    });
  }

  /** Like `readDocument`. A document that does not match `schema` is corrupt. */
  async readValidDocument<T>(
    key: string,
    schema: z.ZodType<T>,
  ): Promise<T | null> {
    const { data, error } = schema
      .nullable()
      .safeParse(await this.readDocument(key));
    if (error) throw new StorageError("corrupt", key, error);
    return data;
  }

  writeDocument(key: string, value: unknown): Promise<void> {
    return this.runWithLock("write", key, async () => {
      const oldChunks = await this.readChunkAddress(key);
      await this.writeValue(key, value, (oldChunks?.generation ?? 0) + 1);
      if (oldChunks)
        await this.storage.removeItems(listChunkKeys(key, oldChunks));
    });
  }

  /** Writes a `key` that has never been used. It waits for no other call, so the storage receives it in the same tick. */
  async createDocument(key: string, value: unknown): Promise<void> {
    try {
      await this.writeValue(key, value, 1);
    } catch (error) {
      throw new StorageError("write", key, error);
    }
  }

  removeDocument(key: string): Promise<void> {
    return this.runWithLock("write", key, async () => {
      const chunks = await this.readChunkAddress(key);
      await this.storage.removeItems([key]);
      if (chunks) await this.storage.removeItems(listChunkKeys(key, chunks));
    });
  }

  /** Removes every document whose key starts with `prefix`, readable or not. Not atomic. */
  removeDocuments(prefix: string): Promise<void> {
    return this.runWithLock("write", prefix, async () => {
      const keys = await this.storage.listKeys(getPrefixRange(prefix));
      await this.storage.removeItems(keys);
    });
  }

  /**
   * Replaces `sourcePrefix` with `targetPrefix` in every key, readable or not. Not atomic:
   * after a failure, the same call completes the move.
   */
  moveDocuments(sourcePrefix: string, targetPrefix: string): Promise<void> {
    return this.runWithLock("write", sourcePrefix, async () => {
      const keys = await this.storage.listKeys(getPrefixRange(sourcePrefix));
      for (const key of keys) {
        const value = await this.storage.getItem(key);
        if (value === null) continue;
        await this.storage.setItem(
          targetPrefix + key.slice(sourcePrefix.length),
          value,
        );
        await this.storage.removeItems([key]);
      }
    });
  }

  /** Returns the document keys that start with `prefix`, sorted. */
  listDocumentKeys(prefix: string): Promise<string[]> {
    return this.runWithLock("read", prefix, async () => {
      const keys = await this.storage.listKeys(getPrefixRange(prefix));
      return keys.filter((key) => !key.includes(CHUNK_KEY_SEPARATOR));
    });
  }

  /** Returns each `name` for which a key starts with `<prefix><name>/`. It reads one key of each. */
  listDirectoryNames(prefix: string): Promise<string[]> {
    return this.runWithLock("read", prefix, async () => {
      const names: string[] = [];
      const range = { ...getPrefixRange(prefix), limit: 1 };
      let [key] = await this.storage.listKeys(range);
      while (key) {
        const [name, ...subpath] = key.slice(prefix.length).split("/");
        const isDirectory = subpath.length > 0;
        if (isDirectory) names.push(name);
        const start = isDirectory
          ? getPrefixRange(`${prefix}${name}/`).end
          : `${key}\0`;
        [key] = await this.storage.listKeys({ ...range, start });
      }
      return names;
    });
  }

  private async readHeader(key: string): Promise<DocumentHeader | null> {
    const json = await this.storage.getItem(key);
    if (json === null) return null;

    const header = parseJson<DocumentHeader | null>(key, json);
    if (header && header.version > STORAGE_FORMAT_VERSION)
      throw new StorageError("newerFormat", key);
    const hasContent = header?.value !== undefined || header?.chunks;
    if (header?.version !== STORAGE_FORMAT_VERSION || !hasContent)
      throw new StorageError("corrupt", key);
    return header;
  }

  /** Tolerates a corrupt header, so that such a document can be replaced or removed. */
  private async readChunkAddress(
    key: string,
  ): Promise<DocumentHeader["chunks"]> {
    return (await this.readHeader(key).catch(ignoreCorruption))?.chunks;
  }

  private writeValue(
    key: string,
    value: unknown,
    generation: number,
  ): Promise<void> {
    const json = JSON.stringify(value);
    return json.length <= MAX_CHUNK_LENGTH
      ? this.writeHeader(key, "value", json)
      : this.writeChunks(key, json, generation);
  }

  private writeHeader(
    key: string,
    fieldName: "value" | "chunks",
    fieldJson: string,
  ): Promise<void> {
    return this.storage.setItem(
      key,
      `{"version":${STORAGE_FORMAT_VERSION},"${fieldName}":${fieldJson}}`,
    );
  }

  private async writeChunks(
    key: string,
    json: string,
    generation: number,
  ): Promise<void> {
    const chunkTexts = splitIntoChunks(json);
    const chunks = { generation, count: chunkTexts.length };
    const chunkKeys = listChunkKeys(key, chunks);
    try {
      for (const [index, chunkKey] of chunkKeys.entries()) {
        await this.storage.setItem(chunkKey, chunkTexts[index]);
      }
      await this.writeHeader(key, "chunks", JSON.stringify(chunks));
    } catch (error) {
      // No header references these chunks, and they would keep a full storage full.
      await this.storage.removeItems(chunkKeys);
      throw error;
    }
  }

  private async runWithLock<T>(
    access: "read" | "write",
    key: string,
    task: () => Promise<T>,
  ): Promise<T> {
    const weight = access === "write" ? MAX_CONCURRENT_READ_COUNT : 1;
    try {
      return await this.semaphore.runExclusive(task, weight);
    } catch (error) {
      throw error instanceof StorageError
        ? error
        : new StorageError(access, key, error);
    }
  }
}
