import { router } from "expo-router";
import { useCurrentPath } from "@/features/auth/hooks/useCurrentPath";
import {
  getSignInRoute,
  type SignInParams,
} from "@/features/auth/signInRoutes";

/** Returns the function that opens Sign-in. `returnTo` defaults to the current screen. */
export function useOpenSignIn(): (params?: SignInParams) => void {
  const currentPath = useCurrentPath();
  return (params) =>
    router.push(getSignInRoute({ returnTo: currentPath, ...params }));
}
