import type { OAuthProvider } from "@sheetwright/core/api/oauth";
import { exchangeIdToken } from "@sheetwright/core/client/authRequests";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { requestIdToken } from "@/features/auth/actions/requestIdToken";
import { useSignInParams } from "@/features/auth/hooks/useSignInParams";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { useDefaultUnit } from "./useDefaultUnit";

/** Signs in with a provider, or opens code entry when its address already has an account. */
export function useProviderSignIn(): UseMutationResult<
  void,
  Error,
  OAuthProvider
> {
  const sessionStore = useSessionStore();
  const signInParams = useSignInParams();
  const defaultUnit = useDefaultUnit();

  return useMutation({
    mutationFn: async (provider: OAuthProvider) => {
      const request = await requestIdToken(provider);
      if (!request) return;

      const response = await exchangeIdToken(sessionStore.apiClient, {
        ...request,
        defaultUnit,
      });
      if (response.status === "signedIn") {
        await sessionStore.startUserSession(response);
      } else {
        const { email, linkToken } = response;
        router.push({
          pathname: "/sign-in/code",
          params: { ...signInParams, email, linkToken },
        });
      }
    },
  });
}
