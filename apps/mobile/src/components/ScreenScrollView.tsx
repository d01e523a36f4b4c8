import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twMerge } from "tailwind-merge";
import { HEADER_FADE_INSET } from "./ScreenHeader";

/** Leaves room for a field's error message between the caret and the keyboard. */
const KEYBOARD_CLEARANCE = 56;

interface ScreenScrollViewProps {
  /** Overrides the content's padding and the gap between sections. */
  contentClassName?: string;
  children: ReactNode;
}

/** The body of a form or settings screen. It scrolls under the ScreenHeader before it and clears the keyboard. */
export function ScreenScrollView({
  contentClassName,
  children,
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1" style={{ marginTop: -HEADER_FADE_INSET }}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: HEADER_FADE_INSET,
          paddingBottom: insets.bottom,
        }}
      >
        <View
          className={twMerge(
            "w-full max-w-[640px] grow gap-5 self-center px-4 pt-3 pb-5",
            contentClassName,
          )}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
