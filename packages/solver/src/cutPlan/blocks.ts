import type { Axis, Box } from "../geometry/box";

/** A region that no cut may cross: a part, or an offcut that must stay whole. */
export interface Block {
  box: Box;
  /** Null for an offcut. */
  placementIndex: number | null;
}

/** The same blocks twice, ordered by their start on each axis. */
export type SortedBlocks = Readonly<Record<Axis, readonly Block[]>>;

const START_COMPARATORS: Record<Axis, (first: Block, second: Block) => number> =
  {
    x: (first, second) => first.box.x.start - second.box.x.start,
    y: (first, second) => first.box.y.start - second.box.y.start,
  };

export function createPartBlocks(partBoxes: readonly Box[]): Block[] {
  return partBoxes.map((box, placementIndex) => ({ box, placementIndex }));
}

export function sortBlocksOnAxis(
  blocks: readonly Block[],
  axis: Axis,
): Block[] {
  return [...blocks].sort(START_COMPARATORS[axis]);
}

export function sortBlocks(blocks: readonly Block[]): SortedBlocks {
  return { x: sortBlocksOnAxis(blocks, "x"), y: sortBlocksOnAxis(blocks, "y") };
}

export function addOffcutBlock({ x, y }: SortedBlocks, box: Box): SortedBlocks {
  const block = { box, placementIndex: null };
  return {
    x: sortBlocksOnAxis(x.concat(block), "x"),
    y: sortBlocksOnAxis(y.concat(block), "y"),
  };
}
