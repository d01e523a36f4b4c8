import { type RefObject, useRef } from "react";
import type { View } from "react-native";
import { useWheelListener } from "@/platform/pointer";
import { scaleZoom } from "../zoom";
import type { ZoomControls } from "./useZoom";

/** The wheel delta that doubles or halves the scale. */
const DOUBLING_DELTA = 300;
/** The wheel has no end event, so the diagram is redrawn after this long without one. */
const DEBOUNCE_MS = 100;

/** Returns the ref for the view over which the mouse wheel zooms. */
export function useWheelZoom({
  limits,
  liveZoom,
  commitZoom,
}: ZoomControls): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useWheelListener(viewRef, ({ deltaY, ...point }) => {
    liveZoom.set(
      scaleZoom(liveZoom.get(), 2 ** (-deltaY / DOUBLING_DELTA), point, limits),
    );
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(commitZoom, DEBOUNCE_MS);
  });

  return viewRef;
}
