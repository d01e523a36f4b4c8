import Papa from "papaparse";

/** Papa Parse's own pattern misses multi-line formulas and the full-width signs. */
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r\n]/;

/** Returns `text` as a CSV cell, with an apostrophe before it if a spreadsheet would run it as a formula. */
export function escapeText(text: string): string {
  return Papa.unparse([[text]], { escapeFormulae: FORMULA_PATTERN });
}

/** Removes the apostrophe that `escapeText` and other CSV exporters add. */
export function unescapeFormula(text: string): string {
  const formula = text.slice(1);
  return text.startsWith("'") && FORMULA_PATTERN.test(formula) ? formula : text;
}
