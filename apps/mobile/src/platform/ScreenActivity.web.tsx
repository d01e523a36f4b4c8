import { useIsFocused } from "expo-router";
import { Activity, type PropsWithChildren, type ReactNode } from "react";

/**
 * Suspends the effects of a covered screen and keeps its state. Such a screen has `display: none`,
 * so an active list would measure every row as 0 and render all of them.
 */
export function ScreenActivity({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Activity mode={isFocused ? "visible" : "hidden"}>{children}</Activity>
  );
}
