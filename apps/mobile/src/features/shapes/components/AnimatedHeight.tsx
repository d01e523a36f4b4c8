import type { ReactElement, ReactNode } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Takes the height of `children`, and animates to each later height. */
export function AnimatedHeight({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const height = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ height: height.get() }));

  function updateHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    height.set(
      height.get() === 0 ? layout.height : withTiming(layout.height, TIMING),
    );
  }

  return (
    <Animated.View style={style}>
      <View className="absolute inset-x-0 top-0" onLayout={updateHeight}>
        {children}
      </View>
    </Animated.View>
  );
}
