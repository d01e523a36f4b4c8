import { isActiveSession } from "@sheetwright/core/session/session";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { CurrencyChangeDialog } from "@/features/account/components/CurrencyChangeDialog";
import { ForcedSignIn } from "@/features/auth/components/ForcedSignIn";
import { SignInRedirect } from "@/features/auth/components/SignInRedirect";
import { useScreenStore } from "@/features/auth/hooks/useScreenStore";
import { useSession } from "@/features/auth/hooks/useSession";
import { WorkspaceFrame } from "@/features/navigation/components/WorkspaceFrame";
import {
  allowsBackSwipe,
  SECTION_ROUTE_NAMES,
} from "@/features/navigation/workspacePanes";
import { RemovedWorkspaceDialog } from "@/features/sync/components/RemovedWorkspaceDialog";
import { STACK_OPTIONS } from "@/lib/stackOptions";
import { useWindowLayout } from "@/lib/windowLayout";
import { ScreenActivity } from "@/platform/ScreenActivity";
import { RecordStoreContext } from "@/records/recordStoreContext";

/** Drawer sections replace each other in place, as Result replaces Calculating. */
const FADE_OPTIONS = { animation: "fade" } as const;

export default function WorkspaceLayout(): ReactElement | null {
  const session = useSession();
  const { isLarge } = useWindowLayout();
  const screenStore = useScreenStore();
  if (!screenStore) return isActiveSession(session) ? null : <SignInRedirect />;

  return (
    <RecordStoreContext key={screenStore.key} value={screenStore.store}>
      <Stack
        screenOptions={({ route }) => ({
          ...STACK_OPTIONS,
          animation: isLarge ? "fade" : "default",
          gestureEnabled: allowsBackSwipe(route),
        })}
        screenLayout={({ children }) => (
          <ScreenActivity>{children}</ScreenActivity>
        )}
        layout={({ state, children }) => (
          <WorkspaceFrame route={state.routes[state.index]}>
            {children}
          </WorkspaceFrame>
        )}
      >
        {SECTION_ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} options={FADE_OPTIONS} />
        ))}
        <Stack.Screen
          name="projects/[projectId]/calculating"
          options={FADE_OPTIONS}
        />
        <Stack.Screen
          name="projects/[projectId]/runs/[runId]/index"
          options={FADE_OPTIONS}
        />
      </Stack>
      <RemovedWorkspaceDialog />
      <CurrencyChangeDialog />
      {session?.kind === "expired" && <ForcedSignIn />}
    </RecordStoreContext>
  );
}
