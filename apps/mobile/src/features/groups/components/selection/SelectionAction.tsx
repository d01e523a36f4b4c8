import type { ReactElement } from "react";
import { useState } from "react";
import { IconAction } from "@/components/IconAction";
import type { IconComponent } from "@/components/types";

interface SelectionButtonProps {
  label: string;
  icon: IconComponent;
  disabled: boolean;
  renderSheet: (onClose: () => void) => ReactElement;
}

/** A button of the selection bar that opens a sheet. */
export function SelectionAction({
  renderSheet,
  ...buttonProps
}: SelectionButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconAction {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
