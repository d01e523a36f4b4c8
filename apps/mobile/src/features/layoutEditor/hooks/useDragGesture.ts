import { findTargetIndex } from "@sheetwright/core/diagram/findTarget";
import {
  applyZoom,
  convertOffsetToMm,
} from "@sheetwright/core/diagram/transform";
import {
  computeDragFrame,
  type Drag,
  type DragFrame,
} from "@sheetwright/core/layoutEditing/dragFrame";
import type { PlacementGroup } from "@sheetwright/core/layoutEditing/placementGroup";
import type { Point } from "@sheetwright/core/shapes/outline";
import { useMemo, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { ZoomControls } from "@/features/diagram/hooks/useZoom";
import { playHaptic } from "@/lib/haptics";
import type { LayoutEditor } from "./useLayoutEditor";

/** A finger that moves fewer points than this taps or long-presses. */
export const MIN_DRAG_DISTANCE = 8;
const SNAP_DISTANCE = 10;

interface DragGesture {
  gesture: PanGesture;
  /** Follows the finger on the UI thread, and keeps the last frame until the drop has rendered. */
  liveFrame: SharedValue<DragFrame | null>;
  /** The group under a finger that may start a drag. */
  touchedGroup: PlacementGroup | null;
}

/**
 * One finger moves the group under it, or pans from free space. React receives only the
 * touch, the start, each change of collisions and the drop.
 */
export function useDragGesture(
  { sheet: { stock, groups }, unit, dispatch }: LayoutEditor,
  { fitTransform, liveZoom, panZoom, commitZoom }: ZoomControls,
  isSnapEnabled: boolean,
): DragGesture {
  const groupBounds = useMemo(
    () => groups.map(({ bounds }) => bounds),
    [groups],
  );
  // A pan's own translation starts at activation, when the finger has already moved.
  const touchStart = useSharedValue<Point>({ x: 0, y: 0 });
  const activeDrag = useSharedValue<Drag | null>(null);
  const liveFrame = useSharedValue<DragFrame | null>(null);
  const [touchedGroup, setTouchedGroup] = useState<PlacementGroup | null>(null);

  function reportTouch(groupIndex: number | null): void {
    setTouchedGroup(groupIndex === null ? null : groups[groupIndex]);
  }

  function startDrag(groupIndex: number): void {
    reportTouch(groupIndex);
    dispatch({ type: "startDrag", group: groups[groupIndex] });
  }

  function reportPosition(type: "previewDrag" | "drop", position: Point): void {
    dispatch({ type, position });
  }

  function findTouchedIndex(): number | null {
    "worklet";
    const transform = applyZoom(fitTransform, liveZoom.get());
    return findTargetIndex(groupBounds, transform, touchStart.get());
  }

  function updateFrame(
    drag: Drag,
    touch: Point,
    previousFrame: DragFrame | null,
  ): void {
    "worklet";
    const start = touchStart.get();
    const offset = convertOffsetToMm(applyZoom(fitTransform, liveZoom.get()), {
      x: touch.x - start.x,
      y: touch.y - start.y,
    });
    const frame = computeDragFrame(drag, offset);
    liveFrame.set(frame);

    if (frame.collisionKey !== previousFrame?.collisionKey)
      scheduleOnRN(reportPosition, "previewDrag", frame.bounds);
    if (
      previousFrame &&
      frame.snappedAxisCount > previousFrame.snappedAxisCount
    )
      scheduleOnRN(playHaptic, "selection");
  }

  const gesture = Gesture.Pan()
    .withTestId("diagram-drag")
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y }) => {
      "worklet";
      touchStart.set({ x, y });
      activeDrag.set(null);
      liveFrame.set(null);
      scheduleOnRN(reportTouch, findTouchedIndex());
    })
    .onStart((touch) => {
      "worklet";
      // An edit since onBegin, such as a long press that completes a swap, reorders the groups.
      const groupIndex = findTouchedIndex();
      if (groupIndex === null) return;

      const transform = applyZoom(fitTransform, liveZoom.get());
      const drag = {
        stock,
        unit,
        startBounds: groupBounds[groupIndex],
        obstacles: groupBounds.filter((_, index) => index !== groupIndex),
        snapRangeMm: isSnapEnabled ? SNAP_DISTANCE / transform.pointsPerMm : 0,
      };
      activeDrag.set(drag);
      scheduleOnRN(startDrag, groupIndex);
      updateFrame(drag, touch, null);
    })
    .onChange((touch) => {
      "worklet";
      const drag = activeDrag.get();
      if (drag) updateFrame(drag, touch, liveFrame.get());
      else panZoom({ x: touch.changeX, y: touch.changeY });
    })
    .onEnd((_, isCompleted) => {
      "worklet";
      const drag = activeDrag.get();
      const frame = liveFrame.get();
      if (drag && frame)
        scheduleOnRN(
          reportPosition,
          "drop",
          isCompleted ? frame.bounds : drag.startBounds,
        );
      else commitZoom();
    })
    .onFinalize(() => {
      "worklet";
      scheduleOnRN(reportTouch, null);
    });

  return { gesture, liveFrame, touchedGroup };
}
