import {
  groupProjects,
  type ProjectGroup,
  type ProjectSortKey,
} from "@sheetwright/core/projects/projectList";
import type { Project } from "@sheetwright/core/records/project";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useMemo, useState } from "react";
import { FLOATING_ACTION_CLEARANCE } from "@/components/FloatingActionButton";
import { GroupHeader } from "@/components/GroupHeader";
import { ProjectMenu } from "@/features/projects/components/ProjectMenu";
import { ProjectRow } from "@/features/projects/components/ProjectRow";
import { useCurrentTime } from "@/lib/useCurrentTime";
import { useWindowSizeClass } from "@/lib/useWindowSizeClass";

const COLUMN_COUNTS = { compact: 1, medium: 2, expanded: 3 };

type ListItem = ProjectGroup | Project;

export type ProjectListRef = FlashListRef<ListItem>;

interface ProjectListProps {
  ref: Ref<ProjectListRef>;
  projects: Project[];
  sortKey: ProjectSortKey;
}

function isGroup(item: ListItem): item is ProjectGroup {
  return "projects" in item;
}

export function ProjectList({
  ref,
  projects,
  sortKey,
}: ProjectListProps): ReactElement {
  const now = useCurrentTime();
  const columnCount = COLUMN_COUNTS[useWindowSizeClass()];
  const [menuProjectId, setMenuProjectId] = useState<string>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuProject = projects.find((project) => project.id === menuProjectId);

  const { items, headerIndices } = useMemo(() => {
    const groups = groupProjects(projects, sortKey, now);
    const items = groups.flatMap((group): ListItem[] => [
      group,
      ...group.projects,
    ]);
    return {
      items,
      headerIndices: groups.map((group) => items.indexOf(group)),
    };
  }, [projects, sortKey, now]);

  function openMenu(projectId: string): void {
    setMenuProjectId(projectId);
    setIsMenuOpen(true);
  }

  return (
    <>
      <FlashList
        ref={ref}
        data={items}
        renderItem={({ item }) =>
          isGroup(item) ? (
            <GroupHeader title={item.title} detail={item.projects.length} />
          ) : (
            <ProjectRow project={item} now={now} onOpenMenu={openMenu} />
          )
        }
        keyExtractor={(item) => (isGroup(item) ? item.title : item.id)}
        getItemType={(item) => (isGroup(item) ? "group" : "project")}
        numColumns={columnCount}
        overrideItemLayout={(layout, item) => {
          layout.span = isGroup(item) ? columnCount : 1;
        }}
        stickyHeaderIndices={headerIndices}
        // A duplicated or restored project is inserted at the top, where it must be visible.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: FLOATING_ACTION_CLEARANCE }}
      />
      {menuProject && (
        <ProjectMenu
          project={menuProject}
          visible={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
