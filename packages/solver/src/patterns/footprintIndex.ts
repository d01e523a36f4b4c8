import { type Dimension, HORIZONTAL } from "../packing/cutTree";
import type { Footprint } from "../problem/problem";
import { BreadthIndex } from "./breadthIndex";

/** Footprints in ascending order of their length in one dimension, as flat arrays for fast scans. */
export class FootprintIndex {
  readonly lengths: number[];
  readonly breadthIndex: BreadthIndex;
  readonly partTypeIndices: number[];

  constructor(
    readonly footprints: readonly Footprint[],
    readonly dimension: Dimension,
  ) {
    const widths = footprints.map(({ width }) => width);
    const heights = footprints.map(({ height }) => height);
    this.lengths = dimension === HORIZONTAL ? widths : heights;
    this.breadthIndex = new BreadthIndex(
      dimension === HORIZONTAL ? heights : widths,
    );
    this.partTypeIndices = footprints.map(({ partType }) => partType.index);
  }

  /** Returns the last position whose length is at most `maxLength`, or -1. */
  findLastPosition(maxLength: number): number {
    let low = 0;
    let high = this.lengths.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.lengths[middle] <= maxLength) low = middle + 1;
      else high = middle;
    }
    return low - 1;
  }
}
