import { sum } from "es-toolkit/math/sum";
import { Unzip, UnzipInflate, unzipSync, zipSync } from "fflate";
import { concatenateBytes } from "../../documents/concatenateBytes";
import type { Resumable } from "../../documents/resumable";
import { ImportError } from "../importError";
import { MAX_ARCHIVE_BYTES } from "../limits";

const WORKBOOK_ENTRY_PATTERN = /^xl[/\\]workbook\d*\.xml$/i;
const IMAGE_ENTRY_PATTERN = /^xl[/\\]media[/\\]/i;
/** Deflate expands at most about 1,000 times, so one chunk yields at most about 8 MB. */
const CHUNK_BYTE_COUNT = 8192;

function assertArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) throw new ImportError("oversizedArchive");
}

/** Returns the inflated size that the central directory declares for each entry name. */
function readDirectory(bytes: Uint8Array): Map<string, number> {
  const sizesByName = new Map<string, number>();
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      sizesByName.set(name, originalSize);
      return false;
    },
  });
  assertArchiveSize(sum([...sizesByName.values()]));
  const hasWorkbook = [...sizesByName.keys()].some((name) =>
    WORKBOOK_ENTRY_PATTERN.test(name),
  );
  if (!hasWorkbook) throw new ImportError("notSpreadsheet");
  return sizesByName;
}

/** Returns the inflated chunks of each entry name. Counts their bytes, since the directory can understate them. */
function* inflateEntries(
  bytes: Uint8Array,
): Resumable<Map<string, Uint8Array[]>> {
  const chunksByName = new Map<string, Uint8Array[]>();
  let inflatedByteCount = 0;
  const archive = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    chunksByName.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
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
  return chunksByName;
}

/**
 * Returns the ZIP archive `bytes` without compression and without images. Throws unless
 * it is intact, is within the size limit and holds a workbook.
 */
export function* inflateArchive(bytes: Uint8Array): Resumable<Uint8Array> {
  const sizesByName = readDirectory(bytes);
  const chunksByName = yield* inflateEntries(bytes);
  const entries = [...sizesByName]
    .filter(([name]) => !IMAGE_ENTRY_PATTERN.test(name))
    .map(([name, declaredSize]) => {
      const content = concatenateBytes(chunksByName.get(name) ?? []);
      if (content.length !== declaredSize) throw new ImportError("damaged");
      return [name, content] as const;
    });
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
