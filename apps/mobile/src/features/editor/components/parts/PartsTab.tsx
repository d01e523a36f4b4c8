import type { MaterialGroup } from "@sheetwright/core/checks/checkProject";
import {
  buildPartList,
  type PartListItem,
} from "@sheetwright/core/editor/buildPartList";
import type { Project } from "@sheetwright/core/records/project";
import type { StockSheet } from "@sheetwright/core/records/stockSheet";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { FileArrowDownIcon } from "phosphor-react-native/src/icons/FileArrowDown";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { type ReactElement, type Ref, useMemo } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { GroupHeader } from "@/components/GroupHeader";
import { getImportRoute } from "@/features/import/importRoutes";
import type { EditorForm } from "../../editorForm";
import { MaterialNotice } from "./MaterialNotice";
import { PartListRow } from "./PartListRow";
import { PartsIllustration } from "./PartsIllustration";

interface PartsTabProps {
  project: Project;
  sheets: StockSheet[];
  groups: MaterialGroup[];
  listRef: Ref<FlashListRef<PartListItem>>;
  onOpenForm: (form: EditorForm) => void;
}

export function PartsTab({
  project,
  sheets,
  groups,
  listRef,
  onOpenForm,
}: PartsTabProps): ReactElement {
  const items = useMemo(() => buildPartList(groups), [groups]);
  const headerIndices = useMemo(
    () => [...items.keys()].filter((index) => items[index].type === "header"),
    [items],
  );

  function renderItem({ item }: { item: PartListItem }): ReactElement {
    switch (item.type) {
      case "header":
        return (
          <GroupHeader
            icon={StackIcon}
            title={formatMaterial(item.group.material, project.unit)}
            detail={formatCount(item.group.instanceCount, "part")}
          />
        );
      case "notice":
        return (
          <MaterialNotice
            group={item.group}
            sheets={sheets}
            unit={project.unit}
            onOpenForm={onOpenForm}
          />
        );
      case "part":
        return (
          <PartListRow
            project={project}
            sheets={sheets}
            part={item.part}
            problem={item.problem}
            onOpenForm={onOpenForm}
          />
        );
    }
  }

  if (items.length === 0) {
    return (
      <EmptyState
        illustration={<PartsIllustration />}
        title="List your parts"
        message="Enter each part's length, width and quantity. A name is optional."
      >
        <Button
          label="Add your first part"
          icon={PlusIcon}
          onPress={() => onOpenForm({ type: "addPart" })}
        />
        <Button
          label="Import a part list"
          icon={FileArrowDownIcon}
          variant="secondary"
          onPress={() => router.push(getImportRoute(project.id))}
        />
      </EmptyState>
    );
  }

  return (
    <View className="mt-2.5 flex-1 overflow-hidden">
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        stickyHeaderIndices={headerIndices}
        // A part that moves to the top with a problem must come into view, not hide above it.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}
