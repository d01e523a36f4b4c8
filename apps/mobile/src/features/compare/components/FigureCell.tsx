import type { ComparedFigure } from "@sheetwright/core/compare/compareFigures";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useThemeColors } from "@/lib/theme";
import { CellText } from "./CellText";

export function FigureCell({
  figure: { value, isBest, difference },
  height,
}: {
  figure: ComparedFigure;
  height: number;
}): ReactElement {
  const { success } = useThemeColors();

  return (
    <View
      className="border-gray-4 items-center justify-center border-t px-1"
      style={{ height }}
    >
      <CellText
        weight={isBest ? "semibold" : "regular"}
        className={isBest ? "text-gray-12" : "text-gray-11"}
      >
        {value}
      </CellText>
      {isBest && (
        <View className="flex-row items-center gap-0.5">
          <CheckIcon size={11} weight="bold" color={success} />
          <CellText variant="micro" weight="medium" className="text-success">
            Best
          </CellText>
        </View>
      )}
      {difference !== null && (
        <CellText variant="micro" className="text-gray-10">
          {difference}
        </CellText>
      )}
    </View>
  );
}
