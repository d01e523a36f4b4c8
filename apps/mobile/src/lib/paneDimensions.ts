import { createContext, use } from "react";
import { type ScaledSize, useWindowDimensions } from "react-native";

export const PaneWidthContext = createContext<number | null>(null);

/** Returns the window's dimensions, with the width of the enclosing pane if there is one. */
export function usePaneDimensions(): ScaledSize {
  const dimensions = useWindowDimensions();
  return { ...dimensions, width: use(PaneWidthContext) ?? dimensions.width };
}
