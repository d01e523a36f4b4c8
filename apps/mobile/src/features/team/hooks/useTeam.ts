import type { Team } from "@sheetwright/core/api/teams";
import type { ApiClient } from "@sheetwright/core/client/apiClient";
import { fetchTeam } from "@sheetwright/core/client/teamRequests";
import {
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from "@tanstack/react-query";
import { useApiMutation } from "@/features/auth/hooks/useApiMutation";
import { useSessionStore } from "@/features/auth/sessionStoreContext";

const TEAM_QUERY_KEY = "team";

/** Loads a workspace's team. It also refreshes the account, which holds the name, the user's role and the counts. */
export function useTeam(workspaceId: string): UseQueryResult<Team> {
  const sessionStore = useSessionStore();
  return useQuery({
    queryKey: [TEAM_QUERY_KEY, workspaceId],
    queryFn: async () => {
      const [team] = await Promise.all([
        fetchTeam(sessionStore.apiClient, workspaceId),
        sessionStore.refreshAccount(),
      ]);
      return team;
    },
  });
}

/** Sends a request that changes a team, and stays pending until the team has reloaded. */
export function useTeamMutation<Variables = void>(
  sendRequest: (apiClient: ApiClient, variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  return useApiMutation(TEAM_QUERY_KEY, sendRequest);
}
