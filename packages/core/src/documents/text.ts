import { estimateTextWidth } from "../diagram/estimateTextWidth";
import type { TextPrimitive } from "../diagram/primitives";
import type { Point } from "../shapes/outline";
import { LIGHT_PALETTE } from "../theme/palette";

export type TextStyle = Pick<
  TextPrimitive,
  "fontSize" | "fontWeight" | "fill" | "anchor" | "hasWideSpaces"
>;

export const EXTRA_SPACE_WIDTH_EM = 0.12;

const { gray } = LIGHT_PALETTE;
const ELLIPSIS = "…";

export const TEXT_STYLES = {
  title: { fontSize: 22, fontWeight: "semibold", fill: gray[12] },
  figure: { fontSize: 13, fontWeight: "semibold", fill: gray[12] },
  heading: { fontSize: 11, fontWeight: "semibold", fill: gray[12] },
  body: { fontSize: 9, fontWeight: "regular", fill: gray[12] },
  secondary: { fontSize: 9, fontWeight: "regular", fill: gray[10] },
  caption: { fontSize: 8, fontWeight: "regular", fill: gray[10] },
} as const satisfies Record<string, TextStyle>;

/** Replaces each run of white space and control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, " ").trim();
}

export function measureText(
  text: string,
  { fontSize, hasWideSpaces }: TextStyle,
): number {
  const wideSpaceCount = hasWideSpaces ? text.split(" ").length - 1 : 0;
  return (
    estimateTextWidth(text, fontSize) +
    wideSpaceCount * EXTRA_SPACE_WIDTH_EM * fontSize
  );
}

/** Draws one line whose baseline starts at the point, unless `style` has another anchor. */
export function drawText(
  text: string,
  { x, y }: Point,
  style: TextStyle,
): TextPrimitive {
  const { fontSize, fontWeight, fill, anchor = "start", hasWideSpaces } = style;
  return {
    kind: "text",
    text,
    x,
    y,
    fontSize,
    fontWeight,
    fill,
    anchor,
    hasWideSpaces,
    isUpward: false,
  };
}

/** Returns the longest prefix that fits `maxWidth`, and at least one character. */
function getFittingPrefix(
  text: string,
  style: TextStyle,
  maxWidth: number,
): string {
  let prefix = "";
  let width = 0;
  for (const character of text) {
    width += measureText(character, style);
    if (width > maxWidth && prefix !== "") break;
    prefix += character;
  }
  return prefix;
}

/** Returns `text` on one line, ending in an ellipsis if it exceeds `maxWidth`. */
export function truncateText(
  text: string,
  style: TextStyle,
  maxWidth: number,
): string {
  const line = collapseWhitespace(text);
  if (measureText(line, style) <= maxWidth) return line;
  const prefixWidth = maxWidth - measureText(ELLIPSIS, style);
  return getFittingPrefix(line, style, prefixWidth).trimEnd() + ELLIPSIS;
}

function wrapParagraph(
  paragraph: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  if (measureText(paragraph, style) <= Math.max(0, maxWidth))
    return [paragraph];
  const prefix = getFittingPrefix(paragraph, style, maxWidth);
  const spaceIndex = paragraph.lastIndexOf(" ", prefix.length);
  const line = spaceIndex > 0 ? paragraph.slice(0, spaceIndex) : prefix;
  return [
    line,
    ...wrapParagraph(paragraph.slice(line.length).trimStart(), style, maxWidth),
  ];
}

/** Breaks `text` at line breaks and spaces, and inside a word that alone exceeds `maxWidth`. */
export function wrapText(
  text: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  return text
    .split("\n")
    .flatMap((paragraph) =>
      wrapParagraph(collapseWhitespace(paragraph), style, maxWidth),
    );
}

/** Draws one line within `maxWidth`: smaller down to `minFontSize`, then truncated. */
export function drawFittedText(
  text: string,
  position: Point,
  style: TextStyle,
  maxWidth: number,
  minFontSize: number = style.fontSize,
): TextPrimitive {
  const exactFontSize = (style.fontSize * maxWidth) / measureText(text, style);
  const fittingFontSize = Math.max(
    minFontSize,
    Math.ceil(exactFontSize * 10 - 1) / 10,
  );
  const fittedStyle = {
    ...style,
    fontSize: Math.min(style.fontSize, fittingFontSize),
  };
  return drawText(
    truncateText(text, fittedStyle, maxWidth),
    position,
    fittedStyle,
  );
}
