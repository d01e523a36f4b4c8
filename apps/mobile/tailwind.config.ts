import path from "node:path";
import { LIGHT_PALETTE } from "@sheetwright/core/theme/palette";
import type { Config } from "tailwindcss";
import { FONT_FAMILIES, getColorTokens } from "./src/lib/designTokens";

// ThemeProvider sets each variable to the active theme's RGB channels.
const tokenColors = Object.fromEntries(
  Object.keys(getColorTokens(LIGHT_PALETTE)).map((name) => [
    name,
    `rgb(var(--${name}) / <alpha-value>)`,
  ]),
);

export default {
  presets: [require("nativewind/preset")],
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  darkMode: "class",
  // On a touch screen, `:hover` would stay on the last element tapped.
  future: { hoverOnlyWhenSupported: true },
  corePlugins: {
    // Each weight of Inter is a font family, so `font-medium` selects a family.
    fontWeight: false,
    // These are unused, and would give every element about 50 custom properties, which slows style recalculation.
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    colors: {
      ...tokenColors,
      transparent: "transparent",
      black: "#000000",
      white: "#FFFFFF",
    },
    fontSize: {
      readout: ["96px", { lineHeight: "100px", letterSpacing: "-3px" }],
      display: ["32px", { lineHeight: "36px", letterSpacing: "-0.9px" }],
      title: ["22px", { lineHeight: "28px", letterSpacing: "-0.5px" }],
      headline: ["17px", { lineHeight: "22px", letterSpacing: "-0.3px" }],
      body: ["15px", { lineHeight: "20px", letterSpacing: "-0.15px" }],
      label: ["14px", { lineHeight: "18px", letterSpacing: "-0.1px" }],
      footnote: ["13px", { lineHeight: "18px", letterSpacing: "-0.1px" }],
      caption: ["12px", { lineHeight: "16px", letterSpacing: "0px" }],
      overline: ["12px", { lineHeight: "16px", letterSpacing: "0.5px" }],
      micro: ["11px", { lineHeight: "14px", letterSpacing: "0px" }],
    },
    extend: {
      fontFamily: {
        normal: FONT_FAMILIES.regular,
        medium: FONT_FAMILIES.medium,
        semibold: FONT_FAMILIES.semibold,
        bold: FONT_FAMILIES.bold,
      },
    },
  },
} satisfies Config;
