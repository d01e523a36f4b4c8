import type { ProjectSortKey } from "@sheetwright/core/projects/projectList";
import { FunnelSimpleIcon } from "phosphor-react-native/src/icons/FunnelSimple";
import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/IconButton";
import { SelectSheet } from "@/components/SelectSheet";
import type { SelectOption } from "@/components/types";
import { useProjectSort } from "@/features/projects/hooks/useProjectSort";
import { runUserAction } from "@/lib/runUserAction";

const SORT_OPTIONS: SelectOption<ProjectSortKey>[] = [
  { value: "updatedAt", label: "Last changed" },
  { value: "createdAt", label: "Date created" },
  { value: "name", label: "Name" },
];

export function ProjectSortButton(): ReactElement {
  const { sortKey, saveSortKey } = useProjectSort();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={FunnelSimpleIcon}
        label="Sort projects"
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Sort by"
        options={SORT_OPTIONS}
        value={sortKey}
        onChange={(value) => runUserAction(() => saveSortKey(value))}
      />
    </>
  );
}
