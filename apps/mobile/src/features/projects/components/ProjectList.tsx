import {
  groupProjects,
  type ProjectGroup,
  type ProjectSortKey,
} from "@sheetwright/core/projects/projectList";
import type { Project } from "@sheetwright/core/records/project";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type Ref,
  useDeferredValue,
  useMemo,
  useState,
} from "react";
import { View } from "react-native";
import { FLOATING_ACTION_CLEARANCE } from "@/components/FloatingActionButton";
import { GroupHeader } from "@/components/GroupHeader";
import { Text } from "@/components/Text";
import { OpenSampleButton } from "@/features/projects/components/OpenSampleButton";
import { ProjectMenu } from "@/features/projects/components/ProjectMenu";
import { ProjectRow } from "@/features/projects/components/ProjectRow";
import { RenameProjectPrompt } from "@/features/projects/components/RenameProjectPrompt";
import { useProjectGrid } from "@/features/projects/hooks/useProjectGrid";
import { useCurrentTime } from "@/lib/useCurrentTime";

/** Until the first scroll the list renders one row beyond the screen, which shortens start-up. */
const INITIAL_DRAW_DISTANCE = 40;
const DRAW_DISTANCE = 250;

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

function CardGroupHeading({
  title,
  detail,
}: {
  title: string;
  detail: number;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-2 pt-4 pb-0.5">
      <Text role="heading" variant="overline" className="text-gray-10">
        {title}
      </Text>
      <Text variant="caption" tabular className="text-gray-9">
        {detail}
      </Text>
    </View>
  );
}

export function ProjectList({
  ref,
  projects: latestProjects,
  sortKey,
}: ProjectListProps): ReactElement {
  // The search field, or the screen above that edits a project, responds before the list follows.
  const projects = useDeferredValue(latestProjects);
  const now = useCurrentTime();
  const { columnCount, hasCards, horizontalPadding } = useProjectGrid();
  const Heading = hasCards ? CardGroupHeading : GroupHeader;
  const [menuProjectId, setMenuProjectId] = useState<string>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const [hasScrolled, setHasScrolled] = useState(false);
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
            <Heading title={item.title} detail={item.projects.length} />
          ) : (
            <ProjectRow project={item} now={now} onOpenMenu={openMenu} />
          )
        }
        keyExtractor={(item) => (isGroup(item) ? item.title : item.id)}
        getItemType={(item) => (isGroup(item) ? "group" : "project")}
        ListFooterComponent={<OpenSampleButton className="mt-2 self-center" />}
        drawDistance={hasScrolled ? DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
        onScroll={() => setHasScrolled(true)}
        numColumns={columnCount}
        overrideItemLayout={(layout, item) => {
          layout.span = isGroup(item) ? columnCount : 1;
        }}
        stickyHeaderIndices={hasCards ? undefined : headerIndices}
        // A duplicated or restored project is inserted at the top, where it must be visible.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingBottom: FLOATING_ACTION_CLEARANCE,
          paddingHorizontal: horizontalPadding,
        }}
      />
      {menuProject && (
        <ProjectMenu
          project={menuProject}
          visible={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onRename={() => setIsRenaming(true)}
        />
      )}
      {menuProject && isRenaming && (
        <RenameProjectPrompt
          project={menuProject}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
