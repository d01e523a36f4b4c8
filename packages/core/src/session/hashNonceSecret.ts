import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/** Returns the OpenID `nonce`. Synchronous, because browsers block a popup that opens late. */
export function hashNonceSecret(nonceSecret: string): string {
  return bytesToHex(sha256(utf8ToBytes(nonceSecret)));
}
