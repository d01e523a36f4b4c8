import { sortDescending } from "../collections";
import { getMaxStage } from "../model/job";
import { HORIZONTAL, VERTICAL } from "../packing/cutTree";
import { hashInteger } from "../packing/packing";
import { TreePacking } from "../packing/treePacking";
import {
  arePartsAvailable,
  type Block,
  convertToBlock,
  convertToPacking,
  createPartBlock,
  joinBlocks,
  MIN_GAIN,
} from "../patterns/block";
import type { Knapsack } from "../patterns/knapsack";
import {
  type FootprintTable,
  getBreadth,
  getLength,
  type StockType,
} from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Steps } from "../search/steps";
import { BlockSweep, NO_BLOCK, sortByBreadth } from "./blockSweep";
import { collectHoles, fillHole, type Hole } from "./hole";
import type { MasterProblem } from "./masterProblem";
import { dropCheapParts, rotateBlock } from "./transformBlock";

const CONFIG = SEARCH_CONFIG.recombination;

/** Omits parts of little value, which would only shrink holes and exhaust demand. */
function createParentLayout(
  { tree, stockType }: TreePacking,
  knapsack: Knapsack,
): Block {
  const { partTypes } = stockType.footprints;
  const layout = convertToBlock(tree, tree.root, partTypes, knapsack);
  const valueShare =
    CONFIG.maxDroppedValueShare * knapsack.random.sampleFloat();
  return (
    dropCheapParts(layout, (valueShare * layout.value) / stockType.area) ??
    layout
  );
}

/** Returns the holes of random columns, preferring high levels. Blocks only move between stock of equal kerf and grain. */
function* sampleHoles(
  master: MasterProblem,
  knapsack: Knapsack,
  footprints: FootprintTable,
): Steps<Hole[]> {
  const maxHoleCount = Math.min(
    CONFIG.maxHoleCount,
    CONFIG.minHoleCount + CONFIG.holesPerPartType * knapsack.partTypes.length,
  );
  const columns = sortDescending(
    master.columns,
    ({ level }) => Math.sqrt(level) * knapsack.random.sampleFloat(),
  );
  const holes: Hole[] = [];
  for (const { packing } of columns) {
    const { stockType } = packing;
    if (
      !(packing instanceof TreePacking) ||
      stockType.footprints !== footprints
    )
      continue;
    if (holes.length + packing.tree.getNodeCount() > maxHoleCount) break;
    const parentLayout = createParentLayout(packing, knapsack);
    const minGain = master.getAdmissionValue(stockType) - parentLayout.value;
    collectHoles({ stockType, parentLayout, minGain, layout: null }, holes);
    yield;
  }
  return holes;
}

/** Returns the open parts and the distinct pairs in `holes`, in each orientation. A whole layout fits no other hole. */
function listBlocks(
  holes: readonly Hole[],
  { partTypes, values }: Knapsack,
  footprints: FootprintTable,
): Block[] {
  const blocks: Block[] = [];
  for (const { index } of partTypes) {
    for (const footprint of footprints.byPartType[index])
      blocks.push(createPartBlock(footprint, values));
  }
  const hashes = new Set<number>();
  for (const { block, outerHole } of holes) {
    if (outerHole === null || block.partType !== null) continue;
    const hash = block.partHash ^ hashInteger(block.width) ^ block.height;
    if (hashes.has(hash)) continue;
    hashes.add(hash);
    blocks.push(block);
    const rotatedBlock = rotateBlock(block, footprints, values);
    if (rotatedBlock) blocks.push(rotatedBlock);
  }
  return blocks;
}

/** Makes the layout with `block` in `hole` the offspring, if it is new and feasible. */
function offerBlock(
  master: MasterProblem,
  knapsack: Knapsack,
  hole: Hole,
  block: Block,
): void {
  const { offspring } = hole;
  const hashChange = block.partHash - hole.block.partHash;
  if (
    hashChange === 0 ||
    master.hasColumn(
      offspring.stockType,
      offspring.parentLayout.partHash + hashChange,
    )
  )
    return;
  const layout = fillHole(hole, block);
  if (
    layout.stageCount <= getMaxStage(knapsack.cutType) &&
    arePartsAvailable(layout, knapsack)
  ) {
    offspring.layout = layout;
    offspring.minGain = block.value - hole.block.value + MIN_GAIN;
  }
}

/** Offers the blocks that come closest to the breadth of `hole`, each with the best block for the remaining length. */
function scanHole(
  master: MasterProblem,
  knapsack: Knapsack,
  sweep: BlockSweep,
  hole: Hole,
): void {
  const { dimension, lengths, values } = sweep;
  sweep.admitBlocks(getBreadth(hole, dimension));
  const maxLength = getLength(hole, dimension);
  const endPosition = Math.max(
    NO_BLOCK,
    sweep.lastPosition - CONFIG.scannedBlockCount,
  );
  let minValue = hole.block.value + hole.offspring.minGain;
  for (let first = sweep.lastPosition; first > endPosition; first--) {
    if (lengths[first] > maxLength) continue;
    const second = sweep.findBestPosition(maxLength - lengths[first]);
    if (values[first] + values[second] <= minValue) continue;
    const block =
      second === NO_BLOCK
        ? sweep.getBlock(first)
        : joinBlocks(dimension, sweep.getBlock(first), sweep.getBlock(second));
    offerBlock(master, knapsack, hole, block);
    minValue = hole.block.value + hole.offspring.minGain;
  }
}

/**
 * Pricing by recombination: replaces one block of a column with one or two blocks
 * of any columns. Those blocks waste little, and a sweep evaluates a pair of them in constant time.
 */
export function* recombineColumns(
  master: MasterProblem,
  knapsack: Knapsack,
  stockTypes: readonly StockType[],
): Steps {
  const { footprints } = knapsack.random.sampleItem(stockTypes);
  const holes = yield* sampleHoles(master, knapsack, footprints);
  const blocks = listBlocks(holes, knapsack, footprints);
  // The local search already replaces single parts.
  const largeHoles = holes.filter(
    ({ block, outerHole }) => block.partType === null || outerHole === null,
  );
  knapsack.releaseAllParts();
  for (const dimension of [HORIZONTAL, VERTICAL] as const) {
    const maxLength = Math.max(
      ...stockTypes.map((stockType) => getLength(stockType, dimension)),
    );
    const sweep = new BlockSweep(blocks, dimension, maxLength);
    let holeCount = 0;
    for (const hole of sortByBreadth(largeHoles, dimension)) {
      scanHole(master, knapsack, sweep, hole);
      if (++holeCount % CONFIG.holesPerIteration === 0) yield;
    }
  }
  for (const { outerHole, offspring } of largeHoles) {
    if (outerHole !== null || offspring.layout === null) continue;
    master.addPacking(
      convertToPacking(offspring.layout, knapsack, offspring.stockType),
    );
    yield;
  }
}
