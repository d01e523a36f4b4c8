import type { Point } from "@sheetwright/core/shapes/outline";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import {
  captureTouch,
  DOUBLE_TAP_INTERVAL_MS,
  DOUBLE_TAP_SLOP,
  resetTapShield,
  tapShieldStore,
} from "./tapShieldStore";

/** Stops what bypasses the responder system: a browser's click, a text input's focus and gesture handlers. */
function TapShield(): ReactElement | null {
  const [center, setCenter] = useState<Point | null>(null);
  // The store's hook renders synchronously, so the timer would restart the new screen's deferred render.
  useEffect(
    () => tapShieldStore.subscribe((state) => setCenter(state.center)),
    [],
  );
  useEffect(() => {
    if (!center) return;
    const timer = setTimeout(resetTapShield, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [center]);
  if (!center) return null;

  return (
    <View
      collapsable={false}
      style={{
        position: "absolute",
        left: center.x - DOUBLE_TAP_SLOP,
        top: center.y - DOUBLE_TAP_SLOP,
        width: 2 * DOUBLE_TAP_SLOP,
        height: 2 * DOUBLE_TAP_SLOP,
      }}
    />
  );
}

/**
 * Implements `useTapShield` for `children`, and must fill the window. The capture also stops
 * a touch that a phone assigned to the old screen while the new one was rendering.
 */
export function TapShieldHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={captureTouch}>
      {children}
      <TapShield />
    </View>
  );
}
