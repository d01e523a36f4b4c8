import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { PickerLayoutProps } from "../types";
import { ShapeCatalog } from "./ShapeCatalog";
import { ShapeFields } from "./ShapeFields";
import { ShapeFormHeader } from "./ShapeFormHeader";
import { ShapeKeypad } from "./ShapeKeypad";
import { ShapePreview } from "./ShapePreview";
import { ShapeSubmitButton } from "./ShapeSubmitButton";

/** In a lower window, such as a phone in landscape, the keypad covers the grid instead. */
const KEYPAD_IN_FORM_MIN_HEIGHT = 640;

/** The form beside the grid, for tablets and for phones in landscape. */
export function SplitPickerLayout({
  form,
  partName,
  onClose,
}: PickerLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { keypad, isKeypadVisible } = form;
  const columnWidth = (width - insets.left - insets.right) / 2;
  const isKeypadInForm = height >= KEYPAD_IN_FORM_MIN_HEIGHT;
  const keypadSlot = isKeypadInForm ? (
    <ShapeKeypad keypad={keypad} />
  ) : (
    <View style={{ height: insets.bottom }} />
  );

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <View className="flex-1 overflow-hidden">
          <ShapeCatalog form={form} width={columnWidth} onClose={onClose} />
        </View>
        {isKeypadVisible && !isKeypadInForm && <ShapeKeypad keypad={keypad} />}
      </View>
      <View
        className="border-gray-5 flex-1 border-l"
        style={{ paddingTop: Math.max(insets.top, 8) }}
      >
        <ShapeFormHeader form={form} />
        <View className="flex-1 gap-2 px-4 pt-1 pb-3">
          <ShapePreview form={form} partName={partName} className="flex-1" />
          <ShapeFields form={form} width={columnWidth} />
        </View>
        {isKeypadVisible ? (
          keypadSlot
        ) : (
          <ShapeSubmitButton onPress={keypad.submitForm} />
        )}
      </View>
    </View>
  );
}
