import { estimateTextWidth } from "@sheetwright/core/diagram/estimateTextWidth";
import {
  formatSheetName,
  formatYield,
} from "@sheetwright/core/runs/formatFigures";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { SheetThumbnail } from "@/components/LayoutThumbnail";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useHighlightStore } from "../highlightStore";

const MAX_FONT_SCALE = 1.3;
const NAME_FONT_SIZE = 12;
const THUMBNAIL_SIZE = { width: 17, height: 31 };
/** A tab's margins, borders, padding and thumbnail. */
const TAB_BASE_WIDTH = 45;
const TAB_MARGIN = 3;
const REPLACED_LABEL = "Replaced";

/** All tabs have one width, so that the list renders and scrolls without measuring them. */
export function computeTabWidth(
  layouts: ResolvedLayout[],
  fontScale: number,
): number {
  const textWidths = layouts
    .flatMap((layout) => [
      formatSheetName(layout),
      layout.isReplaced ? REPLACED_LABEL : "",
    ])
    .map((text) => estimateTextWidth(text, NAME_FONT_SIZE));
  return Math.ceil(
    TAB_BASE_WIDTH +
      Math.max(...textWidths) * Math.min(fontScale, MAX_FONT_SCALE),
  );
}

export interface SheetTabProps {
  layout: ResolvedLayout;
  index: number;
  width: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

export const SheetTab = memo(function SheetTab({
  layout,
  index,
  width,
  isSelected,
  onSelect,
}: SheetTabProps): ReactElement {
  const name = formatSheetName(layout);
  const sheetYield = formatYield(layout.yieldPct);
  const hasHighlightedPart = useHighlightStore(({ partId }) =>
    layout.placedParts.some(({ part }) => part.id === partId),
  );
  const nameClassName = isSelected ? "text-gray-1" : "text-gray-12";

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        layout.isReplaced ? `${name}, replaced` : `${name}, ${sheetYield} yield`
      }
      onPress={() => onSelect(index)}
      className={clsx(
        "h-11 flex-row items-center gap-1.5 rounded-xl border px-[7px]",
        isSelected ? "border-gray-12 bg-gray-12" : "border-gray-5 bg-card",
      )}
      style={{ width: width - 2 * TAB_MARGIN, marginHorizontal: TAB_MARGIN }}
    >
      {hasHighlightedPart && (
        <View
          testID="highlighted-sheet"
          className="border-accent-9 absolute -inset-px rounded-xl border-2"
        />
      )}
      <View style={THUMBNAIL_SIZE}>
        <SheetThumbnail layout={layout} {...THUMBNAIL_SIZE} />
      </View>
      <View>
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={nameClassName}
        >
          {name}
        </Text>
        <Text
          variant="micro"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={isSelected ? "text-gray-5" : "text-gray-10"}
        >
          {layout.isReplaced ? REPLACED_LABEL : sheetYield}
          {layout.count > 1 && !layout.isReplaced && (
            <Text
              weight="semibold"
              className={nameClassName}
            >{`  ×${formatInteger(layout.count)}`}</Text>
          )}
        </Text>
      </View>
    </Touchable>
  );
});
