import type { ReactElement } from "react";
import { View } from "react-native";
import { SheetDrawing } from "./SheetDrawing";

const SHEET = { lengthMm: 2440, widthMm: 1220, trimMm: 10 };
const SCALE = 1.7;

/** Three sheets in a rack. */
export function MaterialsIllustration(): ReactElement {
  return (
    <View className="pt-8 pr-10">
      <View className="absolute top-0 right-0">
        <SheetDrawing sheet={{ ...SHEET, grain: "none" }} scale={SCALE} />
      </View>
      <View className="absolute top-4 right-5">
        <SheetDrawing sheet={{ ...SHEET, grain: "none" }} scale={SCALE} />
      </View>
      <View>
        <SheetDrawing sheet={{ ...SHEET, grain: "length" }} scale={SCALE} />
      </View>
    </View>
  );
}
