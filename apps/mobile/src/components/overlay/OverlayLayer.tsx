import { type ReactElement, useEffect, useRef } from "react";
import { Pressable, StyleSheet, type View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { subscribeToDismissRequests } from "@/platform/dismissRequests";
import { useFocusTrap } from "@/platform/useFocusTrap";
import { ObscurableView } from "./ObscurableView";
import { OverlayProgressContext } from "./overlayProgress";
import { type OverlayEntry, removeOverlay } from "./overlayStore";

const ENTER_DURATION_MS = 260;
const EXIT_DURATION_MS = 200;
const REDUCED_MOTION_DURATION_MS = 120;

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTop: boolean;
  isHidden: boolean;
}

export function OverlayLayer({
  entry,
  isTop,
  isHidden,
}: OverlayLayerProps): ReactElement {
  const { id, content, isOpen, onClose } = entry;
  const progress = useSharedValue(0);
  const fullDurationMs = isOpen ? ENTER_DURATION_MS : EXIT_DURATION_MS;
  const durationMs = useReducedMotion()
    ? REDUCED_MOTION_DURATION_MS
    : fullDurationMs;

  useEffect(() => {
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: durationMs,
        easing: Easing.out(Easing.cubic),
        // With reduced motion, the progress drives a fade.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    if (isOpen) return;
    const timer = setTimeout(() => removeOverlay(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, isOpen, durationMs, progress]);

  useEffect(() => {
    if (isTop) return subscribeToDismissRequests(onClose);
  }, [isTop, onClose]);

  const layerRef = useRef<View>(null);
  useFocusTrap(layerRef, { isOpen, isTop });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <ObscurableView
      ref={layerRef}
      tabIndex={-1}
      isObscured={!isTop}
      isHidden={isHidden}
      onAccessibilityEscape={() => onClose()}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          tabIndex={-1}
          onPress={() => onClose()}
          className="web:cursor-default flex-1 bg-black/40"
        />
      </Animated.View>
      <OverlayProgressContext value={progress}>
        {content}
      </OverlayProgressContext>
    </ObscurableView>
  );
}
