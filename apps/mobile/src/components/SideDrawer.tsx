import type { ReactElement, ReactNode } from "react";
import { LeftPanel } from "./overlay/LeftPanel";
import { Overlay } from "./overlay/Overlay";

interface SideDrawerProps {
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The navigation drawer's container. It keeps `children` inside the safe area. */
export function SideDrawer({
  visible,
  onClose,
  children,
}: SideDrawerProps): ReactElement | null {
  if (!visible) return null;

  return (
    <Overlay onClose={onClose}>
      <LeftPanel label="Menu" onClose={onClose}>
        {children}
      </LeftPanel>
    </Overlay>
  );
}
