import {
  formatSheetName,
  formatYield,
} from "@sheetwright/core/runs/formatFigures";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { clsx } from "clsx";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SheetThumbnail } from "@/components/LayoutThumbnail";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { playHaptic } from "@/lib/haptics";
import { memoWithHandler } from "@/lib/memoWithHandler";
import { useHighlightStore } from "../highlightStore";

const MAX_FONT_SCALE = 1.3;
/** About two tabs beyond the visible ones. */
const DRAW_DISTANCE = 180;

const styles = StyleSheet.create({ content: { paddingHorizontal: 13 } });

interface SheetTabProps {
  layout: ResolvedLayout;
  isSelected: boolean;
  onPress: () => void;
}

const SheetTab = memoWithHandler(
  "onPress",
  function SheetTab({
    layout,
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
          "mx-[3px] h-11 min-w-[85px] flex-row items-center gap-1.5 rounded-xl border px-[7px]",
          isSelected ? "border-gray-12 bg-gray-12" : "border-gray-5 bg-card",
        )}
      >
        {hasHighlightedPart && (
          <View
            testID="highlighted-sheet"
            className="border-accent-9 absolute -inset-px rounded-xl border-2"
          />
        )}
        <SheetThumbnail layout={layout} width={17} height={31} />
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
            {layout.isReplaced ? "Replaced" : sheetYield}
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

/** One tab for each distinct layout. */
export function SheetTabs({
  layouts,
  selectedIndex,
  onSelect,
}: SheetTabsProps): ReactElement {
  const listRef = useRef<FlashListRef<ResolvedLayout>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded) return;
    void listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: true,
    });
  }, [isLoaded, selectedIndex]);

  function selectTab(index: number): void {
    playHaptic("selection");
    onSelect(index);
  }

  return (
    <View role="tablist" aria-label="Sheets" className="mt-2 h-11">
      <FlashList
        ref={listRef}
        horizontal
        data={layouts}
        drawDistance={DRAW_DISTANCE}
        extraData={selectedIndex}
        onLoad={() => setIsLoaded(true)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <SheetTab
            layout={item}
            isSelected={index === selectedIndex}
            onPress={() => selectTab(index)}
          />
        )}
      />
    </View>
  );
}
