import { router, Stack, useGlobalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useAccount } from "@/features/auth/hooks/useSession";
import { signInParamsSchema } from "@/features/auth/signInRoutes";
import { STACK_OPTIONS } from "@/lib/stackOptions";

/** Holds the sign-in steps, and closes all of them once a user is signed in. */
export function SignInLayout(): ReactElement {
  const isSignedIn = useAccount() !== null;
  const { returnTo = "/" } = signInParamsSchema.parse(useGlobalSearchParams());
  const closeSignIn = useEffectEvent(() => router.dismissTo(returnTo));

  useEffect(() => {
    if (isSignedIn) closeSignIn();
  }, [isSignedIn]);

  return <Stack screenOptions={STACK_OPTIONS} />;
}
