import { drawRule } from "../../documents/graphics";
import {
  type Block,
  paginateBlocks,
  splitColumns,
} from "../../documents/pageFlow";
import { buildFramedDocument, getContentBox } from "../../documents/pageFrame";
import type { PaperSize } from "../../documents/paperSize";
import type { PrintDocument } from "../../documents/printDocument";
import type { Resumable } from "../../documents/resumable";
import {
  drawText,
  TEXT_STYLES,
  type TextStyle,
  wrapText,
} from "../../documents/text";
import { LIGHT_PALETTE } from "../../theme/palette";
import type { CustomerQuote } from "../customerQuote";
import { buildLetterheadBlock, buildReferenceBlock } from "./headingBlocks";
import { buildPartBlocks, COLUMN_GAP } from "./partBlocks";
import { buildPriceBlocks } from "./priceBlocks";

const LINE_HEIGHT = 13;
const SIGNATURE_LABELS = ["Accepted by", "Date"];

const SIGNATURE_BLOCK: Block = {
  height: 64,
  draw: (box) =>
    splitColumns(box, SIGNATURE_LABELS.length, COLUMN_GAP).flatMap(
      ({ x, y, w, h }, index) => [
        drawRule({ x, y: y + h - 16 }, w, LIGHT_PALETTE.gray[9]),
        drawText(
          SIGNATURE_LABELS[index],
          { x, y: y + h - 3 },
          TEXT_STYLES.caption,
        ),
      ],
    ),
};

function buildTextLineBlock(text: string, style: TextStyle): Block {
  return {
    height: LINE_HEIGHT,
    draw: ({ x, y }) => [drawText(text, { x, y: y + style.fontSize }, style)],
  };
}

function buildNoteBlocks(notes: string, width: number): Block[] {
  if (notes === "") return [];
  const { caption, body } = TEXT_STYLES;
  return [
    {
      ...buildTextLineBlock("Notes", caption),
      marginTop: 18,
      minHeightBelow: LINE_HEIGHT,
    },
    ...wrapText(notes, body, width).map((line) =>
      buildTextLineBlock(line, body),
    ),
  ];
}

/** Keeps the last of `blocks` with the signature lines, so that nobody signs an empty page. */
function appendSignature(blocks: Block[]): Block[] {
  const lastBlock = {
    ...blocks[blocks.length - 1],
    minHeightBelow: SIGNATURE_BLOCK.height,
  };
  return [...blocks.slice(0, -1), lastBlock, SIGNATURE_BLOCK];
}

export function* buildQuoteDocument(
  quote: CustomerQuote,
  { paperSize, hasWatermark }: { paperSize: PaperSize; hasWatermark: boolean },
): Resumable<PrintDocument> {
  const contentBox = getContentBox(paperSize);
  const template = { primitives: [], frames: [contentBox] };
  const blocks = [
    buildLetterheadBlock(quote, contentBox.w),
    buildReferenceBlock(quote, contentBox.w),
    ...buildPriceBlocks(quote, contentBox.w),
    ...buildNoteBlocks(quote.notes, contentBox.w),
    ...appendSignature(buildPartBlocks(quote)),
  ];
  const pages = yield* paginateBlocks(blocks, template, template);
  return buildFramedDocument(pages, {
    title: `${quote.projectName} quote ${quote.number}`,
    paperSize,
    footerText: [quote.letterhead.businessName, `Quote ${quote.number}`]
      .filter(Boolean)
      .join(" · "),
    hasLogo: false,
    hasWatermark,
  });
}
