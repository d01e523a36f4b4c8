import {
  type Axis,
  type Box,
  getCrossAxis,
  type Interval,
} from "../geometry/box";
import type { SheetGeometry } from "../geometry/sheetGeometry";
import { avoidThinStrips } from "./avoidThinStrips";
import type { Block, SortedBlocks } from "./blocks";
import { createPiece, type Piece, splitPiece } from "./pieceTree";
import { hasGap } from "./sheetPlan";
import {
  findStrips,
  mergeAlignedStrips,
  partitionBlocks,
  type Strip,
} from "./strips";

const TRIM_STAGE = 0;
const TRIM_AXIS_ORDER = ["y", "x"] as const;

interface SplitStrategy {
  /** The axis that the cuts of stage 1 divide. */
  firstAxis: Axis;
  maxStage: number;
  /** Merging saves cuts. Not merging gives the fewest stages possible for `firstAxis`. */
  mergesStrips: boolean;
}

/** Unless `hasMergedStrips`, the result does not depend on `mergesStrips`. */
type PieceTreeResult =
  | { root: Piece; hasMergedStrips: boolean }
  /** `blocks` lie on one piece that the strategy cannot cut any further. */
  | { root: null; hasMergedStrips: boolean; blocks: readonly Block[] };

/** A piece that holds `blocks` and whose next cuts divide `axis`. */
interface PendingPiece {
  piece: Piece;
  /** Sorted on `axis`. */
  blocks: readonly Block[];
  /** `blocks` sorted on the cross axis, so that no stage has to sort. */
  crossBlocks: readonly Block[];
  axis: Axis;
  stage: number;
}

/** Cuts the trimmed edges off `root` and returns the usable piece. */
function cutTrim(root: Piece, usableBox: Box): Piece {
  let piece = root;
  for (const axis of TRIM_AXIS_ORDER) {
    const { start, end } = usableBox[axis];
    if (hasGap(piece.box[axis].start, start)) {
      piece = splitPiece(piece, axis, start, TRIM_STAGE).after;
    }
    if (hasGap(end, piece.box[axis].end)) {
      piece = splitPiece(piece, axis, end, TRIM_STAGE).before;
    }
  }
  return piece;
}

/** Cuts `piece` at both ends of every strip and returns the strips' pieces. */
function cutStrips(
  { piece, crossBlocks, axis, stage }: PendingPiece,
  strips: readonly Strip[],
): PendingPiece[] {
  const nextBlocks = partitionBlocks(crossBlocks, strips, axis);
  const nextAxis = getCrossAxis(axis);
  let remainder = piece;
  return strips.map(({ start, end, blocks }, index) => {
    if (hasGap(remainder.box[axis].start, start)) {
      remainder = splitPiece(remainder, axis, start, stage).after;
    }
    let stripPiece = remainder;
    if (hasGap(end, remainder.box[axis].end)) {
      const split = splitPiece(remainder, axis, end, stage);
      stripPiece = split.before;
      remainder = split.after;
    }
    return {
      piece: stripPiece,
      blocks: nextBlocks[index],
      crossBlocks: blocks,
      axis: nextAxis,
      stage: stage + 1,
    };
  });
}

function planStrips(
  { piece, axis }: PendingPiece,
  tightStrips: Strip[],
  { minPieceSize }: SheetGeometry,
  { mergesStrips }: SplitStrategy,
): Strip[] {
  const strips = mergesStrips
    ? mergeAlignedStrips(tightStrips, piece.box[getCrossAxis(axis)])
    : tightStrips;
  return minPieceSize > 0
    ? avoidThinStrips(strips, axis, piece.box[axis], minPieceSize)
    : strips;
}

function fillsInterval(inner: Interval, outer: Interval): boolean {
  return !hasGap(outer.start, inner.start) && !hasGap(inner.end, outer.end);
}

function fillsPiece({ box }: Block, piece: Piece): boolean {
  return fillsInterval(box.x, piece.box.x) && fillsInterval(box.y, piece.box.y);
}

/** Frees the disjoint `blocks` with edge-to-edge cuts, alternating the axis at each stage. */
export function buildPieceTree(
  sheet: SheetGeometry,
  blocks: SortedBlocks,
  strategy: SplitStrategy,
): PieceTreeResult {
  const root = createPiece(sheet.sheetBox);
  const usablePiece = cutTrim(root, sheet.usableBox);
  const axis = strategy.firstAxis;
  const stack: PendingPiece[] = [
    {
      piece: usablePiece,
      blocks: blocks[axis],
      crossBlocks: blocks[getCrossAxis(axis)],
      axis,
      stage: 1,
    },
  ];

  let hasMergedStrips = false;
  for (let pending = stack.pop(); pending; pending = stack.pop()) {
    const { piece } = pending;
    if (pending.blocks.length === 1 && fillsPiece(pending.blocks[0], piece)) {
      piece.placementIndex = pending.blocks[0].placementIndex;
      continue;
    }

    const tightStrips = findStrips(pending.blocks, pending.axis);
    const strips = planStrips(pending, tightStrips, sheet, strategy);
    hasMergedStrips ||= strips.length < tightStrips.length;
    const stripPieces = cutStrips(pending, strips);
    if (!piece.split || pending.stage > strategy.maxStage) {
      return { root: null, hasMergedStrips, blocks: pending.blocks };
    }
    for (const stripPiece of stripPieces) stack.push(stripPiece);
  }
  return { root, hasMergedStrips };
}
