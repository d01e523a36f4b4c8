import { html as honoHtml } from "hono/html";
import type { HtmlEscapedString } from "hono/utils/html";

/** HTML or SVG that `html` inserts as it is. It is a String object; `toString` gives the text. */
export type Markup = HtmlEscapedString;

/** False, null and undefined insert nothing. */
type MarkupValue =
  string | number | false | null | undefined | readonly MarkupValue[];

/** A template tag that escapes every value except `Markup`. Attribute values must be quoted. */
export function html(
  strings: TemplateStringsArray,
  ...values: MarkupValue[]
): Markup {
  // Hono returns a promise only when a value is one, which `MarkupValue` excludes.
  return honoHtml(strings, ...values) as Markup;
}
