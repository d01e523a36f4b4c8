import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWindowLayout } from "@/lib/windowLayout";
import type { FigureFormat } from "../arrangeSheetView";

export interface FigureColumnProps {
  /** The content of the panel that describes the whole job. */
  panel: ReactNode;
  /** Shown at the top of the panel. */
  panelBadge?: ReactNode;
  /** The visible sheet's figures. In a window without the column, SheetView shows them. */
  renderFigures: (format: FigureFormat) => ReactNode;
  /** Pinned at the bottom of the panel. */
  actions: ReactNode;
}

export function FigureColumn({
  panel,
  panelBadge,
  renderFigures,
  actions,
}: FigureColumnProps): ReactElement {
  const { isLarge } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const figures = renderFigures(isLarge ? "column" : "row");

  return (
    <View
      role="complementary"
      aria-label="Figures and actions"
      className={clsx(
        "border-gray-5 bg-card mt-2 mr-3 rounded-2xl border",
        isLarge ? "w-[280px]" : "w-[320px] max-w-[48%]",
      )}
      style={{ marginBottom: Math.max(insets.bottom, 12) }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow gap-3 px-4 pt-3 pb-3"
      >
        {panelBadge ? (
          <View className="-mb-1 items-start">{panelBadge}</View>
        ) : null}
        {panel}
        {figures ? (
          <View className="border-gray-4 grow justify-between gap-3 border-t pt-3">
            {figures}
          </View>
        ) : null}
      </ScrollView>
      <View className="px-4 pb-3">{actions}</View>
    </View>
  );
}
