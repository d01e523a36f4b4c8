import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

const SLIDE_TIMING = { duration: 150, easing: Easing.out(Easing.cubic) };

interface SegmentThumbProps {
  selectedIndex: number;
  segmentCount: number;
  children: ReactNode;
}

/** Slides `children` under the selected one of the equally wide segments that fill its parent. */
export function SegmentThumb({
  selectedIndex,
  segmentCount,
  children,
}: SegmentThumbProps): ReactElement {
  const widthPct = 100 / segmentCount;
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * widthPct}%` as const, SLIDE_TIMING),
  }));

  return (
    <View className="absolute inset-0">
      <Animated.View
        style={[{ height: "100%", width: `${widthPct}%` }, slideStyle]}
      >
        {children}
      </Animated.View>
    </View>
  );
}
