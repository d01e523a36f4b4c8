import { formatPartHeading } from "@sheetwright/core/editor/describePart";
import { formatGroupName } from "@sheetwright/core/layoutEditing/describeProblem";
import type { PlacementGroup } from "@sheetwright/core/layoutEditing/placementGroup";
import {
  formatLengthValue,
  formatSize,
} from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ListRow";
import { PartGlyph } from "@/components/PartGlyph";

interface GroupRowProps {
  group: PlacementGroup;
  unit: LengthUnit;
  onPress: () => void;
}

export function GroupRow({
  group,
  unit,
  onPress,
}: GroupRowProps): ReactElement {
  const [{ part }] = group.placedParts;

  const { x, y, w, h } = group.bounds;

  return (
    <ListRow
      leading={<PartGlyph part={part} />}
      title={
        group.placedParts.length === 1
          ? formatPartHeading(part)
          : formatGroupName(group)
      }
      subtitle={`${formatSize(w, h, unit)} at ${formatLengthValue(x, unit)} along, ${formatLengthValue(y, unit)} across`}
      chevron
      onPress={onPress}
    />
  );
}
