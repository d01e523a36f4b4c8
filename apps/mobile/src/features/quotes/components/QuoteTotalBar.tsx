import { formatMinorUnits } from "@sheetwright/core/units/money";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { Text } from "@/components/Text";
import { SHADOWS } from "@/lib/designTokens";
import type { QuoteEditor } from "../hooks/useQuoteEditor";

/** In a shorter window the button moves beside the total, which leaves room for the form. */
const STACKED_MIN_WINDOW_HEIGHT = 480;
const DISPLAY_TOTAL_MIN_WIDTH = 360;

interface QuoteTotalBarProps {
  editor: QuoteEditor;
  /** The main button. */
  children: ReactNode;
}

export function QuoteTotalBar({
  editor: { quote, totals, isSaved },
  children,
}: QuoteTotalBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isStacked = height >= STACKED_MIN_WINDOW_HEIGHT;
  const total = formatMinorUnits(totals.totalMinor, quote.currency);
  const status = isSaved ? "saved" : "draft";

  return (
    <View
      className="bg-card border-gray-4 rounded-t-3xl border border-b-0 pt-3"
      style={{ ...SHADOWS.sheet, paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <View
        className={clsx(
          "w-full max-w-[640px] gap-3 self-center px-4",
          !isStacked && "flex-row",
        )}
      >
        <View
          accessible
          role="group"
          aria-label={`Quote total: ${total}, ${status}`}
          className="shrink grow flex-row flex-wrap content-center items-center justify-between gap-x-2 px-1"
        >
          <View className="min-w-24 flex-1">
            <FontScaleLimit>
              <Text weight="semibold">Quote total</Text>
              <Text
                variant="caption"
                numberOfLines={1}
                ellipsizeMode="head"
                className="text-gray-10"
              >
                {`${quote.number} · ${status}`}
              </Text>
            </FontScaleLimit>
          </View>
          <Text
            variant={
              width / fontScale >= DISPLAY_TOTAL_MIN_WIDTH ? "display" : "title"
            }
            tabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {total}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}
