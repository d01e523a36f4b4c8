import { checkProject } from "@sheetwright/core/checks/checkProject";
import type { PartListItem } from "@sheetwright/core/editor/buildPartList";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { Screen } from "@/components/Screen";
import { SelectionBar } from "@/features/groups/components/selection/SelectionBar";
import { usePartSelection } from "@/features/groups/hooks/usePartSelection";
import type { PartGrouping } from "@/features/groups/types";
import { useUsableRemnants } from "@/features/remnants/hooks/useUsableRemnants";
import type { EditorForm } from "../editorForm";
import { CalculateBar } from "./CalculateBar";
import { EditorFormSheet } from "./EditorFormSheet";
import { EditorHeader, type EditorTab } from "./EditorHeader";
import { PartsTab } from "./parts/PartsTab";
import { SettingsTab } from "./settings/SettingsTab";
import { SheetsTab } from "./sheets/SheetsTab";

export function ProjectEditor({
  details,
}: {
  details: ProjectDetails;
}): ReactElement {
  const [tab, setTab] = useState<EditorTab>(
    details.sheets.length === 0 && details.parts.length === 0
      ? "sheets"
      : "parts",
  );
  const [openForm, setOpenForm] = useState<EditorForm | null>(null);
  const [grouping, setGrouping] = useState<PartGrouping>("material");
  const selection = usePartSelection(details.parts);
  const partListRef = useRef<FlashListRef<PartListItem>>(null);
  const { data: remnants } = useUsableRemnants(details.project.id);
  const check = useMemo(
    () => checkProject(details, remnants),
    [details, remnants],
  );

  function showBlocker(): void {
    const kind = check.blocker?.kind;
    setTab(kind === "noSheets" || kind === "invalidTrim" ? "sheets" : "parts");
    setGrouping("material");
    partListRef.current?.scrollToTop({ animated: true });
  }

  function changeTab(nextTab: EditorTab): void {
    setTab(nextTab);
    selection.endSelection();
  }

  function startPartEntry(): void {
    setTab("parts");
    setOpenForm({ type: "addPart" });
  }

  return (
    <Screen>
      <EditorHeader
        details={details}
        check={check}
        tab={tab}
        selection={selection}
        onTabChange={changeTab}
        onOpenForm={setOpenForm}
      />
      <View className="flex-1">
        {tab === "sheets" && (
          <SheetsTab
            inputs={details}
            groups={check.groups}
            onOpenForm={setOpenForm}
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
            onGroupingChange={setGrouping}
            onOpenForm={setOpenForm}
          />
        )}
        {tab === "settings" && <SettingsTab project={details.project} />}
      </View>
      {selection.isActive ? (
        <SelectionBar inputs={details} selection={selection} />
      ) : (
        <CalculateBar
          details={details}
          check={check}
          onShowBlocker={showBlocker}
        />
      )}
      {openForm && (
        <EditorFormSheet
          form={openForm}
          inputs={details}
          onClose={() => setOpenForm(null)}
        />
      )}
    </Screen>
  );
}
