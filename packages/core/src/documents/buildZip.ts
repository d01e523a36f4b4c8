import { Zip, ZipDeflate } from "fflate";
import { concatenateBytes } from "./concatenateBytes";
import type { ExportFile } from "./exportFile";
import type { Resumable } from "./resumable";

/** Returns a ZIP archive of `files`. It is not compressed, because that is slow without a JIT. */
export function* buildZip(files: readonly ExportFile[]): Resumable<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [index, { name, bytes }] of files.entries()) {
    // Not `ZipPassThrough`: its header has no size, which streaming readers need for a stored entry.
    const entry = new ZipDeflate(name, { level: 0 });
    archive.add(entry);
    entry.push(bytes, true);
    yield (index + 1) / files.length;
  }
  archive.end();
  return concatenateBytes(chunks);
}
