import type { ApiClient } from "@sheetwright/core/client/apiClient";
import {
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";
import { useApiClient } from "../sessionStoreContext";

/** Sends a request, and stays pending until the queries under `queryKeyPrefix` have reloaded. */
export function useApiMutation<Result, Variables = void>(
  queryKeyPrefix: string,
  sendRequest: (apiClient: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const reloadQueries = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: [queryKeyPrefix] });

  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(apiClient, variables),
    onSuccess: reloadQueries,
    // A refusal usually means that the data has changed on another device.
    onError: () => void reloadQueries(),
  });
}
