import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

/** The font files that screens and printed documents share. */
export const FONT_ASSETS = [
  { weight: "regular", source: Inter_400Regular },
  { weight: "medium", source: Inter_500Medium },
  { weight: "semibold", source: Inter_600SemiBold },
  { weight: "bold", source: Inter_700Bold },
] as const;
