import type { ReactElement, ReactNode } from "react";
import { useDeferredValue } from "react";
import { ObscurableView } from "./ObscurableView";
import { OverlayLayer } from "./OverlayLayer";
import { useOverlayStore } from "./overlayStore";

/** Renders `children` with every overlay stacked above them. Only the top layer is interactive. */
export function OverlayHost({
  hidesOverlays,
  children,
}: {
  hidesOverlays: boolean;
  children: ReactNode;
}): ReactElement {
  const entries = useOverlayStore((state) => state.entries);
  const topEntry = hidesOverlays
    ? undefined
    : entries.filter((entry) => entry.isOpen).at(-1);
  const isObscured = topEntry !== undefined;
  // A browser restyles every descendant of an inert view, so that follows the overlay's first frame.
  const isInert = useDeferredValue(isObscured) && isObscured;

  return (
    <>
      <ObscurableView isObscured={isObscured} isInert={isInert}>
        {children}
      </ObscurableView>
      {entries.map((entry) => (
        <OverlayLayer
          key={entry.id}
          entry={entry}
          isTop={entry === topEntry}
          isHidden={hidesOverlays}
        />
      ))}
    </>
  );
}
