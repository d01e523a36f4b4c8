import type { DiagramOptions } from "@sheetwright/core/diagram/buildDiagram";
import type { Zoom } from "@sheetwright/core/diagram/transform";
import { ArrowsInSimpleIcon } from "phosphor-react-native/src/icons/ArrowsInSimple";
import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import {
  type AccessibilityProps,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import {
  type ComposedGesture,
  GestureDetector,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { DeferredMount } from "@/components/DeferredMount";
import { IconButton } from "@/components/IconButton";
import { hasMousePointer } from "@/platform/pointer";
import { useWheelZoom } from "../hooks/useWheelZoom";
import type { ZoomControls } from "../hooks/useZoom";
import { FIT_ZOOM } from "../zoom";
import { ZoomButtons } from "./ZoomButtons";

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    transformOrigin: "left top",
    pointerEvents: "none",
  },
});

function getInverseStyle({ scale, x, y }: Zoom): ViewStyle {
  return {
    transform: [{ scale: 1 / scale }, { translateX: -x }, { translateY: -y }],
  };
}

interface ZoomViewportProps extends AccessibilityProps {
  controls: ZoomControls;
  gesture: ComposedGesture;
  renderDrawing: (zoom: Zoom, labels: DiagramOptions["labels"]) => ReactNode;
  /** Shown above the drawing, in the viewport's coordinates. */
  children?: ReactNode;
}

/**
 * A gesture only transforms views. When it ends, the visible region is drawn again at the
 * new scale, in a screen-sized SVG whose inverse transform cancels the gesture's, so the
 * exchange needs no synchronization with the UI thread. The fitted drawing stays beneath
 * it, without labels, and fills what the next gesture uncovers.
 */
export function ZoomViewport({
  controls,
  gesture,
  renderDrawing,
  children,
  ...accessibilityProps
}: ZoomViewportProps): ReactElement {
  const { limits, liveZoom, committedZoom, animateZoom } = controls;
  const viewRef = useWheelZoom(controls);
  const liveStyle = useAnimatedStyle(() => {
    const { scale, x, y } = liveZoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const isZoomed = committedZoom.scale > 1;
  // Most of a diagram's nodes are labels, so they follow the screen's first frame.
  const labels = useDeferredValue<DiagramOptions["labels"]>("detailed", "none");

  return (
    <View ref={viewRef}>
      <View
        accessible
        role="img"
        className="overflow-hidden"
        style={{ ...limits.viewport, borderRadius: isZoomed ? 12 : 0 }}
        {...accessibilityProps}
      >
        <Animated.View style={[styles.layer, liveStyle]}>
          {renderDrawing(FIT_ZOOM, isZoomed ? "none" : labels)}
          {isZoomed && (
            <View
              className="bg-background"
              style={StyleSheet.flatten([
                styles.layer,
                getInverseStyle(committedZoom),
              ])}
            >
              {renderDrawing(committedZoom, "detailed")}
            </View>
          )}
        </Animated.View>
        {children}
        {isZoomed && (
          <View className="border-gray-6 pointer-events-none absolute inset-0 rounded-xl border" />
        )}
        <DeferredMount>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} className="absolute inset-0" />
          </GestureDetector>
        </DeferredMount>
      </View>
      {hasMousePointer() && <ZoomButtons controls={controls} />}
      {isZoomed && (
        <IconButton
          icon={ArrowsInSimpleIcon}
          iconSize={18}
          weight="bold"
          label="Show the whole sheet"
          onPress={() => animateZoom(FIT_ZOOM)}
          className="border-gray-6 bg-card absolute top-2 right-2 border"
        />
      )}
    </View>
  );
}
