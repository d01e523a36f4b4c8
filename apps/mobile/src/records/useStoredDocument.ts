import { useQueryClient } from "@tanstack/react-query";
import type { z } from "zod";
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

/** Subscribes to a document that stays on this device. `data` is null when `key` does not exist. */
export function useStoredDocument<T>(
  key: string,
  schema: z.ZodType<T>,
): StoredDocument<T> {
  const { documents } = useDependencies();
  const queryClient = useQueryClient();
  const query = useStorageQuery([key], async () =>
    schema.nullable().parse(await documents.readDocument(key)),
  );

  async function writeValue(value: T): Promise<void> {
    await documents.writeDocument(key, value);
    queryClient.setQueryData(getStorageQueryKey([key]), value);
  }
  return { ...query, writeValue };
}
