import type { Rectangle } from "@sheetwright/solver/model/layout";
import { formatLine } from "../diagram/paths";
import type { Primitive } from "../diagram/primitives";
import { getCenter, insetRectangle } from "../diagram/rectangles";
import { drawBox } from "../documents/graphics";
import type { PrintDocument } from "../documents/printDocument";
import type { Resumable } from "../documents/resumable";
import { drawText, TEXT_STYLES } from "../documents/text";
import { type ExportSource, formatExportTitle } from "../exports/exportSource";
import type { Point } from "../shapes/outline";
import { drawLabel } from "./drawLabel";
import { arrangeLabel, LABEL_INK } from "./labelLayout";
import {
  countLabelsPerPage,
  getLabelPageSize,
  type LabelStock,
  listLabelBoxes,
  POINTS_PER_MM,
} from "./labelStocks";
import { LABEL_BATCH_SIZE, type Label } from "./listLabels";
import { drawQrCode } from "./qrCode";

export const TEST_FRAME_INSET_MM = 3;
const CROSSHAIR_SIZE = 14;

export interface LabelFormat {
  stock: LabelStock;
  /** Positive values move the print right and down. */
  offsetMm: Point;
  /** The number of labels that are missing from the first page. */
  startIndex: number;
}

export function countLabelPages(
  labelCount: number,
  { stock, startIndex }: LabelFormat,
): number {
  return Math.ceil((startIndex + labelCount) / countLabelsPerPage(stock));
}

function drawPrintedLabel(
  label: Label,
  source: ExportSource,
  box: Rectangle,
): Primitive[] {
  const primitives = drawLabel(label, source, box);
  return label.kind === "part"
    ? [...primitives, drawQrCode(label.url, arrangeLabel(box).qrBox, LABEL_INK)]
    : primitives;
}

export function* buildLabelDocument(
  source: ExportSource,
  labels: readonly Label[],
  format: LabelFormat,
): Resumable<PrintDocument> {
  if (labels.length > LABEL_BATCH_SIZE) {
    throw new RangeError(
      `labels.length must be at most ${LABEL_BATCH_SIZE}, received ${labels.length}`,
    );
  }
  const boxes = listLabelBoxes(format.stock, format.offsetMm);
  const pages = Array.from(
    { length: countLabelPages(labels.length, format) },
    (): Primitive[] => [],
  );
  for (const [labelIndex, label] of labels.entries()) {
    const position = format.startIndex + labelIndex;
    pages[Math.floor(position / boxes.length)].push(
      ...drawPrintedLabel(label, source, boxes[position % boxes.length]),
    );
    yield (labelIndex + 1) / labels.length;
  }
  return {
    title: formatExportTitle(source, "labels"),
    pageSize: getLabelPageSize(format.stock),
    pages,
    // Each label has the watermark as a line of text, which keeps it off the QR codes.
    hasWatermark: false,
  };
}

function drawTestLabel(box: Rectangle, caption: string): Primitive[] {
  const frame = insetRectangle(box, TEST_FRAME_INSET_MM * POINTS_PER_MM);
  const { x, y } = getCenter(box);
  const paint = { stroke: LABEL_INK, strokeWidth: 0.5 };
  const crosshair =
    formatLine({ x: x - CROSSHAIR_SIZE / 2, y }, CROSSHAIR_SIZE, 0) +
    formatLine({ x, y: y - CROSSHAIR_SIZE / 2 }, 0, CROSSHAIR_SIZE);
  return [
    drawBox(frame, 0, paint),
    { kind: "path", data: crosshair, ...paint },
    drawText(
      caption,
      { x: frame.x + 5, y: frame.y + 12 },
      { ...TEXT_STYLES.caption, fill: LABEL_INK },
    ),
  ];
}

/** Builds one page with a frame inside each label, for measuring a printer's offset. */
export function buildLabelTestPage({
  stock,
  offsetMm,
}: LabelFormat): PrintDocument {
  return {
    title: `${stock.name} test page`,
    pageSize: getLabelPageSize(stock),
    pages: [
      listLabelBoxes(stock, offsetMm).flatMap((box, index) =>
        drawTestLabel(box, `${index + 1} · ${stock.name}`),
      ),
    ],
    hasWatermark: false,
  };
}
