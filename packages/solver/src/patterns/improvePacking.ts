import type { DraftPacking, Packing } from "../packing/packing";
import type { PartType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Steps } from "../search/steps";
import type { Knapsack } from "./knapsack";
import { refillPacking } from "./refillPacking";

const CONFIG = SEARCH_CONFIG.packingImprovement;

/** Values that differ by a smaller share belong to the same parts. */
const VALUE_TOLERANCE = 1e-12;

/** `packing` is a buffer that changes after the call. */
type PackingVisitor = (packing: Packing, value: number) => void;

interface MoveLimits {
  moveCount: number;
  /** Of the regions that one move removes. */
  maxRemovalCount: number;
}

/** Removes and refills regions of `draft`. Returns its new value, or null when that is below `minValue`. */
function tryMove(
  knapsack: Knapsack,
  draft: DraftPacking,
  value: number,
  minValue: number,
  maxRemovalCount: number,
): number | null {
  const { random } = knapsack;
  const removedParts: PartType[] = [];
  for (let count = random.sampleCount(maxRemovalCount); count > 0; count--)
    draft.removeRandomParts(random, removedParts);
  knapsack.releaseParts(removedParts);
  const insertedParts = refillPacking(
    knapsack,
    draft,
    value / draft.stockType.area,
  );

  const newValue =
    value +
    knapsack.sumValues(insertedParts) -
    knapsack.sumValues(removedParts);
  if (newValue >= minValue) return newValue;
  knapsack.releaseParts(insertedParts);
  knapsack.takeParts(removedParts);
  return null;
}

/** Searches for valuable packings by threshold accepting. Visits the initial one and each accepted change. */
export function* improvePacking(
  knapsack: Knapsack,
  initialPacking: Packing,
  { moveCount, maxRemovalCount }: MoveLimits,
  visitPacking: PackingVisitor,
): Steps {
  const parts = initialPacking.listParts();
  let value = knapsack.sumValues(parts);
  let bestValue = value;
  visitPacking(initialPacking, value);
  if (parts.length > SEARCH_CONFIG.packing.maxEditablePartCount) return;

  const current = initialPacking.createDraft();
  const candidate = initialPacking.createDraft();
  knapsack.releaseAllParts();
  knapsack.takeParts(parts);
  for (let move = 0; move < moveCount; move++) {
    yield;
    const newValue = tryMove(
      knapsack,
      candidate,
      value,
      bestValue * (1 - CONFIG.acceptedLossPerWaste * knapsack.wasteShare),
      maxRemovalCount,
    );
    if (newValue === null) {
      candidate.copyFrom(current);
      continue;
    }
    if (Math.abs(newValue - value) > VALUE_TOLERANCE * value)
      visitPacking(candidate, newValue);
    current.copyFrom(candidate);
    value = newValue;
    bestValue = Math.max(bestValue, value);
  }
}
