import { APP_URL_SCHEME } from "@sheetwright/core/api/appLinks";
import {
  buildOAuthState,
  OAUTH_RETURN_PATH,
  type OAuthProvider,
  type OAuthRequest,
} from "@sheetwright/core/api/oauth";
import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";

/** The `error` values with which Google and Apple report a cancellation. */
const CANCELLATION_ERRORS = ["access_denied", "user_cancelled_authorize"];

/** Opens the sign-in page of `provider`. Resolves to null when the user cancels. */
export async function requestIdToken(
  provider: OAuthProvider,
): Promise<OAuthRequest | null> {
  const returnUrl = makeRedirectUri({
    native: `${APP_URL_SCHEME}://${OAUTH_RETURN_PATH}`,
    path: OAUTH_RETURN_PATH,
  });
  const nonceSecret = randomUUID();
  const request = new AuthRequest({
    clientId: provider.clientId,
    redirectUri: provider.redirectUri,
    responseType: provider.responseType,
    scopes: provider.scopes,
    state: buildOAuthState(randomUUID(), returnUrl),
    usePKCE: false,
    extraParams: {
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSecret),
      response_mode: "form_post",
    },
  });

  // `request.promptAsync` would wait for `redirectUri`, which is the server's relay and not `returnUrl`.
  const browserResult = await openAuthSessionAsync(
    await request.makeAuthUrlAsync(provider),
    returnUrl,
  );
  if (browserResult.type !== "success") return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === "success") {
    const { id_token: idToken, name: displayName } = result.params;
    return { provider: provider.id, idToken, nonceSecret, displayName };
  }

  const errorCode = result.type === "error" ? result.error?.code : result.type;
  if (errorCode && CANCELLATION_ERRORS.includes(errorCode)) return null;
  throw new Error(
    `Authorization with provider "${provider.id}" failed with "${errorCode}"`,
  );
}
