import type { RefObject } from "react";
import type { View } from "react-native";

export interface FocusTrapState {
  isOpen: boolean;
  /** False while another overlay covers the layer. */
  isTop: boolean;
}

/** Only the website manages the keyboard focus. On iOS and Android the system does. */
export function useFocusTrap(
  _layerRef: RefObject<View | null>,
  _state: FocusTrapState,
): void {}
