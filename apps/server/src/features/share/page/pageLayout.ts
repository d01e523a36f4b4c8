import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { html, type Markup } from "@sheetwright/core/documents/markup";
import { LOGO_LETTER_PATH } from "@sheetwright/core/theme/logo";
import { LIGHT_PALETTE, type Palette } from "@sheetwright/core/theme/palette";
import { raw } from "hono/html";
import { CSS_PALETTE, THEME_CSS } from "./theme";

const { resolve } = createRequire(import.meta.url);
const FONT_BASE64 = readFileSync(
  resolve("@fontsource-variable/inter/files/inter-latin-wght-normal.woff2"),
  "base64",
);

const STYLESHEET = raw(`
@font-face { font-family: Inter; font-weight: 100 900; src: url(data:font/woff2;base64,${FONT_BASE64}) }
${THEME_CSS}
${readFileSync(resolve("./page.css"), "utf8")}
${readFileSync(resolve("./sheet.css"), "utf8")}`);

function renderLogo({ accent, accentContrast }: Palette): Markup {
  return html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64" aria-hidden="true"><rect width="64" height="64" rx="15" fill="${accent[9]}"/><path fill="${accentContrast}" d="${LOGO_LETTER_PATH}"/></svg>`;
}

/** Renders a document that needs no script and no further request. */
export function renderPage(title: string, body: Markup): string {
  return html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Sheetwright</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(renderLogo(LIGHT_PALETTE))}">
<style>${STYLESHEET}</style>
</head>
<body>
<header class="brand">${renderLogo(CSS_PALETTE)}Sheetwright</header>
${body}
</body>
</html>`.toString();
}

export function renderUnavailablePage(): string {
  const title = "Link no longer available";
  return renderPage(
    title,
    html`<main class="unavailable">
<div class="empty-sheet hatched"></div>
<h1>${title}</h1>
<p>It was revoked, or its project was deleted. Ask the person who sent it for a new link.</p>
</main>`,
  );
}
