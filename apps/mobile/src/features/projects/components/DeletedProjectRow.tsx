import type { RestorableProject } from "@sheetwright/core/projects/deletedProjects";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { router } from "expo-router";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { showToast } from "@/components/showToast";
import { Text } from "@/components/Text";
import { useRequireProjectCapacity } from "@/features/plans/hooks/useRequireProjectCapacity";
import { restoreProject } from "@/features/projects/actions/updateProject";
import { PROJECT_ROW_HEIGHT } from "@/features/projects/components/ProjectRow";
import { ProjectThumbnail } from "@/features/projects/components/ProjectThumbnail";
import { getEditorRoute } from "@/lib/projectRoutes";
import { runUserAction } from "@/lib/runUserAction";

const EXPIRY_WARNING_DAYS = 3;

export function DeletedProjectRow({
  project,
  remainingDayCount,
}: RestorableProject): ReactElement {
  const requireProjectCapacity = useRequireProjectCapacity();

  async function handleRestore(store: RecordStore): Promise<void> {
    await restoreProject(store, project.id);
    showToast("Project restored", {
      action: {
        label: "Open",
        onPress: () => router.push(getEditorRoute(project.id)),
      },
    });
  }

  return (
    <View
      className="border-gray-4 flex-row items-center gap-3.5 border-b px-4 py-2.5"
      style={{ minHeight: PROJECT_ROW_HEIGHT }}
    >
      <View className="opacity-60">
        <ProjectThumbnail projectId={project.id} />
      </View>
      <View className="flex-1 gap-1">
        <Text weight="semibold" numberOfLines={2}>
          {project.name}
        </Text>
        <Badge
          icon={ClockIcon}
          tone={
            remainingDayCount <= EXPIRY_WARNING_DAYS ? "warning" : "neutral"
          }
          label={`${formatCount(remainingDayCount, "day")} left`}
        />
      </View>
      <Button
        label="Restore"
        aria-label={`Restore ${project.name}`}
        variant="soft"
        size="compact"
        onPress={() =>
          requireProjectCapacity((store) =>
            runUserAction(() => handleRestore(store)),
          )
        }
      />
    </View>
  );
}
