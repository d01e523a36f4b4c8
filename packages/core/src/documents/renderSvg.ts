import { escape as escapeHtml } from "es-toolkit/string/escape";
import { raw } from "hono/html";
import type {
  FontWeight,
  PathPrimitive,
  Primitive,
  TextPrimitive,
} from "../diagram/primitives";
import { html, type Markup } from "./markup";
import type { PageSize } from "./paperSize";
import { EXTRA_SPACE_WIDTH_EM } from "./text";

export const CSS_FONT_WEIGHTS: Record<FontWeight, number> = {
  regular: 400,
  medium: 500,
  semibold: 600,
  bold: 700,
};

// The elements are plain strings, because the `html` tag is slow without a JIT.
// Attributes with SVG's initial value are omitted.
// Only the `text` of a primitive can contain user input.

function renderPath(path: PathPrimitive): string {
  const {
    data,
    fill = "none",
    fillOpacity = 1,
    stroke,
    strokeWidth = 1,
    strokeOpacity = 1,
    dashLength,
  } = path;
  const width = strokeWidth === 1 ? "" : ` stroke-width="${strokeWidth}"`;
  const strokeAttributes = stroke ? ` stroke="${stroke}"${width}` : "";
  const dashes =
    dashLength === undefined ? "" : ` stroke-dasharray="${dashLength}"`;
  const opacities =
    fillOpacity < 1 || strokeOpacity < 1
      ? ` fill-opacity="${fillOpacity}" stroke-opacity="${strokeOpacity}"`
      : "";
  return `<path d="${data}" fill="${fill}"${strokeAttributes}${dashes}${opacities}/>`;
}

function renderText(primitive: TextPrimitive): string {
  const { text, fontSize, fontWeight, fill, anchor = "middle" } = primitive;
  const x = Math.round(primitive.x * 100) / 100;
  const y = Math.round(primitive.y * 100) / 100;
  const weight =
    fontWeight === "regular"
      ? ""
      : ` font-weight="${CSS_FONT_WEIGHTS[fontWeight]}"`;
  const alignment = anchor === "start" ? "" : ` text-anchor="${anchor}"`;
  const rotation = primitive.isUpward
    ? ` transform="rotate(-90 ${x} ${y})"`
    : "";
  // Not `tabular-nums`: a PDF stores Inter's tabular figures as private-use characters, which no search finds.
  const style = primitive.hasWideSpaces
    ? ` style="word-spacing:${EXTRA_SPACE_WIDTH_EM}em"`
    : "";
  return `<text x="${x}" y="${y}" font-size="${fontSize}" fill="${fill}"${weight}${alignment}${rotation}${style}>${escapeHtml(text)}</text>`;
}

/** Renders an SVG element that scales to its container. `foreground` is drawn above `primitives`. */
export function renderSvg(
  primitives: readonly Primitive[],
  { width, height }: PageSize,
  foreground?: Markup,
): Markup {
  const elements = primitives.map((primitive) =>
    primitive.kind === "path" ? renderPath(primitive) : renderText(primitive),
  );
  return html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" font-family="Inter, system-ui, sans-serif" text-rendering="geometricPrecision" fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round">${raw(elements.join(""))}${foreground}</svg>`;
}
