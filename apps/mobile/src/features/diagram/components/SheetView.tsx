import type { Rectangle } from "@sheetwright/solver/model/layout";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { DeferredMount } from "@/components/DeferredMount";
import { MeasuredView, type Size } from "@/components/MeasuredView";
import { useWindowLayout } from "@/lib/windowLayout";
import { arrangeSheetView, type FigureFormat } from "../arrangeSheetView";

const FIGURE_PADDING_CLASSES = {
  row: "pt-2.5",
  column: "pt-3.5",
  table: "pt-3.5",
  shortTable: "pt-0",
};

interface SheetViewProps {
  sheetBounds: Rectangle;
  renderDiagram: (size: Size) => ReactNode;
  renderFigures: (format: FigureFormat) => ReactNode;
}

function ArrangedSheet({
  sheetBounds,
  size,
  renderDiagram,
  renderFigures,
}: SheetViewProps & { size: Size }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { figureFormat, diagram, figures } = arrangeSheetView(
    sheetBounds,
    size,
    fontScale,
  );
  const isBeside = figureFormat !== "row";

  return (
    <View
      className={clsx(
        "absolute inset-0 items-center",
        isBeside ? "flex-row" : "flex-col",
      )}
    >
      <View style={diagram}>{renderDiagram(diagram)}</View>
      <View
        style={figures}
        className={clsx("pl-2.5", FIGURE_PADDING_CLASSES[figureFormat])}
      >
        <DeferredMount>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="grow justify-between gap-2.5"
          >
            {renderFigures(figureFormat)}
          </ScrollView>
        </DeferredMount>
      </View>
    </View>
  );
}

/** Fills its parent with one sheet's diagram and, unless JobPanel shows them, the figures beside or below it. */
export function SheetView(props: SheetViewProps): ReactElement {
  const { hasFigureColumn } = useWindowLayout();

  return (
    <MeasuredView testID="sheet-view" className="mt-2 mr-4 mb-4 ml-2.5 flex-1">
      {(size) =>
        hasFigureColumn ? (
          <View className="absolute inset-0">{props.renderDiagram(size)}</View>
        ) : (
          <ArrangedSheet {...props} size={size} />
        )
      }
    </MeasuredView>
  );
}
