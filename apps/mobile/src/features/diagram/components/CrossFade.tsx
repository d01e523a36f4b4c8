import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

interface CrossFadeProps {
  /** A new value fades from the previous `children` to the current ones. */
  contentKey: string | number;
  durationMs: number;
  children: ReactNode;
}

/** Keeps its last `children` while it is not visible. */
function FadingLayer({
  isVisible,
  durationMs,
  children,
}: Omit<CrossFadeProps, "contentKey"> & { isVisible: boolean }): ReactElement {
  const [content, setContent] = useState(isVisible ? children : null);
  if (isVisible && content !== children) setContent(children);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: durationMs }),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      {content}
    </Animated.View>
  );
}

/** Fills its parent. It alternates between two layers, because updating a drawing is faster than mounting one. */
export function CrossFade({
  contentKey,
  ...layerProps
}: CrossFadeProps): ReactElement {
  const [shown, setShown] = useState({ contentKey, isFirstLayer: true });
  if (shown.contentKey !== contentKey)
    setShown({ contentKey, isFirstLayer: !shown.isFirstLayer });

  return (
    <>
      <FadingLayer isVisible={shown.isFirstLayer} {...layerProps} />
      <FadingLayer isVisible={!shown.isFirstLayer} {...layerProps} />
    </>
  );
}
