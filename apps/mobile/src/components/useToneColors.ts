import { useThemeColors } from "@/lib/theme";

export type Tone =
  "neutral" | "accent" | "success" | "warning" | "error" | "info";

/** Returns the text color of `tone` and the surface that it is legible on. */
export function useToneColors(tone: Tone): {
  color: string;
  backgroundColor: string;
} {
  const colors = useThemeColors();
  if (tone === "neutral")
    return { color: colors.gray[11], backgroundColor: colors.gray[3] };
  if (tone === "accent")
    return { color: colors.accent[11], backgroundColor: colors.accent[3] };
  return { color: colors[tone], backgroundColor: colors[`${tone}Surface`] };
}
