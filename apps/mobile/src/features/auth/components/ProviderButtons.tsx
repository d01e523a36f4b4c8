import type { OAuthProviderId } from "@sheetwright/core/api/oauth";
import { AppleLogoIcon } from "phosphor-react-native/src/icons/AppleLogo";
import { GoogleLogoIcon } from "phosphor-react-native/src/icons/GoogleLogo";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { useProviderSignIn } from "@/features/auth/hooks/useProviderSignIn";
import { useProviders } from "@/features/auth/hooks/useProviders";
import { runUserAction } from "@/lib/runUserAction";

const BUTTON_PROPS = {
  apple: { label: "Apple", icon: AppleLogoIcon, iconWeight: "fill" },
  google: { label: "Google", icon: GoogleLogoIcon, iconWeight: "bold" },
} as const satisfies Record<OAuthProviderId, object>;

export function ProviderButtons(): ReactElement | null {
  const { data: providers = [], isLoading } = useProviders();
  const signIn = useProviderSignIn();
  if (providers.length === 0 && !isLoading) return null;

  // The minimum height keeps the other buttons still while the providers load.
  return (
    <View className="min-h-[52px] flex-row gap-2.5">
      {providers.map((provider) => {
        const isActive =
          signIn.isPending && signIn.variables.id === provider.id;
        return (
          <Button
            key={provider.id}
            {...BUTTON_PROPS[provider.id]}
            aria-label={`Continue with ${BUTTON_PROPS[provider.id].label}`}
            variant="secondary"
            className="flex-1"
            loading={isActive}
            disabled={signIn.isPending && !isActive}
            onPress={() => runUserAction(() => signIn.mutateAsync(provider))}
          />
        );
      })}
    </View>
  );
}
