import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { Screen } from "../Screen";
import { usePanelMotion } from "./usePanelMotion";

interface FullScreenPanelProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The content of an Overlay that slides up and covers the window. */
export function FullScreenPanel({
  label,
  onClose,
  children,
}: FullScreenPanelProps): ReactElement {
  const { motionStyle, measurePanel } = usePanelMotion("bottom", onClose);

  return (
    <Animated.View
      onLayout={measurePanel}
      style={[StyleSheet.absoluteFill, { overflow: "hidden" }, motionStyle]}
    >
      <Screen role="dialog" aria-label={label}>
        {children}
      </Screen>
    </Animated.View>
  );
}
