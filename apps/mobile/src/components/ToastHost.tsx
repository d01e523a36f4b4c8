import { type ReactElement, useDeferredValue } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { useOverlayStore } from "./overlay/overlayStore";

const TOAST_DURATION_MS = 4000;
/** Clears a BottomActionBar or a FloatingActionButton. */
const BOTTOM_CLEARANCE = 88;
/** Clears Workshop's header, whose buttons are 56 points high. */
const HEADER_CLEARANCE = 76;
const TOAST_ANIMATION = {
  enter: FadeIn.duration(150),
  exit: FadeOut.duration(150),
};
const POSITIONER_STYLE = { maxWidth: 512, alignSelf: "center" } as const;
/**
 * The Toaster wraps each toast's container in a full-width view that receives touches and takes no props.
 * An absolute container leaves that view with a height of 0, so only the visible pill receives touches.
 */
const CONTAINER_STYLE = {
  position: "absolute",
  alignSelf: "center",
  width: "auto",
  maxWidth: "92%",
} as const;
const TOP_OPTIONS = { toastContainerStyle: { ...CONTAINER_STYLE, top: 0 } };
const BOTTOM_OPTIONS = {
  toastContainerStyle: { ...CONTAINER_STYLE, bottom: 0 },
};

export function ToastHost({
  isBelowHeader,
}: {
  isBelowHeader: boolean;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const hasOpenOverlay = useOverlayStore((state) =>
    state.entries.some((entry) => entry.isOpen),
  );
  // At the bottom, a toast would cover an open sheet's controls.
  const isAtTop = useDeferredValue(isBelowHeader || hasOpenOverlay);
  const topOffset =
    isBelowHeader && !hasOpenOverlay
      ? insets.top + HEADER_CLEARANCE
      : undefined;
  const bottomOffset =
    Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE;

  return (
    <Toaster
      position={isAtTop ? "top-center" : "bottom-center"}
      duration={TOAST_DURATION_MS}
      offset={isAtTop ? topOffset : bottomOffset}
      gap={8}
      positionerStyle={POSITIONER_STYLE}
      toastOptions={isAtTop ? TOP_OPTIONS : BOTTOM_OPTIONS}
      animation={TOAST_ANIMATION}
      swipeToDismissDirection="left"
      fullWindowOverlay={false}
    />
  );
}
