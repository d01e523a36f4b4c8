import { PROJECTS } from "@sheetwright/core/records/collections";
import { idSchema } from "@sheetwright/core/records/fields";
import { findProjectWorkspaceId } from "@sheetwright/core/sync/findWorkspace";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useDependencies } from "@/dependencies";
import { useSession } from "@/features/auth/hooks/useSession";
import { useApiClient } from "@/features/auth/sessionStoreContext";
import { useRecordStore } from "@/records/recordStoreContext";
import { useSyncEngine } from "@/records/useSyncEngine";

/**
 * Looks for a missing project. `data` is null unless another of the user's workspaces has it.
 * If the current workspace has it on the server, the query stays pending until a sync has ended.
 */
export function useOtherWorkspaceId(
  projectId: string,
): UseQueryResult<string | null> {
  const { documents } = useDependencies();
  const client = useApiClient();
  const session = useSession();
  const store = useRecordStore();
  const engine = useSyncEngine();

  async function findOtherWorkspaceId(): Promise<string | null> {
    if (session?.kind !== "user" || !idSchema.safeParse(projectId).success)
      return null;
    const projects = await store.loadRecords(PROJECTS);
    if (projects.some(({ id }) => id === projectId)) return null;

    const workspaceId = await findProjectWorkspaceId(
      { documents, client, account: session.account },
      projectId,
    );
    if (workspaceId !== session.workspaceId) return workspaceId;
    await engine?.syncNow();
    return null;
  }

  return useQuery({
    queryKey: ["otherWorkspaceId", store.instanceId, projectId],
    queryFn: findOtherWorkspaceId,
    networkMode: "always",
    refetchOnReconnect: true,
    gcTime: 0,
  });
}
