import {
  type LayoutChangeEvent,
  useWindowDimensions,
  type ViewStyle,
} from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useOverlayProgress } from "./overlayProgress";

const ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

type PanelPosition = "bottom" | "left" | "center";

interface PanelMotion {
  dragGesture: PanGesture;
  motionStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  measurePanel: (event: LayoutChangeEvent) => void;
}

function createDragGesture(
  position: PanelPosition,
  dragDistance: SharedValue<number>,
  onClose: () => void,
): PanGesture {
  const isLeft = position === "left";
  const pan = isLeft
    ? Gesture.Pan().activeOffsetX(-ACTIVATION_DISTANCE)
    : Gesture.Pan().activeOffsetY(ACTIVATION_DISTANCE);

  return pan
    .withTestId(`${position}-panel-drag`)
    .enabled(position !== "center")
    .onUpdate((event) => {
      "worklet";
      dragDistance.set(
        Math.max(0, isLeft ? -event.translationX : event.translationY),
      );
    })
    .onEnd((event) => {
      "worklet";
      const velocity = isLeft ? -event.velocityX : event.velocityY;
      if (
        dragDistance.get() > DISMISS_DISTANCE ||
        velocity > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
      // Always reset: `onClose` may keep the panel open to ask about unsaved input.
      dragDistance.set(withTiming(0));
    });
}

/**
 * Slides an overlay's panel in from its edge, and calls `onClose` when it is dragged back.
 * A centered panel fades instead, as does every panel with reduced motion.
 */
export function usePanelMotion(
  position: PanelPosition,
  onClose: () => void,
): PanelMotion {
  const isLeft = position === "left";
  const dimension = isLeft ? "width" : "height";
  const shouldFade = useReducedMotion() || position === "center";
  const progress = useOverlayProgress();
  const panelSize = useSharedValue(useWindowDimensions()[dimension]);
  const dragDistance = useSharedValue(0);

  const motionStyle = useAnimatedStyle<ViewStyle>(() => {
    const slideDistance = shouldFade
      ? 0
      : panelSize.get() * (1 - progress.get());
    const offset = slideDistance + dragDistance.get();
    return {
      opacity: shouldFade ? progress.get() : 1,
      transform: [isLeft ? { translateX: -offset } : { translateY: offset }],
    };
  });

  return {
    dragGesture: createDragGesture(position, dragDistance, onClose),
    motionStyle,
    measurePanel: (event) => panelSize.set(event.nativeEvent.layout[dimension]),
  };
}
