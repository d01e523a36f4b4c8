import type { ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const ACTIVATION_DISTANCE = 20;
/** Keeps the area clear of the header's menu button. */
const HEADER_HEIGHT = 52;

/** Covers the screen's left gutter and calls `onSwipe` when a drag to the right starts there. */
export function EdgeSwipeArea({
  onSwipe,
}: {
  onSwipe: () => void;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const swipe = Gesture.Pan()
    .withTestId("edge-swipe")
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .runOnJS(true)
    .onStart(onSwipe);

  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        className="absolute bottom-0 left-0 w-4"
        style={{ top: insets.top + HEADER_HEIGHT }}
      />
    </GestureDetector>
  );
}
