import { Redirect } from "expo-router";
import { type ReactElement, useState } from "react";
import { useCurrentPath } from "@/features/auth/hooks/useCurrentPath";
import { getSignInRoute } from "@/features/auth/signInRoutes";

/** Sign-out happens on Account, and the next sign-in starts on Projects. */
const PATHS_WITHOUT_RETURN = ["/", "/account"];

/** Replaces a screen that needs a session with Sign-in, which returns to that screen. */
export function SignInRedirect(): ReactElement {
  // The current path changes during the redirect.
  const [returnTo] = useState(useCurrentPath());
  return (
    <Redirect
      href={getSignInRoute(
        PATHS_WITHOUT_RETURN.includes(returnTo)
          ? {}
          : { reason: "link", returnTo },
      )}
    />
  );
}
