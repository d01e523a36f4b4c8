import type { Rectangle } from "@sheetwright/solver/model/layout";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { MeasuredView, type Size } from "@/components/MeasuredView";
import { useWindowLayout } from "@/lib/windowLayout";
import { arrangeSheetView } from "../arrangeSheetView";

interface SheetViewProps {
  sheetBounds: Rectangle;
  renderDiagram: (size: Size) => ReactNode;
  renderFigures: (isBeside: boolean) => ReactNode;
}

function ArrangedSheet({
  sheetBounds,
  size,
  renderDiagram,
  renderFigures,
}: SheetViewProps & { size: Size }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { figurePosition, diagram, figures } = arrangeSheetView(
    sheetBounds,
    size,
    fontScale,
  );
  const isBeside = figurePosition === "beside";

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
        className={clsx("pl-2.5", isBeside ? "pt-3.5" : "pt-2.5")}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="grow justify-between gap-2.5"
        >
          {renderFigures(isBeside)}
        </ScrollView>
      </View>
    </View>
  );
}

/** Fills its parent with one sheet's diagram and, unless FigureColumn shows them, the figures beside or below it. */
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
