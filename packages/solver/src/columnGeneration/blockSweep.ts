import type { Dimension } from "../packing/cutTree";
import type { Block } from "../patterns/block";
import { getBreadth, getLength, type Size } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";

const CONFIG = SEARCH_CONFIG.recombination;

/** The position of no block. Its length and value are 0. */
export const NO_BLOCK = 0;

const MAX_ITEM_COUNT = 2 ** 20;

/** Returns a copy in ascending order. Sorting numbers that encode the index needs no comparator, which is several times faster. */
export function sortByBreadth<Item extends Size>(
  items: readonly Item[],
  dimension: Dimension,
): Item[] {
  const keys = new Float64Array(items.length);
  for (let index = 0; index < items.length; index++)
    keys[index] = getBreadth(items[index], dimension) * MAX_ITEM_COUNT + index;
  keys.sort();
  const sortedItems: Item[] = [];
  for (let index = 0; index < items.length; index++)
    sortedItems.push(items[keys[index] & (MAX_ITEM_COUNT - 1)]);
  return sortedItems;
}

/**
 * Admits blocks in ascending order of breadth, at positions from 1, and finds the
 * most valuable admitted block for a length in constant time.
 */
export class BlockSweep {
  readonly lengths: Int32Array;
  readonly values: Float64Array;
  lastPosition = NO_BLOCK;
  private readonly blocks: Block[];
  /** Per cell of the length axis, the best block that ends in or before it. */
  private readonly bestPositions = new Int32Array(CONFIG.cellCount + 2);
  private readonly cellsPerLength: number;

  constructor(
    blocks: readonly Block[],
    readonly dimension: Dimension,
    maxLength: number,
  ) {
    this.blocks = sortByBreadth(blocks, dimension);
    this.lengths = new Int32Array(blocks.length + 1);
    this.values = new Float64Array(blocks.length + 1);
    this.cellsPerLength = CONFIG.cellCount / maxLength;
  }

  getBlock(position: number): Block {
    return this.blocks[position - 1];
  }

  admitBlocks(maxBreadth: number): void {
    const { blocks, dimension, lengths, values, bestPositions } = this;
    while (
      this.lastPosition < blocks.length &&
      getBreadth(blocks[this.lastPosition], dimension) <= maxBreadth
    ) {
      const position = ++this.lastPosition;
      const block = this.getBlock(position);
      lengths[position] = getLength(block, dimension);
      values[position] = block.value;
      for (
        let cell = this.getCell(lengths[position]);
        cell < bestPositions.length &&
        values[bestPositions[cell]] < block.value;
        cell++
      )
        bestPositions[cell] = position;
    }
  }

  /** Returns `NO_BLOCK` when every block is longer than `maxLength`. */
  findBestPosition(maxLength: number): number {
    const cell = this.getCell(maxLength);
    const position = this.bestPositions[cell];
    return this.lengths[position] <= maxLength
      ? position
      : this.bestPositions[cell - 1];
  }

  private getCell(length: number): number {
    return 1 + ((length * this.cellsPerLength) | 0);
  }
}
