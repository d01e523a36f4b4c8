import { useIsFocused } from "expo-router";
import {
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
} from "react";

/**
 * On a phone, a covered screen stays active, because the back gesture reveals it.
 * One that starts covered, as the editor does below Result, renders after the screen above it.
 */
export function ScreenActivity({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const isMounted = useDeferredValue(true, isFocused);
  return isMounted ? children : null;
}
