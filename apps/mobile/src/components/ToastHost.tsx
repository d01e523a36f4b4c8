import { type ReactElement, useDeferredValue } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { useOverlayStore } from "./overlay/overlayStore";

const TOAST_DURATION_MS = 4000;
/** Clears a BottomActionBar or a FloatingActionButton. */
const BOTTOM_CLEARANCE = 88;
const TOAST_ANIMATION = {
  enter: FadeIn.duration(150),
  exit: FadeOut.duration(150),
};
/** A toast takes touches across the positioner's whole width, also beside its pill. */
const POSITIONER_STYLE = { maxWidth: 512, alignSelf: "center" } as const;

export function ToastHost({
  prefersTop,
}: {
  prefersTop: boolean;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const hasOpenOverlay = useOverlayStore((state) =>
    state.entries.some((entry) => entry.isOpen),
  );
  // At the bottom, a toast would cover an open sheet's controls.
  const isAtTop = useDeferredValue(prefersTop || hasOpenOverlay);
  const bottomOffset =
    Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE;

  return (
    <Toaster
      position={isAtTop ? "top-center" : "bottom-center"}
      duration={TOAST_DURATION_MS}
      offset={isAtTop ? undefined : bottomOffset}
      gap={8}
      positionerStyle={POSITIONER_STYLE}
      animation={TOAST_ANIMATION}
      swipeToDismissDirection="left"
      fullWindowOverlay={false}
    />
  );
}
