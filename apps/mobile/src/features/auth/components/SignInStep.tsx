import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackButton } from "@/components/BackButton";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Text } from "@/components/Text";
import type { IconComponent } from "@/components/types";
import { useSignInParams } from "@/features/auth/hooks/useSignInParams";
import { getSignInRoute } from "@/features/auth/signInRoutes";
import { useThemeColors } from "@/lib/theme";

/** In a shorter window, the icon would push the field behind the keyboard. */
const ICON_MIN_WINDOW_HEIGHT = 760;

interface SignInStepProps {
  icon: IconComponent;
  title: string;
  description: ReactNode;
  /** Stays directly above the keyboard. */
  submitButton: ReactNode;
  children: ReactNode;
}

export function SignInStep({
  icon: Icon,
  title,
  description,
  submitButton,
  children,
}: SignInStepProps): ReactElement {
  const { accent } = useThemeColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const params = useSignInParams();

  return (
    <Screen>
      <ScreenHeader
        pageTitle="Sign in"
        fade={false}
        left={<BackButton fallbackHref={getSignInRoute(params)} />}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <ScrollView
          contentContainerClassName="grow"
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <View
            className="w-full max-w-[448px] grow self-center px-6 pt-2"
            style={{ paddingBottom: insets.bottom + 16 }}
          >
            {height >= ICON_MIN_WINDOW_HEIGHT && (
              <View className="bg-accent-3 my-5 h-14 w-14 items-center justify-center rounded-full">
                <Icon size={28} weight="fill" color={accent[9]} />
              </View>
            )}
            <Text role="heading" variant="display">
              {title}
            </Text>
            <View className="mt-2">{description}</View>
            <View className="mt-7 mb-4 grow gap-2 md:grow-0">
              {children}
              <OfflineBanner message="Signing in needs a connection." />
            </View>
            {submitButton}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}
