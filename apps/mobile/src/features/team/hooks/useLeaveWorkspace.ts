import type { WorkspaceSummary } from "@sheetwright/core/api/account";
import { removeMember } from "@sheetwright/core/client/teamRequests";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { showToast } from "@/components/showToast";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { useSyncEngine } from "@/records/useSyncEngine";

/** Syncs, leaves `workspace` and opens the user's own workspace. */
export function useLeaveWorkspace(
  workspace: WorkspaceSummary,
): UseMutationResult<void, Error, void> {
  const sessionStore = useSessionStore();
  const syncEngine = useSyncEngine();

  return useMutation({
    mutationFn: async () => {
      const account = sessionStore.getAccount();
      if (!account || !syncEngine) return;

      await syncEngine.syncNow();
      await removeMember(sessionStore.apiClient, {
        workspaceId: workspace.id,
        userId: account.user.id,
      });
      router.dismissTo("/");
      await syncEngine.releaseWorkspace(workspace.id);
      await sessionStore.refreshAccount();
      showToast(`You left ${workspace.name}`);
    },
  });
}
