import {
  type Box,
  getCrossAxis,
  getLength,
  intersectsBox,
} from "../geometry/box";
import type { SheetGeometry } from "../geometry/sheetGeometry";
import { buildPieceTree } from "./buildPieceTree";
import { listPieces, type Piece } from "./pieceTree";
import { getReusableBoxArea, listOffcutCandidates } from "./reusableOffcuts";
import { type CutLine, hasGap, type SheetPlan } from "./sheetPlan";
import type { StageLimits } from "./stageLimits";
import { type Block, createPartBlocks } from "./strips";

const MAX_OFFCUT_CANDIDATE_COUNT = 8;

interface GuillotinePlan extends SheetPlan {
  root: Piece;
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

function convertTreeToPlan(root: Piece, sheet: SheetGeometry): GuillotinePlan {
  const cutLines: CutLine[] = [];
  const offcutBoxes: Box[] = [];
  for (const { box, split, placementIndex } of listPieces(root)) {
    if (split) {
      const { axis, position, stage } = split;
      const { start, end } = box[getCrossAxis(axis)];
      cutLines.push({
        axis,
        position,
        stage,
        span: { start, end: end - sheet.kerf },
      });
    } else if (placementIndex === null && isOffcut(box, sheet)) {
      offcutBoxes.push(box);
    }
  }
  return {
    root,
    cutLines,
    offcutBoxes,
    largestOffcutArea: offcutBoxes.reduce(
      (maxArea, box) => Math.max(maxArea, getReusableBoxArea(box, sheet.kerf)),
      0,
    ),
    cutLength: cutLines.reduce((sum, { span }) => sum + getLength(span), 0),
  };
}

/** Orders plans from best to worst. */
function comparePlans(first: GuillotinePlan, second: GuillotinePlan): number {
  return (
    second.largestOffcutArea - first.largestOffcutArea ||
    first.cutLines.length - second.cutLines.length ||
    first.cutLength - second.cutLength
  );
}

function findBestPlan(
  sheet: SheetGeometry,
  blocks: readonly Block[],
  { firstAxes, maxStage }: StageLimits,
): GuillotinePlan | null {
  let bestPlan: GuillotinePlan | null = null;
  for (const firstAxis of firstAxes) {
    for (const mergesStrips of [false, true]) {
      const { root } = buildPieceTree(sheet, blocks, {
        firstAxis,
        maxStage,
        mergesStrips,
      });
      // Merging never saves a stage, so it cannot succeed where not merging fails.
      if (!root) break;
      const plan = convertTreeToPlan(root, sheet);
      if (!bestPlan || comparePlans(plan, bestPlan) < 0) bestPlan = plan;
    }
  }
  return bestPlan;
}

/**
 * Returns edge-to-edge cuts that free `partBoxes` within `limits`, or null
 * when none exist. Prefers the largest reusable offcut, then few and short cuts.
 */
export function planGuillotineCuts(
  sheet: SheetGeometry,
  partBoxes: readonly Box[],
  limits: StageLimits,
): GuillotinePlan | null {
  const partBlocks = createPartBlocks(partBoxes);
  const basePlan = findBestPlan(sheet, partBlocks, limits);
  if (!basePlan) return null;

  // A larger empty region stays whole if the sheet can be cut with that region as a block.
  const candidates = listOffcutCandidates(sheet, partBoxes)
    .filter(
      (box) => getReusableBoxArea(box, sheet.kerf) > basePlan.largestOffcutArea,
    )
    .slice(0, MAX_OFFCUT_CANDIDATE_COUNT);
  for (const box of candidates) {
    const plan = findBestPlan(
      sheet,
      [...partBlocks, { box, placementIndex: null }],
      limits,
    );
    if (plan) return plan;
  }
  return basePlan;
}
