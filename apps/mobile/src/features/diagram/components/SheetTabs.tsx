import { estimateTextWidth } from "@sheetwright/core/diagram/estimateTextWidth";
import {
  formatSheetName,
  formatYield,
} from "@sheetwright/core/runs/formatFigures";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import { clsx } from "clsx";
import { clamp } from "es-toolkit/math/clamp";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { DeferredMount } from "@/components/DeferredMount";
import { SheetThumbnail } from "@/components/LayoutThumbnail";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { playHaptic } from "@/lib/haptics";
import { memoWithHandler } from "@/lib/memoWithHandler";
import { usePaneDimensions } from "@/lib/paneDimensions";
import { useHighlightStore } from "../highlightStore";

const MAX_FONT_SCALE = 1.3;
const NAME_FONT_SIZE = 12;
const THUMBNAIL_SIZE = { width: 17, height: 31 };
/** A tab's margins, borders, padding and thumbnail. */
const TAB_BASE_WIDTH = 45;
const TAB_MARGIN = 3;
const LIST_PADDING = 13;
const REPLACED_LABEL = "Replaced";

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING },
});

/** All tabs have one width, so that the list renders and scrolls without measuring them. */
function computeTabWidth(layouts: ResolvedLayout[], fontScale: number): number {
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

interface SheetTabProps {
  layout: ResolvedLayout;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

const SheetTab = memoWithHandler(
  "onPress",
  function SheetTab({
    layout,
    width,
    isSelected,
    onPress,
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
          layout.isReplaced
            ? `${name}, replaced`
            : `${name}, ${sheetYield} yield`
        }
        onPress={onPress}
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
  },
);

interface SheetTabsProps {
  layouts: ResolvedLayout[];
  selectedIndex: number;
  onSelect: (layoutIndex: number) => void;
}

function SheetTabList({
  layouts,
  selectedIndex,
  onSelect,
}: SheetTabsProps): ReactElement {
  const listRef = useRef<FlatList<ResolvedLayout>>(null);
  const { width, fontScale } = usePaneDimensions();
  const tabWidth = computeTabWidth(layouts, fontScale);
  const visibleCount = Math.ceil(width / tabWidth);
  const [initialIndex] = useState(
    clamp(selectedIndex - 1, 0, Math.max(0, layouts.length - visibleCount)),
  );
  // Centring the tab would need the list's width, which may not be measured yet.
  const offset = Math.max(0, selectedIndex - 1) * tabWidth;
  const isInitialScrollPendingRef = useRef(initialIndex > 0);

  useEffect(() => {
    // Scrolling in the same frame would force a second layout.
    const frameId = requestAnimationFrame(() =>
      listRef.current?.scrollToOffset({ offset }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [offset]);

  /** The list's own scroll to `initialIndex` can leave one of the last tabs out of view. */
  function correctInitialScroll(): void {
    if (!isInitialScrollPendingRef.current) return;
    isInitialScrollPendingRef.current = false;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function selectTab(index: number): void {
    playHaptic("selection");
    onSelect(index);
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={layouts}
      initialScrollIndex={initialIndex}
      initialNumToRender={visibleCount}
      windowSize={3}
      getItemLayout={(_, index) => ({
        index,
        length: tabWidth,
        offset: LIST_PADDING + index * tabWidth,
      })}
      onContentSizeChange={correctInitialScroll}
      extraData={selectedIndex}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <SheetTab
          layout={item}
          width={tabWidth}
          isSelected={index === selectedIndex}
          onPress={() => selectTab(index)}
        />
      )}
    />
  );
}

/** One tab for each distinct layout. */
export function SheetTabs(props: SheetTabsProps): ReactElement {
  return (
    <View role="tablist" aria-label="Sheets" className="mt-2 h-11">
      <DeferredMount>
        <SheetTabList {...props} />
      </DeferredMount>
    </View>
  );
}
