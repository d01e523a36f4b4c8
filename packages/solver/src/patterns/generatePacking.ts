import {
  type Axis,
  type CutNode,
  createLeaf,
  getCrossAxis,
  joinNodes,
} from "../packing/cutTree";
import type { Packing } from "../packing/packing";
import { TreePacking } from "../packing/treePacking";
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
  axis: Axis;
  breadth: number;
  stacks: Stack[];
  /** Value per area. */
  density: number;
}

interface Generation {
  knapsack: Knapsack;
  stockType: StockType;
  /** The demand per part type that the packing has not used yet. */
  availableCounts: Int32Array;
}

function getLength(footprint: Footprint, axis: Axis): number {
  return axis === "x" ? footprint.width : footprint.height;
}

function getBreadth(footprint: Footprint, axis: Axis): number {
  return axis === "x" ? footprint.height : footprint.width;
}

function listCandidates(
  { knapsack, stockType, availableCounts }: Generation,
  width: number,
  height: number,
): Footprint[] {
  const candidates: Footprint[] = [];
  const shortSide = Math.min(width, height);
  for (const partType of knapsack.partTypes) {
    if (partType.shortSide > shortSide || availableCounts[partType.index] === 0)
      continue;
    for (const footprint of getFootprints(stockType, partType)) {
      if (footprint.width <= width && footprint.height <= height)
        candidates.push(footprint);
    }
    if (candidates.length >= CONFIG.maxCandidateCount) break;
  }
  return candidates;
}

/** Returns the stack with the highest value per length that fits `length` × `breadth`. */
function findBestStack(
  { knapsack, availableCounts }: Generation,
  candidates: Footprint[],
  axis: Axis,
  length: number,
  breadth: number,
): Stack | null {
  let bestStack: Stack | null = null;
  let bestValuePerLength = -1;
  for (const footprint of candidates) {
    const partLength = getLength(footprint, axis);
    const partBreadth = getBreadth(footprint, axis);
    if (partLength > length || partBreadth > breadth) continue;
    const { index } = footprint.partType;
    const copyCount = Math.min(
      availableCounts[index],
      Math.floor(breadth / partBreadth),
    );
    const value = copyCount * knapsack.values[index];
    if (copyCount > 0 && value > bestValuePerLength * partLength) {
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
  axis: Axis,
  length: number,
): Strip {
  const { knapsack, availableCounts } = generation;
  const leader =
    candidates[
      Math.floor(
        knapsack.random.sampleFloat() ** CONFIG.leaderBias * candidates.length,
      )
    ];
  const breadth = getBreadth(leader, axis);
  const stacks: Stack[] = [];
  let freeLength = length;
  let value = 0;
  let stack: Stack | null = { footprint: leader, copyCount: 1 };
  while (stack) {
    const { index } = stack.footprint.partType;
    const stackLength = getLength(stack.footprint, axis);
    stacks.push(stack);
    availableCounts[index] -= stack.copyCount;
    value += stack.copyCount * knapsack.values[index];
    freeLength -= stackLength;
    const isStillBest =
      stacks.length > 1 &&
      stackLength <= freeLength &&
      stack.copyCount <= availableCounts[index];
    if (!isStillBest)
      stack = findBestStack(generation, candidates, axis, freeLength, breadth);
  }
  for (const { footprint, copyCount } of stacks)
    availableCounts[footprint.partType.index] += copyCount;
  return { axis, breadth, stacks, density: value / (length * breadth) };
}

function findDensestStrip(
  generation: Generation,
  width: number,
  height: number,
  axes: readonly Axis[],
): Strip | null {
  if (!isUsableSize(generation.stockType, width, height)) return null;
  const candidates = listCandidates(generation, width, height);
  const sampleCount = Math.min(
    CONFIG.sampleCount,
    candidates.length * axes.length,
  );
  let bestStrip: Strip | null = null;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const axis = generation.knapsack.random.sampleItem(axes);
    const strip = sampleStrip(
      generation,
      candidates,
      axis,
      axis === "x" ? width : height,
    );
    if (!bestStrip || strip.density > bestStrip.density) bestStrip = strip;
  }
  return bestStrip;
}

/** Builds the tree of `strip` and, unless stages are limited, fills the gap beside each stack. */
function* buildStripNode(
  generation: Generation,
  { axis, breadth, stacks }: Strip,
  axes: readonly Axis[],
): Steps<CutNode> {
  for (const { footprint, copyCount } of stacks)
    generation.availableCounts[footprint.partType.index] -= copyCount;

  const stackNodes: CutNode[] = [];
  for (const { footprint, copyCount } of stacks) {
    const nodes: CutNode[] = [];
    while (nodes.length < copyCount) nodes.push(createLeaf(footprint));
    const gapBreadth = breadth - copyCount * getBreadth(footprint, axis);
    const gapWidth = axis === "x" ? footprint.width : gapBreadth;
    const gapHeight = axis === "x" ? gapBreadth : footprint.height;
    if (
      generation.knapsack.cutType !== "multistage" &&
      isUsableSize(generation.stockType, gapWidth, gapHeight)
    ) {
      const gapNode = yield* fillRectangle(
        generation,
        gapWidth,
        gapHeight,
        axes,
      );
      if (gapNode) nodes.push(gapNode);
    }
    stackNodes.push(joinNodes(getCrossAxis(axis), nodes));
  }
  return joinNodes(axis, stackNodes);
}

function* fillRectangle(
  generation: Generation,
  width: number,
  height: number,
  axes: readonly Axis[],
): Steps<CutNode | null> {
  const strips: { axis: Axis; node: CutNode }[] = [];
  let freeWidth = width;
  let freeHeight = height;
  for (;;) {
    const strip = findDensestStrip(generation, freeWidth, freeHeight, axes);
    yield;
    if (!strip) break;
    strips.push({
      axis: strip.axis,
      node: yield* buildStripNode(generation, strip, axes),
    });
    if (strip.axis === "x") freeHeight -= strip.breadth;
    else freeWidth -= strip.breadth;
  }
  return strips.reduceRight<CutNode | null>(
    (remainder, { axis, node }) =>
      remainder ? joinNodes(getCrossAxis(axis), [node, remainder]) : node,
    null,
  );
}

/** Packs one sheet strip by strip with a randomized greedy heuristic. */
export function* generatePacking(
  knapsack: Knapsack,
  stockType: StockType,
): Steps<Packing> {
  const bothAxes: Axis[] = ["x", "y"];
  const axes =
    knapsack.cutType === "multistage"
      ? [knapsack.random.sampleItem(bothAxes)]
      : bothAxes;
  const generation = {
    knapsack,
    stockType,
    availableCounts: knapsack.demands.slice(),
  };
  const root = yield* fillRectangle(
    generation,
    stockType.width,
    stockType.height,
    axes,
  );
  return TreePacking.fromTree(stockType, knapsack.cutType, root);
}
