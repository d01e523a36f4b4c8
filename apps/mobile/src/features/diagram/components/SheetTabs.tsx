import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import { clamp } from "es-toolkit/math/clamp";
import {
  createContext,
  type ReactElement,
  use,
  useEffect,
  useRef,
  useState,
} from "react";
import { FlatList, StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { DeferredMount } from "@/components/DeferredMount";
import { playHaptic } from "@/lib/haptics";
import { usePaneDimensions } from "@/lib/paneDimensions";
import { computeTabWidth, SheetTab, type SheetTabProps } from "./SheetTab";

const LIST_PADDING = 13;

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING },
});

/** Unlike the list's `extraData`, it renders only the two tabs that a selection changes. */
const SelectedIndexContext = createContext(0);

function SelectableTab(props: Omit<SheetTabProps, "isSelected">): ReactElement {
  const selectedIndex = use(SelectedIndexContext);
  return <SheetTab {...props} isSelected={props.index === selectedIndex} />;
}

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
  const correctInitialScroll = useLatestCallback((): void => {
    if (!isInitialScrollPendingRef.current) return;
    isInitialScrollPendingRef.current = false;
    listRef.current?.scrollToOffset({ offset, animated: false });
  });

  const selectTab = useLatestCallback((index: number): void => {
    playHaptic("selection");
    onSelect(index);
  });

  return (
    <SelectedIndexContext value={selectedIndex}>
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
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <SelectableTab
            layout={item}
            index={index}
            width={tabWidth}
            onSelect={selectTab}
          />
        )}
      />
    </SelectedIndexContext>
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
