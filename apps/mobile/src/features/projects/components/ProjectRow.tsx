import { countInstances } from "@sheetwright/core/projects/countInstances";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { Project } from "@sheetwright/core/records/project";
import {
  formatSheetsUsed,
  formatYield,
} from "@sheetwright/core/runs/formatFigures";
import { formatDay } from "@sheetwright/core/text/formatDate";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { clsx } from "clsx";
import { useNavigation } from "expo-router";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import type { ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { openProject } from "@/features/projects/actions/openProject";
import { ProjectBadge } from "@/features/projects/components/ProjectBadge";
import { ProjectThumbnail } from "@/features/projects/components/ProjectThumbnail";
import { useProjectGrid } from "@/features/projects/hooks/useProjectGrid";
import { ProjectSyncBadge } from "@/features/sync/components/ProjectSyncBadge";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { playHaptic } from "@/lib/haptics";
import { memoWithHandler } from "@/lib/memoWithHandler";
import { useThemeColors } from "@/lib/theme";
import { useProjectDetails } from "@/records/useProjectDetails";

export const PROJECT_ROW_HEIGHT = 84;

interface ProjectRowProps {
  project: Project;
  now: Date;
  onOpenMenu: (projectId: string) => void;
}

/** Describes the latest run or, without one, the last edit. */
function describeProject(
  { project, parts, latestRun }: ProjectDetails,
  now: Date,
): string {
  if (latestRun) {
    return `${formatDay(latestRun.createdAt, now)} · ${formatSheetsUsed(latestRun)}`;
  }
  const instanceCount = countInstances(parts);
  const partSummary =
    instanceCount === 0 ? "No parts yet" : formatCount(instanceCount, "part");
  return `${formatDay(project.updatedAt, now)} · ${partSummary}`;
}

export const ProjectRow = memoWithHandler(
  "onOpenMenu",
  function ProjectRow({
    project,
    now,
    onOpenMenu,
  }: ProjectRowProps): ReactElement {
    const { gray } = useThemeColors();
    const { hasCards } = useProjectGrid();
    const navigation = useNavigation();
    const { data: details, error } = useProjectDetails(project.id);
    const latestRun = details?.latestRun;

    function handlePress(): void {
      // The second press of a double tap would push the project's screens again.
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      openProject(project.id, details);
    }

    function handleLongPress(): void {
      playHaptic("lightImpact");
      onOpenMenu(project.id);
    }

    return (
      <View
        className={hasCards ? "m-2 grow" : "border-gray-4 grow border-b"}
        style={{ minHeight: PROJECT_ROW_HEIGHT }}
      >
        <Touchable
          onPress={handlePress}
          onLongPress={handleLongPress}
          className={clsx(
            "web:-outline-offset-2 active:bg-gray-3 grow items-center gap-3.5",
            hasCards
              ? "border-gray-5 bg-card web:hover:border-gray-8 rounded-2xl border p-4 pb-3"
              : "flex-row px-4 py-2.5",
          )}
        >
          <ProjectThumbnail projectId={project.id} />
          <View className={hasCards ? "self-stretch" : "flex-1"}>
            <View className="mb-1 flex-row gap-2">
              <View className="flex-1">
                <Text weight="semibold" numberOfLines={2}>
                  {project.name}
                </Text>
                <Text variant="caption" className="text-gray-10">
                  {details
                    ? describeProject(details, now)
                    : formatDay(project.updatedAt, now)}
                </Text>
              </View>
              {latestRun && (
                <View className="items-end">
                  <Text
                    weight="semibold"
                    tabular
                    maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                  >
                    {formatYield(latestRun.yieldPct)}
                  </Text>
                  <Text variant="caption" className="text-gray-10">
                    {latestRun.kind === "continuation"
                      ? `run ${latestRun.number} yield`
                      : "yield"}
                  </Text>
                </View>
              )}
            </View>
            <View className="min-h-5 pr-8">
              <ProjectSyncBadge projectId={project.id}>
                <ProjectBadge details={details} isUnreadable={error !== null} />
              </ProjectSyncBadge>
            </View>
          </View>
        </Touchable>
        <IconButton
          icon={DotsThreeIcon}
          iconSize={20}
          weight="bold"
          color={gray[9]}
          label={`Options for ${project.name}`}
          onPress={() => onOpenMenu(project.id)}
          className="absolute right-0.5 bottom-0"
        />
      </View>
    );
  },
);
