import { html, type Markup } from "@sheetwright/core/documents/markup";
import { LIGHT_PALETTE } from "@sheetwright/core/theme/palette";

const { gray, accent, accentContrast, background, card } = LIGHT_PALETTE;

function renderPage(body: Markup): Markup {
  return html`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test sign-in</title>
<style>
  body { max-width: 360px; margin: 48px auto; padding: 0 20px; background: ${background}; color: ${gray[12]}; font: 16px/24px system-ui, sans-serif }
  p, label { color: ${gray[11]} }
  input, button { box-sizing: border-box; width: 100%; height: 48px; margin: 4px 0 12px; padding: 0 14px; border: 1px solid ${gray[6]}; border-radius: 12px; background: ${card}; color: ${gray[12]}; font: inherit }
  button { border-radius: 24px; font-weight: 600 }
  button:first-of-type { border: 0; background: ${accent[9]}; color: ${accentContrast} }
</style>
<body>${body}</body>
</html>`;
}

/** The form posts to its own URL, which still holds the authorization request. */
export function renderSignInPage(
  providerName: string,
  defaultEmail: string,
): Markup {
  return renderPage(html`<h1>Test sign-in</h1>
<p>This page stands in for ${providerName} during development. Any address works.</p>
<form method="post">
  <label>E-mail <input name="email" type="email" value="${defaultEmail}" required></label>
  <label>Name <input name="name" value="Sam Carter"></label>
  <button>Continue</button>
  <button name="error" value="access_denied" formnovalidate>Cancel</button>
</form>`);
}

/** Implements `response_mode=form_post`. */
export function renderFormPostPage(
  redirectUri: string,
  fields: Record<string, string>,
): Markup {
  const inputs = Object.entries(fields).map(
    ([name, value]) =>
      html`<input type="hidden" name="${name}" value="${value}">`,
  );
  return renderPage(html`<form method="post" action="${redirectUri}">${inputs}</form>
<script>document.forms[0].submit()</script>`);
}
