type StorageFailure = "read" | "write" | "newerFormat";

export class StorageError extends Error {
  override readonly name = "StorageError";
  readonly failure: StorageFailure;

  constructor(failure: StorageFailure, key: string, cause?: unknown) {
    super(`Storage failure "${failure}" for key "${key}"`, { cause });
    this.failure = failure;
  }
}
