import { router } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { type ReactElement, useEffect } from "react";
import { Logo } from "@/components/Logo";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";

/**
 * On the website, this popup hands the provider's response to its opener. A phone shows it only
 * when the app was killed during authorization; the nonce secret is then lost, so Sign-in restarts.
 */
export function OAuthReturnScreen(): ReactElement {
  useEffect(() => {
    if (maybeCompleteAuthSession().type === "failed")
      router.replace("/welcome");
  }, []);

  return (
    <Screen className="items-center justify-center gap-4">
      <Logo size={56} />
      <Text role="status" className="text-gray-11">
        Signing in…
      </Text>
    </Screen>
  );
}
