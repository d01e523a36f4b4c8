import { describe, expect, it } from "vitest";
import { listTexts } from "../test/exportFactories";
import { formatFileName } from "./exportFile";
import { html } from "./markup";
import { paginateBlocks } from "./pageFlow";
import { runToCompletion } from "./resumable";
import { buildTableBlocks } from "./table";
import { drawFittedText, TEXT_STYLES, wrapText } from "./text";

describe("html", () => {
  it("escapes text and attribute values", () => {
    expect(String(html`<a title="${'"x'}">${"<b> & '"}</a>`)).toBe(
      '<a title="&quot;x">&lt;b&gt; &amp; &#39;</a>',
    );
  });

  it("escapes nested markup once", () => {
    expect(String(html`<p>${[html`<i>${"&"}</i>`, false]}</p>`)).toBe(
      "<p><i>&amp;</i></p>",
    );
  });
});

describe("wrapText", () => {
  it.each([
    ["at spaces", "Left side of base", ["Left side", "of base"]],
    ["at line breaks", "A\r\n\nB", ["A", "", "B"]],
    ["inside an oversized word", "WWWWWW", ["WWWW", "WW"]],
    ["between emoji", "🚪🚪🚪🚪", ["🚪🚪🚪", "🚪"]],
  ])("breaks %s", (_, text, expectedLines) => {
    expect(wrapText(text, TEXT_STYLES.body, 40)).toEqual(expectedLines);
  });
});

describe("drawFittedText", () => {
  it.each([
    ["keeps text that fits", "WWW", { text: "WWW", fontSize: 9 }],
    ["shrinks text first", "WWWWW", { text: "WWWWW", fontSize: 7.9 }],
    [
      "truncates text at the minimum size",
      "W".repeat(20),
      { text: "WWWWW…", fontSize: 6 },
    ],
  ])("%s", (_, text, expected) => {
    expect(
      drawFittedText(text, { x: 0, y: 0 }, TEXT_STYLES.body, 40, 6),
    ).toMatchObject(expected);
  });
});

describe("a paginated table", () => {
  /** A row is 13 points per line, and the title with the header is 27. */
  function paginateRows(rows, precedingBlocks = []) {
    const template = {
      primitives: [],
      frames: [{ x: 0, y: 0, w: 100, h: 60 }],
    };
    const blocks = buildTableBlocks(
      { title: "Parts", columns: [{ heading: "Name", width: "fill" }], rows },
      100,
      { fontSize: 10, rowPadding: 0, columnGap: 0 },
    );
    return runToCompletion(
      paginateBlocks([...precedingBlocks, ...blocks], template, template),
    ).map(listTexts);
  }

  it("moves a whole row to the next page, under a repeated header", () => {
    expect(paginateRows([["Door"], ["Left\nside"]])).toEqual([
      ["Parts", "Name", "Door"],
      ["Parts (continued)", "Name", "Left", "side"],
    ]);
  });

  it("keeps the header with the first row", () => {
    expect(paginateRows([["Door"]], [{ height: 5, draw: () => [] }])).toEqual([
      [],
      ["Parts", "Name", "Door"],
    ]);
  });
});

describe("formatFileName", () => {
  it.each([
    ["../../etc/passwd", "etc passwd.pdf"],
    ['<script> "a"', "script a.pdf"],
    ["two\nlines", "two lines.pdf"],
    ["50% #1", "50 1.pdf"],
    ["=1+1 Кухня 🚪", "=1+1 Кухня 🚪.pdf"],
    ["a\u202eb", "a b.pdf"],
    ["CON", "Sheetwright.pdf"],
  ])("turns %j into %j", (title, expectedName) => {
    expect(formatFileName(title, "pdf")).toBe(expectedName);
  });

  it("shortens a long title to 255 bytes", () => {
    const name = formatFileName(`${"🚪".repeat(120)} sheet 12 mm`, "dxf");

    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });

  it("keeps the end of a long title", () => {
    const name = formatFileName(`${"🚪".repeat(120)} sheet 12 mm`, "dxf");

    expect(name).toMatch(/ sheet 12 mm\.dxf$/);
  });
});
