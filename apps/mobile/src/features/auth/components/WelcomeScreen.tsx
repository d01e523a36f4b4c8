import { clsx } from "clsx";
import { router } from "expo-router";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { WelcomeIllustration } from "@/features/auth/components/WelcomeIllustration";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { Wordmark } from "@/features/navigation/components/Wordmark";
import { runUserAction } from "@/lib/runUserAction";

export function WelcomeScreen(): ReactElement {
  const sessionStore = useSessionStore();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  async function startGuestSession(): Promise<void> {
    await sessionStore.saveGuestSession();
    router.dismissTo("/");
  }

  return (
    <Screen>
      <ScrollView
        contentContainerClassName={clsx("grow", isLandscape && "flex-row")}
        alwaysBounceVertical={false}
      >
        <View className="min-h-[200px] flex-1">
          <WelcomeIllustration fadeEdge={isLandscape ? "right" : "bottom"} />
        </View>
        <View
          className={clsx(
            "items-center justify-center px-6 pt-4",
            isLandscape && "w-1/2",
          )}
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="w-full max-w-[400px]">
            <Wordmark logoSize={34} />
            <Text role="heading" variant="display" className="mt-4">
              Get more parts{"\n"}from every sheet.
            </Text>
            <Text className="text-gray-11 mt-2">
              Plan the cuts, price the job and follow it at the saw, even
              without a signal.
            </Text>
            <Button
              label="Try once, no account"
              icon={ArrowRightIcon}
              iconPosition="end"
              className="mt-6"
              onPress={() => runUserAction(startGuestSession)}
            />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
