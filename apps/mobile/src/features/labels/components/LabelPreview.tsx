import type { ExportSource } from "@sheetwright/core/exports/exportSource";
import { drawPrintedLabel } from "@sheetwright/core/labels/labelDocument";
import { LABEL_PAPER } from "@sheetwright/core/labels/labelLayout";
import {
  getLabelBounds,
  type LabelStock,
} from "@sheetwright/core/labels/labelStocks";
import type { Label } from "@sheetwright/core/labels/listLabels";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Drawing } from "@/components/Drawing";
import { SHADOWS } from "@/lib/designTokens";

interface LabelPreviewProps {
  label: Label;
  source: ExportSource;
  stock: LabelStock;
  width: number;
}

/** One label as it prints: black on white in both themes. */
export const LabelPreview = memo(function LabelPreview({
  label,
  source,
  stock,
  width,
}: LabelPreviewProps): ReactElement {
  const bounds = getLabelBounds(stock);
  const scale = width / bounds.w;
  const primitives = drawPrintedLabel(label, source, bounds);
  const texts = primitives.flatMap((primitive) =>
    primitive.kind === "text" ? primitive.text : [],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Label: ${texts.join(", ")}`}
      className="rounded-lg"
      style={[SHADOWS.raised, { width, backgroundColor: LABEL_PAPER }]}
    >
      <Drawing
        primitives={primitives}
        width={width}
        height={bounds.h * scale}
        scale={scale}
      />
    </View>
  );
});
