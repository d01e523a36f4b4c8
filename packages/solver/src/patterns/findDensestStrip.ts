import { isThinStrip } from "../geometry/breakOff";
import { type CutTree, type Dimension, HORIZONTAL } from "../packing/cutTree";
import { isAllowedFootprint } from "../problem/allowedFootprints";
import {
  type Footprint,
  getBreadth,
  getFootprints,
  getLength,
  isUsableSize,
  type StockType,
} from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Knapsack } from "./knapsack";

const CONFIG = SEARCH_CONFIG.stripGeneration;

/** Copies of one footprint, side by side across a strip. */
interface Stack {
  footprint: Footprint;
  copyCount: number;
}

export interface Strip {
  dimension: Dimension;
  breadth: number;
  stacks: Stack[];
  /** Value per area. */
  density: number;
}

export interface Generation {
  knapsack: Knapsack;
  stockType: StockType;
  tree: CutTree;
  /** 0 without a break-off width. */
  minPieceSize: number;
  /** False when strips hold only stacks, which then need no fourth stage and no break-off margin. */
  fillsGaps: boolean;
  /** The directions in which strips may run. */
  dimensions: readonly Dimension[];
  maxSampleCount: number;
}

/** Returns whether the saw settings allow `footprint` in a `width` × `height` rectangle. */
function meetsConstraints(
  { stockType, minPieceSize }: Generation,
  footprint: Footprint,
  width: number,
  height: number,
): boolean {
  return (
    !isThinStrip(width - footprint.width, minPieceSize) &&
    !isThinStrip(height - footprint.height, minPieceSize) &&
    isAllowedFootprint(stockType, footprint)
  );
}

function listCandidates(
  generation: Generation,
  width: number,
  height: number,
): Footprint[] {
  const { knapsack, stockType } = generation;
  const { partTypes, shortSideIndex, availableCounts } = knapsack;
  const candidates: Footprint[] = [];
  const shortSide = Math.min(width, height);
  const longSide = Math.max(width, height);
  for (
    let position = shortSideIndex.findNarrowPosition(
      partTypes.length - 1,
      shortSide,
    );
    position >= 0 && candidates.length < CONFIG.maxCandidateCount;
    position = shortSideIndex.findNarrowPosition(position - 1, shortSide)
  ) {
    const partType = partTypes[position];
    if (partType.longSide > longSide || availableCounts[partType.index] === 0)
      continue;
    for (const footprint of getFootprints(stockType, partType)) {
      if (
        footprint.width <= width &&
        footprint.height <= height &&
        (stockType.constraints === null ||
          meetsConstraints(generation, footprint, width, height))
      )
        candidates.push(footprint);
    }
  }
  return candidates;
}

/** Returns the stack with the highest value per length that fits `length` × `breadth`. */
function findBestStack(
  { knapsack, minPieceSize }: Generation,
  candidates: Footprint[],
  dimension: Dimension,
  length: number,
  breadth: number,
): Stack | null {
  const { values, availableCounts } = knapsack;
  const maxWidth = dimension === HORIZONTAL ? length : breadth;
  const maxHeight = dimension === HORIZONTAL ? breadth : length;
  let bestStack: Stack | null = null;
  let bestValuePerLength = -1;
  // Before the JIT optimizes this loop, for...of would allocate an object per candidate.
  for (let position = 0; position < candidates.length; position++) {
    const footprint = candidates[position];
    if (footprint.width > maxWidth || footprint.height > maxHeight) continue;
    const { index } = footprint.partType;
    const partLength = getLength(footprint, dimension);
    const minValue = bestValuePerLength * partLength;
    if (availableCounts[index] * values[index] <= minValue) continue;

    const partBreadth = getBreadth(footprint, dimension);
    let copyCount = Math.min(
      availableCounts[index],
      Math.floor(breadth / partBreadth),
    );
    if (isThinStrip(breadth - copyCount * partBreadth, minPieceSize))
      copyCount--;
    const value = copyCount * values[index];
    if (
      copyCount > 0 &&
      value > minValue &&
      !isThinStrip(length - partLength, minPieceSize)
    ) {
      bestValuePerLength = value / partLength;
      bestStack = { footprint, copyCount };
    }
  }
  return bestStack;
}

/** Fills a strip greedily behind a random leading part, which sets its breadth. */
function sampleStrip(
  generation: Generation,
  candidates: Footprint[],
  dimension: Dimension,
  length: number,
): Strip {
  const { knapsack } = generation;
  const { availableCounts } = knapsack;
  const leader =
    candidates[
      Math.floor(
        knapsack.random.sampleFloat() ** CONFIG.leaderBias * candidates.length,
      )
    ];
  const breadth = getBreadth(leader, dimension);
  const stacks: Stack[] = [];
  let freeLength = length;
  let value = 0;
  let stack: Stack | null = { footprint: leader, copyCount: 1 };
  while (stack) {
    const { index } = stack.footprint.partType;
    const stackLength = getLength(stack.footprint, dimension);
    stacks.push(stack);
    availableCounts[index] -= stack.copyCount;
    value += stack.copyCount * knapsack.values[index];
    freeLength -= stackLength;
    const isStillBest =
      stacks.length > 1 &&
      stackLength <= freeLength &&
      stack.copyCount <= availableCounts[index];
    if (!isStillBest)
      stack = findBestStack(
        generation,
        candidates,
        dimension,
        freeLength,
        breadth,
      );
  }
  for (const { footprint, copyCount } of stacks)
    availableCounts[footprint.partType.index] += copyCount;
  return { dimension, breadth, stacks, density: value / (length * breadth) };
}

export function findDensestStrip(
  generation: Generation,
  width: number,
  height: number,
): Strip | null {
  const { knapsack, stockType, dimensions } = generation;
  if (!isUsableSize(stockType, width, height)) return null;
  const candidates = listCandidates(generation, width, height);
  const sampleCount = Math.min(
    generation.maxSampleCount,
    candidates.length * dimensions.length,
  );
  let bestStrip: Strip | null = null;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const dimension = knapsack.random.sampleItem(dimensions);
    const strip = sampleStrip(
      generation,
      candidates,
      dimension,
      dimension === HORIZONTAL ? width : height,
    );
    if (!bestStrip || strip.density > bestStrip.density) bestStrip = strip;
  }
  return bestStrip;
}
