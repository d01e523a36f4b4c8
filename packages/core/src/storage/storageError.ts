/** "corrupt" means that the stored text is not a document, so reading it again cannot succeed. */
type StorageFailure = "read" | "write" | "corrupt" | "newerFormat";

export class StorageError extends Error {
  override readonly name = "StorageError";
  readonly failure: StorageFailure;

  constructor(failure: StorageFailure, key: string, cause?: unknown) {
    super(`Storage failure "${failure}" for key "${key}"`, { cause });
    this.failure = failure;
  }
}

export function isCorruptionError(error: unknown): boolean {
  return error instanceof StorageError && error.failure === "corrupt";
}

/** A rejection handler that resolves to null for a corrupt document and rethrows any other error. */
export function ignoreCorruption(error: unknown): null {
  if (isCorruptionError(error)) return null;
  throw error;
}
