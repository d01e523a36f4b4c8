import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import type { ZoomControls } from "./hooks/useZoom";
import { scaleZoom } from "./zoom";

/** Returns a pinch with a pan. Composing mutates a gesture, so each composition needs a new one. */
export function createZoomGesture(
  { limits, liveZoom, panZoom, commitZoom }: ZoomControls,
  minPanPointerCount: number,
): ComposedGesture {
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
    .onEnd(commitZoom);

  const pan = Gesture.Pan()
    .withTestId("diagram-pan")
    .minPointers(minPanPointerCount)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      panZoom({ x: changeX, y: changeY });
    })
    .onEnd(commitZoom);

  return Gesture.Simultaneous(pinch, pan);
}
