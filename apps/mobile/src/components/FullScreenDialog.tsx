import type { ReactElement, ReactNode } from "react";
import { BackButton } from "./BackButton";
import { FullScreenPanel } from "./overlay/FullScreenPanel";
import { Overlay } from "./overlay/Overlay";
import { ScreenHeader } from "./ScreenHeader";

interface FullScreenDialogProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the window, with a header that closes it. */
export function FullScreenDialog({
  title,
  subtitle,
  onClose,
  children,
}: FullScreenDialogProps): ReactElement {
  return (
    <Overlay onClose={onClose}>
      <FullScreenPanel label={title} onClose={onClose}>
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          fade={false}
          left={<BackButton variant="close" onPress={onClose} />}
        />
        {children}
      </FullScreenPanel>
    </Overlay>
  );
}
