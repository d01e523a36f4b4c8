import { formatPartHeading } from "@sheetwright/core/editor/describePart";
import {
  type SetDraft,
  swapDraftParts,
} from "@sheetwright/core/grainSets/setDraft";
import { formatSize } from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";

interface SetOrderListProps {
  draft: SetDraft;
  unit: LengthUnit;
  onChange: (draft: SetDraft) => void;
}

export function SetOrderList({
  draft,
  unit,
  onChange,
}: SetOrderListProps): ReactElement {
  const { parts, copyCount } = draft;

  return (
    <ListSection title="Order" className="mt-2">
      {parts.map((part, index) => {
        const instanceCount = part.qty / (copyCount ?? 1);
        const size = formatSize(part.lengthMm, part.widthMm, unit);
        return (
          <ListRow
            key={part.id}
            title={formatPartHeading(part)}
            subtitle={instanceCount > 1 ? `${size} · ×${instanceCount}` : size}
            numberOfLines={1}
            className="py-1.5 pr-1.5"
            trailing={
              parts.length > 1 && (
                <View className="flex-row">
                  <IconButton
                    icon={ArrowUpIcon}
                    iconSize={20}
                    label={`Move part ${part.code} earlier`}
                    disabled={index === 0}
                    onPress={() => onChange(swapDraftParts(draft, index - 1))}
                  />
                  <IconButton
                    icon={ArrowDownIcon}
                    iconSize={20}
                    label={`Move part ${part.code} later`}
                    disabled={index === parts.length - 1}
                    onPress={() => onChange(swapDraftParts(draft, index))}
                  />
                </View>
              )
            }
          />
        );
      })}
    </ListSection>
  );
}
