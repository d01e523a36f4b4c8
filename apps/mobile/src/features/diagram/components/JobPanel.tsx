import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOWS } from "@/lib/designTokens";
import { useWindowLayout } from "@/lib/windowLayout";
import type { FigureFormat } from "../arrangeSheetView";
import { useHasSidePanel } from "../hooks/useHasSidePanel";

const PANEL_CLASSES = {
  bottom: "max-h-[54%] rounded-t-3xl border-t",
  side: "mt-3.5 mr-3 w-[300px] max-w-[42%] rounded-3xl border pb-4",
  phoneColumn: "mt-3.5 mr-3 w-[320px] max-w-[48%] rounded-2xl border pb-3",
  largeColumn: "mt-2 mr-3 w-[280px] rounded-2xl border pb-3",
};

export interface JobPanelProps {
  /** The content of the panel that describes the whole job. */
  panel: ReactNode;
  /** Shown at the top of the panel. */
  panelBadge?: ReactNode;
  /** The visible sheet's figures. In a window without the column, SheetView shows them. */
  renderFigures: (format: FigureFormat) => ReactNode;
  /** Pinned at the bottom of the panel. */
  actions: ReactNode;
}

function usePanelPosition(): keyof typeof PANEL_CLASSES {
  const { isLarge, hasFigureColumn } = useWindowLayout();
  const hasSidePanel = useHasSidePanel();
  if (hasFigureColumn) return isLarge ? "largeColumn" : "phoneColumn";
  return hasSidePanel ? "side" : "bottom";
}

/** It has the same element tree in every position, so that a rotation closes none of the sheets that it opens. */
export function JobPanel({
  panel,
  panelBadge,
  renderFigures,
  actions,
}: JobPanelProps): ReactElement {
  const { isLarge, isShort, hasFigureColumn } = useWindowLayout();
  const position = usePanelPosition();
  const bottomSpace = Math.max(useSafeAreaInsets().bottom, 12);
  const figures = hasFigureColumn && renderFigures(isLarge ? "column" : "row");
  const spacingClassName = isShort
    ? "min-h-[120px] gap-2 pt-3"
    : "min-h-[138px] gap-3 pt-4";
  const columnClassName = isLarge ? "grow gap-3 py-3" : "grow gap-2 py-2";
  const isBadgeInside = position === "largeColumn";

  return (
    <View
      role="complementary"
      aria-label="Figures and actions"
      className={clsx("border-gray-5 bg-card", PANEL_CLASSES[position])}
      style={
        position === "bottom"
          ? { ...SHADOWS.sheet, paddingBottom: bottomSpace }
          : { marginBottom: bottomSpace }
      }
    >
      <View
        className={clsx(
          "w-full max-w-[640px] shrink grow self-center",
          !hasFigureColumn && spacingClassName,
        )}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName={clsx(
            "px-4",
            hasFigureColumn &&
              (isLarge ? "grow gap-3 pt-3" : "grow gap-2 pt-4"),
          )}
        >
          {isBadgeInside && panelBadge ? (
            <View className="-mb-1 items-start">{panelBadge}</View>
          ) : null}
          {panel}
          {figures ? (
            <View
              className={clsx(
                "border-gray-4 justify-between border-t",
                columnClassName,
              )}
            >
              {figures}
            </View>
          ) : null}
        </ScrollView>
        <View className="px-4">{actions}</View>
      </View>
      {!isBadgeInside && panelBadge ? (
        <View className="pointer-events-none absolute inset-x-0 -top-[13px] items-center">
          {panelBadge}
        </View>
      ) : null}
    </View>
  );
}
