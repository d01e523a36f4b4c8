import type { ProjectCheck } from "@sheetwright/core/checks/checkProject";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BackButton } from "@/components/BackButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { UnitSwitch } from "@/components/UnitSwitch";
import { ProjectMenuButton } from "@/features/projects/components/ProjectMenuButton";
import { ProjectSyncNotice } from "@/features/sync/components/ProjectSyncNotice";
import { useWindowLayout } from "@/lib/windowLayout";
import { useRecordStore } from "@/records/recordStoreContext";
import type { ProjectDetails } from "@/records/useProjectDetails";
import { updateProjectSettings } from "../actions/updateProjectSettings";
import type { EditorForm } from "../editorForm";
import { TabActions } from "./TabActions";

const TABS = [
  { value: "sheets", label: "Sheets" },
  { value: "parts", label: "Parts" },
  { value: "settings", label: "Settings" },
] as const;

export type EditorTab = (typeof TABS)[number]["value"];

interface EditorHeaderProps {
  details: ProjectDetails;
  check: ProjectCheck;
  tab: EditorTab;
  onTabChange: (tab: EditorTab) => void;
  onOpenForm: (form: EditorForm) => void;
}

function formatSubtitle(
  { latestRun, inputsHash }: ProjectDetails,
  { instanceCount, groups }: ProjectCheck,
): string {
  const partCount = formatCount(instanceCount, "part");
  if (latestRun && latestRun.inputsHash !== inputsHash) {
    return `${partCount} · changed since run ${latestRun.number}`;
  }
  return groups.length === 0
    ? partCount
    : `${partCount} · ${formatCount(groups.length, "material")}`;
}

export function EditorHeader({
  details,
  check,
  tab,
  onTabChange,
  onOpenForm,
}: EditorHeaderProps): ReactElement {
  const store = useRecordStore();
  const { isLarge } = useWindowLayout();
  const { project } = details;

  return (
    <ScreenHeader
      title={project.name}
      subtitle={formatSubtitle(details, check)}
      left={
        <BackButton
          onPress={isLarge ? () => router.dismissTo("/") : undefined}
        />
      }
      right={<ProjectMenuButton project={project} />}
      fade={tab !== "parts"}
    >
      <ProjectSyncNotice projectId={project.id} />
      {/* In a wide window the two rows share one line, which leaves more height for the list. */}
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2.5">
        <SegmentedControl
          options={TABS}
          value={tab}
          onChange={onTabChange}
          className="grow basis-[250px]"
        />
        {tab !== "settings" && (
          <View className="shrink grow basis-[352px] flex-row items-center gap-1.5">
            <UnitSwitch
              value={project.unit}
              onChange={(unit) =>
                updateProjectSettings(store, project, { unit })
              }
            />
            <TabActions
              tab={tab}
              projectId={project.id}
              onOpenForm={onOpenForm}
            />
          </View>
        )}
      </View>
    </ScreenHeader>
  );
}
