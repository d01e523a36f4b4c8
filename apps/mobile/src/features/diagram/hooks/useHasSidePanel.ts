import { useWindowDimensions } from "react-native";

const BOTTOM_PANEL_MIN_HEIGHT = 600;

/** True on a phone in landscape, which has no room for the job's panel below the sheet. */
export function useHasSidePanel(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < BOTTOM_PANEL_MIN_HEIGHT;
}
