import { RECTANGLE_SHAPE_ID } from "@sheetwright/core/records/part";
import { formatSize } from "@sheetwright/core/units/formatLength";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { ProBadge } from "@/features/plans/components/ProBadge";
import type { ShapeForm } from "../hooks/useShapeForm";

export function ShapeFormHeader({ form }: { form: ShapeForm }): ReactElement {
  const { shape, unit, previewGeometry } = form;

  return (
    <View className="min-h-10 flex-row items-center gap-2 px-4">
      <Text
        role="heading"
        variant="headline"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {shape.name}
      </Text>
      {shape.id !== RECTANGLE_SHAPE_ID && <ProBadge feature="shapes" />}
      <Text
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="text-gray-10 flex-1 text-right"
      >
        {previewGeometry
          ? `Takes ${formatSize(previewGeometry.lengthMm, previewGeometry.widthMm, unit)} on the sheet`
          : "Enter its sizes below"}
      </Text>
      {form.isKeypadVisible && (
        <IconButton
          icon={CaretDownIcon}
          iconSize={18}
          weight="bold"
          label="Hide keypad"
          className="-my-0.5 -mr-3 -ml-2"
          onPress={form.hideKeypad}
        />
      )}
    </View>
  );
}
