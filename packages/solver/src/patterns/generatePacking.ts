import { createPacking } from "../packing/createPacking";
import {
  CutTree,
  type Dimension,
  getCrossDimension,
  HORIZONTAL,
  NO_NODE,
  VERTICAL,
} from "../packing/cutTree";
import type { Packing } from "../packing/packing";
import { isAllowedFootprint } from "../problem/allowedFootprints";
import {
  type Footprint,
  getFootprints,
  isUsableSize,
  type StockType,
} from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Steps } from "../search/steps";
import type { Knapsack } from "./knapsack";

const CONFIG = SEARCH_CONFIG.stripGeneration;

/** Copies of one footprint, side by side across a strip. */
interface Stack {
  footprint: Footprint;
  copyCount: number;
}

interface Strip {
  dimension: Dimension;
  breadth: number;
  stacks: Stack[];
  /** Value per area. */
  density: number;
}

interface Generation {
  knapsack: Knapsack;
  stockType: StockType;
  tree: CutTree;
  /** The directions in which strips may run. */
  dimensions: readonly Dimension[];
  maxSampleCount: number;
}

function getLength(footprint: Footprint, dimension: Dimension): number {
  return dimension === HORIZONTAL ? footprint.width : footprint.height;
}

function getBreadth(footprint: Footprint, dimension: Dimension): number {
  return dimension === HORIZONTAL ? footprint.height : footprint.width;
}

function listCandidates(
  { knapsack, stockType }: Generation,
  width: number,
  height: number,
): Footprint[] {
  const candidates: Footprint[] = [];
  const shortSide = Math.min(width, height);
  for (const partType of knapsack.partTypes) {
    if (
      partType.shortSide > shortSide ||
      knapsack.availableCounts[partType.index] === 0
    )
      continue;
    for (const footprint of getFootprints(stockType, partType)) {
      if (
        footprint.width <= width &&
        footprint.height <= height &&
        isAllowedFootprint(stockType, footprint)
      )
        candidates.push(footprint);
    }
    if (candidates.length >= CONFIG.maxCandidateCount) break;
  }
  return candidates;
}

/** Returns the stack with the highest value per length that fits `length` × `breadth`. */
function findBestStack(
  { values, availableCounts }: Knapsack,
  candidates: Footprint[],
  dimension: Dimension,
  length: number,
  breadth: number,
): Stack | null {
  let bestStack: Stack | null = null;
  let bestValuePerLength = -1;
  for (const footprint of candidates) {
    const partLength = getLength(footprint, dimension);
    const partBreadth = getBreadth(footprint, dimension);
    if (partLength > length || partBreadth > breadth) continue;
    const { index } = footprint.partType;
    const copyCount = Math.min(
      availableCounts[index],
      Math.floor(breadth / partBreadth),
    );
    const value = copyCount * values[index];
    if (copyCount > 0 && value > bestValuePerLength * partLength) {
      bestValuePerLength = value / partLength;
      bestStack = { footprint, copyCount };
    }
  }
  return bestStack;
}

/** Fills a strip greedily behind a random leading part, which sets its breadth. */
function sampleStrip(
  knapsack: Knapsack,
  candidates: Footprint[],
  dimension: Dimension,
  length: number,
): Strip {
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
        knapsack,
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

function findDensestStrip(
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
      knapsack,
      candidates,
      dimension,
      dimension === HORIZONTAL ? width : height,
    );
    if (!bestStrip || strip.density > bestStrip.density) bestStrip = strip;
  }
  return bestStrip;
}

/** Builds the subtree of `strip` and, unless stages are limited, fills the gap beside each stack. */
function* buildStripNode(
  generation: Generation,
  { dimension, breadth, stacks }: Strip,
): Steps<number> {
  const { tree, knapsack, stockType } = generation;
  const crossDimension = getCrossDimension(dimension);
  for (const { footprint, copyCount } of stacks)
    knapsack.availableCounts[footprint.partType.index] -= copyCount;

  let stripNode = NO_NODE;
  for (const { footprint, copyCount } of stacks) {
    let stackNode = NO_NODE;
    for (let count = 0; count < copyCount; count++)
      stackNode = tree.joinNodes(
        crossDimension,
        stackNode,
        tree.createLeaf(footprint),
      );
    const gap = breadth - copyCount * getBreadth(footprint, dimension);
    const gapWidth = dimension === HORIZONTAL ? footprint.width : gap;
    const gapHeight = dimension === HORIZONTAL ? gap : footprint.height;
    if (
      knapsack.cutType !== "multistage" &&
      isUsableSize(stockType, gapWidth, gapHeight)
    ) {
      const gapNode = yield* fillRectangle(generation, gapWidth, gapHeight);
      stackNode = tree.joinNodes(crossDimension, gapNode, stackNode);
    }
    stripNode = tree.joinNodes(dimension, stripNode, stackNode);
  }
  return stripNode;
}

/** Returns a detached subtree, or `NO_NODE` when no part fits. */
function* fillRectangle(
  generation: Generation,
  width: number,
  height: number,
): Steps<number> {
  const strips: { dimension: Dimension; node: number }[] = [];
  let freeWidth = width;
  let freeHeight = height;
  for (;;) {
    const strip = findDensestStrip(generation, freeWidth, freeHeight);
    yield;
    if (!strip) break;
    strips.push({
      dimension: strip.dimension,
      node: yield* buildStripNode(generation, strip),
    });
    if (strip.dimension === HORIZONTAL) freeHeight -= strip.breadth;
    else freeWidth -= strip.breadth;
  }
  return strips.reduceRight(
    (remainder, { dimension, node }) =>
      generation.tree.joinNodes(getCrossDimension(dimension), remainder, node),
    NO_NODE,
  );
}

function selectStripDimensions(
  { cutType, random }: Knapsack,
  { constraints }: StockType,
): Dimension[] {
  const firstDimension = constraints?.firstDimension ?? null;
  if (firstDimension !== null) return [getCrossDimension(firstDimension)];
  const bothDimensions: Dimension[] = [HORIZONTAL, VERTICAL];
  return cutType === "multistage"
    ? [random.sampleItem(bothDimensions)]
    : bothDimensions;
}

/** Packs one sheet strip by strip with a randomized greedy heuristic. */
export function* generatePacking(
  knapsack: Knapsack,
  stockType: StockType,
  maxSampleCount: number = CONFIG.sampleCount,
): Steps<Packing> {
  const dimensions = selectStripDimensions(knapsack, stockType);
  knapsack.releaseAllParts();
  const tree = new CutTree();
  const root = yield* fillRectangle(
    { knapsack, stockType, tree, dimensions, maxSampleCount },
    stockType.width,
    stockType.height,
  );
  if (root !== NO_NODE) tree.attachNode(NO_NODE, root);
  return createPacking(stockType, knapsack.cutType, tree);
}
