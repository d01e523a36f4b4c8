import { canFitSlot, type DraftPacking, type Slot } from "../packing/packing";
import type { Footprint, PartType, StockType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Knapsack } from "./knapsack";

const CONFIG = SEARCH_CONFIG.refill;

/** Sampled per refill, so that refills range from "most valuable part" to "tightest fit". */
interface GainWeights {
  areaPrice: number;
  /** The share of a usable remainder that is expected to become waste. */
  remainderShare: number;
  noise: number;
}

interface Choice {
  slot: Slot | null;
  footprint: Footprint | null;
  gain: number;
}

/** Returns the area of `footprint` plus the waste that it is expected to cause in `slot`. */
function getConsumedArea(
  slot: Slot,
  { width, height }: Footprint,
  { footprints }: StockType,
  remainderShare: number,
): number {
  const consumedWidth =
    slot.width - width < footprints.minWidth ? slot.width : width;
  const consumedHeight =
    slot.height - height < footprints.minHeight ? slot.height : height;
  const remainderArea = Math.min(
    (slot.width - consumedWidth) * height,
    (slot.height - consumedHeight) * width,
  );
  return consumedWidth * consumedHeight + remainderShare * remainderArea;
}

/** Updates `choice` with every available footprint that gains more in `slot`. */
function scanSlot(
  knapsack: Knapsack,
  stockType: StockType,
  slot: Slot,
  weights: GainWeights,
  choice: Choice,
): void {
  const { random, values, availableCounts } = knapsack;
  const { areaPrice, remainderShare, noise } = weights;
  for (const footprint of knapsack.listFootprints(stockType)) {
    if (footprint.width > slot.width) break;
    if (!canFitSlot(slot, footprint)) continue;
    const { index } = footprint.partType;
    const value = values[index];
    if (
      value - areaPrice * footprint.width * footprint.height <= choice.gain ||
      availableCounts[index] === 0
    )
      continue;

    const gain =
      value -
      areaPrice * getConsumedArea(slot, footprint, stockType, remainderShare);
    if (gain <= choice.gain) continue;
    const noisyGain = gain - noise * value * random.sampleFloat();
    if (
      noisyGain <= choice.gain ||
      random.sampleBoolean(CONFIG.skipProbability)
    )
      continue;
    choice.slot = slot;
    choice.footprint = footprint;
    choice.gain = noisyGain;
  }
}

/** Scans a few slots from a random start, and more only while no part fits. */
function chooseInsertion(
  knapsack: Knapsack,
  draft: DraftPacking,
  weights: GainWeights,
): Choice {
  const { items, count } = draft.getSlots();
  const choice: Choice = { slot: null, footprint: null, gain: -Infinity };
  const firstIndex = knapsack.random.sampleIndex(count);
  for (let offset = 0; offset < count; offset++) {
    if (choice.slot && offset >= CONFIG.scannedSlotCount) break;
    scanSlot(
      knapsack,
      draft.stockType,
      items[(firstIndex + offset) % count],
      weights,
      choice,
    );
  }
  return choice;
}

/** Inserts available parts greedily by value less the price of the area that they consume, and returns them. */
export function refillPacking(
  knapsack: Knapsack,
  draft: DraftPacking,
  valuePerArea: number,
): PartType[] {
  const { random } = knapsack;
  const weights = {
    areaPrice:
      valuePerArea * (1 - CONFIG.maxAreaDiscount * random.sampleFloat()),
    remainderShare: CONFIG.maxRemainderShare * random.sampleFloat(),
    noise: CONFIG.maxValueNoise * random.sampleFloat(),
  };
  const insertedParts: PartType[] = [];
  while (insertedParts.length < CONFIG.maxInsertionCount) {
    const { slot, footprint } = chooseInsertion(knapsack, draft, weights);
    if (!slot || !footprint) break;
    draft.insertPart(slot, footprint);
    knapsack.availableCounts[footprint.partType.index]--;
    insertedParts.push(footprint.partType);
  }
  return insertedParts;
}
