import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TOP_MARGIN = 12;

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
});

interface KeyboardAvoidingLayerProps {
  justifyContent: "center" | "flex-end";
  children: ReactNode;
}

/** Positions a panel between the status bar and the keyboard. Presses beside it reach the backdrop. */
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
      style={[
        styles.layer,
        { justifyContent, paddingTop: insets.top + TOP_MARGIN },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
