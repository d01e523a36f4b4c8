import { FileArrowDownIcon } from "phosphor-react-native/src/icons/FileArrowDown";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { DrawerButton } from "@/components/DrawerButton";
import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SearchField } from "@/components/SearchField";
import { Text } from "@/components/Text";
import { ProjectSortButton } from "@/features/projects/components/ProjectSortButton";
import { useProjectGrid } from "@/features/projects/hooks/useProjectGrid";
import { WorkspaceSyncNotices } from "@/features/sync/components/WorkspaceSyncNotices";
import { PageTitle } from "@/platform/PageTitle";

interface ProjectsHeaderProps {
  hasProjects: boolean;
  query: string;
  onChangeQuery: (query: string) => void;
  onImport: () => void;
  onNewProject: () => void;
}

/** A ScreenHeader above a list of rows, or one toolbar with New project above a grid of cards. */
export function ProjectsHeader({
  hasProjects,
  query,
  onChangeQuery,
  onImport,
  onNewProject,
}: ProjectsHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { hasCards, horizontalPadding } = useProjectGrid();
  const searchField = hasProjects && (
    <SearchField
      value={query}
      onChangeText={onChangeQuery}
      placeholder="Search projects"
      className={hasCards ? "w-[280px] shrink" : "mb-3"}
    />
  );
  const listButtons = hasProjects && (
    <>
      <IconButton
        label="Import a part list"
        icon={FileArrowDownIcon}
        onPress={onImport}
      />
      <ProjectSortButton />
    </>
  );

  if (!hasCards) {
    return (
      <ScreenHeader
        title="Projects"
        fade={false}
        left={<DrawerButton />}
        right={listButtons}
      >
        <WorkspaceSyncNotices />
        {searchField}
      </ScreenHeader>
    );
  }

  return (
    <View
      className="gap-3 px-2 pt-5 pb-2"
      style={{ marginTop: insets.top, marginHorizontal: horizontalPadding }}
    >
      <PageTitle title="Projects" />
      <View className="min-h-11 flex-row items-center gap-2">
        <DrawerButton />
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1.2}
          className="grow"
        >
          Projects
        </Text>
        {searchField}
        <View className="flex-row">{listButtons}</View>
        {hasProjects && (
          <Button
            label="New project"
            icon={PlusIcon}
            onPress={onNewProject}
            className="min-h-11"
          />
        )}
      </View>
      <WorkspaceSyncNotices />
    </View>
  );
}
