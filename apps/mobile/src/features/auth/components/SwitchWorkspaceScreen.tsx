import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SkeletonRows } from "@/components/SkeletonRows";
import { switchWorkspace } from "@/features/auth/actions/switchWorkspace";
import { useSignInParams } from "@/features/auth/hooks/useSignInParams";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { runUserAction } from "@/lib/runUserAction";

/**
 * Selects `workspaceId`, then opens the `returnTo` parameter. It is outside the workspace's
 * stack, which a change of workspace resets to Projects.
 */
export function SwitchWorkspaceScreen({
  workspaceId,
}: {
  workspaceId: string;
}): ReactElement {
  const sessionStore = useSessionStore();
  const { returnTo = "/" } = useSignInParams();

  useEffect(() => {
    void runUserAction(() => switchWorkspace(sessionStore, workspaceId)).then(
      (isSwitched) => router.replace(isSwitched ? returnTo : "/"),
    );
  }, [sessionStore, workspaceId, returnTo]);

  return (
    <Screen>
      <ScreenHeader />
      <SkeletonRows />
    </Screen>
  );
}
