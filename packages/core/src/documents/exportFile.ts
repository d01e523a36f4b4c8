import sanitizeFileName from "sanitize-filename";
import { collapseWhitespace } from "./text";

/** Characters kept from each end of a long name. At four bytes each, the name stays under 255 bytes. */
const KEPT_CHARACTER_COUNT = 30;

/** Characters that break a file URI, and the direction overrides that can disguise an extension. */
const UNSAFE_CHARACTER_PATTERN = /[#%^`[\]{}\u202a-\u202e\u2066-\u2069]/g;

export const MIME_TYPES = {
  pdf: "application/pdf",
  csv: "text/csv",
  dxf: "image/vnd.dxf",
  svg: "image/svg+xml",
  zip: "application/zip",
} as const;

export type FileFormat = keyof typeof MIME_TYPES;

export interface ExportFile {
  /** A result of `formatFileName`. */
  name: string;
  format: FileFormat;
  bytes: Uint8Array;
}

/** Returns a name that is safe in file systems and file URIs. A long `title` is truncated in the middle, because its end distinguishes the files. */
export function formatFileName(title: string, format: FileFormat): string {
  const safeTitle = sanitizeFileName(
    shortenMiddle(
      collapseWhitespace(title.replace(UNSAFE_CHARACTER_PATTERN, " ")),
    ),
    { replacement: " " },
  );
  const baseName = collapseWhitespace(safeTitle).replace(/^[-. ]+/, "");
  return `${baseName || "Sheetwright"}.${format}`;
}

function shortenMiddle(text: string): string {
  const characters = [...text];
  if (characters.length <= 2 * KEPT_CHARACTER_COUNT) return text;
  return [
    ...characters.slice(0, KEPT_CHARACTER_COUNT),
    "…",
    ...characters.slice(-KEPT_CHARACTER_COUNT),
  ].join("");
}
