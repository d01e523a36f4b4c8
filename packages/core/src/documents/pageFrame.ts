import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { Primitive } from "../diagram/primitives";
import type { Point } from "../shapes/outline";
import { formatMove } from "../shapes/svgPath";
import { LIGHT_PALETTE } from "../theme/palette";
import { drawBox, drawRule } from "./graphics";
import { PAGE_SIZES, type PaperSize } from "./paperSize";
import type { PrintDocument } from "./printDocument";
import { drawFittedText, drawText, TEXT_STYLES } from "./text";

const PAGE_MARGIN = 36;
/** Measured down from the bottom of the content box. */
const FOOTER_RULE_OFFSET = 10;
const FOOTER_BASELINE_OFFSET = 27;
const FOOTER_HEIGHT = 56;
const PAGE_NUMBER_WIDTH = 80;

const LOGO_SIZE = 11;
const LOGO_GAP = 6;
/** The logo's letter at `LOGO_SIZE`, relative to the logo's top left corner. */
const LOGO_LETTER_PATH =
  "m4.47 2.23h4.12v1.9h-4.12v.43h2.06a2.1 2.1 0 0 1 0 4.21h-4.12v-1.9h4.12v-.43h-2.06a2.1 2.1 0 0 1 0-4.21z";

interface FrameOptions {
  title: string;
  paperSize: PaperSize;
  footerText: string;
  /** False for a document that a workshop sends under its own name. */
  hasLogo: boolean;
  hasWatermark: boolean;
}

/** Returns the region inside the margins and above the footer. */
export function getContentBox(paperSize: PaperSize): Rectangle {
  const { width, height } = PAGE_SIZES[paperSize];
  return {
    x: PAGE_MARGIN,
    y: PAGE_MARGIN,
    w: width - 2 * PAGE_MARGIN,
    h: height - PAGE_MARGIN - FOOTER_HEIGHT,
  };
}

function drawLogo(origin: Point): Primitive[] {
  return [
    drawBox({ ...origin, w: LOGO_SIZE, h: LOGO_SIZE }, 3, {
      fill: LIGHT_PALETTE.accent[9],
    }),
    {
      kind: "path",
      data: formatMove(origin) + LOGO_LETTER_PATH,
      fill: LIGHT_PALETTE.accentContrast,
    },
  ];
}

function drawFooter(
  { paperSize, footerText, hasLogo }: FrameOptions,
  pageText: string,
): Primitive[] {
  const { x, y, w, h } = getContentBox(paperSize);
  const baseline = y + h + FOOTER_BASELINE_OFFSET;
  const indent = hasLogo ? LOGO_SIZE + LOGO_GAP : 0;
  return [
    drawRule({ x, y: y + h + FOOTER_RULE_OFFSET }, w),
    ...(hasLogo ? drawLogo({ x, y: baseline - 8.4 }) : []),
    drawFittedText(
      footerText,
      { x: x + indent, y: baseline },
      TEXT_STYLES.caption,
      w - indent - PAGE_NUMBER_WIDTH,
    ),
    drawText(
      pageText,
      { x: x + w, y: baseline },
      { ...TEXT_STYLES.caption, anchor: "end" },
    ),
  ];
}

/** Adds the numbered footer to `pages`, whose content lies inside `getContentBox`. */
export function buildFramedDocument(
  pages: readonly Primitive[][],
  options: FrameOptions,
): PrintDocument {
  return {
    title: options.title,
    pageSize: PAGE_SIZES[options.paperSize],
    hasWatermark: options.hasWatermark,
    pages: pages.map((page, index) =>
      page.concat(drawFooter(options, `Page ${index + 1} of ${pages.length}`)),
    ),
  };
}
