import { z } from "zod";
import { lengthUnitSchema, nameSchema } from "../records/fields";
import { signInResponseSchema } from "./auth";
import { tokenSchema } from "./fields";

/*
 * 1. The app opens a provider's `authorizationEndpoint` with `response_mode=form_post`,
 *    `nonce` (the hexadecimal SHA-256 of a random secret) and `state` from `buildOAuthState`.
 * 2. The provider posts to `redirectUri`. The server redirects to the return URL with
 *    `state` and either `id_token` (and `name`, from Apple) or `error` in the fragment.
 * 3. The app sends the ID token and the secret to `POST /auth/oauth`.
 */

/** Allowed return URLs are `sheetwright://oauth` and this path on the website. */
export const OAUTH_RETURN_PATH = "oauth";

export const OAUTH_PROVIDER_IDS = ["apple", "google"] as const;
export type OAuthProviderId = (typeof OAUTH_PROVIDER_IDS)[number];

const STATE_SEPARATOR = "~";
const MIN_NONCE_SECRET_LENGTH = 32;

const oauthProviderSchema = z.object({
  id: z.enum(OAUTH_PROVIDER_IDS),
  authorizationEndpoint: z.string(),
  clientId: z.string(),
  redirectUri: z.string(),
  responseType: z.string(),
  scopes: z.array(z.string()),
});

/** The response of `GET /auth/providers`. A provider without configuration is absent. */
export const providerListSchema = z.object({
  providers: z.array(oauthProviderSchema),
});

/** `POST /auth/oauth` */
export const oauthRequestSchema = z.object({
  provider: z.enum(OAUTH_PROVIDER_IDS),
  idToken: z.string().min(1),
  nonceSecret: tokenSchema.min(MIN_NONCE_SECRET_LENGTH),
  /** The relayed `name`. Like `defaultUnit`, it is used only when the account is created. */
  displayName: nameSchema.optional(),
  defaultUnit: lengthUnitSchema.optional(),
});

/** On `codeRequired` the server has sent a code to `email`; pass it with `linkToken` to `POST /auth/verify`. */
export const oauthResponseSchema = z.discriminatedUnion("status", [
  signInResponseSchema,
  z.object({
    status: z.literal("codeRequired"),
    email: z.string(),
    linkToken: tokenSchema,
  }),
]);

export type OAuthProvider = z.infer<typeof oauthProviderSchema>;
export type OAuthRequest = z.infer<typeof oauthRequestSchema>;
export type OAuthResponse = z.infer<typeof oauthResponseSchema>;

/** `requestId` is a random UUID that ties the provider's response to this request. */
export function buildOAuthState(requestId: string, returnUrl: string): string {
  return `${requestId}${STATE_SEPARATOR}${returnUrl}`;
}

export function getOAuthReturnUrl(state: string): string {
  return state.slice(state.indexOf(STATE_SEPARATOR) + 1);
}
