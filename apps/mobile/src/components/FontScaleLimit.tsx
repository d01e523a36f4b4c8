import { createContext, type ReactElement, type ReactNode } from "react";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";

export const MaxFontScaleContext = createContext(Number.POSITIVE_INFINITY);

/** Limits each Text inside to the scale of controls. For a region that is pinned or has a fixed width. */
export function FontScaleLimit({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <MaxFontScaleContext value={CONTROL_MAX_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
