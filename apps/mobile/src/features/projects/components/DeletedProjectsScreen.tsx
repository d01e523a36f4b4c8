import { PROJECT_RETENTION_DAYS } from "@sheetwright/core/records/project";
import { router } from "expo-router";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { ColumnScreen } from "@/components/ColumnScreen";
import { DrawerButton } from "@/components/DrawerButton";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { RecyclingList } from "@/components/RecyclingList";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SkeletonRows } from "@/components/SkeletonRows";
import { DeletedProjectRow } from "@/features/projects/components/DeletedProjectRow";
import { PROJECT_ROW_HEIGHT } from "@/features/projects/components/ProjectRow";
import { useRestorableProjects } from "@/features/projects/hooks/useRestorableProjects";
import { describeError } from "@/lib/describeError";

function DeletedProjectList(): ReactElement {
  const insets = useSafeAreaInsets();
  const { data: entries, error, retry } = useRestorableProjects();

  if (error)
    return (
      <ErrorState
        title="Couldn’t load deleted projects"
        message={describeError(error)}
        onRetry={retry}
      />
    );
  if (!entries) return <SkeletonRows rowHeight={PROJECT_ROW_HEIGHT} />;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={TrashIcon}
        tone="neutral"
        title="No deleted projects"
        message="A project you delete waits here with its sheets, parts and layouts."
      >
        <Button
          label="Back to Projects"
          onPress={() => router.dismissTo("/")}
        />
      </EmptyState>
    );
  }
  return (
    <RecyclingList
      data={entries}
      renderItem={({ item }) => <DeletedProjectRow {...item} />}
      keyExtractor={(entry) => entry.project.id}
      contentContainerStyle={{ paddingTop: 8, paddingBottom: insets.bottom }}
    />
  );
}

export function DeletedProjectsScreen(): ReactElement {
  return (
    <ColumnScreen>
      <ScreenHeader
        title="Recently deleted"
        subtitle={`Kept for ${PROJECT_RETENTION_DAYS} days`}
        left={<DrawerButton />}
      />
      <DeletedProjectList />
    </ColumnScreen>
  );
}
