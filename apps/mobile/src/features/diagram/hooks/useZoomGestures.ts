import type { Zoom } from "@sheetwright/core/diagram/transform";
import type { Point } from "@sheetwright/core/shapes/outline";
import { useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { FIT_ZOOM, scaleZoom, translateZoom, type ZoomLimits } from "../zoom";

const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_MAX_DELAY_MS = 220;
const TAP_MAX_DISTANCE = 16;
const ZOOM_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface ZoomGestures {
  gesture: ComposedGesture;
  /** Follows the fingers on the UI thread. */
  liveZoom: SharedValue<Zoom>;
  /** The zoom at the end of the last gesture. */
  settledZoom: Zoom;
  resetZoom: () => void;
}

/** Pinch and pan; a double tap zooms in, or back out to fit. `onTap` receives a point in the viewport. */
export function useZoomGestures(
  limits: ZoomLimits,
  onTap: (point: Point, zoom: Zoom) => void,
): ZoomGestures {
  const liveZoom = useSharedValue(FIT_ZOOM);
  const [settledZoom, setSettledZoom] = useState(FIT_ZOOM);

  function settleZoom(): void {
    "worklet";
    scheduleOnRN(setSettledZoom, liveZoom.get());
  }

  function animateZoom(zoom: Zoom): void {
    "worklet";
    liveZoom.set(withTiming({ ...zoom }, ZOOM_TIMING));
    scheduleOnRN(setSettledZoom, zoom);
  }

  const pinch = Gesture.Pinch()
    .withTestId("diagram-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      liveZoom.set(
        scaleZoom(
          liveZoom.get(),
          scaleChange,
          { x: focalX, y: focalY },
          limits,
        ),
      );
    })
    .onEnd(settleZoom);

  const pan = Gesture.Pan()
    .withTestId("diagram-pan")
    .averageTouches(true)
    // Until the sheet is magnified, one finger is left to the system's back gesture.
    .minPointers(settledZoom.scale > 1 ? 1 : 2)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      liveZoom.set(
        translateZoom(liveZoom.get(), { x: changeX, y: changeY }, limits),
      );
    })
    .onEnd(settleZoom);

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

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(pinch, pan),
      Gesture.Exclusive(doubleTap, tap),
    ),
    liveZoom,
    settledZoom,
    resetZoom: () => animateZoom(FIT_ZOOM),
  };
}
