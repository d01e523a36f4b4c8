import type { ReactElement } from "react";
import { BackButton } from "@/components/BackButton";
import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

export function MissingRunScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Quote" left={<BackButton />} />
      <ErrorState
        title="Part of this job isn’t here yet"
        message="The quote includes the sheets of an earlier run. Connect to download it."
        onRetry={onRetry}
      />
    </Screen>
  );
}
