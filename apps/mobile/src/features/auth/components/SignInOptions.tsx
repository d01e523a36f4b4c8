import { router } from "expo-router";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { OfflineBanner } from "@/components/OfflineBanner";
import { LegalNotice } from "@/features/auth/components/LegalNotice";
import { ProviderButtons } from "@/features/auth/components/ProviderButtons";
import { useSignInParams } from "@/features/auth/hooks/useSignInParams";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { runUserAction } from "@/lib/runUserAction";

export function SignInOptions({
  offersTrial,
}: {
  offersTrial: boolean;
}): ReactElement {
  const sessionStore = useSessionStore();
  const params = useSignInParams();

  async function startGuestSession(): Promise<void> {
    await sessionStore.saveGuestSession();
    router.dismissTo("/");
  }

  return (
    <View className="mt-6 gap-2.5">
      <OfflineBanner
        message={
          offersTrial
            ? "Try once now, and sign in later."
            : "Signing in needs a connection."
        }
      />
      <Button
        label="Continue with e-mail"
        icon={EnvelopeSimpleIcon}
        onPress={() => router.navigate({ pathname: "/sign-in/email", params })}
      />
      <ProviderButtons />
      {offersTrial && (
        <Button
          label="Try once, no account"
          variant="text"
          icon={ArrowRightIcon}
          iconPosition="end"
          className="-mb-2"
          onPress={() => runUserAction(startGuestSession)}
        />
      )}
      <LegalNotice />
    </View>
  );
}
