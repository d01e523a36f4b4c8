import type { OAuthProvider } from "@sheetwright/core/api/oauth";
import { fetchProviders } from "@sheetwright/core/client/authRequests";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useApiClient } from "@/features/auth/sessionStoreContext";

/** Loads the sign-in providers that the server is configured for. */
export function useProviders(): UseQueryResult<OAuthProvider[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ["providers"],
    queryFn: () => fetchProviders(apiClient),
  });
}
