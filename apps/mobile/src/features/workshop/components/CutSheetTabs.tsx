import { getDoneFlags } from "@sheetwright/core/workshop/cutProgress";
import {
  type CutSheet,
  isActiveSheet,
} from "@sheetwright/core/workshop/cutSheets";
import { FlashList } from "@shopify/flash-list";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SheetThumbnail } from "@/components/LayoutThumbnail";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { playHaptic } from "@/lib/haptics";
import type { Workshop } from "../hooks/useWorkshop";

const MAX_FONT_SCALE = 1.3;

const styles = StyleSheet.create({ content: { paddingHorizontal: 12 } });

function CutSheetTab({
  workshop,
  sheet,
}: {
  workshop: Workshop;
  sheet: CutSheet;
}): ReactElement {
  const { sheetIndex, layout, steps } = sheet;
  const isSelected = sheet === workshop.sheet;
  const doneCount = getDoneFlags(sheet, workshop.doneCuts).filter(
    Boolean,
  ).length;
  const name = `Sheet ${sheetIndex + 1}`;
  const progress =
    doneCount === steps.length ? "Finished" : `${doneCount} of ${steps.length}`;

  function selectSheet(): void {
    playHaptic("selection");
    workshop.moveCursor({ sheetIndex, stepIndex: 0 });
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${name}, ${progress}`}
      onPress={selectSheet}
      className={clsx(
        "mx-1 h-14 flex-row items-center gap-2 rounded-2xl border px-2.5",
        isSelected ? "border-gray-12 bg-gray-12" : "border-gray-5 bg-card",
      )}
    >
      <SheetThumbnail layout={layout} width={20} height={38} />
      <View>
        <Text
          variant="label"
          weight="semibold"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={clsx(isSelected && "text-gray-1")}
        >
          {name}
        </Text>
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={isSelected ? "text-gray-5" : "text-gray-10"}
        >
          {progress}
        </Text>
      </View>
    </Touchable>
  );
}

/** One tab for each physical sheet, with its progress. */
export function CutSheetTabs({
  workshop,
}: {
  workshop: Workshop;
}): ReactElement {
  const sheets = workshop.run.sheets.filter(isActiveSheet);
  const tabIndex = sheets.indexOf(workshop.sheet);

  return (
    <View role="tablist" aria-label="Sheets" className="h-14">
      <FlashList
        horizontal
        data={sheets}
        initialScrollIndex={tabIndex > 1 ? tabIndex - 1 : undefined}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <CutSheetTab workshop={workshop} sheet={item} />
        )}
      />
    </View>
  );
}
