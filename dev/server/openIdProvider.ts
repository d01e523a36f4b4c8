import { OAUTH_PROVIDER_IDS } from "@sheetwright/core/api/oauth";
import type { IdentityProvider } from "@sheetwright/server/features/oauth/identityProviders";
import { Hono } from "hono";
import { type CryptoKey, generateKeyPair, SignJWT } from "jose";
import { z } from "zod";
import { renderFormPostPage, renderSignInPage } from "./openIdPages";

const ISSUER = "https://openid.sheetwright.example";
const AUTHORIZATION_PATH = "/dev/openid/authorize";
const PROVIDER_NAMES = { apple: "Apple", google: "Google" };

/** Each provider's client ID is its own ID. */
const authorizationRequestSchema = z.object({
  client_id: z.enum(OAUTH_PROVIDER_IDS),
  response_mode: z.literal("form_post"),
  redirect_uri: z.url(),
  state: z.string(),
  nonce: z.string(),
});

const signInFormSchema = z.object({
  email: z.string(),
  name: z.string(),
  error: z.string().optional(),
});

interface OpenIdProvider {
  identityProviders: IdentityProvider[];
  routes: Hono;
}

function createAuthorizationRoutes(privateKey: CryptoKey): Hono {
  return new Hono()
    .get(AUTHORIZATION_PATH, (context) => {
      const { client_id } = authorizationRequestSchema.parse(
        context.req.query(),
      );
      return context.html(
        renderSignInPage(
          PROVIDER_NAMES[client_id],
          `${client_id}@sheetwright.example`,
        ),
      );
    })
    .post(AUTHORIZATION_PATH, async (context) => {
      const { client_id, redirect_uri, state, nonce } =
        authorizationRequestSchema.parse(context.req.query());
      const { email, name, error } = signInFormSchema.parse(
        await context.req.parseBody(),
      );
      if (error)
        return context.html(renderFormPostPage(redirect_uri, { state, error }));

      const idToken = await new SignJWT({
        email,
        email_verified: true,
        name,
        nonce,
      })
        .setProtectedHeader({ alg: "RS256" })
        .setIssuer(ISSUER)
        .setAudience(client_id)
        .setSubject(email)
        .setExpirationTime("10m")
        .sign(privateKey);
      return context.html(
        renderFormPostPage(redirect_uri, { state, id_token: idToken }),
      );
    });
}

/** Creates the stand-in for Apple and Google, to be served at `publicUrl`. */
export async function createOpenIdProvider(
  publicUrl: string,
): Promise<OpenIdProvider> {
  const { privateKey, publicKey } = await generateKeyPair("RS256");
  return {
    identityProviders: OAUTH_PROVIDER_IDS.map((id) => ({
      id,
      clientId: id,
      authorizationEndpoint: `${publicUrl}${AUTHORIZATION_PATH}`,
      responseType: "id_token",
      scopes: ["openid", "email", "profile"],
      issuers: [ISSUER],
      getKey: () => publicKey,
    })),
    routes: createAuthorizationRoutes(privateKey),
  };
}
