import type { Axis, Interval } from "../geometry/box";
import { isThinStrip } from "../geometry/breakOff";
import { appendStrip, type Strip } from "./strips";

/** A strip, or an edge of the piece, which has no blocks. */
type Neighbour = Pick<Strip, "start" | "end" | "blocks">;

/**
 * Returns the positions between two neighbours where a cut leaves no thin strip, now or
 * when a block is trimmed later: at their edges, or else inside the waste between them.
 */
function listCutPositions(
  before: Neighbour,
  after: Neighbour,
  axis: Axis,
  minPieceSize: number,
): number[] {
  const edges = [
    before.end,
    after.start,
    ...before.blocks.map(({ box }) => box[axis].end),
    ...after.blocks.map(({ box }) => box[axis].start),
  ];
  const canCut = (position: number): boolean =>
    before.end <= position &&
    position <= after.start &&
    edges.every(
      (edge) => !isThinStrip(Math.abs(position - edge), minPieceSize),
    );

  const positions = [before.end, after.start].filter(canCut);
  const dividesPiece = positions.some(
    (position) => position > before.start && position < after.end,
  );
  const wastePosition =
    before.blocks.length > 0
      ? before.end + minPieceSize
      : after.start - minPieceSize;
  return dividesPiece || !canCut(wastePosition) ? positions : [wastePosition];
}

/**
 * Widens or joins `strips` so that no cut at their ends leaves a strip under
 * `minPieceSize`. `interval` is their piece on `axis`. Reuses the elements of `strips`.
 */
export function avoidThinStrips(
  strips: Strip[],
  axis: Axis,
  interval: Interval,
  minPieceSize: number,
): Strip[] {
  const [startEdge, endEdge] = [interval.start, interval.end].map(
    (position): Neighbour => ({ start: position, end: position, blocks: [] }),
  );
  const [firstStrip, ...otherStrips] = strips;
  const separateStrips = [firstStrip];
  let previous = firstStrip;
  for (const strip of otherStrips) {
    const positions = listCutPositions(previous, strip, axis, minPieceSize);
    if (positions.length === 0) {
      appendStrip(previous, strip);
      continue;
    }
    previous.end = Math.min(...positions);
    strip.start = Math.max(...positions);
    separateStrips.push(strip);
    previous = strip;
  }
  firstStrip.start = Math.max(
    interval.start,
    ...listCutPositions(startEdge, firstStrip, axis, minPieceSize),
  );
  previous.end = Math.min(
    interval.end,
    ...listCutPositions(previous, endEdge, axis, minPieceSize),
  );
  return separateStrips;
}
