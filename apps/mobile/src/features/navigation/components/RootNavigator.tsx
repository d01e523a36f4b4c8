import { Stack, useSegments } from "expo-router";
import { type ReactElement, useDeferredValue } from "react";
import { AppProviders } from "@/components/AppProviders";
import { useDependencies } from "@/dependencies";
import { useAppearance } from "@/features/account/hooks/useAppearance";
import { useIsSigningIn } from "@/features/auth/hooks/useIsSigningIn";
import { useSessionRefresh } from "@/features/auth/hooks/useSessionRefresh";
import { useProjectSort } from "@/features/projects/hooks/useProjectSort";
import { STACK_OPTIONS } from "@/lib/stackOptions";
import { PageTitle } from "@/platform/PageTitle";
import { UpdatePrompt } from "./UpdatePrompt";

export function RootNavigator(): ReactElement | null {
  const { solverHost } = useDependencies();
  const { data: appearance, error } = useAppearance();
  // Plans is an overlay that opens Sign-in, a route below every overlay.
  const isSigningIn = useIsSigningIn();
  // At the bottom, a toast would cover the fence distance and part of the Cut button.
  const isInWorkshop = useDeferredValue(useSegments().at(-1) === "workshop");
  useSessionRefresh();
  // Read during the splash screen, so that the first frame of Projects has its list.
  useProjectSort();

  // The splash screen stays visible until AppProviders mounts.
  if (appearance === undefined && !error) return null;

  return (
    <AppProviders
      appearance={appearance ?? "system"}
      hidesOverlays={isSigningIn}
      showsToastsBelowHeader={isInWorkshop}
    >
      <PageTitle />
      <UpdatePrompt />
      <Stack screenOptions={{ ...STACK_OPTIONS, animation: "fade" }}>
        {/* The first screen is the one that opens after a render error. */}
        <Stack.Screen name="(workspace)" />
      </Stack>
      <solverHost.Runtime />
    </AppProviders>
  );
}
