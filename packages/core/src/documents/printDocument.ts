import type { FontWeight, Primitive } from "../diagram/primitives";
import { html, type Markup } from "./markup";
import type { PageSize } from "./paperSize";
import { CSS_FONT_WEIGHTS, renderSvg } from "./renderSvg";
import { mapResumably, type Resumable, scaleProgress } from "./resumable";
import { renderWatermark } from "./watermark";

/** A page that is exactly as high as the paper can overflow onto a blank one. */
const PAGE_HEIGHT_TOLERANCE = 2;

/** The share of a document's time that passes before its pages are rendered. */
const BUILD_PROGRESS = 0.8;

export interface PrintDocument {
  /** Also the base of the PDF's file name. */
  title: string;
  pageSize: PageSize;
  pages: Primitive[][];
  hasWatermark: boolean;
}

export interface RenderedDocument
  extends Pick<PrintDocument, "title" | "pageSize"> {
  /** One SVG element for each page. */
  pages: Markup[];
}

/** One weight of Inter. On a phone `url` is a data URL, because the print engine loads no local files. */
export interface DocumentFont {
  weight: FontWeight;
  url: string;
}

function renderFontFace({ weight, url }: DocumentFont): Markup {
  return html`@font-face { font-family: Inter; font-weight: ${CSS_FONT_WEIGHTS[weight]}; src: url("${url}"); }`;
}

export function* renderPages({
  title,
  pageSize,
  pages,
  hasWatermark,
}: PrintDocument): Resumable<RenderedDocument> {
  const svgSize = {
    ...pageSize,
    height: pageSize.height - PAGE_HEIGHT_TOLERANCE,
  };
  const watermark = hasWatermark ? renderWatermark(pageSize) : undefined;
  return {
    title,
    pageSize,
    pages: yield* mapResumably(pages, (page) =>
      renderSvg(page, svgSize, watermark),
    ),
  };
}

/** Runs `builder` and renders the pages of its document. */
export function* renderDocument(
  builder: Resumable<PrintDocument>,
): Resumable<RenderedDocument> {
  const document = yield* scaleProgress(builder, 0, BUILD_PROGRESS);
  return yield* scaleProgress(renderPages(document), BUILD_PROGRESS, 1);
}

/**
 * Renders static HTML for printing and for previews. Each page is one SVG at the paper's
 * full width, because print engines disagree on the size of a CSS millimetre.
 */
export function renderDocumentHtml(
  { title, pageSize, pages }: RenderedDocument,
  fonts: readonly DocumentFont[],
): string {
  return html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
${fonts.map(renderFontFace)}
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
body { margin: 0; font-variant-ligatures: no-contextual; }
svg { display: block; width: 100%; }
svg + svg { page-break-before: always; }
@media screen {
  body { margin: 16px; }
  svg { max-width: 820px; margin: 0 auto 16px; background: #fff; box-shadow: 0 1px 4px #0003; }
}
</style>
</head>
<body>${pages}</body>
</html>`.toString();
}
