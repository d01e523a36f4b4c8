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
  const { size } = modules;
  const moduleSize = Math.floor((box.w / size) * 100) / 100;
  // Formatting numbers is slow without a JIT, so each multiple of a module is formatted once.
  const lengths = Array.from({ length: size + 1 }, (_, count) =>
    (count * moduleSize).toFixed(2),
  );
  const moves = lengths.map((length) => `m${length} 0`);
  const bars = lengths.map((length) => `h${length}v${lengths[1]}h-${length}z`);

  let data = "";
  for (let row = 0; row < size; row++) {
    data += formatMove({ x: box.x, y: box.y + row * moduleSize });
    let previousBarStart = 0;
    let barStart = 0;
    for (let column = 0; column <= size; column++) {
      if (column < size && modules.data[row * size + column]) continue;
      if (column > barStart) {
        data += moves[barStart - previousBarStart] + bars[column - barStart];
        previousBarStart = barStart;
      }
      barStart = column + 1;
    }
  }
  return { kind: "path", data, fill };
}
