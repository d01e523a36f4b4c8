import { Stack } from "expo-router";
import { type ReactElement, useState } from "react";
import { AppProviders } from "@/components/AppProviders";
import { useDependencies } from "@/dependencies";
import { useSession } from "@/features/auth/hooks/useSession";
import { useSessionRecordStore } from "@/features/auth/hooks/useSessionRecordStore";

/** Shows the workspace once the session's record store is open, and Welcome without a session. */
export function RootNavigator(): ReactElement | null {
  const { solverHost } = useDependencies();
  const session = useSession();
  const recordStore = useSessionRecordStore();
  const hasWorkspace = recordStore.data !== undefined;

  // Stays true, so that a later change of session does not unmount the navigator.
  const [isLaunched, setIsLaunched] = useState(false);
  if (!isLaunched && (hasWorkspace || session.data === null))
    setIsLaunched(true);

  const storageError = session.error ?? recordStore.error;
  if (storageError) throw storageError;
  // The splash screen stays visible until AppProviders mounts.
  if (!isLaunched) return null;

  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={hasWorkspace}>
          <Stack.Screen name="(workspace)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasWorkspace}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      <solverHost.Runtime />
    </AppProviders>
  );
}
