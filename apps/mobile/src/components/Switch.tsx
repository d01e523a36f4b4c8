import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { SHADOWS } from "@/lib/designTokens";
import { playHaptic } from "@/lib/haptics";
import { memoWithHandler } from "@/lib/memoWithHandler";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 18;
const TOGGLE_DURATION_MS = 150;

interface SwitchProps {
  /** The name that screen readers announce. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export const Switch = memoWithHandler(
  "onValueChange",
  function Switch({ label, value, onValueChange }: SwitchProps): ReactElement {
    const thumbStyle = useAnimatedStyle(() => ({
      transform: [
        {
          translateX: withTiming(value ? THUMB_TRAVEL : 0, {
            duration: TOGGLE_DURATION_MS,
          }),
        },
      ],
    }));

    function toggleValue(): void {
      playHaptic("selection");
      onValueChange(!value);
    }

    return (
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        onPress={toggleValue}
        className="-my-2 w-[46px] rounded-full py-2"
      >
        <View
          className={clsx(
            "items-start rounded-full p-0.5",
            value ? "bg-accent-9" : "bg-gray-8",
          )}
        >
          <Animated.View style={thumbStyle}>
            <View
              className="h-6 w-6 rounded-full bg-white"
              style={SHADOWS.raised}
            />
          </Animated.View>
        </View>
      </Touchable>
    );
  },
);
