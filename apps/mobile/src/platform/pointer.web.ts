import { type RefObject, useEffect, useEffectEvent } from "react";
import type { WheelListener } from "./pointer";

/** Browsers report a trackpad's pinch as a wheel event with `ctrlKey` and much smaller deltas. */
const PINCH_DELTA_FACTOR = 5;

/** Returns whether the primary pointer is a mouse or a trackpad. */
export function hasMousePointer(): boolean {
  return window.matchMedia("(pointer: fine)").matches;
}

/** Calls `listener` instead of scrolling when the wheel turns over the view. */
export function useWheelListener(
  viewRef: RefObject<HTMLElement | null>,
  listener: WheelListener,
): void {
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const element = viewRef.current;
    if (!element) return;

    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      notifyListener({
        x: event.clientX - left,
        y: event.clientY - top,
        deltaY: event.deltaY * (event.ctrlKey ? PINCH_DELTA_FACTOR : 1),
      });
    };
    // React's `onWheel` is passive, so it cannot prevent the page's scroll or zoom.
    element.addEventListener("wheel", handleWheel, { passive: false });
    return () => element.removeEventListener("wheel", handleWheel);
  }, [viewRef]);
}
