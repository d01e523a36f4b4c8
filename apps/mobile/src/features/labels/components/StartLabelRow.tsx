import { countLabelsPerPage } from "@sheetwright/core/labels/labelStocks";
import { clsx } from "clsx";
import { range } from "es-toolkit/math/range";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { playHaptic } from "@/lib/haptics";
import type { EditableLabelFormat } from "../hooks/useLabelFormat";

interface PositionButtonProps {
  index: number;
  startIndex: number;
  onSelect: (index: number) => void;
}

function PositionButton({
  index,
  startIndex,
  onSelect,
}: PositionButtonProps): ReactElement {
  const isSelected = index === startIndex;

  return (
    <Touchable
      role="radio"
      aria-label={`Label ${index + 1}`}
      aria-checked={isSelected}
      onPress={() => onSelect(index)}
      className={clsx(
        "min-h-11 items-center justify-center rounded-lg border",
        index < startIndex && "border-gray-6 border-dashed",
        isSelected && "border-accent-9 bg-accent-9",
        index > startIndex && "border-gray-5 bg-card",
      )}
    >
      <Text
        weight="semibold"
        tabular
        className={isSelected ? "text-accent-contrast" : "text-gray-10"}
      >
        {index + 1}
      </Text>
    </Touchable>
  );
}

export function StartLabelRow({
  format: { stock, startIndex, setStartIndex },
}: {
  format: EditableLabelFormat;
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectPosition(index: number): void {
    playHaptic("selection");
    setStartIndex(index);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        title="Start at"
        value={`Label ${startIndex + 1}`}
        chevron
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Start at"
        contentClassName="gap-3"
      >
        <Text variant="footnote" className="text-gray-11">
          Tap the first label that is still on your page.
        </Text>
        <View className="bg-gray-3 flex-row flex-wrap rounded-2xl p-2">
          {range(countLabelsPerPage(stock)).map((index) => (
            <View
              key={index}
              className="p-0.5"
              style={{
                width: `${Math.floor(100 / stock.columnCount)}%`,
                flexGrow: 1,
              }}
            >
              <PositionButton
                index={index}
                startIndex={startIndex}
                onSelect={selectPosition}
              />
            </View>
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
