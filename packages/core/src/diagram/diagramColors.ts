import { DARK_PALETTE, type Palette, type PartTint } from "../theme/palette";

interface DiagramColors {
  trim: string;
  hatching: string;
  cut: string;
  /** The part that the next cut frees. Its label has the color of its stroke. */
  freedPart: PartTint;
}

/** Returns the colors that a diagram shares with its legend. */
export function getDiagramColors(palette: Palette): DiagramColors {
  const { gray, accent } = palette;
  return palette === DARK_PALETTE
    ? {
        trim: gray[7],
        hatching: gray[7],
        cut: gray[9],
        freedPart: { fill: accent[12], stroke: accent[5] },
      }
    : {
        trim: gray[7],
        hatching: gray[6],
        cut: gray[11],
        freedPart: { fill: accent[3], stroke: accent[11] },
      };
}
