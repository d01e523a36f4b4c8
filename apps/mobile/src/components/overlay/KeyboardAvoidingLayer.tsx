import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TOP_MARGIN = 12;

interface KeyboardAvoidingLayerProps {
  justifyContent: "center" | "flex-end";
  children: ReactNode;
}

/** Positions a panel in the safe area above the keyboard. Presses beside it reach the backdrop. */
export function KeyboardAvoidingLayer({
  justifyContent,
  children,
}: KeyboardAvoidingLayerProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Each panel reserves the bottom inset, which the keyboard covers.
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={{
        flex: 1,
        alignItems: "center",
        justifyContent,
        paddingTop: insets.top + TOP_MARGIN,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
