import { PROJECTS } from "@sheetwright/core/records/collections";
import { matchesQuery } from "@sheetwright/core/text/matchesQuery";
import { router } from "expo-router";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { FloatingActionButton } from "@/components/FloatingActionButton";
import { Screen } from "@/components/Screen";
import { SkeletonRows } from "@/components/SkeletonRows";
import { useRequireProjectCapacity } from "@/features/plans/hooks/useRequireProjectCapacity";
import { NewProjectPrompt } from "@/features/projects/components/NewProjectPrompt";
import { NoProjectsState } from "@/features/projects/components/NoProjectsState";
import {
  ProjectList,
  type ProjectListRef,
} from "@/features/projects/components/ProjectList";
import { PROJECT_ROW_HEIGHT } from "@/features/projects/components/ProjectRow";
import { ProjectsHeader } from "@/features/projects/components/ProjectsHeader";
import { useProjectGrid } from "@/features/projects/hooks/useProjectGrid";
import { useProjectSort } from "@/features/projects/hooks/useProjectSort";
import { FirstDownloadState } from "@/features/sync/components/FirstDownloadState";
import { useIsDownloadIncomplete } from "@/features/sync/hooks/useIsDownloadIncomplete";
import { describeError } from "@/lib/describeError";
import { NEW_PROJECT_IMPORT_ROUTE } from "@/lib/projectRoutes";
import { useRecords } from "@/records/useRecords";

export function ProjectsScreen(): ReactElement {
  const { data: projects, error, retry } = useRecords(PROJECTS);
  const isDownloadIncomplete = useIsDownloadIncomplete();
  const { sortKey, isLoading: isLoadingSortKey } = useProjectSort();
  const requireProjectCapacity = useRequireProjectCapacity();
  const { hasCards } = useProjectGrid();
  const listRef = useRef<ProjectListRef>(null);
  const [query, setQuery] = useState("");
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const hasProjects = projects !== undefined && projects.length > 0;
  const matchingProjects = useMemo(
    () => projects?.filter(({ name }) => matchesQuery(name, query)) ?? [],
    [projects, query],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  function openPrompt(): void {
    // An active query would hide the new project.
    setQuery("");
    requireProjectCapacity(() => setIsPromptOpen(true));
  }

  function renderContent(): ReactElement {
    if (error)
      return (
        <ErrorState
          title="Couldn’t load your projects"
          message={describeError(error)}
          onRetry={retry}
        />
      );
    if (!projects || isLoadingSortKey)
      return <SkeletonRows rowHeight={PROJECT_ROW_HEIGHT} />;
    if (!hasProjects && isDownloadIncomplete) {
      return (
        <FirstDownloadState
          rowHeight={PROJECT_ROW_HEIGHT}
          onNewProject={openPrompt}
        />
      );
    }
    if (!hasProjects) return <NoProjectsState onNewProject={openPrompt} />;
    if (matchingProjects.length === 0) {
      return (
        <EmptyState
          icon={MagnifyingGlassIcon}
          tone="neutral"
          title="No matching projects"
          message="Check the spelling, or search for a shorter part of the name."
        >
          <Button
            label="Show all projects"
            variant="secondary"
            onPress={() => setQuery("")}
          />
        </EmptyState>
      );
    }
    // The key returns the list to its top when the order changes.
    return (
      <ProjectList
        key={sortKey}
        ref={listRef}
        projects={matchingProjects}
        sortKey={sortKey}
      />
    );
  }

  return (
    <Screen>
      <ProjectsHeader
        hasProjects={hasProjects}
        query={query}
        onChangeQuery={changeQuery}
        onImport={() =>
          requireProjectCapacity(() => router.push(NEW_PROJECT_IMPORT_ROUTE))
        }
        onNewProject={openPrompt}
      />
      {renderContent()}
      {hasProjects && !hasCards && (
        <FloatingActionButton label="New project" onPress={openPrompt} />
      )}
      <NewProjectPrompt
        visible={isPromptOpen}
        onClose={() => setIsPromptOpen(false)}
      />
    </Screen>
  );
}
