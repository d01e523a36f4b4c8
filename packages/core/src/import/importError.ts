import { BYTES_PER_MB } from "../units/bytes";
import { formatInteger } from "../units/formatQuantities";
import { MAX_ARCHIVE_BYTES, MAX_FILE_BYTES, MAX_ROW_COUNT } from "./limits";

/** What users see for each cause of a refusal. */
export const IMPORT_FAILURES = {
  tooManyRows: {
    title: `More than ${formatInteger(MAX_ROW_COUNT)} rows`,
    message: "Split the list into smaller files and import them one at a time.",
  },
  tooManyBytes: {
    title: `Larger than ${MAX_FILE_BYTES / BYTES_PER_MB} MB`,
    message:
      "Save only the part list, without pictures, as a new CSV or XLSX file.",
  },
  oversizedArchive: {
    title: "This workbook is too large",
    message: `It unpacks to more than ${MAX_ARCHIVE_BYTES / BYTES_PER_MB} MB. Save only the part list as a new CSV or XLSX file.`,
  },
  damaged: {
    title: "This file is damaged",
    message: "It may not have downloaded completely. Save or export it again.",
  },
  unbalancedQuotes: {
    title: "A quotation mark is not closed",
    message:
      "A cell opens with a quotation mark and runs into the next rows. Correct it, or save the list as XLSX.",
  },
  encrypted: {
    title: "This workbook has a password",
    message:
      "Encrypted files cannot be read. Save a copy without the password.",
  },
  legacyFormat: {
    title: "This is an older Office file",
    message: "Open it in your spreadsheet app and save it as XLSX or CSV.",
  },
  unsupportedEncoding: {
    title: "This text encoding is not supported",
    message: "Save the list as CSV UTF-8 or XLSX.",
  },
  notSpreadsheet: {
    title: "This is not a spreadsheet",
    message:
      "Use a CSV or XLSX file, or copied rows, with a length and a width for each part.",
  },
  empty: {
    title: "There are no rows to import",
    message:
      "Choose a file with a part list, or copy the rows in your spreadsheet first.",
  },
};

type ImportFailure = keyof typeof IMPORT_FAILURES;

/** The refusal of a whole file. */
export class ImportError extends Error {
  override readonly name = "ImportError";
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure, options?: ErrorOptions) {
    super(`Import refused with failure "${failure}"`, options);
    this.failure = failure;
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new ImportError("tooManyBytes");
}
