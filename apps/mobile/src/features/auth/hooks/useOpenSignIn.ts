import { router } from "expo-router";
import useLatestCallback from "use-latest-callback";
import { useCurrentPath } from "@/features/auth/hooks/useCurrentPath";
import {
  getSignInRoute,
  type SignInParams,
} from "@/features/auth/signInRoutes";

/** Returns the function that opens Sign-in. `returnTo` defaults to the current screen. */
export function useOpenSignIn(): (params?: SignInParams) => void {
  const currentPath = useCurrentPath();
  // A new function would render every covered screen that holds it on each navigation.
  return useLatestCallback((params?: SignInParams) =>
    router.push(getSignInRoute({ returnTo: currentPath, ...params })),
  );
}
