import type { Axis, Box } from "../geometry/box";

/** A region that no cut may cross: a part, or an offcut that must stay whole. */
export interface Block {
  box: Box;
  /** Null for an offcut. */
  placementIndex: number | null;
}

/** The same blocks twice, ordered by their start on each axis. */
export type SortedBlocks = Readonly<Record<Axis, readonly Block[]>>;

export function createPartBlocks(partBoxes: readonly Box[]): Block[] {
  return partBoxes.map((box, placementIndex) => ({ box, placementIndex }));
}

export function sortBlocks(blocks: readonly Block[]): SortedBlocks {
  return {
    x: [...blocks].sort(
      (first, second) => first.box.x.start - second.box.x.start,
    ),
    y: [...blocks].sort(
      (first, second) => first.box.y.start - second.box.y.start,
    ),
  };
}
