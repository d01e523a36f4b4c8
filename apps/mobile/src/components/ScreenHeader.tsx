import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { applyAlpha, useThemeColors } from "@/lib/theme";
import { PageTitle } from "@/platform/PageTitle";
import { Text } from "./Text";

const FADE_HEIGHT = 22;
/** The part of the fade that lies inside the header. The rest covers the content's top padding. */
export const HEADER_FADE_INSET = 10;
const MAX_FONT_SCALE = 1.4;

const styles = StyleSheet.create({
  fade: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: HEADER_FADE_INSET - FADE_HEIGHT,
    height: FADE_HEIGHT,
    pointerEvents: "none",
  },
});

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** The title of the browser's tab; `title` by default. */
  pageTitle?: string;
  left?: ReactNode;
  right?: ReactNode;
  /** Pass false when the content starts without 12 points of padding, as a list with group headers does. */
  fade?: boolean;
  /** Controls pinned below the title row, such as a SearchField or a SegmentedControl. */
  children?: ReactNode;
}

/** The first child of a Screen. It takes its own height, and its background fades out over the content. */
export function ScreenHeader({
  title,
  subtitle,
  pageTitle = title,
  left,
  right,
  fade = true,
  children,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { background } = useThemeColors();
  const [leftWidth, setLeftWidth] = useState(44);
  const [rightWidth, setRightWidth] = useState(44);
  // Equal slots keep the title centered on the screen.
  const slotStyle = { minWidth: title ? Math.max(leftWidth, rightWidth) : 0 };

  return (
    <View className="z-10" style={{ paddingTop: Math.max(insets.top, 8) }}>
      {pageTitle ? <PageTitle title={pageTitle} /> : null}
      <View
        className="bg-background absolute inset-x-0 top-0"
        style={{ bottom: fade ? HEADER_FADE_INSET : 0 }}
      />
      {fade && (
        <LinearGradient
          colors={[background, applyAlpha(background, 0)]}
          // The background stays opaque behind pinned controls.
          locations={[children ? HEADER_FADE_INSET / FADE_HEIGHT : 0, 1]}
          style={styles.fade}
        />
      )}
      <View className="min-h-11 flex-row items-center gap-1 px-2">
        <View className="items-start" style={slotStyle}>
          <View
            className="flex-row items-center"
            onLayout={(event) => setLeftWidth(event.nativeEvent.layout.width)}
          >
            {left}
          </View>
        </View>
        <View className="flex-1">
          {title ? (
            <Text
              role="heading"
              variant="headline"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-center"
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-gray-10 text-center"
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View className="items-end" style={slotStyle}>
          <View
            className="flex-row items-center"
            onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}
          >
            {right}
          </View>
        </View>
      </View>
      {children ? <View className="gap-2.5 px-4 pt-3">{children}</View> : null}
    </View>
  );
}
