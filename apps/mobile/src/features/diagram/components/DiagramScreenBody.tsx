import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { SHADOWS } from "@/lib/designTokens";
import { useWindowLayout } from "@/lib/windowLayout";
import { useHasSidePanel } from "../hooks/useHasSidePanel";
import { FigureColumn, type FigureColumnProps } from "./FigureColumn";

interface DiagramScreenBodyProps extends FigureColumnProps {
  /** The sheet tabs and the sheet. */
  children: ReactNode;
}

/**
 * The body that Calculating and Result share, so that a sheet keeps its position from one
 * to the other.
 */
export function DiagramScreenBody({
  children,
  ...panelProps
}: DiagramScreenBodyProps): ReactElement {
  const { panel, panelBadge, actions } = panelProps;
  const { hasFigureColumn, isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const hasSidePanel = useHasSidePanel();
  const bottomSpace = Math.max(insets.bottom, 12);

  return (
    <FontScaleLimit>
      <View className={hasSidePanel ? "flex-1 flex-row" : "flex-1 flex-col"}>
        <View className="flex-1">{children}</View>
        {hasFigureColumn ? (
          <FigureColumn {...panelProps} />
        ) : (
          <View
            className={
              hasSidePanel
                ? "border-gray-5 bg-card mt-3.5 mr-3 w-[300px] max-w-[42%] rounded-3xl border pb-4"
                : "border-gray-5 bg-card max-h-[54%] rounded-t-3xl border-t"
            }
            style={
              hasSidePanel
                ? { marginBottom: bottomSpace }
                : { ...SHADOWS.sheet, paddingBottom: bottomSpace }
            }
          >
            <View
              className={clsx(
                "w-full max-w-[640px] shrink grow self-center px-4",
                isShort
                  ? "min-h-[120px] gap-2 pt-3"
                  : "min-h-[138px] gap-3 pt-4",
              )}
            >
              <ScrollView alwaysBounceVertical={false}>{panel}</ScrollView>
              {actions}
            </View>
            <View className="pointer-events-none absolute inset-x-0 -top-[13px] items-center">
              {panelBadge}
            </View>
          </View>
        )}
      </View>
    </FontScaleLimit>
  );
}
