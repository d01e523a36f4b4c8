import { formatInstanceCount } from "@sheetwright/core/editor/describePart";
import type { Part } from "@sheetwright/core/records/part";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { GroupHeader } from "@/components/GroupHeader";
import { IconButton } from "@/components/IconButton";
import type { IconComponent } from "@/components/types";
import type { PartSelection } from "../hooks/usePartSelection";

interface SectionHeaderProps {
  title: string;
  icon: IconComponent;
  parts: readonly Part[];
  selection: PartSelection;
  onOpenMenu?: () => void;
}

/** The header of a material or a group. While parts are being selected, it selects its own. */
export function SectionHeader({
  title,
  icon,
  parts,
  selection,
  onOpenMenu,
}: SectionHeaderProps): ReactElement {
  const selectLabel = selection.hasParts(parts) ? "Deselect" : "Select";
  const trailing = selection.isActive ? (
    <Button
      label={selectLabel}
      aria-label={`${selectLabel} ${title}`}
      variant="text"
      size="compact"
      className="-my-3 -mr-2"
      onPress={() => selection.toggleParts(parts)}
    />
  ) : (
    onOpenMenu && (
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        iconSize={20}
        label={`Options for ${title}`}
        className="-my-3 -mr-3 -ml-1"
        onPress={onOpenMenu}
      />
    )
  );

  return (
    <GroupHeader
      icon={icon}
      title={title}
      detail={formatInstanceCount(parts)}
      trailing={trailing}
    />
  );
}
