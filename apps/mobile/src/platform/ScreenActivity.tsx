import type { PropsWithChildren, ReactNode } from "react";

/** On a phone, a covered screen stays active, because the back gesture reveals it. */
export function ScreenActivity({ children }: PropsWithChildren): ReactNode {
  return children;
}
