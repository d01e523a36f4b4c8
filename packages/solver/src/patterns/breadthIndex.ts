/** Finds the narrow entries of a list without visiting most of the broad ones. */
export class BreadthIndex {
  /** Per position, the nearest earlier one of smaller breadth, or -1. */
  private readonly narrowerPositions: number[] = [];

  constructor(readonly breadths: readonly number[]) {
    for (const [position, breadth] of breadths.entries())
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
}
