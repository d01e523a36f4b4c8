import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOWS } from "@/lib/designTokens";
import { KeyboardAvoidingLayer } from "./KeyboardAvoidingLayer";
import { usePanelMotion } from "./usePanelMotion";

const BOTTOM_FRAME_STYLE: ViewStyle = {
  flexShrink: 1,
  alignSelf: "stretch",
};

interface PanelProps {
  role: "dialog" | "alertdialog";
  label: string;
  /** Can change while mounted, as on rotation, without resetting the content's state. */
  position: "bottom" | "center";
  centeredWidth: number;
  /** Forms the draggable area, together with the handle. */
  header?: ReactNode;
  onClose: () => void;
  className: string;
  children: ReactNode;
}

/** The surface of a sheet or a dialog. */
export function Panel({
  role,
  label,
  position,
  centeredWidth,
  header,
  onClose,
  className,
  children,
}: PanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { dragGesture, motionStyle, measurePanel } = usePanelMotion(
    position,
    onClose,
  );
  const isCentered = position === "center";
  const frameStyle: ViewStyle = isCentered
    ? {
        flexShrink: 1,
        width: centeredWidth,
        maxWidth: "92%",
        marginBottom: insets.bottom + 12,
      }
    : BOTTOM_FRAME_STYLE;

  return (
    <KeyboardAvoidingLayer justifyContent={isCentered ? "center" : "flex-end"}>
      <Animated.View onLayout={measurePanel} style={[frameStyle, motionStyle]}>
        <View
          role={role}
          aria-label={label}
          className={clsx(
            "border-gray-6 shrink overflow-hidden",
            isCentered ? "rounded-3xl border pt-3" : "rounded-t-3xl border-t",
            className,
          )}
          style={isCentered ? SHADOWS.floating : SHADOWS.sheet}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              {!isCentered && (
                <View className="bg-gray-6 mt-[7px] mb-1 h-1 w-10 self-center rounded-full" />
              )}
              {header}
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </KeyboardAvoidingLayer>
  );
}
