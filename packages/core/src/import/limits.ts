import { BYTES_PER_MB } from "../units/bytes";

export const MAX_FILE_BYTES = 5 * BYTES_PER_MB;
/** The total size of an XLSX archive's entries after decompression. */
export const MAX_ARCHIVE_BYTES = 30 * BYTES_PER_MB;
/** Counts the non-blank rows below the header. */
export const MAX_ROW_COUNT = 5_000;
/** Later columns are not read. */
export const MAX_COLUMN_COUNT = 256;
/** The header is among this many leading non-blank rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
