import type { Primitive } from "../../diagram/primitives";
import type { Block } from "../../documents/pageFlow";
import {
  collapseWhitespace,
  drawFittedText,
  drawText,
  TEXT_STYLES,
  type TextStyle,
  wrapText,
} from "../../documents/text";
import type { Point } from "../../shapes/outline";
import type { CustomerQuote } from "../customerQuote";
import { formatQuoteDate } from "../quoteDates";

const LINE_HEIGHT_EM = 1.4;
const TITLE_WIDTH = 170;
const MIN_LETTERHEAD_HEIGHT = 50;
const DATE_WIDTH = 120;
const COLUMN_GAP = 12;

const TITLE_STYLE: TextStyle = {
  ...TEXT_STYLES.title,
  fontSize: 30,
  fontWeight: "bold",
  anchor: "end",
};
const NAME_STYLE: TextStyle = { ...TEXT_STYLES.title, fontSize: 16 };
const CONTACT_STYLE: TextStyle = { ...TEXT_STYLES.secondary, fontSize: 10 };

interface Paragraph {
  height: number;
  draw: (top: Point) => Primitive[];
}

interface Field {
  label: string;
  /** The position of the text's anchor, from the left edge. */
  offsetX: number;
  anchor: "start" | "end";
  value: Paragraph;
}

function layOutParagraph(
  text: string,
  style: TextStyle,
  width: number,
): Paragraph {
  const lines = text === "" ? [] : wrapText(text, style, width);
  const lineHeight = style.fontSize * LINE_HEIGHT_EM;
  return {
    height: lines.length * lineHeight,
    draw: ({ x, y }) =>
      lines.map((line, index) =>
        drawText(
          line,
          { x, y: y + style.fontSize + index * lineHeight },
          style,
        ),
      ),
  };
}

/** Ignores line breaks, which would otherwise let a name fill the page. */
function layOutName(name: string, style: TextStyle, width: number): Paragraph {
  return layOutParagraph(collapseWhitespace(name), style, width);
}

export function buildLetterheadBlock(
  { letterhead, number }: CustomerQuote,
  width: number,
): Block {
  const name = layOutName(
    letterhead.businessName,
    NAME_STYLE,
    width - TITLE_WIDTH,
  );
  const contact = layOutParagraph(
    letterhead.contactDetails,
    CONTACT_STYLE,
    width - TITLE_WIDTH,
  );
  const contactOffsetY = name.height + 3;
  return {
    height: Math.max(MIN_LETTERHEAD_HEIGHT, contactOffsetY + contact.height),
    draw: ({ x, y, w }) => [
      ...name.draw({ x, y }),
      ...contact.draw({ x, y: y + contactOffsetY }),
      drawText("Quote", { x: x + w, y: y + 27 }, TITLE_STYLE),
      drawFittedText(
        number,
        { x: x + w, y: y + 46 },
        { ...CONTACT_STYLE, anchor: "end" },
        TITLE_WIDTH - COLUMN_GAP,
        5,
      ),
    ],
  };
}

function listNameFields(
  { customer, projectName }: CustomerQuote,
  width: number,
): Field[] {
  const entries = Object.entries({
    For: customer,
    Project: projectName,
  }).filter(([, name]) => name !== "");
  const columnWidth = width / entries.length;
  return entries.map(([label, name], index) => ({
    label,
    offsetX: index * columnWidth,
    anchor: "start",
    value: layOutName(name, TEXT_STYLES.heading, columnWidth - COLUMN_GAP),
  }));
}

function listDateFields(
  { issuedOn, validityDayCount }: CustomerQuote,
  width: number,
): Field[] {
  const entries = Object.entries({
    Date: 0,
    ...(validityDayCount !== null && { "Valid until": validityDayCount }),
  });
  return entries.map(([label, dayCount], index) => ({
    label,
    offsetX: width - (entries.length - 1 - index) * DATE_WIDTH,
    anchor: "end",
    value: layOutParagraph(
      formatQuoteDate(issuedOn, dayCount),
      { ...TEXT_STYLES.heading, anchor: "end" },
      DATE_WIDTH,
    ),
  }));
}

/** Builds the row of customer, project and dates. */
export function buildReferenceBlock(
  quote: CustomerQuote,
  width: number,
): Block {
  const dateFields = listDateFields(quote, width);
  const fields = [
    ...listNameFields(quote, width - dateFields.length * DATE_WIDTH),
    ...dateFields,
  ];
  const valueOffsetY = 13;
  return {
    marginTop: 28,
    height: valueOffsetY + Math.max(...fields.map(({ value }) => value.height)),
    draw: ({ x, y }) =>
      fields.flatMap(({ label, offsetX, anchor, value }) => [
        drawText(
          label,
          { x: x + offsetX, y: y + 8 },
          { ...TEXT_STYLES.caption, anchor },
        ),
        ...value.draw({ x: x + offsetX, y: y + valueOffsetY }),
      ]),
  };
}
