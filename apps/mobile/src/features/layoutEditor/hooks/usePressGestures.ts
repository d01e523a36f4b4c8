import { findTargetIndex } from "@sheetwright/core/diagram/findTarget";
import { applyZoom } from "@sheetwright/core/diagram/transform";
import type { EditorAction } from "@sheetwright/core/layoutEditing/editorState";
import type { PlacementGroup } from "@sheetwright/core/layoutEditing/placementGroup";
import type { Point } from "@sheetwright/core/shapes/outline";
import {
  Gesture,
  type LongPressGesture,
  type TapGesture,
} from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";
import type { ZoomControls } from "@/features/diagram/hooks/useZoom";
import { playHaptic } from "@/lib/haptics";
import { MIN_DRAG_DISTANCE } from "./useDragGesture";
import type { LayoutEditor } from "./useLayoutEditor";

/** A tap rotates a group, completes a swap or accepts the free position. A long press selects a group to swap. */
export function usePressGestures(
  { sheet: { groups }, mode, feedback, dispatch }: LayoutEditor,
  { fitTransform, committedZoom }: ZoomControls,
): { tap: TapGesture; longPress: LongPressGesture } {
  const transform = applyZoom(fitTransform, committedZoom);

  function findGroup(point: Point): PlacementGroup | null {
    const index = findTargetIndex(
      groups.map(({ bounds }) => bounds),
      transform,
      point,
    );
    return index === null ? null : groups[index];
  }

  function getTapAction(point: Point): EditorAction {
    const group = findGroup(point);
    if (group)
      return { type: mode.kind === "swapping" ? "swap" : "rotate", group };

    const { freeBounds, problems } = feedback;
    return freeBounds &&
      findTargetIndex([freeBounds], transform, point) !== null
      ? { type: "move", group: problems[0].group, position: freeBounds }
      : { type: "deselect" };
  }

  // New callbacks would reconfigure every gesture handler in the middle of a drag.
  const handleTap = useLatestCallback((point: Point): void =>
    dispatch(getTapAction(point)),
  );
  const handleLongPress = useLatestCallback((point: Point): void => {
    const group = findGroup(point);
    if (!group) return;
    playHaptic("selection");
    dispatch({ type: "swap", group });
  });

  return {
    tap: Gesture.Tap()
      .withTestId("diagram-tap")
      .runOnJS(true)
      .maxDistance(MIN_DRAG_DISTANCE)
      .onStart(handleTap),
    longPress: Gesture.LongPress()
      .withTestId("diagram-long-press")
      .runOnJS(true)
      .maxDistance(MIN_DRAG_DISTANCE)
      .onStart(handleLongPress),
  };
}
