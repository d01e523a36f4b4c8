import { type Axis, type Box, getCrossAxis } from "../geometry/box";
import type { SheetGeometry } from "../geometry/sheetGeometry";
import { avoidThinStrips } from "./avoidThinStrips";
import {
  type BlockGroup,
  extractGroupBlocks,
  indexGroup,
  splitGroup,
} from "./blockGroup";
import type { Block, SortedBlocks } from "./blocks";
import { createPiece, type Piece, splitPiece } from "./pieceTree";
import { hasGap } from "./sheetPlan";
import { findStrips, mergeAlignedStrips, type Strip } from "./strips";

const TRIM_STAGE = 0;
const TRIM_AXIS_ORDER = ["y", "x"] as const;
/** A layout with fewer stages does not repay the block trees. */
const FIRST_TREE_STAGE = 4;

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

/** A piece that holds `group` and whose next cuts divide `axis`. */
interface PendingPiece {
  piece: Piece;
  group: BlockGroup;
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
  { piece, axis, stage }: PendingPiece,
  strips: readonly Strip[],
): Piece[] {
  const stripPieces: Piece[] = [];
  let remainder = piece;
  for (const { start, end } of strips) {
    if (hasGap(remainder.box[axis].start, start)) {
      remainder = splitPiece(remainder, axis, start, stage).after;
    }
    if (hasGap(end, remainder.box[axis].end)) {
      const { before, after } = splitPiece(remainder, axis, end, stage);
      stripPieces.push(before);
      remainder = after;
    } else {
      stripPieces.push(remainder);
    }
  }
  return stripPieces;
}

function planStrips(
  { piece, axis }: PendingPiece,
  tightStrips: Strip[],
  { minPieceSize }: SheetGeometry,
  { mergesStrips }: SplitStrategy,
): Strip[] {
  const strips =
    mergesStrips && tightStrips.length > 1
      ? mergeAlignedStrips(tightStrips, piece.box[getCrossAxis(axis)])
      : tightStrips;
  return minPieceSize > 0
    ? avoidThinStrips(strips, axis, piece.box[axis], minPieceSize)
    : strips;
}

/** Returns whether `group` is a single block that fills `piece`. */
function isPieceFinished({ piece, group }: PendingPiece): boolean {
  if (group.blocks.length !== 1 || group.longestStrip) return false;
  const { x, y } = group.blocks[0].box;
  return !(
    hasGap(piece.box.x.start, x.start) ||
    hasGap(x.end, piece.box.x.end) ||
    hasGap(piece.box.y.start, y.start) ||
    hasGap(y.end, piece.box.y.end)
  );
}

/** Frees the disjoint `blocks` with edge-to-edge cuts, alternating the axis at each stage. */
export function buildPieceTree(
  sheet: SheetGeometry,
  blocks: SortedBlocks,
  strategy: SplitStrategy,
): PieceTreeResult {
  const root = createPiece(sheet.sheetBox);
  const usablePiece = cutTrim(root, sheet.usableBox);
  const { firstAxis } = strategy;
  const stack: PendingPiece[] = [
    {
      piece: usablePiece,
      group: {
        blocks: blocks[firstAxis],
        crossBlocks: blocks[getCrossAxis(firstAxis)],
        longestStrip: null,
      },
      axis: firstAxis,
      stage: 1,
    },
  ];
  // `avoidThinStrips` reads every block of a strip, so it cannot work on trees.
  const firstTreeStage = sheet.minPieceSize > 0 ? Infinity : FIRST_TREE_STAGE;

  let hasMergedStrips = false;
  for (let pending = stack.pop(); pending; pending = stack.pop()) {
    const { piece, axis, stage } = pending;
    if (isPieceFinished(pending)) {
      piece.placementIndex = pending.group.blocks[0].placementIndex;
      continue;
    }

    const group =
      stage < firstTreeStage ? pending.group : indexGroup(pending.group, axis);
    const tightStrips = findStrips(group.blocks, axis);
    const strips = planStrips(pending, tightStrips, sheet, strategy);
    hasMergedStrips ||= strips.length < tightStrips.length;
    const stripPieces = cutStrips(pending, strips);
    if (!piece.split || stage > strategy.maxStage) {
      return { root: null, hasMergedStrips, blocks: extractGroupBlocks(group) };
    }

    const stripGroups = splitGroup(group, strips, axis);
    const nextAxis = getCrossAxis(axis);
    for (let index = 0; index < strips.length; index++) {
      stack.push({
        piece: stripPieces[index],
        group: stripGroups[index],
        axis: nextAxis,
        stage: stage + 1,
      });
    }
  }
  return { root, hasMergedStrips };
}
