import { createHash, randomBytes } from "node:crypto";

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
}

/** Returns the hexadecimal SHA-256 of `token`. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

export function parseBearerToken(
  authorizationHeader: string | undefined,
): string | undefined {
  return authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
}
