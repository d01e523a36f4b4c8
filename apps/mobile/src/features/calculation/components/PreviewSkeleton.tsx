import { fitDiagram } from "@sheetwright/core/diagram/buildDiagram";
import { transformRectangle } from "@sheetwright/core/diagram/transform";
import type { StockSheet } from "@sheetwright/core/records/stockSheet";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import type { Size } from "@/components/MeasuredView";
import { SheetView } from "@/features/diagram/components/SheetView";
import { useThemeColors } from "@/lib/theme";

const PLACEHOLDER_KEYS = [0, 1, 2];

function BlankSheet({
  bounds,
  width,
  height,
}: Size & { bounds: Rectangle }): ReactElement {
  const { gray } = useThemeColors();
  const transform = fitDiagram(
    bounds,
    { x: 0, y: 0, w: width, h: height },
    true,
  );
  const { x, y, w, h } = transformRectangle(transform, bounds);

  return (
    <View
      className="bg-gray-3 absolute items-center justify-center rounded"
      style={{ left: x, top: y, width: w, height: h }}
    >
      <ActivityIndicator aria-hidden color={gray[9]} />
    </View>
  );
}

/** Takes the position of the tabs, the sheet and the figures until the first layout exists. */
export function PreviewSkeleton({
  sheet,
}: {
  sheet: StockSheet;
}): ReactElement {
  const bounds = { x: 0, y: 0, w: sheet.lengthMm, h: sheet.widthMm };

  return (
    <>
      <View className="mt-2 flex-row gap-1.5 px-4">
        {PLACEHOLDER_KEYS.map((key) => (
          <View key={key} className="bg-gray-3 h-11 w-[85px] rounded-xl" />
        ))}
      </View>
      <SheetView
        sheetBounds={bounds}
        renderDiagram={(size) => <BlankSheet bounds={bounds} {...size} />}
        renderFigures={() => (
          <View className="flex-row flex-wrap gap-3 pt-1">
            {PLACEHOLDER_KEYS.map((key) => (
              <View key={key} className="bg-gray-3 h-10 w-20 rounded-lg" />
            ))}
          </View>
        )}
      />
    </>
  );
}
