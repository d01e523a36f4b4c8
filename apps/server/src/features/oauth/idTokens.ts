import { emailSchema } from "@sheetwright/core/api/fields";
import type { OAuthRequest } from "@sheetwright/core/api/oauth";
import { nameSchema } from "@sheetwright/core/records/fields";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { errors, jwtVerify } from "jose";
import { z } from "zod";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { hashToken } from "../auth/tokens";
import type { IdentityProvider } from "./identityProviders";
import { usedNonces } from "./tables";

const claimsSchema = z.object({
  sub: z.string(),
  exp: z.number(),
  nonce: z.string(),
  // Apple omits it for some accounts.
  email: emailSchema.optional().catch(undefined),
  // Apple may send it as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  name: nameSchema.optional().catch(undefined),
});

type IdTokenClaims = z.infer<typeof claimsSchema>;

export function createIdTokenError(): ApiError {
  return new ApiError(
    "invalid_id_token",
    "We couldn’t confirm that sign-in. Try again, or use your e-mail address.",
  );
}

async function verifyIdToken(
  provider: IdentityProvider,
  idToken: string,
  now: Date,
): Promise<IdTokenClaims> {
  try {
    const { payload } = await jwtVerify(idToken, provider.getKey, {
      issuer: provider.issuers,
      audience: provider.clientId,
      algorithms: ["RS256"],
      requiredClaims: ["exp", "sub", "nonce"],
      currentDate: now,
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    const isInvalidToken =
      error instanceof errors.JOSEError || error instanceof z.ZodError;
    throw isInvalidToken ? createIdTokenError() : error;
  }
}

/** Verifies the ID token and its nonce, and makes the token unusable for a second sign-in. */
export async function consumeIdToken(
  { database, identityProviders, getCurrentTime }: ServerDependencies,
  request: OAuthRequest,
): Promise<IdTokenClaims> {
  const provider = identityProviders.find(({ id }) => id === request.provider);
  if (!provider) throw createIdTokenError();

  const claims = await verifyIdToken(
    provider,
    request.idToken,
    getCurrentTime(),
  );
  if (claims.nonce !== hashToken(request.nonceSecret))
    throw createIdTokenError();

  const { rowCount } = await database
    .insert(usedNonces)
    .values({ nonce: claims.nonce, expiresAt: fromUnixTime(claims.exp) })
    .onConflictDoNothing();
  if (rowCount === 0) throw createIdTokenError();
  return claims;
}
