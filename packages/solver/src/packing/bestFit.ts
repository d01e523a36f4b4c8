import {
  type Footprint,
  getFootprints,
  type PartType,
} from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Random } from "../search/random";
import { canFitSlot, getFreeArea, type Packing, type Slot } from "./packing";

const CONFIG = SEARCH_CONFIG.bestFit;

/** Lower is better. */
export type FitPenalty = (
  slot: Slot,
  footprint: Footprint,
  packing: Packing,
) => number;

interface Insertion {
  sheetIndex: number;
  slot: Slot;
  footprint: Footprint;
}

/** Estimates the waste of tiling `slot` with `footprint`, with a preference for small slots. */
export function getWastePenalty(
  slot: Slot,
  { width, height }: Footprint,
): number {
  const tilingWaste = Math.min(
    (slot.width % width) * height,
    (slot.height % height) * width,
  );
  return tilingWaste + CONFIG.slotAreaWeight * slot.width * slot.height;
}

/** Returns the slot of `packings` that suits `partType` best. Skips a few slots at random. */
export function findBestFit(
  packings: readonly Packing[],
  partType: PartType,
  getPenalty: FitPenalty,
  random: Random,
): Insertion | null {
  const { shortSide, longSide, area } = partType;
  let bestInsertion: Insertion | null = null;
  let bestPenalty = Infinity;

  for (let sheetIndex = 0; sheetIndex < packings.length; sheetIndex++) {
    const packing = packings[sheetIndex];
    if (getFreeArea(packing) < area) continue;
    const slots = packing.getSlots();
    if (shortSide > slots.maxShortSide || longSide > slots.maxLongSide)
      continue;
    for (const footprint of getFootprints(packing.stockType, partType)) {
      for (let slotIndex = 0; slotIndex < slots.count; slotIndex++) {
        const slot = slots.items[slotIndex];
        if (!canFitSlot(slot, footprint)) continue;
        const penalty = getPenalty(slot, footprint, packing);
        if (
          penalty >= bestPenalty ||
          random.sampleBoolean(CONFIG.skipProbability) ||
          !packing.canInsertPart(slot, footprint)
        )
          continue;
        bestPenalty = penalty;
        bestInsertion = { sheetIndex, slot, footprint };
      }
    }
  }
  return bestInsertion;
}
