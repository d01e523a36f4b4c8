/* Part positions on a 1000 × 1000 mm sheet without kerf or trim. */
import type { RectangleTuple } from "./factories";

/** Four parts around an empty centre. No edge-to-edge cut separates them. */
export const PINWHEEL: RectangleTuple[] = [
  [0, 0, 600, 400],
  [600, 0, 400, 600],
  [400, 600, 600, 400],
  [0, 400, 400, 600],
];

/** Needs three stages when the first cut divides x, and has no first cut that divides y. */
export const THREE_STAGES: RectangleTuple[] = [
  [0, 0, 400, 1000],
  [400, 0, 600, 400],
  [400, 400, 300, 600],
];

export const FOUR_STAGES: RectangleTuple[] = [
  ...THREE_STAGES,
  [700, 400, 300, 300],
];
