import { isActiveSession } from "@sheetwright/core/session/session";
import { Stack } from "expo-router";
import { type ReactElement, use } from "react";
import { SignInRedirect } from "@/features/auth/components/SignInRedirect";
import { useSession } from "@/features/auth/hooks/useSession";
import { RemovedWorkspaceDialog } from "@/features/sync/components/RemovedWorkspaceDialog";
import { RecordStoreContext } from "@/records/recordStoreContext";
import { SessionRecordsContext } from "@/records/useSyncEngine";

/** Drawer sections replace each other in place, as Result replaces Calculating. */
const FADE_OPTIONS = { animation: "fade" } as const;

export default function WorkspaceLayout(): ReactElement | null {
  const session = useSession();
  const { store } = use(SessionRecordsContext);
  if (!isActiveSession(session)) return <SignInRedirect />;
  if (!store) return null;

  // The key discards screen state that belongs to the previous store.
  return (
    <RecordStoreContext key={store.instanceId} value={store}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" options={FADE_OPTIONS} />
        <Stack.Screen name="remnants" options={FADE_OPTIONS} />
        <Stack.Screen name="deleted" options={FADE_OPTIONS} />
        <Stack.Screen name="materials" options={FADE_OPTIONS} />
        <Stack.Screen name="scan" options={FADE_OPTIONS} />
        <Stack.Screen name="team" options={FADE_OPTIONS} />
        <Stack.Screen name="account" options={FADE_OPTIONS} />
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
    </RecordStoreContext>
  );
}
