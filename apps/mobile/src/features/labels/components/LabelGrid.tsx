import type { ExportSource } from "@sheetwright/core/exports/exportSource";
import {
  getLabelBounds,
  type LabelStock,
} from "@sheetwright/core/labels/labelStocks";
import type { Label } from "@sheetwright/core/labels/listLabels";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RecyclingList } from "@/components/RecyclingList";
import { HEADER_FADE_INSET } from "@/components/ScreenHeader";
import { usePaneDimensions } from "@/lib/paneDimensions";
import { LabelPreview } from "./LabelPreview";

const MAX_WIDTH = 640;
const GRID_PADDING = 12;
const CELL_PADDING = 4;
/** A preview is never smaller than this fraction of the printed label. */
const MIN_PREVIEW_SCALE = 0.85;

interface LabelGridProps {
  labels: Label[];
  source: ExportSource;
  stock: LabelStock;
  header: ReactElement;
}

export function LabelGrid({
  labels,
  source,
  stock,
  header,
}: LabelGridProps): ReactElement {
  const insets = useSafeAreaInsets();
  const availableWidth = usePaneDimensions().width - insets.left - insets.right;
  const gridWidth = Math.min(availableWidth, MAX_WIDTH) - 2 * GRID_PADDING;
  const minCellWidth =
    getLabelBounds(stock).w * MIN_PREVIEW_SCALE + 2 * CELL_PADDING;
  const columnCount = Math.max(1, Math.floor(gridWidth / minCellWidth));

  return (
    <View className="flex-1" style={{ marginTop: -HEADER_FADE_INSET }}>
      <RecyclingList
        data={labels}
        numColumns={columnCount}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ padding: CELL_PADDING }}
        contentContainerStyle={{
          paddingTop: HEADER_FADE_INSET,
          paddingBottom: GRID_PADDING,
          paddingHorizontal: (availableWidth - gridWidth) / 2,
        }}
        renderItem={({ item }) => (
          <View style={{ padding: CELL_PADDING }}>
            <LabelPreview
              label={item}
              source={source}
              stock={stock}
              width={gridWidth / columnCount - 2 * CELL_PADDING}
            />
          </View>
        )}
      />
    </View>
  );
}
