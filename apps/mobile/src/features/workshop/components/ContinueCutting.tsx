import type { Project } from "@sheetwright/core/records/project";
import { isActiveSheet } from "@sheetwright/core/workshop/cutSheets";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { describeSheetPosition } from "@sheetwright/core/workshop/describeStep";
import { loadRunsInWorkshop } from "@sheetwright/core/workshop/runStatus";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { SheetThumbnail } from "@/components/LayoutThumbnail";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useCuttingRun } from "@/features/runs/hooks/useCuttingRun";
import { getWorkshopRoute } from "@/lib/projectRoutes";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRecentProjects } from "@/records/useRecentProjects";
import { useStorageQuery } from "@/records/useStorageQuery";
import { useWorkshop } from "../hooks/useWorkshop";

const MAX_RUN_COUNT = 3;

interface RunRowProps {
  project: Project;
  onPress: () => void;
}

function LoadedRunRow({
  project,
  run,
  onPress,
}: RunRowProps & { run: CuttingRun }): ReactElement {
  const { sheet, stepIndex } = useWorkshop(run);
  const stepText =
    stepIndex === null
      ? "finished"
      : `cut ${stepIndex + 1} of ${sheet.steps.length}`;

  return (
    <ListRow
      leading={<SheetThumbnail layout={sheet.layout} width={22} height={42} />}
      title={project.name}
      subtitle={`${describeSheetPosition(run, sheet)} · ${stepText}`}
      chevron
      onPress={onPress}
      className="rounded-xl px-3 py-2"
    />
  );
}

function RunRow({
  runId,
  ...rowProps
}: RunRowProps & { runId: string }): ReactElement | null {
  const { data: run } = useCuttingRun(rowProps.project.id, runId);
  return run?.sheets.some(isActiveSheet) ? (
    <LoadedRunRow run={run} {...rowProps} />
  ) : null;
}

/** The drawer's links to the runs that are being cut. */
export function ContinueCutting({
  onNavigate,
}: {
  onNavigate?: () => void;
}): ReactElement | null {
  const store = useRecordStore();
  const projects = useRecentProjects();
  // A synced mark changes its project's `updatedAt`; an unsent one changes the outbox.
  const lastEntryId = useStore(store.state, ({ outbox }) => outbox.at(-1)?.id);
  const { data: runs = [] } = useStorageQuery(
    [store.instanceId, "runsInWorkshop", projects, lastEntryId],
    () => loadRunsInWorkshop(store, projects),
  );
  if (runs.length === 0) return null;

  return (
    <View className="border-gray-5 mt-2 border-t pt-4">
      <Text
        role="heading"
        variant="overline"
        className="text-gray-10 px-3 pb-1"
      >
        Continue cutting
      </Text>
      {runs.slice(0, MAX_RUN_COUNT).map(({ project, runId }) => (
        <RunRow
          key={runId}
          project={project}
          runId={runId}
          onPress={() => {
            onNavigate?.();
            router.push(getWorkshopRoute(project.id, runId));
          }}
        />
      ))}
    </View>
  );
}
