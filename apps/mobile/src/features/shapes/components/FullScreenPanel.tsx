import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useSlidingPanel } from "@/components/overlay/useSlidingPanel";
import { Screen } from "@/components/Screen";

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
  const { panelStyle, measurePanel } = useSlidingPanel("bottom", onClose);

  return (
    <Animated.View
      onLayout={measurePanel}
      style={[StyleSheet.absoluteFill, panelStyle]}
    >
      <Screen role="dialog" aria-label={label} className="overflow-hidden">
        {children}
      </Screen>
    </Animated.View>
  );
}
