import { HORIZONTAL } from "../packing/cutTree";
import { canFitSlot, type DraftPacking, type Slot } from "../packing/packing";
import type { Footprint, PartType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { FootprintIndex } from "./footprintIndex";
import type { Knapsack } from "./knapsack";

const CONFIG = SEARCH_CONFIG.refill;

/** Sampled per refill, so that refills range from "most valuable part" to "tightest fit". */
interface GainWeights {
  areaPrice: number;
  /** The share of the remainder behind a part that is expected to become waste. */
  remainderShare: number;
  noise: number;
}

interface Choice {
  slot: Slot | null;
  footprint: Footprint | null;
  gain: number;
}

/** Updates `choice` with the available footprints that come closest to spanning `slot` in the dimension of `index`. */
function scanSlot(
  knapsack: Knapsack,
  draft: DraftPacking,
  index: FootprintIndex,
  slot: Slot,
  weights: GainWeights,
  choice: Choice,
): void {
  const { random, values, availableCounts } = knapsack;
  const { lengths, breadthIndex, partTypeIndices } = index;
  const { breadths } = breadthIndex;
  const { areaPrice, remainderShare, noise } = weights;
  const maxLength = index.dimension === HORIZONTAL ? slot.width : slot.height;
  const maxBreadth = index.dimension === HORIZONTAL ? slot.height : slot.width;
  let openCount = CONFIG.candidateCount;

  for (
    let position = breadthIndex.findNarrowPosition(
      index.findLastPosition(maxLength),
      maxBreadth,
    );
    position >= 0 && openCount > 0;
    position = breadthIndex.findNarrowPosition(position - 1, maxBreadth)
  ) {
    if (availableCounts[partTypeIndices[position]] === 0) continue;
    openCount--;
    const length = lengths[position];
    const value = values[partTypeIndices[position]];
    const consumedLength = length + remainderShare * (maxLength - length);
    const gain = value - areaPrice * breadths[position] * consumedLength;
    if (gain <= choice.gain) continue;

    const noisyGain = gain - noise * value * random.sampleFloat();
    const footprint = index.footprints[position];
    if (
      noisyGain <= choice.gain ||
      !canFitSlot(slot, footprint) ||
      random.sampleBoolean(CONFIG.skipProbability) ||
      !draft.canInsertPart(slot, footprint)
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
  const indices = knapsack.getFootprintIndices(draft.stockType);
  const choice: Choice = { slot: null, footprint: null, gain: -Infinity };
  const firstIndex = knapsack.random.sampleIndex(count);
  for (let offset = 0; offset < count; offset++) {
    if (choice.slot && offset >= CONFIG.scannedSlotCount) break;
    const slot = items[(firstIndex + offset) % count];
    for (const index of indices)
      scanSlot(knapsack, draft, index, slot, weights, choice);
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
