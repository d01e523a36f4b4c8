import type { ShareLink, ShareLinkQuery } from "@sheetwright/core/api/share";
import {
  createShareLink,
  fetchShareLinks,
  revokeShareLink,
} from "@sheetwright/core/client/shareRequests";
import {
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from "@tanstack/react-query";
import { useApiMutation } from "@/features/auth/hooks/useApiMutation";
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

export function useCreateLink(
  workspaceId: string,
  runId: string,
): LinkMutation<void> {
  const syncEngine = useSyncEngine();
  return useApiMutation(SHARE_LINKS_QUERY_KEY, async (apiClient) => {
    // The server renders the page, so it needs the run first.
    await syncEngine?.syncNow();
    await createShareLink(apiClient, { workspaceId, runId });
  });
}

export function useRevokeLink(): LinkMutation<ShareLink> {
  return useApiMutation(SHARE_LINKS_QUERY_KEY, (apiClient, { id }: ShareLink) =>
    revokeShareLink(apiClient, id),
  );
}
