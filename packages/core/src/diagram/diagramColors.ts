import { DARK_PALETTE, type Palette } from "../theme/palette";

interface DiagramColors {
  trim: string;
  hatching: string;
  cut: string;
}

/** Returns the colors that a diagram shares with its legend. */
export function getDiagramColors(palette: Palette): DiagramColors {
  const { gray } = palette;
  return palette === DARK_PALETTE
    ? { trim: gray[7], hatching: gray[7], cut: gray[9] }
    : { trim: gray[7], hatching: gray[6], cut: gray[11] };
}
