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
import { getBreadth, isUsableSize, type StockType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Steps } from "../search/steps";
import {
  findDensestStrip,
  type Generation,
  type Strip,
} from "./findDensestStrip";
import type { Knapsack } from "./knapsack";

/** Builds the subtree of `strip` and, if `fillsGaps`, fills the gap beside each stack. */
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
    if (generation.fillsGaps && isUsableSize(stockType, gapWidth, gapHeight)) {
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
  { random }: Knapsack,
  { constraints }: StockType,
  canAlternate: boolean,
): Dimension[] {
  const firstDimension = constraints?.firstDimension ?? null;
  if (firstDimension !== null) return [getCrossDimension(firstDimension)];
  const bothDimensions: Dimension[] = [HORIZONTAL, VERTICAL];
  return canAlternate ? bothDimensions : [random.sampleItem(bothDimensions)];
}

/** Packs one sheet strip by strip with a randomized greedy heuristic. */
export function* generatePacking(
  knapsack: Knapsack,
  stockType: StockType,
  maxSampleCount: number = SEARCH_CONFIG.stripGeneration.sampleCount,
): Steps<Packing> {
  const minPieceSize = stockType.constraints?.minPieceSize ?? 0;
  const fillsGaps = knapsack.cutType !== "multistage" && minPieceSize === 0;
  const dimensions = selectStripDimensions(knapsack, stockType, fillsGaps);
  knapsack.releaseAllParts();
  const tree = new CutTree();
  const root = yield* fillRectangle(
    {
      knapsack,
      stockType,
      tree,
      minPieceSize,
      fillsGaps,
      dimensions,
      maxSampleCount,
    },
    stockType.width,
    stockType.height,
  );
  if (root !== NO_NODE) tree.attachNode(NO_NODE, root);
  return createPacking(stockType, knapsack.cutType, tree);
}
