import { clsx } from "clsx";
import { type ReactElement, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackButton } from "@/components/BackButton";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { Wordmark } from "@/components/Wordmark";
import { SignInOptions } from "@/features/auth/components/SignInOptions";
import { WelcomeIllustration } from "@/features/auth/components/WelcomeIllustration";
import { describeSignInReason } from "@/features/auth/describeSignInReason";
import { useSession } from "@/features/auth/hooks/useSession";
import { useSignInParams } from "@/features/auth/hooks/useSignInParams";
import { SHADOWS } from "@/lib/designTokens";
import { useWindowLayout } from "@/lib/windowLayout";

export function WelcomeScreen(): ReactElement {
  // Keeps the content still while the screen closes after the session has changed.
  const [initialSession] = useState(useSession());
  const { reason, returnTo } = useSignInParams();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const { isPhoneLandscape } = useWindowLayout();
  const isDismissible =
    initialSession?.kind === "guest" || reason === "invitation";
  const { title, message } = describeSignInReason(initialSession, reason);

  return (
    <Screen>
      <ScrollView
        contentContainerClassName={clsx("grow", isLandscape && "flex-row")}
        alwaysBounceVertical={false}
        // The illustration extends under the left inset that Screen applies.
        style={{ marginLeft: -insets.left }}
      >
        <View className="min-h-[120px] flex-1">
          <WelcomeIllustration fadeEdge={isLandscape ? "right" : "bottom"} />
        </View>
        <View
          className={clsx(
            "items-center justify-center px-6 pt-4",
            isLandscape && "w-1/2",
          )}
          style={{ paddingBottom: Math.max(insets.bottom, 12) + 4 }}
        >
          <View className="w-full max-w-[400px]">
            <Wordmark logoSize={34} />
            <Text
              role="heading"
              variant={isPhoneLandscape ? "title" : "display"}
              weight="bold"
              className="mt-4"
            >
              {isPhoneLandscape ? title.replace("\n", " ") : title}
            </Text>
            <Text className="text-gray-11 mt-2">{message}</Text>
            <SignInOptions
              offersTrial={initialSession === null && !isDismissible}
            />
          </View>
        </View>
      </ScrollView>
      {isDismissible && (
        <View
          className="bg-card absolute left-4 rounded-full"
          style={{ ...SHADOWS.floating, top: Math.max(insets.top, 12) }}
        >
          <BackButton variant="close" fallbackHref={returnTo} />
        </View>
      )}
    </Screen>
  );
}
