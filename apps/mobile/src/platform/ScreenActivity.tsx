import { useIsFocused } from "expo-router";
import {
  type PropsWithChildren,
  type ReactNode,
  startTransition,
  useEffect,
  useState,
} from "react";

/** Longer than a stack's transition. */
const COVERED_MOUNT_DELAY_MS = 600;

/**
 * On a phone, a covered screen stays active, because the back gesture reveals it.
 * One that starts covered, as the editor does below Result, mounts when the screen above it has opened.
 */
export function ScreenActivity({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isMounted) return;
    const timer = setTimeout(
      () => startTransition(() => setIsMounted(true)),
      COVERED_MOUNT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isMounted]);

  return isMounted ? children : null;
}
