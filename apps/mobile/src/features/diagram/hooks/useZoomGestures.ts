import type { Zoom } from "@sheetwright/core/diagram/transform";
import type { Point } from "@sheetwright/core/shapes/outline";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { createZoomGesture } from "../createZoomGesture";
import { FIT_ZOOM, scaleZoom } from "../zoom";
import type { ZoomControls } from "./useZoom";

const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_MAX_DELAY_MS = 220;
const TAP_MAX_DISTANCE = 16;

/** Pinch and pan; a double tap zooms in, or back out to fit. `onTap` receives a point in the viewport. */
export function useZoomGestures(
  controls: ZoomControls,
  onTap: (point: Point, zoom: Zoom) => void,
): ComposedGesture {
  const { limits, liveZoom, committedZoom, animateZoom } = controls;
  const doubleTap = Gesture.Tap()
    .withTestId("diagram-double-tap")
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .onStart(({ x, y }) => {
      "worklet";
      animateZoom(
        liveZoom.get().scale > 1
          ? FIT_ZOOM
          : scaleZoom(FIT_ZOOM, DOUBLE_TAP_SCALE, { x, y }, limits),
      );
    });

  const tap = Gesture.Tap()
    .withTestId("diagram-tap")
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      "worklet";
      scheduleOnRN(onTap, { x, y }, liveZoom.get());
    });

  // Until the sheet is magnified, one finger is left to the system's back gesture.
  const minPanPointerCount = committedZoom.scale > 1 ? 1 : 2;
  return Gesture.Race(
    createZoomGesture(controls, minPanPointerCount),
    Gesture.Exclusive(doubleTap, tap),
  );
}
