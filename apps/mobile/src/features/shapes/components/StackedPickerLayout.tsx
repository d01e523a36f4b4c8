import type { ReactElement } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOWS } from "@/lib/designTokens";
import type { PickerLayoutProps } from "../types";
import { AnimatedHeight } from "./AnimatedHeight";
import { ShapeCatalog } from "./ShapeCatalog";
import { ShapeFields } from "./ShapeFields";
import { ShapeFormHeader } from "./ShapeFormHeader";
import { ShapeKeypad } from "./ShapeKeypad";
import { ShapePreview } from "./ShapePreview";
import { ShapeSubmitButton } from "./ShapeSubmitButton";

const FULL_PREVIEW_MIN_WINDOW_HEIGHT = 760;
const PREVIEW_MIN_WINDOW_HEIGHT = 620;
const DRAG_ACTIVATION_DISTANCE = 10;
/** The grid continues behind the form's rounded corners. */
const FORM_OVERLAP = 24;
/** Above ScreenHeader. */
const BACKDROP_Z_INDEX = 20;

/** In a low window, the preview gives its height to the grid until the keypad is visible. */
function getPreviewClassName(
  windowHeight: number,
  isKeypadVisible: boolean,
): string {
  if (isKeypadVisible || windowHeight >= FULL_PREVIEW_MIN_WINDOW_HEIGHT)
    return "h-[214px] shrink";
  return windowHeight >= PREVIEW_MIN_WINDOW_HEIGHT ? "h-32" : "hidden";
}

/** The form below the grid. The keypad pushes the form up over the grid. */
export function StackedPickerLayout({
  form,
  partName,
  onClose,
}: PickerLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { keypad, isKeypadVisible } = form;
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onEnd(({ translationY }) => {
      if (translationY > 0) form.hideKeypad();
      else if (!isKeypadVisible) keypad.focusField("lengthMm");
    });

  return (
    <>
      <View
        className="flex-1 overflow-hidden"
        style={{ minHeight: insets.top + FORM_OVERLAP }}
      >
        <ShapeCatalog form={form} width={width} onClose={onClose} />
        {isKeypadVisible && (
          <Animated.View
            entering={FadeIn}
            style={[StyleSheet.absoluteFill, { zIndex: BACKDROP_Z_INDEX }]}
          >
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={form.hideKeypad}
              className="flex-1 bg-black/40"
            />
          </Animated.View>
        )}
      </View>
      <View
        className="border-gray-5 bg-background shrink rounded-t-3xl border-t"
        style={{ ...SHADOWS.sheet, marginTop: -FORM_OVERLAP }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View className="bg-gray-6 mt-2 h-1 w-10 self-center rounded-full" />
            <ShapeFormHeader form={form} />
          </View>
        </GestureDetector>
        <View className="shrink gap-2 px-4 pt-1 pb-3">
          <ShapePreview
            form={form}
            partName={partName}
            className={getPreviewClassName(height, isKeypadVisible)}
          />
          <ShapeFields form={form} width={width} />
        </View>
        <AnimatedHeight>
          {isKeypadVisible ? (
            <ShapeKeypad keypad={keypad} />
          ) : (
            <ShapeSubmitButton onPress={keypad.submitForm} />
          )}
        </AnimatedHeight>
      </View>
    </>
  );
}
