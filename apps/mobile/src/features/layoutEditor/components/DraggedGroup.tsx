import { drawSelection } from "@sheetwright/core/diagram/layers/selection";
import type { DiagramView } from "@sheetwright/core/diagram/scene";
import { transformRectangle } from "@sheetwright/core/diagram/transform";
import type { DragFrame } from "@sheetwright/core/layoutEditing/dragFrame";
import {
  drawGroup,
  drawInvalidGroup,
  ERROR_DISC_SIZE,
} from "@sheetwright/core/layoutEditing/drawGroup";
import type { PlacementGroup } from "@sheetwright/core/layoutEditing/placementGroup";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import { Drawing } from "@/components/Drawing";

/** Android backs an SVG with a bitmap, so a larger group is drawn at this size and scaled up. */
const MAX_DRAWN_SIDE = 700;
/** What the group collides with stays visible through it. */
const COLLISION_OPACITY = 0.85;
const MARGIN = ERROR_DISC_SIZE / 2;

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    top: 0,
    left: 0,
    transformOrigin: "left top",
    pointerEvents: "none",
  },
});

/** Returns the view that contains only `group` and a margin. */
function getGroupView(
  sheetView: DiagramView,
  { bounds }: PlacementGroup,
): DiagramView {
  const { isRotated } = sheetView.transform;
  const pointsPerMm = Math.min(
    sheetView.transform.pointsPerMm,
    MAX_DRAWN_SIDE / Math.max(bounds.w, bounds.h),
  );
  const box = transformRectangle(
    { pointsPerMm, isRotated, origin: { x: 0, y: 0 } },
    bounds,
  );
  return {
    ...sheetView,
    transform: {
      pointsPerMm,
      isRotated,
      origin: { x: MARGIN - box.x, y: MARGIN - box.y },
    },
    viewport: { x: 0, y: 0, w: box.w + 2 * MARGIN, h: box.h + 2 * MARGIN },
  };
}

interface DraggedGroupProps {
  group: PlacementGroup;
  sheetView: DiagramView;
  unit: LengthUnit;
  liveFrame: SharedValue<DragFrame | null>;
}

/** The group under the finger, invisible until the drag starts. Its normal and red drawings both exist, so the UI thread switches between them without a render. */
export function DraggedGroup({
  group,
  sheetView,
  unit,
  liveFrame,
}: DraggedGroupProps): ReactElement {
  const view = getGroupView(sheetView, group);
  const size = { width: view.viewport.w, height: view.viewport.h };
  const startBounds = group.bounds;
  const sheetTransform = sheetView.transform;
  const scale = sheetTransform.pointsPerMm / view.transform.pointsPerMm;

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = transformRectangle(
      sheetTransform,
      liveFrame.get()?.bounds ?? startBounds,
    );
    return {
      opacity: liveFrame.get() ? 1 : 0,
      transform: [
        { translateX: x - MARGIN * scale },
        { translateY: y - MARGIN * scale },
        { scale },
      ],
    };
  });
  const normalStyle = useAnimatedStyle(() => ({
    opacity: liveFrame.get()?.collisionKey ? 0 : 1,
  }));
  const collisionStyle = useAnimatedStyle(() => ({
    opacity: liveFrame.get()?.collisionKey ? COLLISION_OPACITY : 0,
  }));

  return (
    <Animated.View
      testID="dragged-group"
      style={[styles.layer, size, positionStyle]}
    >
      <Animated.View style={[styles.layer, normalStyle]}>
        <Drawing
          primitives={[
            ...drawGroup(view, group, unit),
            drawSelection(view, startBounds),
          ]}
          {...size}
        />
      </Animated.View>
      <Animated.View
        testID="drag-collision"
        style={[styles.layer, collisionStyle]}
      >
        <Drawing primitives={drawInvalidGroup(view, group, unit)} {...size} />
      </Animated.View>
    </Animated.View>
  );
}
