/** Device storage. A write of one key is atomic, and every method rejects on failure. */
export interface KeyValueStore {
  /** Resolves to null only when `key` does not exist. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}
