import type { Point } from "@sheetwright/core/shapes/outline";
import { useLayoutEffect } from "react";
import type { GestureResponderEvent } from "react-native";
import { createStore } from "zustand";
import { useOverlayStore } from "./overlay/overlayStore";

/** Longer than the platforms' 300 ms, for a gloved hand. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
/** The largest distance, on each axis, between the two touches of a double tap. */
export const DOUBLE_TAP_SLOP = 40;

interface TapShieldState {
  lastTouch: Point | null;
  /** Each activation sets a new object, which restarts the shield's timer. */
  center: Point | null;
}

export const tapShieldStore = createStore<TapShieldState>(() => ({
  lastTouch: null,
  center: null,
}));

function activateTapShield(): void {
  tapShieldStore.setState(({ lastTouch }) => ({
    center: lastTouch && { ...lastTouch },
  }));
}

export function resetTapShield(): void {
  tapShieldStore.setState({ lastTouch: null, center: null });
}

/** Returns whether the touch is shielded. Any other one ends the double tap and is recorded. */
export function captureTouch({
  nativeEvent: { pageX: x, pageY: y },
}: GestureResponderEvent): boolean {
  const { center } = tapShieldStore.getState();
  const isShielded =
    center !== null &&
    Math.max(Math.abs(x - center.x), Math.abs(y - center.y)) <= DOUBLE_TAP_SLOP;
  if (!isShielded)
    tapShieldStore.setState({ lastTouch: { x, y }, center: null });
  return isShielded;
}

/** A screen can change behind an open overlay, in which the user is typing. */
function activateTapShieldIfUncovered(): void {
  const { entries } = useOverlayStore.getState();
  if (!entries.some(({ isOpen }) => isOpen)) activateTapShield();
}

/** Ignores the second tap of a double tap whose first one mounts or unmounts the calling component. */
export function useTapShield(layer: "screen" | "overlay"): void {
  useLayoutEffect(() => {
    const activateShield =
      layer === "screen" ? activateTapShieldIfUncovered : activateTapShield;
    activateShield();
    return activateShield;
  }, [layer]);
}
