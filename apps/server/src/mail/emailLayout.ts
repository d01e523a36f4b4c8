import { html, type Markup } from "@sheetwright/core/documents/markup";
import { LIGHT_PALETTE } from "@sheetwright/core/theme/palette";

/* Mail clients need tables and inline styles. `html` escapes every interpolated string. */

const { gray, accent, accentContrast, background, card } = LIGHT_PALETTE;
const FONT_FAMILY = "Inter, -apple-system, Segoe UI, Roboto, Arial, sans-serif";

interface EmailContent {
  title: string;
  introduction: string;
  action: { code: string } | { label: string; url: string };
  note: string;
  footer: string;
}

function renderAction(action: EmailContent["action"]): Markup {
  return "code" in action
    ? html`<div style="padding:18px 0;border-radius:12px;background:${gray[2]};font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${action.code}</div>`
    : html`<a href="${action.url}" style="display:block;padding:16px 0;border-radius:26px;background:${accent[9]};color:${accentContrast};font-size:16px;font-weight:600;text-align:center;text-decoration:none">${action.label}</a>`;
}

function renderHtml({
  title,
  introduction,
  action,
  note,
  footer,
}: EmailContent): Markup {
  return html`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title></head>
<body style="margin:0;padding:32px 16px;background:${background}">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;color:${gray[12]};font-family:${FONT_FAMILY};word-break:break-word">
    <tr><td style="padding:0 4px 20px;font-size:19px;font-weight:700;line-height:32px">
      <span style="display:inline-block;width:32px;margin-right:8px;border-radius:8px;background:${accent[9]};color:${accentContrast};font-weight:900;text-align:center">S</span>Sheetwright
    </td></tr>
    <tr><td style="padding:28px 24px;border:1px solid ${gray[5]};border-radius:16px;background:${card}">
      <h1 style="margin:0 0 8px;font-size:22px;line-height:28px">${title}</h1>
      <p style="margin:0 0 24px;color:${gray[11]};font-size:16px;line-height:24px">${introduction}</p>
      ${renderAction(action)}
      <p style="margin:20px 0 0;color:${gray[10]};font-size:14px;line-height:20px">${note}</p>
    </td></tr>
    <tr><td style="padding:20px 4px 0;color:${gray[10]};font-size:13px;line-height:18px">${footer}</td></tr>
  </table>
</body>
</html>`;
}

function renderText({
  title,
  introduction,
  action,
  note,
  footer,
}: EmailContent): string {
  const actionText =
    "code" in action ? action.code : `${action.label}: ${action.url}`;
  return [title, introduction, actionText, note, footer].join("\n\n");
}

export function renderEmail(content: EmailContent): {
  text: string;
  html: string;
} {
  return { text: renderText(content), html: String(renderHtml(content)) };
}
