import type { RefObject } from "react";
import type { View } from "react-native";

/** `x` and `y` are relative to the view. A negative `deltaY` is a turn away from the user. */
export type WheelListener = (event: {
  x: number;
  y: number;
  deltaY: number;
}) => void;

/** The primary pointer of a phone or a tablet is a finger. */
export function hasMousePointer(): boolean {
  return false;
}

/** React Native has no wheel event. A trackpad's pinch arrives as a pinch gesture. */
export function useWheelListener(
  _viewRef: RefObject<View | null>,
  _listener: WheelListener,
): void {}
