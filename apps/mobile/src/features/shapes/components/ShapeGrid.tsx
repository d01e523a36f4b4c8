import type { Shape } from "@sheetwright/core/shapes/shape";
import { memo, type ReactElement, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { ShapeTile } from "./ShapeTile";

const PREFERRED_COLUMN_WIDTH = 80;
const ROW_HEIGHT = 78;

interface ShapeGridProps {
  shapes: readonly Shape[];
  selectedShape: Shape;
  width: number;
  onSelect: (shape: Shape) => void;
}

/** A scrolling grid of ShapeTiles that opens with the selected one in view. Memoized, so key presses skip it. */
export const ShapeGrid = memo(function ShapeGrid({
  shapes,
  selectedShape,
  width,
  onSelect,
}: ShapeGridProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.round(width / (PREFERRED_COLUMN_WIDTH * fontScale)),
  );
  // Rounded down, so that a rounding error cannot wrap the last column.
  const columnWidthPct = Math.floor(9_999 / columnCount) / 100;

  function scrollToSelection(): void {
    const rowIndex = Math.floor(shapes.indexOf(selectedShape) / columnCount);
    // Half of the previous row stays visible, which shows that the grid scrolls.
    scrollView.current?.scrollTo({
      y: Math.max(0, rowIndex - 0.5) * ROW_HEIGHT,
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={scrollToSelection}
      keyboardShouldPersistTaps="always"
    >
      <View
        role="radiogroup"
        aria-label="Shapes"
        className="flex-row flex-wrap px-[13px] pb-8"
      >
        {shapes.map((shape) => (
          <View
            key={shape.id}
            className="p-[3px]"
            style={{ width: `${columnWidthPct}%` }}
          >
            <ShapeTile
              shape={shape}
              selected={shape === selectedShape}
              onSelect={onSelect}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
});
