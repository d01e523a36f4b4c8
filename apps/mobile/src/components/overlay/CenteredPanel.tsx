import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twMerge } from "tailwind-merge";
import { SHADOWS } from "@/lib/designTokens";
import { KeyboardAvoidingLayer } from "./KeyboardAvoidingLayer";
import { useOverlayProgress } from "./overlayProgress";

interface CenteredPanelProps {
  role: "dialog" | "alertdialog";
  label: string;
  width: number;
  className: string;
  children: ReactNode;
}

export function CenteredPanel({
  role,
  label,
  width,
  className,
  children,
}: CenteredPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useOverlayProgress();
  const initialScale = useReducedMotion() ? 1 : 0.95;
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: initialScale + (1 - initialScale) * progress.get() }],
  }));

  return (
    <KeyboardAvoidingLayer justifyContent="center">
      <Animated.View
        style={[
          {
            width,
            maxWidth: "92%",
            flexShrink: 1,
            marginBottom: insets.bottom + 12,
          },
          transitionStyle,
        ]}
      >
        <View
          role={role}
          aria-label={label}
          className={twMerge(
            "border-gray-5 shrink overflow-hidden rounded-3xl border",
            className,
          )}
          style={SHADOWS.floating}
        >
          {children}
        </View>
      </Animated.View>
    </KeyboardAvoidingLayer>
  );
}
