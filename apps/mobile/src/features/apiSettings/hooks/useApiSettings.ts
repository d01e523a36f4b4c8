import type { ApiSettings } from "@sheetwright/core/api/apiSettings";
import type { ApiClient } from "@sheetwright/core/client/apiClient";
import { fetchApiSettings } from "@sheetwright/core/client/apiSettingsRequests";
import {
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from "@tanstack/react-query";
import { useApiMutation } from "@/features/auth/hooks/useApiMutation";
import { useLastAccount } from "@/features/auth/hooks/useSession";
import { useApiClient } from "@/features/auth/sessionStoreContext";

const API_SETTINGS_QUERY_KEY = "apiSettings";

export function useApiSettings(
  workspaceId: string,
): UseQueryResult<ApiSettings> {
  const apiClient = useApiClient();
  const userId = useLastAccount()?.user.id;
  return useQuery({
    queryKey: [API_SETTINGS_QUERY_KEY, workspaceId, userId],
    queryFn: () => fetchApiSettings(apiClient, workspaceId),
  });
}

export function useApiSettingsMutation<Result, Variables = void>(
  sendRequest: (apiClient: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  return useApiMutation(API_SETTINGS_QUERY_KEY, sendRequest);
}
