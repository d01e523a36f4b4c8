import type { PartSize, ShapeParameter } from "../shape";

export const LANDSCAPE_SIZE: PartSize = { lengthMm: 800, widthMm: 600 };
export const PORTRAIT_SIZE: PartSize = { lengthMm: 600, widthMm: 720 };
export const SQUARE_SIZE: PartSize = { lengthMm: 600, widthMm: 600 };
export const DOUBLE_SQUARE_SIZE: PartSize = { lengthMm: 800, widthMm: 400 };

export function getShortSideMm({ lengthMm, widthMm }: PartSize): number {
  return Math.min(lengthMm, widthMm);
}

/** Returns the radius of the circular arc that rises `riseMm` above a chord of `chordMm`. */
export function getArcRadiusMm(chordMm: number, riseMm: number): number {
  return chordMm ** 2 / (8 * riseMm) + riseMm / 2;
}

/** The two legs of an L: the upright one along the length, the lower one along the width. */
export const LEG_PARAMETERS: Record<
  "legAMm" | "legBMm",
  ShapeParameter<"legAMm" | "legBMm">
> = {
  legAMm: {
    label: "Leg",
    symbol: "A",
    getDefaultMm: ({ lengthMm }) => lengthMm / 2,
    getLimits: ({ lengthMm }) => ({ lessThan: lengthMm }),
    getDimension: ({ legAMm }) => ["top", 0, legAMm],
  },
  legBMm: {
    label: "Leg",
    symbol: "B",
    getDefaultMm: ({ widthMm }) => widthMm / 2,
    getLimits: ({ widthMm }) => ({ lessThan: widthMm }),
    getDimension: ({ widthMm, legBMm }) => ["right", widthMm - legBMm, widthMm],
  },
};
