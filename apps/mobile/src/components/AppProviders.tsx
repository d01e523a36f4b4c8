import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FONT_FAMILIES } from "@/lib/designTokens";
import { FONT_ASSETS } from "@/lib/fontAssets";
import type { Appearance } from "@/lib/theme";
import { OverlayHost } from "./overlay/OverlayHost";
import { TapShieldHost } from "./TapShieldHost";
import { ThemeProvider } from "./ThemeProvider";
import { ToastHost } from "./ToastHost";

const FONT_SOURCES = Object.fromEntries(
  FONT_ASSETS.map(({ weight, source }) => [FONT_FAMILIES[weight], source]),
);

interface AppProvidersProps {
  appearance?: Appearance;
  /** Hides the open sheets and dialogs, which keep their state. */
  hidesOverlays?: boolean;
  showsToastsBelowHeader?: boolean;
  children: ReactNode;
}

/** Provides what the design system needs, and hosts its sheets, dialogs and toasts. */
export function AppProviders({
  appearance = "system",
  hidesOverlays = false,
  showsToastsBelowHeader = false,
  children,
}: AppProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // If a font fails to load, the app starts with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <TapShieldHost>
              <OverlayHost hidesOverlays={hidesOverlays}>
                {children}
              </OverlayHost>
              <ToastHost isBelowHeader={showsToastsBelowHeader} />
            </TapShieldHost>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
