import { sumBy } from "@sheetwright/solver/collections";
import type { Point } from "../shapes/outline";
import { estimateTextWidth } from "./estimateTextWidth";
import type { FontWeight, TextPrimitive } from "./primitives";

/** The height of Inter's capitals and digits, in em. */
export const CAP_HEIGHT_EM = 0.73;
const SPAN_GAP = 4;
const LINE_GAP = 5.5;

export interface TextSpan {
  text: string;
  fontSize: number;
  fontWeight: FontWeight;
  width: number;
}

/** Centered lines, each a sequence of spans. */
export type TextBlock = TextSpan[][];

export function createSpan(
  text: string,
  fontSize: number,
  fontWeight: FontWeight,
): TextSpan {
  return {
    text,
    fontSize,
    fontWeight,
    width: estimateTextWidth(text, fontSize),
  };
}

function getLineWidth(line: TextSpan[]): number {
  return sumBy(line, (span) => span.width + SPAN_GAP) - SPAN_GAP;
}

function getLineHeight(line: TextSpan[]): number {
  return CAP_HEIGHT_EM * Math.max(...line.map((span) => span.fontSize));
}

export function getBlockWidth(block: TextBlock): number {
  return Math.max(...block.map(getLineWidth));
}

export function getBlockHeight(block: TextBlock): number {
  return sumBy(block, (line) => getLineHeight(line) + LINE_GAP) - LINE_GAP;
}

/**
 * Centers `block` on `center`. Each span gets its own position and baseline, because
 * SVG renderers disagree on `tspan` anchoring and on `dominant-baseline`.
 */
export function drawTextBlock(
  block: TextBlock,
  center: Point,
  isUpward: boolean,
  fill: string,
): TextPrimitive[] {
  const primitives: TextPrimitive[] = [];
  let lineTop = -getBlockHeight(block) / 2;
  for (const line of block) {
    const baseline = lineTop + getLineHeight(line);
    let spanStart = -getLineWidth(line) / 2;
    for (const { text, fontSize, fontWeight, width } of line) {
      const spanMiddle = spanStart + width / 2;
      const x = center.x + (isUpward ? baseline : spanMiddle);
      const y = center.y + (isUpward ? -spanMiddle : baseline);
      primitives.push({
        kind: "text",
        text,
        x,
        y,
        fontSize,
        fontWeight,
        fill,
        isUpward,
      });
      spanStart += width + SPAN_GAP;
    }
    lineTop = baseline + LINE_GAP;
  }
  return primitives;
}
