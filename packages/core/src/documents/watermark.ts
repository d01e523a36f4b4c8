import { html, type Markup } from "./markup";
import type { PageSize } from "./paperSize";

export const WATERMARK_TEXT = "Sheetwright Free";

/** The watermark is foreground text, because print engines can omit backgrounds. */
export function renderWatermark({ width, height }: PageSize): Markup {
  return html`<text transform="translate(${width / 2} ${height / 2}) rotate(-52)" y="32" text-anchor="middle" font-size="88" font-weight="700" fill-opacity="0.08">${WATERMARK_TEXT}</text>`;
}
