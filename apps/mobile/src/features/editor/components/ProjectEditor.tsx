import { checkProject } from "@sheetwright/core/checks/checkProject";
import { hasStockProblem } from "@sheetwright/core/checks/hasStockProblem";
import type { PartListItem } from "@sheetwright/core/editor/buildPartList";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useDeferredValue, useMemo, useRef } from "react";
import { View } from "react-native";
import { Screen } from "@/components/Screen";
import { SelectionBar } from "@/features/groups/components/selection/SelectionBar";
import { usePartSelection } from "@/features/groups/hooks/usePartSelection";
import { useProjectRemnants } from "@/features/remnants/hooks/useProjectRemnants";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import type { EditorForm } from "../editorForm";
import { type EditorTab, useEditorState } from "../editorState";
import { CalculateBar } from "./CalculateBar";
import { EditorHeader } from "./EditorHeader";
import { PartsTab } from "./parts/PartsTab";
import { SettingsTab } from "./settings/SettingsTab";
import { SheetsTab } from "./sheets/SheetsTab";

export function ProjectEditor({
  details: latestDetails,
  isCalculating = false,
}: {
  details: ProjectDetails;
  /** True while a large window shows Calculating beside the editor. */
  isCalculating?: boolean;
}): ReactElement {
  // The form that saves a change responds before the lists behind it follow.
  const details = useDeferredValue(latestDetails);
  const [{ tab, grouping, selectedPartIds }, updateState] =
    useEditorState(details);
  const selection = usePartSelection(details.parts, selectedPartIds, (ids) =>
    updateState({ selectedPartIds: ids }),
  );
  const partListRef = useRef<FlashListRef<PartListItem>>(null);
  const remnantQuery = useProjectRemnants(details.project.id);
  const remnants = remnantQuery.data;
  const check = useMemo(
    () => checkProject(details, remnants),
    [details, remnants],
  );
  const isLoadingRemnants = !remnants && !remnantQuery.error;

  function showBlocker(): void {
    const kind = check.blocker?.kind;
    updateState({
      tab: kind === "noSheets" || kind === "invalidTrim" ? "sheets" : "parts",
      grouping: "material",
    });
    partListRef.current?.scrollToTop({ animated: true });
  }

  function changeTab(nextTab: EditorTab): void {
    updateState({ tab: nextTab, selectedPartIds: null });
  }

  function openForm(form: EditorForm): void {
    updateState({ openForm: form });
  }

  function startPartEntry(): void {
    updateState({ tab: "parts", openForm: { type: "addPart" } });
  }

  // The remnants may solve the problem, so it is not shown without them.
  if (isLoadingRemnants && hasStockProblem(check))
    return <ProjectFallbackScreen query={remnantQuery} />;

  return (
    <Screen>
      <EditorHeader
        details={details}
        check={check}
        tab={tab}
        selection={selection}
        onTabChange={changeTab}
        onOpenForm={openForm}
      />
      <View className="flex-1">
        {tab === "sheets" && (
          <SheetsTab
            inputs={details}
            groups={check.groups}
            onOpenForm={openForm}
            onContinue={startPartEntry}
          />
        )}
        {tab === "parts" && (
          <PartsTab
            inputs={details}
            materialGroups={check.groups}
            grouping={grouping}
            selection={selection}
            listRef={partListRef}
            onGroupingChange={(nextGrouping) =>
              updateState({ grouping: nextGrouping })
            }
            onOpenForm={openForm}
          />
        )}
        {tab === "settings" && (
          <SettingsTab
            project={details.project}
            onEditPrices={(initialField) =>
              openForm({ type: "editPrices", initialField })
            }
          />
        )}
      </View>
      {selection.isActive ? (
        <SelectionBar inputs={details} selection={selection} />
      ) : (
        <CalculateBar
          details={details}
          check={check}
          isCalculating={isCalculating}
          onShowBlocker={showBlocker}
        />
      )}
    </Screen>
  );
}
