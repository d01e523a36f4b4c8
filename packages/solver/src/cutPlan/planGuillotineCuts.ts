import {
  type Axis,
  type Box,
  getCrossAxis,
  getLength,
  intersectsBox,
} from "../geometry/box";
import type { SheetGeometry } from "../geometry/sheetGeometry";
import {
  addOffcutBlock,
  createPartBlocks,
  type SortedBlocks,
  sortBlocks,
} from "./blocks";
import { buildPieceTree } from "./buildPieceTree";
import { listPieces, type Piece } from "./pieceTree";
import { getReusableBoxArea, listOffcutCandidates } from "./reusableOffcuts";
import { type CutLine, hasGap, type SheetPlan } from "./sheetPlan";
import type { StageLimits } from "./stageLimits";

const MAX_OFFCUT_CANDIDATE_COUNT = 8;

/** A piece tree with the figures by which it is ranked. */
interface RankedTree {
  /** In sawing order. */
  pieces: Piece[];
  offcutBoxes: Box[];
  largestOffcutArea: number;
  cutLength: number;
}

/** Returns whether the leaf at `box` is inside the trim and is left over after sawing. */
function isOffcut(box: Box, { usableBox, kerf }: SheetGeometry): boolean {
  return (
    intersectsBox(usableBox, box) &&
    hasGap(box.x.start, box.x.end - kerf) &&
    hasGap(box.y.start, box.y.end - kerf)
  );
}

function rankTree(root: Piece, sheet: SheetGeometry): RankedTree {
  const pieces = listPieces(root);
  const offcutBoxes: Box[] = [];
  let largestOffcutArea = 0;
  let cutLength = 0;
  for (const { box, split, placementIndex } of pieces) {
    if (split) {
      cutLength += getLength(box[getCrossAxis(split.axis)]) - sheet.kerf;
    } else if (placementIndex === null && isOffcut(box, sheet)) {
      offcutBoxes.push(box);
      largestOffcutArea = Math.max(
        largestOffcutArea,
        getReusableBoxArea(box, sheet.kerf),
      );
    }
  }
  return { pieces, offcutBoxes, largestOffcutArea, cutLength };
}

/** Orders trees from best to worst. Each cut adds two pieces. */
function compareTrees(first: RankedTree, second: RankedTree): number {
  return (
    second.largestOffcutArea - first.largestOffcutArea ||
    first.pieces.length - second.pieces.length ||
    first.cutLength - second.cutLength
  );
}

/** Returns the tree without merged strips and, if it differs, the one with them. */
function listPieceTrees(
  sheet: SheetGeometry,
  blocks: SortedBlocks,
  firstAxis: Axis,
  maxStage: number,
): Piece[] {
  const merged = buildPieceTree(sheet, blocks, {
    firstAxis,
    maxStage,
    mergesStrips: true,
  });
  if (!merged.hasMergedStrips) return merged.root ? [merged.root] : [];
  const unmerged = buildPieceTree(sheet, blocks, {
    firstAxis,
    maxStage,
    mergesStrips: false,
  });
  // Merging never saves a stage, so it cannot succeed where not merging fails.
  if (!unmerged.root) return [];
  return merged.root ? [unmerged.root, merged.root] : [unmerged.root];
}

function findBestTree(
  sheet: SheetGeometry,
  blocks: SortedBlocks,
  { firstAxes, maxStage }: StageLimits,
): RankedTree | null {
  let bestTree: RankedTree | null = null;
  for (const firstAxis of firstAxes) {
    for (const root of listPieceTrees(sheet, blocks, firstAxis, maxStage)) {
      const tree = rankTree(root, sheet);
      if (!bestTree || compareTrees(tree, bestTree) < 0) bestTree = tree;
    }
  }
  return bestTree;
}

function convertTreeToPlan(
  { pieces, offcutBoxes }: RankedTree,
  kerf: number,
): SheetPlan {
  const cutLines: CutLine[] = [];
  for (const { box, split } of pieces) {
    if (!split) continue;
    const { axis, position, stage } = split;
    const { start, end } = box[getCrossAxis(axis)];
    const span = { start, end: end - kerf };
    cutLines.push({ axis, position, stage, span });
  }
  return { cutLines, offcutBoxes };
}

/**
 * Returns edge-to-edge cuts that free `partBoxes` within `limits`, or null
 * when none exist. Prefers the largest reusable offcut, then few and short cuts.
 */
export function planGuillotineCuts(
  sheet: SheetGeometry,
  partBoxes: readonly Box[],
  limits: StageLimits,
): SheetPlan | null {
  const partBlocks = sortBlocks(createPartBlocks(partBoxes));
  const baseTree = findBestTree(sheet, partBlocks, limits);
  if (!baseTree) return null;

  // A larger empty region stays whole if the sheet can be cut with that region as a block.
  const candidates = listOffcutCandidates(sheet, partBoxes)
    .filter(
      (box) => getReusableBoxArea(box, sheet.kerf) > baseTree.largestOffcutArea,
    )
    .slice(0, MAX_OFFCUT_CANDIDATE_COUNT);
  for (const box of candidates) {
    const tree = findBestTree(sheet, addOffcutBlock(partBlocks, box), limits);
    if (tree) return convertTreeToPlan(tree, sheet.kerf);
  }
  return convertTreeToPlan(baseTree, sheet.kerf);
}
