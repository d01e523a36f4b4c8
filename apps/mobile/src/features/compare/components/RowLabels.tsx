import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/Touchable";
import { useThemeColors } from "@/lib/theme";
import type { TableLayout } from "../hooks/useTableLayout";
import { CellText } from "./CellText";

interface RowLabelsProps {
  table: TableLayout;
  figureLabels: string[];
  sheetIndex: number;
  sheetCount: number;
  onNextSheet: () => void;
}

function RowLabel({
  label,
  height,
}: {
  label: string;
  height: number;
}): ReactElement {
  return (
    <View
      aria-hidden
      className="border-gray-4 justify-center border-t pl-3"
      style={{ height }}
    >
      <CellText variant="caption" className="text-gray-10">
        {label}
      </CellText>
    </View>
  );
}

/** The fixed first column. Screen readers get these labels from each run's column. */
export function RowLabels({
  table,
  figureLabels,
  sheetIndex,
  sheetCount,
  onNextSheet,
}: RowLabelsProps): ReactElement {
  const { accent } = useThemeColors();

  return (
    <View style={{ width: table.labelWidth, paddingTop: table.headingHeight }}>
      <Touchable
        aria-label="Show the next sheet"
        disabled={sheetCount <= 1}
        onPress={onNextSheet}
        className="justify-center gap-1 pl-3"
        opacityClassName="active:opacity-60"
        style={{ height: table.layoutHeight }}
      >
        <CellText variant="caption" className="text-gray-10">
          Layout
        </CellText>
        {sheetCount > 1 && (
          <View className="flex-row items-center">
            <CellText
              variant="caption"
              weight="semibold"
              className="text-accent-11 shrink"
            >{`Sheet ${sheetIndex + 1}`}</CellText>
            <CaretRightIcon size={11} weight="bold" color={accent[11]} />
          </View>
        )}
      </Touchable>
      {figureLabels.map((label) => (
        <RowLabel key={label} label={label} height={table.figureHeight} />
      ))}
      <RowLabel label="Cutting" height={table.statusHeight} />
    </View>
  );
}
