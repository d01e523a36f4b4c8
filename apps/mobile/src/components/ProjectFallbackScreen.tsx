import { router } from "expo-router";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement } from "react";
import { describeError } from "@/lib/describeError";
import type { StorageQuery } from "@/records/useStorageQuery";
import { BackButton } from "./BackButton";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { SkeletonRows } from "./SkeletonRows";

/** Shown in place of a project's screen while the project is loading, unreadable or deleted. */
export function ProjectFallbackScreen({
  query: { data, error, retry },
}: {
  query: StorageQuery<unknown>;
}): ReactElement {
  return (
    <Screen>
      <ScreenHeader left={<BackButton />} />
      {data === undefined && error && (
        <ErrorState
          title="Couldn’t open this project"
          message={describeError(error)}
          onRetry={retry}
        />
      )}
      {data === undefined && !error && (
        <SkeletonRows rowCount={8} rowHeight={56} />
      )}
      {data === null && (
        <EmptyState
          icon={TrashIcon}
          tone="neutral"
          title="This project is gone"
          message="It was deleted, or it belongs to another workspace. Look for it in Recently deleted."
        >
          <Button
            label="Back to projects"
            onPress={() => router.dismissTo("/")}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
