import { useWindowDimensions } from "react-native";

export const MEDIUM_MIN_WIDTH = 700;
export const EXPANDED_MIN_WIDTH = 1100;

/** Classifies the window's width: `compact` is a phone, `medium` a tablet and `expanded` a desktop. */
export function useWindowSizeClass(): "compact" | "medium" | "expanded" {
  const { width } = useWindowDimensions();
  if (width >= EXPANDED_MIN_WIDTH) return "expanded";
  return width >= MEDIUM_MIN_WIDTH ? "medium" : "compact";
}
