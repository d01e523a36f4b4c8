import type { OAuthProvider } from "@sheetwright/core/api/oauth";
import { createRemoteJWKSet, type JWTVerifyGetKey } from "jose";
import type { ServerConfig } from "../../config";

export interface IdentityProvider extends Omit<OAuthProvider, "redirectUri"> {
  /** The accepted values of an ID token's `iss`. */
  issuers: string[];
  getKey: JWTVerifyGetKey;
}

function createAppleProvider(clientId: string): IdentityProvider {
  return {
    id: "apple",
    clientId,
    authorizationEndpoint: "https://appleid.apple.com/auth/authorize",
    // Apple rejects `id_token` alone.
    responseType: "code id_token",
    scopes: ["name", "email"],
    issuers: ["https://appleid.apple.com"],
    getKey: createRemoteJWKSet(new URL("https://appleid.apple.com/auth/keys")),
  };
}

function createGoogleProvider(clientId: string): IdentityProvider {
  return {
    id: "google",
    clientId,
    authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
    responseType: "id_token",
    scopes: ["openid", "email", "profile"],
    issuers: ["https://accounts.google.com", "accounts.google.com"],
    getKey: createRemoteJWKSet(
      new URL("https://www.googleapis.com/oauth2/v3/certs"),
    ),
  };
}

/** Returns the providers that have a client ID. */
export function createIdentityProviders({
  APPLE_CLIENT_ID,
  GOOGLE_CLIENT_ID,
}: ServerConfig): IdentityProvider[] {
  const providers: IdentityProvider[] = [];
  if (APPLE_CLIENT_ID) providers.push(createAppleProvider(APPLE_CLIENT_ID));
  if (GOOGLE_CLIENT_ID) providers.push(createGoogleProvider(GOOGLE_CLIENT_ID));
  return providers;
}
