import type { ReactElement } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

const TOAST_DURATION_MS = 4000;
/** Clears a BottomActionBar or a FloatingActionButton. */
const BOTTOM_CLEARANCE = 88;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  return (
    <Toaster
      position="bottom-center"
      duration={TOAST_DURATION_MS}
      offset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE}
      gap={8}
      swipeToDismissDirection="left"
      fullWindowOverlay={false}
    />
  );
}
