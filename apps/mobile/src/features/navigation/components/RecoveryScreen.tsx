import { StorageError } from "@sheetwright/core/storage/storageError";
import type { ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { AppProviders } from "@/components/AppProviders";
import { ErrorState } from "@/components/ErrorState";
import {
  removeAllOverlays,
  useOverlayStore,
} from "@/components/overlay/overlayStore";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { describeError } from "@/lib/describeError";

/** The root error boundary's screen. It replaces the root layout, so it mounts its own providers. */
export function RecoveryScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement | null {
  // An overlay of the failed tree would render here too, and throw outside every boundary.
  const hasOverlays = useOverlayStore(({ entries }) => entries.length > 0);
  useEffect(() => removeAllOverlays(), []);
  if (hasOverlays) return null;

  const text =
    error instanceof StorageError
      ? { title: "Couldn’t open your work", message: describeError(error) }
      : {
          title: "Something went wrong",
          message:
            "This screen stopped working. Everything you saved is still on this device.",
        };

  return (
    <AppProviders>
      <Screen>
        <ScreenHeader />
        <ErrorState {...text} onRetry={retry} />
      </Screen>
    </AppProviders>
  );
}
