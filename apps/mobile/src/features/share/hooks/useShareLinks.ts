import type { ShareLink, ShareLinkQuery } from "@sheetwright/core/api/share";
import {
  createShareLink,
  fetchShareLinks,
  revokeShareLink,
} from "@sheetwright/core/client/shareRequests";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useApiClient } from "@/features/auth/sessionStoreContext";
import { useSyncEngine } from "@/records/useSyncEngine";

const SHARE_LINKS_QUERY_KEY = "shareLinks";

type LinkMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

export function useShareLinks(
  query: ShareLinkQuery,
): UseQueryResult<ShareLink[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [SHARE_LINKS_QUERY_KEY, query],
    queryFn: () => fetchShareLinks(apiClient, query),
  });
}

/** Stays pending until the links have reloaded. */
function useLinkMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): LinkMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: [SHARE_LINKS_QUERY_KEY] }),
  });
}

export function useCreateLink(
  workspaceId: string,
  runId: string,
): LinkMutation<void> {
  const apiClient = useApiClient();
  const syncEngine = useSyncEngine();
  return useLinkMutation(async () => {
    // The server renders the page, so it needs the run first.
    await syncEngine?.syncNow();
    await createShareLink(apiClient, { workspaceId, runId });
  });
}

export function useRevokeLink(): LinkMutation<ShareLink> {
  const apiClient = useApiClient();
  return useLinkMutation(({ id }) => revokeShareLink(apiClient, id));
}
