import { buildDimensionedDrawing } from "@sheetwright/core/shapes/dimensionedDrawing";
import { findLabelBox } from "@sheetwright/core/shapes/findLabelBox";
import type { Outline } from "@sheetwright/core/shapes/outline";
import { getSampleGeometry } from "@sheetwright/core/shapes/shape";
import { getPartTint } from "@sheetwright/core/theme/palette";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { DotGrid } from "@/components/DotGrid";
import { Text } from "@/components/Text";
import { useKeypadSelector } from "@/components/useDimensionKeypad";
import { useThemeColors } from "@/lib/theme";
import type { ShapeForm } from "../hooks/useShapeForm";
import { ShapeDrawing } from "./ShapeDrawing";

/** The outline's margins alone fill a lower preview. */
const MIN_DRAWING_HEIGHT = 16;
const MIN_NAME_BOX = { w: 64, h: 20 };
const TWO_LINE_NAME_HEIGHT = 40;

function PartName({
  name,
  outline,
}: {
  name: string;
  outline: Outline;
}): ReactElement | null {
  const { x, y, w, h } = findLabelBox(outline);
  if (w < MIN_NAME_BOX.w || h < MIN_NAME_BOX.h) return null;

  return (
    <View
      className="absolute justify-center px-1.5"
      style={{ left: x, top: y, width: w, height: h }}
    >
      <Text
        variant="caption"
        weight="semibold"
        allowFontScaling={false}
        numberOfLines={h < TWO_LINE_NAME_HEIGHT ? 1 : 2}
        className="text-part-text text-center"
      >
        {name}
      </Text>
    </View>
  );
}

interface ShapePreviewProps {
  form: ShapeForm;
  partName: string;
  className: string;
}

/** The live dimensioned outline. Without a valid size it shows a gray sample of the shape. */
export function ShapePreview({
  form,
  partName,
  className,
}: ShapePreviewProps): ReactElement {
  const { shape, unit, previewGeometry, keypad } = form;
  const activeName = useKeypadSelector(keypad, keypad.getActiveName);
  const colors = useThemeColors();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const tint = previewGeometry
    ? getPartTint(colors, 0)
    : { fill: colors.gray[4], stroke: colors.gray[9] };
  const drawing =
    viewport.height >= MIN_DRAWING_HEIGHT &&
    buildDimensionedDrawing(
      previewGeometry ?? getSampleGeometry(shape),
      previewGeometry ? unit : null,
      viewport,
    );

  return (
    <Card className={className}>
      <View
        accessible
        role="img"
        aria-label={`${shape.name} outline`}
        className="absolute inset-0"
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
      >
        <DotGrid width={viewport.width} height={viewport.height} />
        {drawing && (
          <View className="absolute inset-0">
            <ShapeDrawing
              drawing={drawing}
              width={viewport.width}
              height={viewport.height}
              tint={tint}
              focusedFieldKey={activeName}
            />
            <PartName name={partName} outline={drawing.outline} />
          </View>
        )}
      </View>
    </Card>
  );
}
