import { strToU8 } from "fflate";
import { buildCutOutline } from "../../bands/cutOutline";
import { getCenter, getShortSide } from "../../diagram/rectangles";
import { buildZip } from "../../documents/buildZip";
import { type ExportFile, formatFileName } from "../../documents/exportFile";
import {
  mapResumably,
  type Resumable,
  scaleProgress,
} from "../../documents/resumable";
import { TEXT_STYLES, truncateText } from "../../documents/text";
import { WATERMARK_TEXT } from "../../documents/watermark";
import { describeMemberships } from "../../grainSets/describeSet";
import { RECTANGLE_SHAPE_ID } from "../../records/part";
import { listKeptLayouts } from "../../recuts/continuedRun";
import type { PlacedPart, ResolvedLayout } from "../../runs/resolveLayouts";
import { buildOutline } from "../../shapes/buildOutline";
import { findLabelBox } from "../../shapes/findLabelBox";
import { placeOutline } from "../../shapes/placeOutline";
import { formatMaterial } from "../../units/formatMaterial";
import {
  describeUnplacedParts,
  type ExportSource,
  formatExportTitle,
} from "../exportSource";
import { type DxfUnit, SheetDrawing } from "./sheetDrawing";

const TEXT_HEIGHT_MM = 20;
const NOTE_PITCH_MM = 40;
/** Keeps a text of digits and letters within the 255 characters that a TEXT entity holds. */
const MAX_TEXT_WIDTH = 900;
/** The share of the time that passes before the files are added to the ZIP. */
const DRAWING_PROGRESS = 0.6;

/** What the files of all layouts share. */
interface DxfContext {
  source: ExportSource;
  setLabelsByPartId: ReadonlyMap<string, string>;
  /** Empty when every part is placed. */
  unplacedNote: string;
}

function limitTextLength(text: string): string {
  return truncateText(text, TEXT_STYLES.body, MAX_TEXT_WIDTH);
}

/** CAM programs expect millimetres or inches. */
function getDxfUnit({ unit }: ExportSource): DxfUnit {
  return unit === "in" ? "in" : "mm";
}

/** Returns `sheet 1` or `sheets 2-4`. */
function formatSheetRange({ firstSheetIndex, count }: ResolvedLayout): string {
  return count === 1
    ? `sheet ${firstSheetIndex + 1}`
    : `sheets ${firstSheetIndex + 1}-${firstSheetIndex + count}`;
}

function addPart(
  drawing: SheetDrawing,
  { part, bounds, rotated }: PlacedPart,
  setLabel: string | undefined,
): void {
  const outline = placeOutline(buildCutOutline(part), bounds, Number(rotated));
  const box = findLabelBox(outline);
  const text = limitTextLength(
    [`${part.code} ${part.name}`, setLabel, part.groupName]
      .filter(Boolean)
      .join(" · "),
  );
  drawing.addOutline("PARTS", outline);
  drawing.addText("LABELS", {
    text,
    position: getCenter(box),
    // A character of a CAD font is about as wide as it is high.
    heightMm: Math.min(
      TEXT_HEIGHT_MM,
      getShortSide(box) / 2,
      Math.max(box.w, box.h) / (text.length + 2),
    ),
    isCentered: true,
    isUpward: box.h > box.w,
  });
}

/** The notes lie under the sheet and the watermark above it, where no toolpath reaches. */
function addNotes(
  drawing: SheetDrawing,
  { source, unplacedNote }: DxfContext,
  layout: ResolvedLayout,
): void {
  const notes = [
    formatExportTitle(source, formatSheetRange(layout)),
    formatMaterial(layout.stock, source.unit) +
      (layout.stock.hasGrain ? " · grain along X" : ""),
    unplacedNote,
  ].filter(Boolean);
  for (const [index, text] of notes.entries()) {
    const position = {
      x: 0,
      y: layout.stock.bounds.h + (index + 2) * NOTE_PITCH_MM,
    };
    drawing.addText("NOTES", { text, position, heightMm: TEXT_HEIGHT_MM });
  }
  if (source.hasWatermark) {
    drawing.addText("WATERMARK", {
      text: WATERMARK_TEXT,
      position: { x: 0, y: -NOTE_PITCH_MM },
      heightMm: 2 * TEXT_HEIGHT_MM,
    });
  }
}

function buildLayoutFile(
  context: DxfContext,
  layout: ResolvedLayout,
): ExportFile {
  const { source, setLabelsByPartId } = context;
  const { w, h } = layout.stock.bounds;
  const unit = getDxfUnit(source);
  const drawing = new SheetDrawing(h, unit);
  drawing.addOutline(
    "SHEET",
    buildOutline({
      shapeId: RECTANGLE_SHAPE_ID,
      shapeParams: {},
      lengthMm: w,
      widthMm: h,
    }),
  );
  for (const placedPart of layout.placedParts)
    addPart(drawing, placedPart, setLabelsByPartId.get(placedPart.part.id));
  for (const { x1, y1, x2, y2 } of layout.cuts)
    drawing.addLine("CUTS", { x: x1, y: y1 }, { x: x2, y: y2 });
  addNotes(drawing, context, layout);

  const title = formatExportTitle(
    source,
    `${formatSheetRange(layout)} ${unit}`,
  );
  return {
    name: formatFileName(title, "dxf"),
    format: "dxf",
    bytes: strToU8(drawing.toString()),
  };
}

/** Returns the DXF of a run's only layout, or a ZIP with one DXF for each distinct layout. */
export function* buildDxfFile(source: ExportSource): Resumable<ExportFile> {
  const context: DxfContext = {
    source,
    setLabelsByPartId: describeMemberships(source.content.snapshot.parts),
    unplacedNote: limitTextLength(describeUnplacedParts(source) ?? ""),
  };
  const files = yield* scaleProgress(
    mapResumably(listKeptLayouts(source), (layout) =>
      buildLayoutFile(context, layout),
    ),
    0,
    DRAWING_PROGRESS,
  );
  if (files.length === 1) return files[0];

  return {
    name: formatFileName(
      formatExportTitle(source, `DXF ${getDxfUnit(source)}`),
      "zip",
    ),
    format: "zip",
    bytes: yield* scaleProgress(buildZip(files), DRAWING_PROGRESS, 1),
  };
}
