import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePanelMotion } from "./usePanelMotion";

const CONTENT_WIDTH = 320;

interface LeftPanelProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function LeftPanel({
  label,
  onClose,
  children,
}: LeftPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { dragGesture, motionStyle, measurePanel } = usePanelMotion(
    "left",
    onClose,
  );

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <Animated.View
        onLayout={measurePanel}
        style={[
          { flex: 1, width: CONTENT_WIDTH + insets.left, maxWidth: "85%" },
          motionStyle,
        ]}
      >
        <View
          role="dialog"
          aria-label={label}
          className="bg-gray-2 flex-1"
          style={{
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          }}
        >
          {children}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
