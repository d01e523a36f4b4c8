import { randomBytes } from "node:crypto";
import { CompactEncrypt, compactDecrypt } from "jose";

const SECRET_BYTE_COUNT = 32;

/** Returns a signing secret in the Standard Webhooks format. */
export function generateSecret(): string {
  return `whsec_${randomBytes(SECRET_BYTE_COUNT).toString("base64")}`;
}

/** Resolves to a compact JWE, encrypted with AES-256-GCM. */
export function encryptSecret(
  secret: string,
  encryptionKey: Uint8Array,
): Promise<string> {
  return new CompactEncrypt(Buffer.from(secret))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(encryptionKey);
}

export async function decryptSecret(
  ciphertext: string,
  encryptionKey: Uint8Array,
): Promise<string> {
  const { plaintext } = await compactDecrypt(ciphertext, encryptionKey);
  return Buffer.from(plaintext).toString();
}
