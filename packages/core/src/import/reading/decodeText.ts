import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { detect } from "chardet";
import { ImportError } from "../importError";

/** Without a JIT, chardet takes seconds for a whole file. */
const DETECTION_BYTE_COUNT = 4096;

export function detectEncoding(bytes: Uint8Array): string {
  const label = detect(bytes.subarray(0, DETECTION_BYTE_COUNT));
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
