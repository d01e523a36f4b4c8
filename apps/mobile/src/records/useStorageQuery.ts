import { type SkipToken, useQuery } from "@tanstack/react-query";

/** The result of a read from device storage. `data` is undefined while loading and after a failure. */
export interface StorageQuery<T> {
  data: T | undefined;
  error: Error | null;
  retry: () => void;
}

export function getStorageQueryKey(queryKey: unknown[]): unknown[] {
  return ["storage", ...queryKey];
}

/** Reads from device storage once per `queryKey`, whether or not the device is online. */
export function useStorageQuery<T>(
  queryKey: unknown[],
  read: (() => Promise<T>) | SkipToken,
): StorageQuery<T> {
  const { data, error, refetch } = useQuery({
    queryKey: getStorageQueryKey(queryKey),
    queryFn: read,
    networkMode: "always",
    staleTime: Number.POSITIVE_INFINITY,
    structuralSharing: false,
    retry: false,
  });
  return { data, error, retry: () => void refetch() };
}
