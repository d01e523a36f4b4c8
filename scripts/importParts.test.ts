import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { runScript, writeTemporaryFiles } from "./test/runScript";

function importText(text, options = []) {
  const directory = writeTemporaryFiles({ "parts.csv": text });
  return runScript("import-parts", [join(directory, "parts.csv"), ...options]);
}

describe("import-parts", () => {
  it("prints the parts and the skipped row count", () => {
    const { stdout } = importText(
      "Name,Length,Width,Qty\nSide,72,56,2\nFiller,tbc,6,1",
      ["--unit", "cm"],
    );

    expect(JSON.parse(stdout)).toEqual({
      parts: [
        {
          name: "Side",
          lengthMm: 720,
          widthMm: 560,
          qty: 2,
          material: "",
          grainLocked: false,
        },
      ],
      skippedRowCount: 1,
    });
  });

  it.each([
    ["a PDF", "%PDF-1.7", "not a spreadsheet"],
    ["an ambiguous number", "Length;Width\n1.234;560", "--decimal-separator"],
  ])("refuses %s with exit code 1", (_description, text, expectedMessage) => {
    expect(importText(text)).toMatchObject({
      status: 1,
      stdout: "",
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
