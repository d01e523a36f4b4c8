import { type Dimension, HORIZONTAL, VERTICAL } from "../packing/cutTree";
import type { Footprint } from "../problem/problem";

/** One part, or two blocks side by side in `dimension`, with its exact size. */
export interface Block {
  readonly width: number;
  readonly height: number;
  readonly value: number;
  readonly content:
    | Footprint
    | { dimension: Dimension; first: Block; second: Block }
    | null;
}

const EMPTY_BLOCK: Block = { width: 0, height: 0, value: 0, content: null };

/** A gain below this is a rounding error. */
const MIN_GAIN = 1e-9;

export function isMoreValuable(first: Block, second: Block): boolean {
  return first.value > second.value + MIN_GAIN;
}

/** One row or column of the table: the best block for each size limit in `dimension`. */
export class TableLine {
  private readonly blocks: Block[] = [EMPTY_BLOCK];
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
  findBestBlock(maxLength: number): Block {
    const { lengths, values } = this;
    const lastBlock = this.blocks[this.blocks.length - 1];
    let bestValue = lastBlock.value;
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
    return this.indivisibleCells.map((cell) =>
      this.createPair(cell, maxLength),
    );
  }

  appendBlock(block: Block, isIndivisible: boolean): void {
    const cell = this.blocks.push(block) - 1;
    this.lengths[cell] =
      this.dimension === HORIZONTAL ? block.width : block.height;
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

  private createPair(cell: number, maxLength: number): Block {
    const { dimension } = this;
    const first = this.blocks[cell];
    const second = this.blocks[this.findCell(maxLength - this.lengths[cell])];
    return {
      width:
        dimension === HORIZONTAL
          ? first.width + second.width
          : Math.max(first.width, second.width),
      height:
        dimension === VERTICAL
          ? first.height + second.height
          : Math.max(first.height, second.height),
      value: first.value + second.value,
      content: { dimension, first, second },
    };
  }
}
