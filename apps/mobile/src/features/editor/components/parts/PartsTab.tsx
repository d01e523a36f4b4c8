import { createSizeResolver } from "@sheetwright/core/bands/partSizes";
import type { MaterialGroup } from "@sheetwright/core/checks/checkProject";
import {
  buildGroupedPartList,
  buildPartList,
  type PartListItem,
} from "@sheetwright/core/editor/buildPartList";
import { describeMemberships } from "@sheetwright/core/grainSets/describeSet";
import type { NamedGroup } from "@sheetwright/core/groups/partGroups";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { Part } from "@sheetwright/core/records/part";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import type { FlashListRef } from "@shopify/flash-list";
import { DresserIcon } from "phosphor-react-native/src/icons/Dresser";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { type ReactElement, type Ref, useMemo, useState } from "react";
import { View } from "react-native";
import { RecyclingList } from "@/components/RecyclingList";
import { GrainSetBar } from "@/features/grainSets/components/GrainSetBar";
import { GroupingBar } from "@/features/groups/components/GroupingBar";
import { GroupMenu } from "@/features/groups/components/GroupMenu";
import { SectionHeader } from "@/features/groups/components/SectionHeader";
import type { PartSelection } from "@/features/groups/hooks/usePartSelection";
import type { PartGrouping } from "@/features/groups/types";
import type { EditorForm } from "../../editorForm";
import { useHasSizeColumn } from "../../hooks/useHasSizeColumn";
import { MaterialNotice } from "./MaterialNotice";
import { NoPartsState } from "./NoPartsState";
import { PartListRow } from "./PartListRow";

interface PartsTabProps {
  inputs: ProjectInputs;
  materialGroups: MaterialGroup[];
  grouping: PartGrouping;
  selection: PartSelection;
  listRef: Ref<FlashListRef<PartListItem>>;
  onGroupingChange: (grouping: PartGrouping) => void;
  onOpenForm: (form: EditorForm) => void;
}

export function PartsTab({
  inputs,
  materialGroups,
  grouping,
  selection,
  listRef,
  onGroupingChange,
  onOpenForm,
}: PartsTabProps): ReactElement {
  const { project, sheets, parts, bands } = inputs;
  const [menuGroup, setMenuGroup] = useState<NamedGroup | null>(null);
  const hasGroups = parts.some((part) => part.groupName !== "");
  const isByGroup = hasGroups && grouping === "group";
  const resolveSizes = useMemo(
    () => createSizeResolver({ sheets, bands }),
    [sheets, bands],
  );
  const hasSizeColumn = useHasSizeColumn(parts, project.unit);
  const memberships = useMemo(() => describeMemberships(parts), [parts]);
  const items = useMemo(
    () =>
      isByGroup
        ? buildGroupedPartList(parts, materialGroups)
        : buildPartList(materialGroups),
    [isByGroup, parts, materialGroups],
  );
  const headerIndices = useMemo(
    () =>
      items.flatMap(({ type }, index) =>
        type === "header" || type === "groupHeader" ? index : [],
      ),
    [items],
  );

  /** Returns what the part's section header does not say: its material or its group. */
  function getContext(part: Part): string {
    if (!isByGroup) return part.groupName;
    return materialGroups.length > 1 ? formatMaterial(part, project.unit) : "";
  }

  function renderItem({ item }: { item: PartListItem }): ReactElement {
    switch (item.type) {
      case "header":
        return (
          <SectionHeader
            icon={StackIcon}
            title={formatMaterial(item.group.material, project.unit)}
            parts={item.group.parts}
            selection={selection}
          />
        );
      case "groupHeader":
        return (
          <SectionHeader
            icon={DresserIcon}
            title={item.group.name || "No group"}
            parts={item.group.parts}
            selection={selection}
            onOpenMenu={
              item.group.name ? () => setMenuGroup(item.group) : undefined
            }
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
            projectId={project.id}
            unit={project.unit}
            sheets={sheets}
            part={item.part}
            resolveSizes={resolveSizes}
            hasSizeColumn={hasSizeColumn}
            context={[memberships.get(item.part.id), getContext(item.part)]
              .filter(Boolean)
              .join(" · ")}
            problem={item.problem}
            isSelected={
              selection.isActive ? selection.hasParts([item.part]) : undefined
            }
            onToggleParts={selection.toggleParts}
            onOpenForm={onOpenForm}
          />
        );
    }
  }

  if (items.length === 0)
    return (
      <NoPartsState
        projectId={project.id}
        onAddPart={() => onOpenForm({ type: "addPart" })}
      />
    );

  return (
    <View className="mt-2.5 flex-1">
      {hasGroups && (
        <GroupingBar
          value={grouping}
          selection={selection}
          onChange={onGroupingChange}
        />
      )}
      <GrainSetBar
        parts={parts}
        onEditSet={(members) =>
          onOpenForm({ type: "editGrainSet", parts: members })
        }
      />
      <View className="flex-1 overflow-hidden">
        <RecyclingList
          // The key returns the list to its top when the grouping changes.
          key={String(isByGroup)}
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          stickyHeaderIndices={headerIndices}
        />
      </View>
      {menuGroup && (
        <GroupMenu
          group={menuGroup}
          inputs={inputs}
          onSelectParts={selection.addParts}
          onClose={() => setMenuGroup(null)}
        />
      )}
    </View>
  );
}
