import {
  type SkipToken,
  type UseQueryOptions,
  useQuery,
} from "@tanstack/react-query";

/** The result of a read from device storage. `data` is undefined while loading and after a failure. */
export interface StorageQuery<T> {
  data: T | undefined;
  error: Error | null;
  retry: () => void;
}

export function getStorageQueryKey(queryKey: unknown[]): unknown[] {
  return ["storage", ...queryKey];
}

/** Converts the selection of a hook that has one subscription for its data and its error. */
export function toStorageQuery<T>(
  selection: T | Error | undefined,
  retry: () => void,
): StorageQuery<T> {
  return selection instanceof Error
    ? { data: undefined, error: selection, retry }
    : { data: selection, error: null, retry };
}

export function getStorageQueryOptions<T>(
  queryKey: unknown[],
  read: (() => Promise<T>) | SkipToken,
): UseQueryOptions<T> {
  return {
    queryKey: getStorageQueryKey(queryKey),
    queryFn: read,
    networkMode: "always",
    staleTime: Number.POSITIVE_INFINITY,
    structuralSharing: false,
    retry: false,
  };
}

/** Reads from device storage once per `queryKey`, whether or not the device is online. */
export function useStorageQuery<T>(
  queryKey: unknown[],
  read: (() => Promise<T>) | SkipToken,
): StorageQuery<T> {
  const { data, error, refetch } = useQuery(
    getStorageQueryOptions(queryKey, read),
  );
  return { data, error, retry: () => void refetch() };
}
