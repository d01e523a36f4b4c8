import type { ExportSource } from "@sheetwright/core/exports/exportSource";
import { drawLabel } from "@sheetwright/core/labels/drawLabel";
import {
  arrangeLabel,
  LABEL_PAPER,
} from "@sheetwright/core/labels/labelLayout";
import {
  getLabelBounds,
  type LabelStock,
} from "@sheetwright/core/labels/labelStocks";
import type { Label } from "@sheetwright/core/labels/listLabels";
import { QR_ERROR_CORRECTION_LEVEL } from "@sheetwright/core/labels/qrCode";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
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
  const { qrBox } = arrangeLabel(bounds);
  const primitives = drawLabel(label, source, bounds);
  const texts = primitives.flatMap((primitive) =>
    primitive.kind === "text" ? primitive.text : [],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Label: ${texts.join(", ")}`}
      className="rounded-lg"
      style={{ ...SHADOWS.raised, width, backgroundColor: LABEL_PAPER }}
    >
      <Drawing
        primitives={primitives}
        width={width}
        height={bounds.h * scale}
        scale={scale}
      />
      {label.kind === "part" && (
        <View
          className="absolute"
          style={{ left: qrBox.x * scale, top: qrBox.y * scale }}
        >
          <QRCode
            value={label.url}
            size={qrBox.w * scale}
            ecl={QR_ERROR_CORRECTION_LEVEL}
          />
        </View>
      )}
    </View>
  );
});
