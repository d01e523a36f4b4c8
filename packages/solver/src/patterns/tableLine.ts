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
    private readonly cellSize: number,
    cellCount: number,
  ) {
    this.lengths = new Int32Array(cellCount + 1);
    this.values = new Float64Array(cellCount + 1);
  }

  /** Returns the best pair of blocks that is at most `maxLength` long, or the last block if that is as good. */
  findBestBlock(maxLength: number): Block | null {
    const { lengths, values } = this;
    const lastBlock = this.blocks[this.blocks.length - 1];
    let bestValue = values[this.blocks.length - 1];
    let bestCell = 0;
    for (const cell of this.indivisibleCells) {
      if (2 * lengths[cell] > maxLength) break;
      const value =
        values[cell] + values[this.findCell(maxLength - lengths[cell])];
      if (value > bestValue + MIN_GAIN) {
        bestValue = value;
        bestCell = cell;
      }
    }
    return bestCell === 0 ? lastBlock : this.createPair(bestCell, maxLength);
  }

  listPairs(maxLength: number): Block[] {
    return this.indivisibleCells.flatMap(
      (cell) => this.createPair(cell, maxLength) ?? [],
    );
  }

  appendBlock(block: Block | null, isIndivisible: boolean): void {
    const cell = this.blocks.push(block) - 1;
    if (block === null) return;
    this.lengths[cell] = getLength(block, this.dimension);
    this.values[cell] = block.value;
    if (isIndivisible) this.indivisibleCells.push(cell);
  }

  /** Returns the last cell whose block is at most `maxLength` long. */
  private findCell(maxLength: number): number {
    const cell = Math.min(
      this.blocks.length - 1,
      Math.ceil(maxLength / this.cellSize),
    );
    return cell - Number(this.lengths[cell] > maxLength);
  }

  private createPair(cell: number, maxLength: number): Block | null {
    const first = this.blocks[cell];
    const second = this.blocks[this.findCell(maxLength - this.lengths[cell])];
    return first && second ? joinBlocks(this.dimension, first, second) : first;
  }
}
