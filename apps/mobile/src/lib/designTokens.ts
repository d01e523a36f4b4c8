import type { Palette } from "@sheetwright/core/theme/palette";

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

/** Limits the system's text scaling in controls and figures, where a word would break at the full scale. */
export const CONTROL_MAX_FONT_SCALE = 1.5;

/** Values for the `style` prop. */
export const SHADOWS = {
  raised: { boxShadow: "0 1px 2px rgba(0, 0, 0, 0.14)" },
  floating: { boxShadow: "0 4px 12px rgba(0, 0, 0, 0.2)" },
  sheet: { boxShadow: "0 -4px 20px rgba(0, 0, 0, 0.07)" },
} as const;

function getScaleTokens(
  scaleName: string,
  scale: Palette["gray"],
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(scale).map(([step, color]) => [
      `${scaleName}-${step}`,
      color,
    ]),
  );
}

/** Returns the colors of `palette` by their names in classes, such as `gray-12` in `text-gray-12`. */
export function getColorTokens(palette: Palette): Record<string, string> {
  return {
    ...getScaleTokens("gray", palette.gray),
    ...getScaleTokens("accent", palette.accent),
    "accent-contrast": palette.accentContrast,
    background: palette.background,
    card: palette.card,
    raised: palette.raised,
    success: palette.success,
    "success-surface": palette.successSurface,
    error: palette.error,
    "error-surface": palette.errorSurface,
    warning: palette.warning,
    "warning-surface": palette.warningSurface,
    info: palette.info,
    "info-surface": palette.infoSurface,
    "part-text": palette.partText,
  };
}
