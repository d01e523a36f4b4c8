import type { ProjectCheck } from "@sheetwright/core/checks/checkProject";
import { formatInstanceCount } from "@sheetwright/core/editor/describePart";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import { hasSameInputs } from "@sheetwright/core/runs/hashInputs";
import {
  formatCount,
  formatInteger,
} from "@sheetwright/core/units/formatQuantities";
import { router } from "expo-router";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BackButton } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { UnitSwitch } from "@/components/UnitSwitch";
import type { PartSelection } from "@/features/groups/hooks/usePartSelection";
import { ProjectMenuButton } from "@/features/projects/components/ProjectMenuButton";
import { ProjectSyncNotice } from "@/features/sync/components/ProjectSyncNotice";
import { usePaneDimensions } from "@/lib/paneDimensions";
import { useWindowLayout } from "@/lib/windowLayout";
import { useRecordStore } from "@/records/recordStoreContext";
import { updateProjectSettings } from "../actions/updateProjectSettings";
import type { EditorForm } from "../editorForm";
import type { EditorTab } from "../editorState";
import { TabActions } from "./TabActions";

const TABS = [
  { value: "sheets", label: "Sheets" },
  { value: "parts", label: "Parts" },
  { value: "settings", label: "Settings" },
] as const;
/** From this width on, at the default text size, the tabs and their actions share a row. */
const SINGLE_ROW_MIN_WIDTH = 650;

interface EditorHeaderProps {
  details: ProjectDetails;
  check: ProjectCheck;
  tab: EditorTab;
  selection: PartSelection;
  onTabChange: (tab: EditorTab) => void;
  onOpenForm: (form: EditorForm) => void;
}

function formatSubtitle(
  { latestRun, inputsHash }: ProjectDetails,
  { instanceCount, groups }: ProjectCheck,
): string {
  const partCount = formatCount(instanceCount, "part");
  if (latestRun && !hasSameInputs(latestRun, { inputsHash })) {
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
  selection,
  onTabChange,
  onOpenForm,
}: EditorHeaderProps): ReactElement {
  const store = useRecordStore();
  const { isLarge } = useWindowLayout();
  const { width, fontScale } = usePaneDimensions();
  const isSingleRow = width / fontScale >= SINGLE_ROW_MIN_WIDTH;
  const { project, parts } = details;
  const selectAction = {
    label: "Select parts",
    description: "Change or delete several at once",
    icon: CheckCircleIcon,
    onPress: () => selection.addParts([]),
  };
  const titleProps = selection.isActive
    ? {
        title: `${formatInteger(selection.parts.length)} selected`,
        subtitle: formatInstanceCount(selection.parts),
        left: (
          <Button
            label={selection.hasParts(parts) ? "None" : "All"}
            variant="text"
            onPress={() => selection.toggleParts(parts)}
          />
        ),
        right: (
          <Button
            label="Done"
            variant="text"
            onPress={selection.endSelection}
          />
        ),
      }
    : {
        title: project.name,
        subtitle: formatSubtitle(details, check),
        left: (
          <BackButton
            onPress={isLarge ? () => router.dismissTo("/") : undefined}
          />
        ),
        right: (
          <ProjectMenuButton
            project={project}
            screenActions={
              tab === "parts" && parts.length > 0 ? [selectAction] : []
            }
            onRename={() => onOpenForm({ type: "renameProject" })}
          />
        ),
      };

  return (
    <ScreenHeader {...titleProps} fade={tab !== "parts"}>
      <ProjectSyncNotice projectId={project.id} />
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2.5">
        <SegmentedControl
          options={TABS}
          value={tab}
          onChange={onTabChange}
          className={isSingleRow ? "w-2/5" : "w-full"}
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
