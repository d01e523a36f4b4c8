import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { SHADOWS } from "@/lib/designTokens";
import { KeyboardAvoidingLayer } from "./KeyboardAvoidingLayer";
import { useSlidingPanel } from "./useSlidingPanel";

interface BottomPanelProps {
  label: string;
  /** Forms the draggable area, together with the handle. */
  header: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function BottomPanel({
  label,
  header,
  onClose,
  children,
}: BottomPanelProps): ReactElement {
  const { dragGesture, panelStyle, measurePanel } = useSlidingPanel(
    "bottom",
    onClose,
  );

  return (
    <KeyboardAvoidingLayer justifyContent="flex-end">
      <Animated.View
        onLayout={measurePanel}
        style={[{ width: "100%", flexShrink: 1 }, panelStyle]}
      >
        <View
          role="dialog"
          aria-label={label}
          className="bg-background shrink overflow-hidden rounded-t-3xl"
          style={SHADOWS.sheet}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View className="bg-gray-6 mt-2 mb-1 h-1 w-10 self-center rounded-full" />
              {header}
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </KeyboardAvoidingLayer>
  );
}
