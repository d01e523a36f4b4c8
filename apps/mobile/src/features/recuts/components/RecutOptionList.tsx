import { describeRecutSource } from "@sheetwright/core/recuts/describeRecut";
import type { RecutOption } from "@sheetwright/core/recuts/planRecut";
import { isSourceReady } from "@sheetwright/core/recuts/recutSources";
import { resolveLayouts } from "@sheetwright/core/runs/resolveLayouts";
import { formatSize } from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { SheetThumbnail } from "@/components/LayoutThumbnail";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Text } from "@/components/Text";

interface RecutOptionListProps {
  parentRunId: string;
  options: RecutOption[];
  selectedIndex: number;
  unit: LengthUnit;
  onSelect: (index: number) => void;
}

export function RecutOptionList({
  parentRunId,
  options,
  selectedIndex,
  unit,
  onSelect,
}: RecutOptionListProps): ReactElement {
  if (options.length === 0) {
    return (
      <Banner
        tone="warning"
        title="No piece is large enough"
        message="Add a remnant of this material that holds the part, then try again."
      />
    );
  }

  return (
    <ListSection
      title="Cut it again from"
      footer="A recut uses no calculation. Your marks and labels stay valid."
    >
      {options.map(({ source, content }, index) => {
        const [layout] = resolveLayouts(content);
        const { w, h } = layout.stock.bounds;
        const { name, status } = describeRecutSource(source, parentRunId);
        return (
          <ListRow
            key={source.kind}
            leading={<SheetThumbnail layout={layout} width={88} height={56} />}
            title={name}
            subtitle={formatSize(w, h, unit)}
            selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            className="px-3"
          >
            <Text
              variant="caption"
              weight="medium"
              className={
                isSourceReady(source) ? "text-gray-11" : "text-warning"
              }
            >
              {status}
            </Text>
          </ListRow>
        );
      })}
    </ListSection>
  );
}
