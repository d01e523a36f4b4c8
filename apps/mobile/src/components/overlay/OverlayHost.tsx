import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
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

  return (
    <>
      <ObscurableView isObscured={topEntry !== undefined}>
        {children}
      </ObscurableView>
      {entries.map((entry) => (
        <Fragment key={entry.id}>
          <OverlayLayer
            entry={entry}
            isTop={entry === topEntry}
            isHidden={hidesOverlays}
          />
          {/* Without it, a double tap that closes an overlay presses the button below. */}
          {!entry.isOpen && (
            <View collapsable={false} className="absolute inset-0" />
          )}
        </Fragment>
      ))}
    </>
  );
}
