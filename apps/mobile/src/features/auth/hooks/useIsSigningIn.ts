import { useSegments } from "expo-router";

export function useIsSigningIn(): boolean {
  return useSegments()[0] === "(auth)";
}
