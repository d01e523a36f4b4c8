import { strToU8, unzipSync, Zip, ZipPassThrough, zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import XLSX from "xlsx/dist/xlsx.mini.min";
import { runToCompletion } from "../documents/resumable";
import { MAX_ARCHIVE_BYTES, MAX_FILE_BYTES, MAX_ROW_COUNT } from "./limits";
import { readWorkbook } from "./readWorkbook";
import { createXlsx, importContent } from "./test/importSteps";

const HEADER = ["Length", "Width", "Qty"];
const ROW = [720, 560, 2];

function createTable(rowCount) {
  return [HEADER, ...Array(rowCount).fill(ROW)];
}

function createCsv(rowCount) {
  return createTable(rowCount).join("\n");
}

function createWorkbook(rowCount) {
  return createXlsx({ Parts: createTable(rowCount) });
}

function createCompoundFile(streamName) {
  const container = XLSX.CFB.utils.cfb_new();
  XLSX.CFB.utils.cfb_add(container, streamName, [1, 2, 3]);
  return new Uint8Array(XLSX.CFB.write(container, { type: "array" }));
}

function createOversizedArchive() {
  return zipSync(
    {
      padding: new Uint8Array(MAX_ARCHIVE_BYTES),
      ...unzipSync(createWorkbook(1)),
    },
    { level: 1 },
  );
}

/** Sets the first entry's uncompressed size in the central directory to 1. */
function understateSize(archive) {
  const bytes = Buffer.from(archive);
  const uncompressedSizeOffset = 24;
  bytes.writeUInt32LE(1, bytes.indexOf("PK\x01\x02") + uncompressedSizeOffset);
  return bytes;
}

describe("refusals", () => {
  it.each([
    ["5,001 CSV rows", "tooManyRows", () => createCsv(MAX_ROW_COUNT + 1)],
    ["100,000 CSV rows", "tooManyRows", () => createCsv(100_000)],
    ["6,000 XLSX rows", "tooManyRows", () => createWorkbook(6_000)],
    [
      "more than 5 MB",
      "tooManyBytes",
      () => new Uint8Array(MAX_FILE_BYTES + 1),
    ],
    ["an oversized archive", "oversizedArchive", createOversizedArchive],
    [
      "an archive that understates its size",
      "oversizedArchive",
      () => understateSize(createOversizedArchive()),
    ],
    [
      "an entry whose size differs from the directory's",
      "damaged",
      () => understateSize(createWorkbook(1)),
    ],
    ["a truncated workbook", "damaged", () => createWorkbook(1).slice(0, 2000)],
    [
      "an encrypted workbook",
      "encrypted",
      () => createCompoundFile("EncryptedPackage"),
    ],
    ["an XLS workbook", "legacyFormat", () => createCompoundFile("Workbook")],
    [
      "a Word document",
      "notSpreadsheet",
      () => zipSync({ "word/document.xml": strToU8("<w/>") }),
    ],
    ["a PDF", "notSpreadsheet", () => strToU8("%PDF-1.7\n1 0 obj")],
    ["JSON", "notSpreadsheet", () => '[{"length":720,"width":560}]'],
    ["prose", "notSpreadsheet", () => "Hello Tom,\nthe list follows tomorrow."],
    [
      "an open quote",
      "unbalancedQuotes",
      () => 'Name,L,W\n"Side,720,560\nShelf,564,500',
    ],
    ["an empty file", "empty", () => new Uint8Array()],
    ["a header without rows", "empty", () => createCsv(0)],
  ])("refuses %s as %s", (_description, failure, createContent) => {
    expect(() => importContent(createContent())).toThrow(
      expect.objectContaining({ failure }),
    );
  });
});

describe("readWorkbook", () => {
  it.each([
    ["CSV", createCsv],
    ["XLSX", createWorkbook],
  ])("accepts exactly 5,000 %s rows", (_format, createContent) => {
    expect(importContent(createContent(MAX_ROW_COUNT)).parts).toHaveLength(
      MAX_ROW_COUNT,
    );
  });

  it("reads a workbook whose entries have their sizes after their data", () => {
    const chunks = [];
    const archive = new Zip((_error, chunk) => chunks.push(chunk));
    for (const [name, bytes] of Object.entries(unzipSync(createWorkbook(1)))) {
      const entry = new ZipPassThrough(name);
      archive.add(entry);
      entry.push(bytes, true);
    }
    archive.end();

    expect(importContent(Buffer.concat(chunks)).sizes).toEqual([ROW]);
  });

  it("reads the rows after a long gap in a worksheet", () => {
    const workbook = createXlsx({
      Parts: [HEADER, ROW, ...Array(6_000).fill([]), ROW],
    });

    expect(importContent(workbook).sizes).toEqual([ROW, ROW]);
  });

  it.each([
    ["pipes", "Length|Width|Qty\n720|560|2"],
    ["carriage returns", "Length,Width,Qty\r720,560,2\r"],
    [
      "a line break in a quoted cell",
      'Name,Length,Width,Qty\n"Side\nleft",720,560,2',
    ],
    [
      "a space before each quoted cell",
      '"Name", "Length", "Width", "Qty"\n"Side, left", "720", "560", "2"',
    ],
    ["more decimal commas than semicolons", "720,0;560,0;2,0"],
  ])("reads text with %s", (_description, text) => {
    expect(importContent(text).sizes).toEqual([ROW]);
  });

  it.each(["latin1", "utf8"] as const)(
    "detects %s when the first 12 KB are ASCII",
    (encoding) => {
      const text = `${"Seite;720;560;2\n".repeat(750)}Rückwand;720;600;1`;

      const { worksheets } = runToCompletion(
        readWorkbook(Buffer.from(text, encoding)),
      );

      expect(worksheets[0].rows[750].cells[0]).toBe("Rückwand");
    },
  );

  it("decodes with the given encoding instead of the detected one", () => {
    const bytes = new Uint8Array([0x50, 0xf3, 0xb3, 0x6b, 0x61]);

    expect(
      runToCompletion(readWorkbook(bytes, "windows-1250")).worksheets[0].rows[0]
        .cells,
    ).toEqual(["Półka"]);
  });
});
