import { LIGHT_PALETTE, type Palette } from "@sheetwright/core/theme/palette";
import { createContext, use } from "react";

export type Appearance = "system" | "light" | "dark";

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

/** Returns the active palette, for props that take a color value instead of a class. */
export function useThemeColors(): Palette {
  return use(PaletteContext);
}

/** Returns the red, green and blue channels of a `#RRGGBB` color. */
export function getRgbChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) =>
    Number.parseInt(hexColor.slice(index, index + 2), 16),
  );
}

/** Returns a `#RRGGBB` color as `rgba()` with `alpha` between 0 and 1. */
export function applyAlpha(hexColor: string, alpha: number): string {
  return `rgba(${getRgbChannels(hexColor).join(", ")}, ${alpha})`;
}
