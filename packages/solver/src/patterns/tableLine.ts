import type { Dimension } from "../packing/cutTree";
import { getLength } from "../problem/problem";
import { type Block, joinBlocks, MIN_GAIN } from "./block";

export function isMoreValuable(
  first: Block | null,
  second: Block | null,
): boolean {
  return (
    first !== null && (second === null || first.value > second.value + MIN_GAIN)
  );
}

/** One row or column of the table: the best block for each size limit in `dimension`, or null when no part fits. */
export class TableLine {
  private readonly blocks: (Block | null)[] = [null];
  private readonly lengths: Int32Array;
  private readonly values: Float64Array;
  /** The cells whose block beats every pair of shorter blocks. Only they need to start a pair. */
  private readonly indivisibleCells: number[] = [];

  constructor(
    private readonly dimension: Dimension,
    cellCount: number,
  ) {
    this.lengths = new Int32Array(cellCount + 1);
    this.values = new Float64Array(cellCount + 1);
  }

  /** Returns the best pair of blocks for the next cell, which ends at `maxLength`, or the last block if that is as good. */
  findBestBlock(maxLength: number): Block | null {
    const { lengths, values } = this;
    const nextCell = this.blocks.length;
    let bestValue = values[nextCell - 1];
    let bestCell = 0;
    for (const cell of this.indivisibleCells) {
      if (2 * lengths[cell] > maxLength) break;
      const value =
        values[cell] + values[this.findPartnerCell(cell, nextCell, maxLength)];
      if (value > bestValue + MIN_GAIN) {
        bestValue = value;
        bestCell = cell;
      }
    }
    return bestCell === 0
      ? this.blocks[nextCell - 1]
      : this.createPair(bestCell, nextCell, maxLength);
  }

  /** Returns the pairs for the last cell, which ends at `maxLength`. */
  listPairs(maxLength: number): Block[] {
    const lastCell = this.blocks.length - 1;
    return this.indivisibleCells.flatMap(
      (cell) => this.createPair(cell, lastCell, maxLength) ?? [],
    );
  }

  appendBlock(block: Block | null, isIndivisible: boolean): void {
    const cell = this.blocks.push(block) - 1;
    if (block === null) return;
    this.lengths[cell] = getLength(block, this.dimension);
    this.values[cell] = block.value;
    if (isIndivisible) this.indivisibleCells.push(cell);
  }

  /** Returns a cell whose block fits behind that of `cell` within `pairCell`, which ends at `maxLength`. */
  private findPartnerCell(
    cell: number,
    pairCell: number,
    maxLength: number,
  ): number {
    // The block of `pairCell - cell` always fits. The next one may, because blocks end before their cells do.
    const candidateCell = Math.min(this.blocks.length - 1, pairCell - cell + 1);
    const pairLength = this.lengths[cell] + this.lengths[candidateCell];
    return candidateCell - Number(pairLength > maxLength);
  }

  private createPair(
    cell: number,
    pairCell: number,
    maxLength: number,
  ): Block | null {
    const first = this.blocks[cell];
    const second = this.blocks[this.findPartnerCell(cell, pairCell, maxLength)];
    return first && second ? joinBlocks(this.dimension, first, second) : first;
  }
}
