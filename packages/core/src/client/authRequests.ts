import {
  guestSessionSchema,
  type SignInResponse,
  signInResponseSchema,
  type VerifyCodeRequest,
} from "../api/auth";
import {
  type OAuthProvider,
  type OAuthRequest,
  type OAuthResponse,
  oauthResponseSchema,
  providerListSchema,
} from "../api/oauth";
import { type ApiClient, noContentSchema } from "./apiClient";

export async function createGuestToken(client: ApiClient): Promise<string> {
  const { token } = await client.sendRequest({
    method: "post",
    path: "/auth/guest",
    responseSchema: guestSessionSchema,
  });
  return token;
}

export function requestEmailCode(
  client: ApiClient,
  email: string,
): Promise<void> {
  return client.sendRequest({
    method: "post",
    path: "/auth/code",
    body: { email },
    responseSchema: noContentSchema,
  });
}

export function verifyEmailCode(
  client: ApiClient,
  body: VerifyCodeRequest,
): Promise<SignInResponse> {
  return client.sendRequest({
    method: "post",
    path: "/auth/verify",
    body,
    responseSchema: signInResponseSchema,
  });
}

export async function fetchProviders(
  client: ApiClient,
): Promise<OAuthProvider[]> {
  const { providers } = await client.sendRequest({
    method: "get",
    path: "/auth/providers",
    responseSchema: providerListSchema,
  });
  return providers;
}

export function exchangeIdToken(
  client: ApiClient,
  body: OAuthRequest,
): Promise<OAuthResponse> {
  return client.sendRequest({
    method: "post",
    path: "/auth/oauth",
    body,
    responseSchema: oauthResponseSchema,
  });
}

export function revokeSession(client: ApiClient, token: string): Promise<void> {
  return client.sendRequest({
    method: "post",
    path: "/auth/sign-out",
    token,
    responseSchema: noContentSchema,
  });
}
