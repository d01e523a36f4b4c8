import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useOpenSignIn } from "@/features/auth/hooks/useOpenSignIn";

/** Opens Sign-in whenever its parent is focused. Unlike SignInRedirect, it leaves the parent mounted. */
export function ForcedSignIn(): null {
  const isFocused = useIsFocused();
  const openSignIn = useOpenSignIn();
  const handleFocus = useEffectEvent(() => openSignIn());

  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  return null;
}
