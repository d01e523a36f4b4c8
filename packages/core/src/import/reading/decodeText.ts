import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import { detect } from "chardet";
import { ImportError } from "../importError";

/** Without a JIT, chardet takes seconds for a whole file. */
const DETECTION_BYTE_COUNT = 4096;
/** Another encoding, read as UTF-8, gives replacement characters or control characters. */
const NOT_UTF8_PATTERN = /\ufffd|(?![\t\r\n])\p{Cc}/u;

/** Returns the bytes around the first non-ASCII one, from an even offset for UTF-16. */
function getSample(bytes: Uint8Array): Uint8Array {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  const start = Math.max(0, index - (index % 2) - DETECTION_BYTE_COUNT / 2);
  return bytes.subarray(start, start + DETECTION_BYTE_COUNT);
}

export function detectEncoding(bytes: Uint8Array): string {
  const sample = getSample(bytes);
  if (!NOT_UTF8_PATTERN.test(utf8toStringLoose(sample))) return "utf-8";

  const label = detect(sample);
  return label === null || label === "ASCII"
    ? "utf-8"
    : (normalizeEncoding(label) ?? label);
}

export function decodeText(bytes: Uint8Array, encoding: string): string {
  try {
    return legacyHookDecode(bytes, encoding);
  } catch (cause) {
    throw new ImportError("unsupportedEncoding", { cause });
  }
}
