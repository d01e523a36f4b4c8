/*
 * In a layout with many stages, each stage cuts a few narrow strips off a piece whose longest
 * strip holds most of the blocks. Such a strip stays in two block trees, and the stage sees it
 * as one block. A block leaves the trees only for a piece that is at most half as long.
 */
import { type Axis, getCrossAxis, getLength } from "../geometry/box";
import { type Block, sortBlocksOnAxis } from "./blocks";
import { BlockTree } from "./blockTree";
import { partitionBlocks, type Strip } from "./strips";

/** Below this, visiting every block at each stage is faster than building trees. */
const MIN_TREE_BLOCK_COUNT = 256;

interface ListGroup {
  /** Sorted on the cut axis. */
  blocks: readonly Block[];
  /** `blocks` sorted on the cross axis, so that no stage has to sort. */
  crossBlocks: readonly Block[];
  longestStrip: null;
}

interface TreeGroup {
  /** Sorted on the cut axis. One of them is the `boundingBlock` of `longestStrip`. */
  blocks: readonly Block[];
  longestStrip: TreeStrip;
}

/** The blocks of one strip, on the cut axis and on the cross axis. */
interface TreeStrip {
  boundingBlock: Block;
  tree: BlockTree;
  crossTree: BlockTree;
}

/** The blocks on one piece, arranged for the axis that its next cuts divide. */
export type BlockGroup = ListGroup | TreeGroup;

/** Moves all blocks but those of the longest strip out of the trees. Too few blocks become lists. */
function createGroupFromTrees(
  tree: BlockTree,
  crossTree: BlockTree,
): BlockGroup {
  if (tree.blockCount < MIN_TREE_BLOCK_COUNT) {
    return {
      blocks: tree.extractBlocks(),
      crossBlocks: crossTree.extractBlocks(),
      longestStrip: null,
    };
  }
  const { start, end } = tree.getBounds();
  const interval = tree
    .listStripIntervals()
    .reduce((longest, other) =>
      getLength(other) > getLength(longest) ? other : longest,
    );
  const blocksBefore = tree.extractBlocks({ start, end: interval.start });
  const blocksAfter = tree.extractBlocks({ start: interval.end, end });
  for (const block of blocksBefore.concat(blocksAfter))
    crossTree.removeBlock(block);

  const [xTree, yTree] =
    tree.axis === "x" ? [tree, crossTree] : [crossTree, tree];
  const boundingBlock = {
    box: { x: xTree.getBounds(), y: yTree.getBounds() },
    placementIndex: null,
  };
  return {
    blocks: blocksBefore.concat(boundingBlock, blocksAfter),
    longestStrip: { boundingBlock, tree, crossTree },
  };
}

/** Returns `group`, whose cuts divide `axis`, with trees if it is large enough to profit from them. */
export function indexGroup(group: BlockGroup, axis: Axis): BlockGroup {
  if (group.longestStrip || group.blocks.length < MIN_TREE_BLOCK_COUNT)
    return group;
  return createGroupFromTrees(
    new BlockTree(group.blocks, axis),
    new BlockTree(group.crossBlocks, getCrossAxis(axis)),
  );
}

function splitTreeGroup(
  { boundingBlock, tree, crossTree }: TreeStrip,
  strips: readonly Strip[],
): BlockGroup[] {
  return strips.map(({ blocks }) => {
    if (!blocks.includes(boundingBlock)) {
      return {
        blocks: sortBlocksOnAxis(blocks, crossTree.axis),
        crossBlocks: blocks,
        longestStrip: null,
      };
    }
    // The other blocks are those of the strips that were merged with the longest one.
    for (const block of blocks) {
      if (block === boundingBlock) continue;
      tree.restoreBlock(block);
      crossTree.restoreBlock(block);
    }
    return createGroupFromTrees(crossTree, tree);
  });
}

/** Returns the group of each of `strips`, which divide `axis`, arranged for the cross axis. Consumes `group`. */
export function splitGroup(
  group: BlockGroup,
  strips: readonly Strip[],
  axis: Axis,
): BlockGroup[] {
  if (group.longestStrip) return splitTreeGroup(group.longestStrip, strips);

  const { blocks, crossBlocks } = group;
  if (strips.length === 1)
    return [{ blocks: crossBlocks, crossBlocks: blocks, longestStrip: null }];
  const crossLists = partitionBlocks(crossBlocks, strips, axis);
  return strips.map((strip, index) => ({
    blocks: crossLists[index],
    crossBlocks: strip.blocks,
    longestStrip: null,
  }));
}

/** Returns every block of `group`, those in its trees included. Consumes `group`. */
export function extractGroupBlocks({
  blocks,
  longestStrip,
}: BlockGroup): readonly Block[] {
  if (!longestStrip) return blocks;
  return blocks.flatMap((block) =>
    block === longestStrip.boundingBlock
      ? longestStrip.tree.extractBlocks()
      : block,
  );
}
