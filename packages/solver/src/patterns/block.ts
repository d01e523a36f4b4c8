import { createPacking } from "../packing/createPacking";
import {
  CutTree,
  type Dimension,
  HORIZONTAL,
  NO_NODE,
} from "../packing/cutTree";
import { hashInteger, type Packing } from "../packing/packing";
import { getLeafFootprint } from "../packing/treeTraversal";
import {
  type Footprint,
  getBreadth,
  getLength,
  type PartType,
  type Size,
  type StockType,
} from "../problem/problem";
import type { Knapsack } from "./knapsack";

/** A difference of block values below this is a rounding error. */
export const MIN_GAIN = 1e-9;

interface BlockFigures extends Size {
  readonly value: number;
  /** The sum of its parts' hashes, like `Packing.partHash`. */
  readonly partHash: number;
  /** The stages of edge-to-edge cuts that free its parts. */
  readonly stageCount: number;
  readonly dimension: Dimension;
}

// Both kinds have the same fields, which keeps property accesses monomorphic.
interface PartBlock extends BlockFigures {
  readonly partType: PartType;
  readonly first: null;
  readonly second: null;
}

interface PairBlock extends BlockFigures {
  readonly partType: null;
  readonly first: Block;
  readonly second: Block;
}

/** An immutable guillotine layout with its bounding box: one part, or two blocks in a line in `dimension`. */
export type Block = PartBlock | PairBlock;

export function createPartBlock(
  { width, height, partType }: Footprint,
  values: Float64Array,
): Block {
  return {
    width,
    height,
    value: values[partType.index],
    partHash: hashInteger(partType.index),
    stageCount: 0,
    dimension: HORIZONTAL,
    partType,
    first: null,
    second: null,
  };
}

/** Returns the stages that `block` needs when the first one divides `dimension`. */
function countStages(block: Block, dimension: Dimension): number {
  return block.stageCount + (block.dimension === dimension ? 0 : 1);
}

export function joinBlocks(
  dimension: Dimension,
  first: Block,
  second: Block,
): Block {
  const length = getLength(first, dimension) + getLength(second, dimension);
  const firstBreadth = getBreadth(first, dimension);
  const secondBreadth = getBreadth(second, dimension);
  const breadth = Math.max(firstBreadth, secondBreadth);
  return {
    width: dimension === HORIZONTAL ? length : breadth,
    height: dimension === HORIZONTAL ? breadth : length,
    value: first.value + second.value,
    partHash: (first.partHash + second.partHash) | 0,
    stageCount: Math.max(
      // Trimming the narrower block is a second stage.
      firstBreadth === secondBreadth ? 1 : 2,
      countStages(first, dimension),
      countStages(second, dimension),
    ),
    dimension,
    partType: null,
    first,
    second,
  };
}

/** Returns the subtree at `node` as a block. More than two siblings are grouped at random. */
export function convertToBlock(
  tree: CutTree,
  node: number,
  partTypes: readonly PartType[],
  knapsack: Knapsack,
): Block {
  if (tree.isLeaf(node))
    return createPartBlock(
      getLeafFootprint(tree, node, partTypes),
      knapsack.values,
    );

  const dimension = tree.getDimension(node);
  let child = tree.getFirstChild(node);
  let first = convertToBlock(tree, child, partTypes, knapsack);
  child = tree.getNextSibling(child);
  let second = convertToBlock(tree, child, partTypes, knapsack);
  child = tree.getNextSibling(child);
  for (; child !== NO_NODE; child = tree.getNextSibling(child)) {
    const block = convertToBlock(tree, child, partTypes, knapsack);
    const grouping = knapsack.random.sampleIndex(3);
    if (grouping === 0) {
      first = joinBlocks(dimension, first, block);
    } else if (grouping === 1) {
      second = joinBlocks(dimension, second, block);
    } else {
      first = joinBlocks(dimension, first, second);
      second = block;
    }
  }
  return joinBlocks(dimension, first, second);
}

function buildNode(tree: CutTree, block: Block): number {
  if (block.partType !== null) return tree.createLeaf(block);
  return tree.joinNodes(
    block.dimension,
    buildNode(tree, block.second),
    buildNode(tree, block.first),
  );
}

export function convertToPacking(
  block: Block,
  { cutType }: Knapsack,
  stockType: StockType,
): Packing {
  const tree = new CutTree();
  tree.attachNode(NO_NODE, buildNode(tree, block));
  // The clone has no spare capacity, which a column would retain.
  return createPacking(stockType, cutType, tree.clone());
}

function releaseParts(block: Block, availableCounts: Int32Array): void {
  if (block.partType !== null) {
    availableCounts[block.partType.index]++;
  } else {
    releaseParts(block.first, availableCounts);
    releaseParts(block.second, availableCounts);
  }
}

/** Takes all parts of `block` from `availableCounts`, or none when one is missing. */
function takeParts(block: Block, availableCounts: Int32Array): boolean {
  if (block.partType !== null) {
    if (availableCounts[block.partType.index] === 0) return false;
    availableCounts[block.partType.index]--;
    return true;
  }
  if (!takeParts(block.second, availableCounts)) return false;
  if (takeParts(block.first, availableCounts)) return true;
  releaseParts(block.second, availableCounts);
  return false;
}

export function arePartsAvailable(
  block: Block,
  { availableCounts }: Knapsack,
): boolean {
  if (!takeParts(block, availableCounts)) return false;
  releaseParts(block, availableCounts);
  return true;
}
