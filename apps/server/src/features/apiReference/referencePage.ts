import { html, type Markup } from "@sheetwright/core/documents/markup";
import { LIGHT_PALETTE } from "@sheetwright/core/theme/palette";

const { accent, background, card, gray } = LIGHT_PALETTE;

/** Its URLs are relative to the page's own path. */
export function renderReferencePage(scriptNonce: string | undefined): Markup {
  return html`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sheetwright API</title>
<link rel="stylesheet" href="docs/swagger-ui.css">
<style>
  body { margin: 0; border-top: 4px solid ${accent[9]}; background: ${background} }
  .swagger-ui .wrapper { max-width: 1040px }
  .swagger-ui .info { margin-bottom: 0 }
  .swagger-ui .info .title, .swagger-ui .opblock-tag { color: ${gray[12]} }
  .swagger-ui .renderedMarkdown code { padding: 2px 5px; color: ${accent[11]} }
  .swagger-ui .scheme-container { margin: 0; padding: 0; background: none; box-shadow: none }
  #reference .opblock { border-color: ${gray[6]}; border-radius: 12px; background: ${card}; box-shadow: none }
  #reference .opblock-summary { border-color: ${gray[6]} }
  #reference .opblock-summary-method, #reference .title small { background: ${gray[11]} }
  #reference .opblock-post .opblock-summary-method, #reference .execute { border: 0; background: ${accent[9]} }
  #reference .authorize, #reference .authorize svg, #reference .info a { border-color: currentColor; color: ${accent[11]}; fill: currentColor }
</style>
<main id="reference"></main>
<script src="docs/swagger-ui-bundle.js"></script>
<script nonce="${scriptNonce}">SwaggerUIBundle({ url: "openapi.json", dom_id: "#reference" })</script>
</html>`;
}
