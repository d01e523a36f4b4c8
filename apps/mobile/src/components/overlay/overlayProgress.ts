import { createContext, use } from "react";
import type { SharedValue } from "react-native-reanimated";

export const OverlayProgressContext = createContext<SharedValue<number> | null>(
  null,
);

/** Returns the enclosing overlay's transition progress, from 0 (hidden) to 1 (shown). */
export function useOverlayProgress(): SharedValue<number> {
  const progress = use(OverlayProgressContext);
  if (progress === null)
    throw new Error("useOverlayProgress must be called inside an Overlay");
  return progress;
}
