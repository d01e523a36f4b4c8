import { useState } from "react";
import type { ScrollViewProps } from "react-native";

/**
 * Returns the FlashList props that pin the headers at `headerIndices`. On the web, every row of a
 * covered screen measures 0, so the list would pin its last header until the next scroll.
 */
export function useStickyHeaders(
  headerIndices: number[],
): Pick<ScrollViewProps, "stickyHeaderIndices" | "onLayout"> {
  const [isCovered, setIsCovered] = useState(true);

  return {
    stickyHeaderIndices: isCovered ? undefined : headerIndices,
    onLayout: (event) => setIsCovered(event.nativeEvent.layout.height === 0),
  };
}
