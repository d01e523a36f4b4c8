import { formatPartTitle } from "@sheetwright/core/editor/describePart";
import { formatInstanceNumber } from "@sheetwright/core/recuts/describeRecut";
import { formatSize } from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { PartInstance } from "@sheetwright/core/workshop/cutSheets";
import type { ReactElement, ReactNode } from "react";
import { ListRow } from "@/components/ListRow";
import { PartGlyph } from "@/components/PartGlyph";

interface InstanceRowProps {
  instance: PartInstance;
  unit: LengthUnit;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function InstanceRow({
  instance,
  unit,
  trailing,
  onPress,
}: InstanceRowProps): ReactElement {
  const { part, sheetIndex } = instance;
  return (
    <ListRow
      leading={<PartGlyph part={part} />}
      title={`${formatPartTitle(part)} · ${formatInstanceNumber(instance)}`}
      subtitle={[
        part.groupName,
        formatSize(part.lengthMm, part.widthMm, unit),
        `sheet ${sheetIndex + 1}`,
      ]
        .filter(Boolean)
        .join(" · ")}
      trailing={trailing}
      chevron={onPress !== undefined}
      onPress={onPress}
      className="min-h-[60px] px-3"
    />
  );
}
