import { isCorruptionError } from "@sheetwright/core/storage/storageError";
import { useQueryClient } from "@tanstack/react-query";
import type { z } from "zod";
import { showToast } from "@/components/showToast";
import { useDependencies } from "@/dependencies";
import {
  getStorageQueryKey,
  type StorageQuery,
  useStorageQuery,
} from "@/records/useStorageQuery";

export interface StoredDocument<T> extends StorageQuery<T | null> {
  /** Subscribers receive `value` only after the write has succeeded. */
  writeValue: (value: T) => Promise<void>;
}

/**
 * Subscribes to a document that stays on this device. `data` is null when `key` does not exist,
 * and when the document is corrupt, which `corruptionMessage` then tells the user.
 */
export function useStoredDocument<T>(
  key: string,
  schema: z.ZodType<T>,
  corruptionMessage?: string,
): StoredDocument<T> {
  const { documents } = useDependencies();
  const queryClient = useQueryClient();
  const query = useStorageQuery([key], () =>
    documents.readValidDocument(key, schema).catch((error: unknown) => {
      if (!isCorruptionError(error)) throw error;
      if (corruptionMessage) showToast(corruptionMessage, { variant: "error" });
      return null;
    }),
  );

  async function writeValue(value: T): Promise<void> {
    await documents.writeDocument(key, value);
    queryClient.setQueryData(getStorageQueryKey([key]), value);
  }
  return { ...query, writeValue };
}
