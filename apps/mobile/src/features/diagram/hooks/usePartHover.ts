import { useEffect } from "react";
import type { PressableProps } from "react-native";
import { useWindowLayout } from "@/lib/windowLayout";
import { clearHighlight, highlightPart } from "../highlightStore";

/** Returns the props with which a row highlights its part in the diagram beside the editor. */
export function usePartHover(
  partId: string,
): Pick<PressableProps, "onHoverIn" | "onHoverOut"> {
  const { isLarge } = useWindowLayout();
  // A row that is removed or recycled under the pointer receives no `onHoverOut`.
  useEffect(() => () => clearHighlight(partId), [partId]);

  if (!isLarge) return {};
  return {
    onHoverIn: () => highlightPart(partId),
    onHoverOut: () => clearHighlight(partId),
  };
}
