import { describe, expect, it } from "vitest";
import { createXlsx, importContent } from "./test/importSteps";

const HEADER = ["Name", "Length", "Width", "Qty"];
const PARTS = [
  { name: "Tür", lengthMm: 600.5, widthMm: 397, qty: 2 },
  { name: "Side", lengthMm: 2100, widthMm: 560.25, qty: 12 },
];
const ROWS = [HEADER, ...PARTS.map((part) => Object.values(part))];
const BYTE_ORDER_MARK = "\uFEFF";

function formatRows(delimiter, decimalSeparator) {
  return ROWS.map((row) =>
    row
      .map((value) => String(value).replace(".", decimalSeparator))
      .map((cell) => (cell.includes(delimiter) ? `"${cell}"` : cell))
      .join(delimiter),
  ).join("\r\n");
}

describe("the same part list", () => {
  describe.each([
    ["UTF-8", "", "utf8"],
    ["UTF-8 with a byte order mark", BYTE_ORDER_MARK, "utf8"],
    ["UTF-16", BYTE_ORDER_MARK, "utf16le"],
    ["Windows-1252", "", "latin1"],
  ] as const)("in %s", (_description, prefix, encoding) => {
    it.each([
      [",", "."],
      [",", ","],
      [";", "."],
      [";", ","],
      ["\t", "."],
      ["\t", ","],
    ])(
      "imports with the delimiter %j and the decimal separator %j",
      (delimiter, decimalSeparator) => {
        const text = prefix + formatRows(delimiter, decimalSeparator);

        expect(importContent(Buffer.from(text, encoding)).parts).toMatchObject(
          PARTS,
        );
      },
    );
  });

  it.each([
    ["number", ROWS],
    ["text", ROWS.map((row) => row.map(String))],
  ])("imports from a workbook with %s cells", (_cellType, rows) => {
    expect(importContent(createXlsx({ Parts: rows })).parts).toMatchObject(
      PARTS,
    );
  });
});
