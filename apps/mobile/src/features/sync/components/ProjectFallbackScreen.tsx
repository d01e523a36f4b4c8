import { Redirect, router, useLocalSearchParams } from "expo-router";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactElement, useState } from "react";
import { BackButton } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SkeletonRows } from "@/components/SkeletonRows";
import { useCurrentPath } from "@/features/auth/hooks/useCurrentPath";
import { describeError } from "@/lib/describeError";
import type { StorageQuery } from "@/records/useStorageQuery";
import { useOtherWorkspaceId } from "../hooks/useOtherWorkspaceId";

function UnloadedState({
  error,
  retry,
}: Omit<StorageQuery<unknown>, "data">): ReactElement {
  return error ? (
    <ErrorState
      title="Couldn’t open this project"
      message={describeError(error)}
      onRetry={retry}
    />
  ) : (
    <SkeletonRows rowCount={8} rowHeight={56} />
  );
}

function WorkspaceRedirect({
  workspaceId,
}: {
  workspaceId: string;
}): ReactElement {
  // The current path changes during the redirect.
  const [returnTo] = useState(useCurrentPath());
  return (
    <Redirect
      href={{
        pathname: "/switch-workspace",
        params: { workspaceId, returnTo },
      }}
    />
  );
}

function MissingProjectState(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { data: workspaceId, error, refetch } = useOtherWorkspaceId(projectId);
  if (workspaceId) return <WorkspaceRedirect workspaceId={workspaceId} />;
  if (workspaceId === undefined)
    return <UnloadedState error={error} retry={refetch} />;

  return (
    <EmptyState
      icon={TrashIcon}
      tone="neutral"
      title="This project is gone"
      message="It was deleted, or it’s in a workspace you haven’t joined. Look for it in Recently deleted."
    >
      <Button label="Back to projects" onPress={() => router.dismissTo("/")} />
    </EmptyState>
  );
}

/** Shown in place of a project's screen while the project is loading, unreadable, deleted or in another workspace. */
export function ProjectFallbackScreen({
  query,
}: {
  query: StorageQuery<unknown>;
}): ReactElement {
  return (
    <Screen>
      <ScreenHeader left={<BackButton />} />
      {query.data === null ? (
        <MissingProjectState />
      ) : (
        <UnloadedState {...query} />
      )}
    </Screen>
  );
}
