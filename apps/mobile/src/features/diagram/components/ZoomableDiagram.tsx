import {
  fitDiagram,
  measureDiagram,
} from "@sheetwright/core/diagram/buildDiagram";
import {
  type DiagramTarget,
  findTarget,
} from "@sheetwright/core/diagram/findTarget";
import { applyZoom, type Zoom } from "@sheetwright/core/diagram/transform";
import type { Point } from "@sheetwright/core/shapes/outline";
import { ArrowsInSimpleIcon } from "phosphor-react-native/src/icons/ArrowsInSimple";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { IconButton } from "@/components/IconButton";
import { describeDiagram } from "../describeDiagram";
import { useZoomGestures } from "../hooks/useZoomGestures";
import { type DiagramProps, StaticDiagram } from "./StaticDiagram";

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    top: 0,
    left: 0,
    transformOrigin: "left top",
    pointerEvents: "none",
  },
});

function getInverseStyle({ scale, x, y }: Zoom): ViewStyle {
  return {
    transform: [{ scale: 1 / scale }, { translateX: -x }, { translateY: -y }],
  };
}

interface ZoomableDiagramProps extends DiagramProps {
  onSelect: (target: DiagramTarget) => void;
}

/**
 * A gesture only transforms views. When it ends, the visible region is drawn again at the
 * new scale, in a screen-sized SVG whose inverse transform cancels the gesture's, so the
 * exchange needs no synchronization with the UI thread. The fitted drawing stays beneath
 * it, without labels, and fills what the next gesture uncovers.
 */
export function ZoomableDiagram({
  onSelect,
  ...diagramProps
}: ZoomableDiagramProps): ReactElement {
  const { layout, unit, width, height } = diagramProps;
  const viewport = { x: 0, y: 0, w: width, h: height };

  function selectTarget(point: Point, zoom: Zoom): void {
    const transform = applyZoom(
      fitDiagram(layout.stock.bounds, viewport, true),
      zoom,
    );
    const target = findTarget(layout, transform, point);
    if (target) onSelect(target);
  }

  const limits = {
    viewport: { width, height },
    content: measureDiagram(layout.stock.bounds, viewport),
  };
  const { gesture, liveZoom, settledZoom, resetZoom } = useZoomGestures(
    limits,
    selectTarget,
  );
  const liveStyle = useAnimatedStyle(() => {
    const { scale, x, y } = liveZoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const isZoomed = settledZoom.scale > 1;

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describeDiagram(layout, unit)}
          collapsable={false}
          className="overflow-hidden"
          style={{ width, height, borderRadius: isZoomed ? 12 : 0 }}
        >
          <Animated.View style={[styles.layer, liveStyle]}>
            <StaticDiagram
              {...diagramProps}
              hasRulers
              labels={isZoomed ? "none" : "detailed"}
            />
            {isZoomed && (
              <View
                className="bg-background"
                style={[styles.layer, getInverseStyle(settledZoom)]}
              >
                <StaticDiagram {...diagramProps} hasRulers zoom={settledZoom} />
              </View>
            )}
          </Animated.View>
          {isZoomed && (
            <View className="border-gray-6 pointer-events-none absolute inset-0 rounded-xl border" />
          )}
        </View>
      </GestureDetector>
      {isZoomed && (
        <IconButton
          icon={ArrowsInSimpleIcon}
          iconSize={18}
          weight="bold"
          label="Show the whole sheet"
          onPress={resetZoom}
          className="border-gray-6 bg-card absolute top-2 right-2 border"
        />
      )}
    </View>
  );
}
