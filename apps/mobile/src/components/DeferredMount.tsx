import {
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
} from "react";

/**
 * Mounts `children` after the first frame of a screen or a sheet, during its transition.
 * The layout around it must not depend on their size.
 */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
