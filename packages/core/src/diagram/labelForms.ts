import type { Rectangle } from "@sheetwright/solver/model/layout";
import { RECTANGLE_SHAPE_ID } from "../records/part";
import { formatLengthValue, formatSizeValue } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";
import { getShortSide } from "./rectangles";
import type { PartGroup } from "./scene";
import {
  createSpan,
  getBlockWidth,
  type TextBlock,
  type TextSpan,
} from "./textBlock";

const FULL_CODE_FONT_SIZE = 17;
const TEXT_FONT_SIZE = 11;
export const SIZE_FONT_SIZE = 10;
/** Descending. A code alone takes the largest that fits with `CODE_CLEARANCE_RATIO`, or else the last. */
const CODE_FONT_SIZES = [
  FULL_CODE_FONT_SIZE,
  14,
  TEXT_FONT_SIZE,
  SIZE_FONT_SIZE,
];
const CODE_CLEARANCE_RATIO = 1.5;

const FULL_MIN_HEIGHT = 64;
const FULL_PADDING = 30;
export const TWO_LINE_MIN_SIDE = 32;
export const ONE_LINE_MIN_SIDE = 15;
export const CODE_MIN_SIDE = 11;
export const TEXT_PADDING = 12;
const CODE_PADDING = 2;

/** The measured texts that the instances of one part group share. */
export interface PartTexts {
  /** One span for each of `CODE_FONT_SIZES`. */
  codes: TextSpan[];
  inlineCode: TextSpan;
  /** Empty for a part without a name. */
  name: TextSpan[];
  size: TextSpan;
  /** The sizes along the top and left edges. Null for a shape, whose label is not at its edges. */
  edgeSizes: { top: TextSpan; left: TextSpan } | null;
}

export interface Label {
  block: TextBlock;
  isUpward: boolean;
  /** Present in the full form. */
  edgeSizes?: PartTexts["edgeSizes"];
}

/** Returns `length × width` without the unit, which a diagram's heading states. */
export function createSizeSpan(
  lengthMm: number,
  widthMm: number,
  unit: LengthUnit,
): TextSpan {
  const text = formatSizeValue(lengthMm, widthMm, unit);
  return createSpan(text, SIZE_FONT_SIZE, "medium");
}

export function createPartTexts(
  { part, quarterTurnCount }: PartGroup,
  unit: LengthUnit,
): PartTexts {
  const [length, width] = [part.lengthMm, part.widthMm].map((sizeMm) =>
    createSpan(formatLengthValue(sizeMm, unit), SIZE_FONT_SIZE, "medium"),
  );
  const edgeSizes =
    quarterTurnCount % 2 === 0
      ? { top: length, left: width }
      : { top: width, left: length };
  const singleLineName = part.name.replace(/\s+/g, " ");
  return {
    codes: CODE_FONT_SIZES.map((fontSize) =>
      createSpan(part.code, fontSize, "bold"),
    ),
    inlineCode: createSpan(part.code, TEXT_FONT_SIZE, "bold"),
    name: part.name
      ? [createSpan(singleLineName, TEXT_FONT_SIZE, "medium")]
      : [],
    size: createSizeSpan(part.lengthMm, part.widthMm, unit),
    edgeSizes: part.shapeId === RECTANGLE_SHAPE_ID ? edgeSizes : null,
  };
}

function fitFullLabel(
  { codes, name, edgeSizes }: PartTexts,
  box: Rectangle,
): Label | null {
  if (!edgeSizes) return null;
  const block = [codes[0], ...name].map((span) => [span]);
  const minWidth =
    Math.max(getBlockWidth(block), edgeSizes.top.width) + FULL_PADDING;
  const minHeight = Math.max(
    FULL_MIN_HEIGHT,
    edgeSizes.left.width + TEXT_PADDING,
  );
  return box.w >= minWidth && box.h >= minHeight
    ? { block, isUpward: false, edgeSizes }
    : null;
}

/** Returns `block` along the long side of `box`, or null when it does not fit. */
export function fitAlongLongSide(
  block: TextBlock,
  box: Rectangle,
  minShortSide: number,
): Label | null {
  const fits =
    getShortSide(box) >= minShortSide &&
    Math.max(box.w, box.h) >= getBlockWidth(block) + TEXT_PADDING;
  return fits ? { block, isUpward: box.h > box.w } : null;
}

export function fitCodeLabel(
  { codes }: PartTexts,
  box: Rectangle,
): Label | null {
  if (getShortSide(box) < CODE_MIN_SIDE) return null;
  const code =
    codes.find(
      ({ width, fontSize }) =>
        Math.max(width, fontSize) * CODE_CLEARANCE_RATIO <= getShortSide(box),
    ) ?? codes[codes.length - 1];
  const minLength = code.width + CODE_PADDING;
  return Math.max(box.w, box.h) >= minLength
    ? { block: [[code]], isUpward: box.w < minLength }
    : null;
}

/** Returns the most detailed form that fits `box` without truncation, or null. */
export function fitPartLabel(texts: PartTexts, box: Rectangle): Label | null {
  const { inlineCode, name, size } = texts;
  return (
    fitFullLabel(texts, box) ??
    fitAlongLongSide([[inlineCode, ...name], [size]], box, TWO_LINE_MIN_SIDE) ??
    fitAlongLongSide([[inlineCode, size]], box, ONE_LINE_MIN_SIDE) ??
    fitAlongLongSide([[inlineCode], [size]], box, TWO_LINE_MIN_SIDE) ??
    fitCodeLabel(texts, box)
  );
}
