import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
} from "@sheetwright/core/theme/palette";
import {
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme, vars } from "nativewind";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { getColorTokens } from "@/lib/designTokens";
import { type Appearance, getRgbChannels, PaletteContext } from "@/lib/theme";

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

function createColorVariables(palette: Palette): Record<string, string> {
  const variables = Object.entries(getColorTokens(palette)).map(
    ([name, color]) => [`--${name}`, getRgbChannels(color).join(" ")],
  );
  return vars(Object.fromEntries(variables));
}

/** A stack paints this background behind transitions and behind a screen that is still loading. */
function createNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette === DARK_PALETTE,
    colors: { ...DefaultTheme.colors, background: palette.background },
  };
}

/** Supplies the palette to token classes, to `useThemeColors` and to the system's own views. */
export function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === "system" ? systemScheme : appearance) === "dark";
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const colorVariables = useMemo(
    () => createColorVariables(palette),
    [palette],
  );
  const navigationTheme = useMemo(
    () => createNavigationTheme(palette),
    [palette],
  );

  useEffect(() => {
    colorScheme.set(appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <View
        // Unlike `hidden`, `clip` stops a browser from scrolling to the focused field of a sheet that is sliding in.
        className="bg-background web:overflow-clip flex-1 overflow-hidden"
        style={colorVariables}
      >
        <NavigationThemeProvider value={navigationTheme}>
          {children}
        </NavigationThemeProvider>
      </View>
    </PaletteContext>
  );
}
