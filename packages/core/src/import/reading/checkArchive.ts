import { Unzip, UnzipInflate, unzipSync } from "fflate";
import type { Resumable } from "../../documents/resumable";
import { ImportError } from "../importError";
import { MAX_ARCHIVE_BYTES } from "../limits";

const WORKBOOK_ENTRY_PATTERN = /^xl[/\\]workbook\d*\.xml$/i;
/** Deflate expands at most about 1,000 times, so one chunk yields at most about 8 MB. */
const CHUNK_BYTE_COUNT = 8192;

function assertArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) throw new ImportError("oversizedArchive");
}

/** Reads only the central directory. */
function checkDirectory(bytes: Uint8Array): void {
  let declaredByteCount = 0;
  let hasWorkbook = false;
  unzipSync(bytes, {
    filter(entry) {
      declaredByteCount += entry.originalSize;
      hasWorkbook ||= WORKBOOK_ENTRY_PATTERN.test(entry.name);
      return false;
    },
  });
  assertArchiveSize(declaredByteCount);
  if (!hasWorkbook) throw new ImportError("notSpreadsheet");
}

/** Inflates the entries without keeping them, since the directory can understate their size. */
function* checkEntries(bytes: Uint8Array): Resumable<void> {
  let inflatedByteCount = 0;
  const archive = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      inflatedByteCount += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    archive.push(bytes.subarray(start, end), end >= bytes.length);
    assertArchiveSize(inflatedByteCount);
    yield start / bytes.length;
  }
}

/** Throws unless `bytes` is an intact ZIP archive within the size limit that holds a workbook. */
export function* checkArchive(bytes: Uint8Array): Resumable<void> {
  checkDirectory(bytes);
  yield* checkEntries(bytes);
}
