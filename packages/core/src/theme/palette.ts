type ScaleStep = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

export interface PartTint {
  fill: string;
  stroke: string;
}

/** The colors of one theme, each as `#RRGGBB`. */
export interface Palette {
  gray: Record<ScaleStep, string>;
  accent: Record<ScaleStep, string>;
  /** Text and icons on `accent[9]`. */
  accentContrast: string;
  background: string;
  card: string;
  /** A key or a thumb on a `gray[3]` track. */
  raised: string;
  success: string;
  successSurface: string;
  error: string;
  errorSurface: string;
  warning: string;
  warningSurface: string;
  info: string;
  infoSurface: string;
  /** Text on the fill of any part tint. */
  partText: string;
  partTints: readonly PartTint[];
}

export const LIGHT_PALETTE: Palette = {
  gray: {
    1: "#F5F4EF",
    2: "#EFEEE8",
    3: "#E7E6DF",
    4: "#DEDCD4",
    5: "#D3D1C8",
    6: "#C4C2B8",
    7: "#AAA89D",
    8: "#87857A",
    9: "#69675E",
    10: "#5A5850",
    11: "#3E3D37",
    12: "#151412",
  },
  accent: {
    1: "#FFF7F2",
    2: "#FFECE0",
    3: "#FFDDC9",
    4: "#FFC5A3",
    5: "#FFA877",
    6: "#F98A4E",
    7: "#EC6E2B",
    8: "#E05614",
    9: "#D64000",
    10: "#C03900",
    11: "#A33200",
    12: "#4A1900",
  },
  accentContrast: "#FFFFFF",
  background: "#F5F4EF",
  card: "#FFFFFF",
  raised: "#FFFFFF",
  success: "#17703C",
  successSurface: "#DFF0E2",
  error: "#BE1234",
  errorSurface: "#FDE6E8",
  warning: "#855400",
  warningSurface: "#FBEDC9",
  info: "#1F56C4",
  infoSurface: "#E1EAFB",
  partText: "#151412",
  partTints: [
    { fill: "#BCD8F5", stroke: "#2A5C94" },
    { fill: "#F7E2A4", stroke: "#84650C" },
    { fill: "#A5D3C0", stroke: "#1C614A" },
    { fill: "#B8A9E2", stroke: "#4D3A8E" },
    { fill: "#DFF3F6", stroke: "#2F717A" },
    { fill: "#D699A9", stroke: "#76293F" },
    { fill: "#BCC486", stroke: "#52570F" },
    { fill: "#F6DEDA", stroke: "#92544A" },
  ],
};

export const DARK_PALETTE: Palette = {
  gray: {
    1: "#121215",
    2: "#18181D",
    3: "#282831",
    4: "#2E2E38",
    5: "#34343F",
    6: "#3D3D4A",
    7: "#525263",
    8: "#72728A",
    9: "#9494A9",
    10: "#A5A5B8",
    11: "#BFBFCE",
    12: "#EDEDF0",
  },
  accent: {
    1: "#16130B",
    2: "#201909",
    3: "#2E2309",
    4: "#3E2E06",
    5: "#4E3A07",
    6: "#624A0D",
    7: "#7E611A",
    8: "#A57F24",
    9: "#F9B934",
    10: "#EDAB1F",
    11: "#FCCB5F",
    12: "#FDEBC0",
  },
  accentContrast: "#1B1300",
  background: "#121215",
  card: "#1D1D24",
  raised: "#484857",
  success: "#62D68F",
  successSurface: "#15301F",
  error: "#FF8793",
  errorSurface: "#3C181E",
  warning: "#F5A962",
  warningSurface: "#38250F",
  info: "#84B2FF",
  infoSurface: "#182842",
  partText: "#FFFFFF",
  partTints: [
    { fill: "#30527C", stroke: "#A6CBF7" },
    { fill: "#7D6636", stroke: "#F3D98A" },
    { fill: "#2B5F52", stroke: "#96DCC4" },
    { fill: "#62519F", stroke: "#CDBFFA" },
    { fill: "#416F7C", stroke: "#B9E8F0" },
    { fill: "#63344A", stroke: "#EFAAC0" },
    { fill: "#4B5020", stroke: "#CDD385" },
    { fill: "#856768", stroke: "#F5D3CE" },
  ],
};

/** The entry of `partTints` that drawings of wood use. */
export const WOOD_TINT_INDEX = 1;

/** Returns the tint for the zero-based `tintIndex`. Tints repeat after the last one. */
export function getPartTint(palette: Palette, tintIndex: number): PartTint {
  return palette.partTints[tintIndex % palette.partTints.length];
}
