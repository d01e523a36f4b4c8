import { type Dimension, HORIZONTAL } from "../packing/cutTree";
import type { Footprint } from "../problem/problem";

/** Footprints in ascending order of their length in one dimension, as flat arrays for fast scans. */
export class FootprintIndex {
  readonly lengths: number[];
  readonly breadths: number[];
  readonly partTypeIndices: number[];
  /** Per position, the nearest earlier one of smaller breadth, or -1. */
  private readonly narrowerPositions: number[] = [];

  constructor(
    readonly footprints: readonly Footprint[],
    readonly dimension: Dimension,
  ) {
    const widths = footprints.map(({ width }) => width);
    const heights = footprints.map(({ height }) => height);
    this.lengths = dimension === HORIZONTAL ? widths : heights;
    this.breadths = dimension === HORIZONTAL ? heights : widths;
    this.partTypeIndices = footprints.map(({ partType }) => partType.index);
    for (const [position, breadth] of this.breadths.entries())
      this.narrowerPositions.push(
        this.findNarrowPosition(position - 1, breadth - 1),
      );
  }

  /** Returns the last position up to `lastPosition` whose breadth is at most `maxBreadth`, or -1. */
  findNarrowPosition(lastPosition: number, maxBreadth: number): number {
    let position = lastPosition;
    while (position >= 0 && this.breadths[position] > maxBreadth)
      position = this.narrowerPositions[position];
    return position;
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
