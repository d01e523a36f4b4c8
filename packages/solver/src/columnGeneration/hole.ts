import { HORIZONTAL } from "../packing/cutTree";
import { type Block, joinBlocks } from "../patterns/block";
import type { Size, StockType } from "../problem/problem";

/** The best new layout that the holes of one column have given. */
export interface Offspring {
  readonly stockType: StockType;
  readonly parentLayout: Block;
  /** The next layout must gain more than this over `parentLayout`. It may be negative. */
  minGain: number;
  layout: Block | null;
}

/** The rectangle that is free when `block` leaves a layout and the other blocks move away from it. */
export interface Hole extends Size {
  readonly block: Block;
  /** The other half of the pair in `outerHole`. Both are null when the hole is the whole sheet. */
  readonly sibling: Block | null;
  readonly outerHole: Hole | null;
  readonly offspring: Offspring;
}

function createInnerHole(outerHole: Hole, block: Block, sibling: Block): Hole {
  const isHorizontal = outerHole.block.dimension === HORIZONTAL;
  return {
    width: outerHole.width - (isHorizontal ? sibling.width : 0),
    height: outerHole.height - (isHorizontal ? 0 : sibling.height),
    block,
    sibling,
    outerHole,
    offspring: outerHole.offspring,
  };
}

/** Appends the hole of every block of the parent layout to `holes`. */
export function collectHoles(offspring: Offspring, holes: Hole[]): void {
  const firstIndex = holes.length;
  holes.push({
    width: offspring.stockType.width,
    height: offspring.stockType.height,
    block: offspring.parentLayout,
    sibling: null,
    outerHole: null,
    offspring,
  });
  for (let index = firstIndex; index < holes.length; index++) {
    const hole = holes[index];
    const { block } = hole;
    if (block.partType === null)
      holes.push(
        createInnerHole(hole, block.first, block.second),
        createInnerHole(hole, block.second, block.first),
      );
  }
}

/** Returns the whole layout with `block` in `hole`. */
export function fillHole({ sibling, outerHole }: Hole, block: Block): Block {
  if (sibling === null || outerHole === null) return block;
  return fillHole(
    outerHole,
    joinBlocks(outerHole.block.dimension, sibling, block),
  );
}
