import { router } from "expo-router";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement } from "react";
import { BackButton } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SkeletonRows } from "@/components/SkeletonRows";
import { describeError } from "@/lib/describeError";
import { useProjectDetails } from "@/records/useProjectDetails";
import { ProjectEditor } from "./ProjectEditor";

export function EditorScreen({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const { data: details, error, retry } = useProjectDetails(projectId);
  if (details) return <ProjectEditor key={projectId} details={details} />;

  return (
    <Screen>
      <ScreenHeader left={<BackButton />} />
      {details === undefined && error && (
        <ErrorState
          title="Couldn't open this project"
          message={describeError(error)}
          onRetry={retry}
        />
      )}
      {details === undefined && !error && (
        <SkeletonRows rowCount={8} rowHeight={56} />
      )}
      {details === null && (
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
