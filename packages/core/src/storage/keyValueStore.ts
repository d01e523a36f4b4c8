/** Keys compare by UTF-16 code unit. */
export interface KeyRange {
  /** Inclusive. */
  start: string;
  /** Exclusive. */
  end: string;
  /** The maximum number of keys. */
  limit?: number;
}

/** Device storage. A write of one key is atomic, and every method rejects on failure. */
export interface KeyValueStore {
  /** Resolves to null only when `key` does not exist. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  /** Resolves to the keys in `range`, in ascending order. */
  listKeys(range: KeyRange): Promise<string[]>;
}

/** Returns the range of the keys that start with `prefix`. */
export function getPrefixRange(prefix: string): KeyRange {
  return { start: prefix, end: `${prefix}\uffff` };
}
