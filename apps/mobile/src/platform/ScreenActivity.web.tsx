import { useIsFocused } from "expo-router";
import {
  Activity,
  type PropsWithChildren,
  type ReactNode,
  useLayoutEffect,
  useState,
} from "react";

/**
 * Suspends the effects of a covered screen and keeps its state. Such a screen has `display: none`,
 * so an active list would measure every row as 0 and render all of them.
 */
export function ScreenActivity({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const [isActive, setIsActive] = useState(isFocused);
  if (isFocused && !isActive) setIsActive(true);

  useLayoutEffect(() => {
    if (isFocused) return;
    // This update renders after the next screen's first frame, and is queued before that frame's `onLayout` events.
    const frameId = requestAnimationFrame(() => setIsActive(false));
    return () => cancelAnimationFrame(frameId);
  }, [isFocused]);

  return <Activity mode={isActive ? "visible" : "hidden"}>{children}</Activity>;
}
