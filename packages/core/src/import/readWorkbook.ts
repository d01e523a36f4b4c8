import type { Resumable } from "../documents/resumable";
import { assertFileSize, ImportError } from "./importError";
import { decodeText, detectEncoding } from "./reading/decodeText";
import { readDelimitedText } from "./reading/readDelimitedText";
import { createCompoundFileError, readXlsx } from "./reading/readXlsx";
import type { Workbook } from "./workbook";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function readText(text: string, encoding: string | null): Workbook {
  return {
    format: "text",
    encoding,
    worksheets: [{ name: "", rows: readDelimitedText(text) }],
  };
}

function* readBytes(bytes: Uint8Array, encoding?: string): Resumable<Workbook> {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE))
    throw createCompoundFileError(bytes);
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    const worksheets = yield* readXlsx(bytes);
    return { format: "xlsx", encoding: null, worksheets };
  }
  const textEncoding = encoding ?? detectEncoding(bytes);
  return readText(decodeText(bytes, textEncoding), textEncoding);
}

/**
 * Reads a file's bytes or pasted text, or throws an `ImportError`. `encoding` overrides the detected one.
 * This module is the only entry to the parsing libraries, so that the app can load them on demand.
 */
export function* readWorkbook(
  content: Uint8Array | string,
  encoding?: string,
): Resumable<Workbook> {
  assertFileSize(content.length);
  const workbook =
    typeof content === "string"
      ? readText(content, null)
      : yield* readBytes(content, encoding);
  yield 1;
  const worksheets = workbook.worksheets.filter(({ rows }) => rows.length > 0);
  if (worksheets.length === 0) throw new ImportError("empty");
  return { ...workbook, worksheets };
}
