import type { Rectangle } from "@sheetwright/solver/model/layout";
import { strToU8 } from "fflate";
import QRCode from "qrcode";
import type { PathPrimitive } from "../diagram/primitives";
import { formatMove } from "../shapes/svgPath";

export const QR_ERROR_CORRECTION_LEVEL = "M";
/** Every mask is valid, and rating all eight takes most of the encoder's time. */
const MASK_PATTERN = 2;

/** Draws `text` as a QR code that fills the square `box`. The quiet zone lies outside it. */
export function drawQrCode(
  text: string,
  box: Rectangle,
  fill: string,
): PathPrimitive {
  const { modules } = QRCode.create([{ mode: "byte", data: strToU8(text) }], {
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
    maskPattern: MASK_PATTERN,
  });
  const moduleSize = Math.floor((box.w / modules.size) * 100) / 100;
  let data = "";
  for (let row = 0; row < modules.size; row++) {
    let runStart = 0;
    for (let column = 0; column <= modules.size; column++) {
      if (column < modules.size && modules.get(row, column)) continue;
      if (column > runStart) {
        const width = Math.round((column - runStart) * moduleSize * 100) / 100;
        const start = formatMove({
          x: box.x + runStart * moduleSize,
          y: box.y + row * moduleSize,
        });
        data += `${start}h${width}v${moduleSize}h-${width}z`;
      }
      runStart = column + 1;
    }
  }
  return { kind: "path", data, fill };
}
