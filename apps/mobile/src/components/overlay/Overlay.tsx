import { type ReactNode, useId, useLayoutEffect, useState } from "react";
import { Keyboard } from "react-native";
import { useTapShield } from "../tapShieldStore";
import { closeOverlay, createStackIndex, upsertOverlay } from "./overlayStore";
import { useBridgedContent } from "./useBridgedContent";

interface OverlayProps {
  /** Called on a backdrop press, Android's back action and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Shows `children` in OverlayHost, above the app and earlier overlays, while mounted.
 * It replaces Modal, which iOS cannot present while another Modal is being dismissed.
 *
 * `children` receive the contexts above OverlayHost and those in useBridgedContent.
 * Pass route parameters as props.
 */
export function Overlay({ onClose, children }: OverlayProps): null {
  const id = useId();
  const [stackIndex] = useState(createStackIndex);
  const content = useBridgedContent(children);
  useTapShield("overlay");

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeOverlay(id);
    };
  }, [id]);

  useLayoutEffect(() => {
    upsertOverlay({ id, stackIndex, content, onClose, isOpen: true });
  }, [id, stackIndex, content, onClose]);

  return null;
}
