import { StorageError } from "@sheetwright/core/storage/storageError";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { AppProviders } from "@/components/AppProviders";
import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { describeError } from "@/lib/describeError";

/** The root error boundary's screen. It replaces the root layout, so it mounts its own providers. */
export function RecoveryScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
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
