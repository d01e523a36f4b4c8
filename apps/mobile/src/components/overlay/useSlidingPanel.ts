import {
  type LayoutChangeEvent,
  useWindowDimensions,
  type ViewStyle,
} from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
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

interface SlidingPanel {
  dragGesture: PanGesture;
  panelStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  measurePanel: (event: LayoutChangeEvent) => void;
}

/** Slides an overlay's panel in from `edge`, and calls `onClose` when it is dragged back. */
export function useSlidingPanel(
  edge: "bottom" | "left",
  onClose: () => void,
): SlidingPanel {
  const isVertical = edge === "bottom";
  const dimension = isVertical ? "height" : "width";
  const progress = useOverlayProgress();
  const isMotionReduced = useReducedMotion();
  const panelSize = useSharedValue(useWindowDimensions()[dimension]);
  const dragDistance = useSharedValue(0);

  const pan = Gesture.Pan().withTestId(`${edge}-panel-drag`);
  const dragGesture = (
    isVertical
      ? pan.activeOffsetY(ACTIVATION_DISTANCE)
      : pan.activeOffsetX(-ACTIVATION_DISTANCE)
  )
    .onUpdate((event) => {
      "worklet";
      dragDistance.set(
        Math.max(0, isVertical ? event.translationY : -event.translationX),
      );
    })
    .onEnd((event) => {
      "worklet";
      const velocity = isVertical ? event.velocityY : -event.velocityX;
      if (
        dragDistance.get() > DISMISS_DISTANCE ||
        velocity > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
      // Always return: `onClose` may keep the panel open to ask about unsaved input.
      dragDistance.set(withTiming(0));
    });

  const panelStyle = useAnimatedStyle<ViewStyle>(() => {
    const slideProgress = isMotionReduced ? 1 : progress.get();
    const offset = panelSize.get() * (1 - slideProgress) + dragDistance.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [
        isVertical ? { translateY: offset } : { translateX: -offset },
      ],
    };
  });

  function measurePanel(event: LayoutChangeEvent): void {
    panelSize.set(event.nativeEvent.layout[dimension]);
  }

  return { dragGesture, panelStyle, measurePanel };
}
