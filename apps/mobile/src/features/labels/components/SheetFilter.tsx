import { FlashList } from "@shopify/flash-list";
import { range } from "es-toolkit/math/range";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/Chip";

const styles = StyleSheet.create({ content: { paddingHorizontal: 13 } });

interface SheetFilterProps {
  sheetCount: number;
  /** Limits the choice to the sheets that a continuation has kept. */
  keptSheetIndices: number[] | undefined;
  /** Null selects all sheets. */
  sheetIndex: number | null;
  onChange: (sheetIndex: number | null) => void;
}

export function SheetFilter({
  sheetCount,
  keptSheetIndices,
  sheetIndex,
  onChange,
}: SheetFilterProps): ReactElement {
  const sheetIndices = useMemo(
    () => [null, ...(keptSheetIndices ?? range(sheetCount))],
    [sheetCount, keptSheetIndices],
  );
  // The list starts at the chip before the selected one.
  const [initialScrollIndex] = useState(
    Math.max(0, sheetIndices.indexOf(sheetIndex) - 1) || undefined,
  );

  return (
    <View className="-mx-4 items-center">
      <View className="h-11 w-full max-w-[640px]">
        <FlashList
          horizontal
          data={sheetIndices}
          initialScrollIndex={initialScrollIndex}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
          renderItem={({ item }) => (
            <View className="px-[3px] py-1">
              <Chip
                label={item === null ? "All sheets" : `Sheet ${item + 1}`}
                selected={item === sheetIndex}
                onPress={() => onChange(item)}
              />
            </View>
          )}
        />
      </View>
    </View>
  );
}
