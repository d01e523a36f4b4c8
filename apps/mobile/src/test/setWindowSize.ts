import { Dimensions } from "react-native";

/** Every test starts with the size of a phone. */
export function setWindowSize(size: { width: number; height: number }) {
  const metrics = { ...size, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}
