import { usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useIsSigningIn } from "@/features/auth/hooks/useIsSigningIn";

/**
 * Calls `onClose` when the screen below Plans changes, as on the browser's Back. It stops
 * observing once Sign-in opens, because Plans must still be open after that.
 */
export function useCloseOnNavigation(onClose: () => void): void {
  const pathname = usePathname();
  const isSigningIn = useIsSigningIn();
  const observedPathnameRef = useRef<string | null>(pathname);

  useEffect(() => {
    if (isSigningIn) observedPathnameRef.current = null;
    const observedPathname = observedPathnameRef.current;
    if (observedPathname !== null && observedPathname !== pathname) onClose();
  }, [pathname, isSigningIn, onClose]);
}
