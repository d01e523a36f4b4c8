import {
  createPartBlocks,
  type SortedBlocks,
  sortBlocks,
} from "../cutPlan/blocks";
import { buildPieceTree } from "../cutPlan/buildPieceTree";
import { NO_STAGE_LIMITS, type StageLimits } from "../cutPlan/stageLimits";
import { AXES, type Box } from "../geometry/box";
import type { SheetGeometry } from "../geometry/sheetGeometry";
import type { SheetViolation } from "./layoutViolation";

/** Returns the indices of a group of parts that no cuts within `limits` free, or null when all come free. */
function findUncuttableParts(
  sheet: SheetGeometry,
  blocks: SortedBlocks,
  { firstAxes, maxStage }: StageLimits,
): number[] | null {
  let smallestGroup = blocks.x;
  for (const firstAxis of AXES.filter((axis) => firstAxes.includes(axis))) {
    const result = buildPieceTree(sheet, blocks, {
      firstAxis,
      maxStage,
      mergesStrips: false,
    });
    if (result.root) return null;
    if (result.blocks.length < smallestGroup.length)
      smallestGroup = result.blocks;
  }
  return smallestGroup
    .flatMap((block) => block.placementIndex ?? [])
    .sort((first, second) => first - second);
}

/** Checks that edge-to-edge cuts free the disjoint `partBoxes`, and names the most basic constraint that prevents it. */
export function validateSawing(
  sheet: SheetGeometry,
  partBoxes: readonly Box[],
  limits: StageLimits,
): SheetViolation[] {
  const blocks = sortBlocks(createPartBlocks(partBoxes));
  const uncuttableIndices = findUncuttableParts(sheet, blocks, limits);
  if (!uncuttableIndices) return [];

  const hasConstraints =
    sheet.minPieceSize > 0 ||
    limits.maxStage < Infinity ||
    limits.firstAxes.length < AXES.length;
  if (!hasConstraints)
    return [{ kind: "notGuillotine", placementIndices: uncuttableIndices }];

  const sheetWithoutBreakOff = { ...sheet, minPieceSize: 0 };
  const limitsWithoutFirstCut = {
    ...NO_STAGE_LIMITS,
    maxStage: limits.maxStage,
  };
  const relaxations = [
    ["notGuillotine", sheetWithoutBreakOff, NO_STAGE_LIMITS],
    ["stageLimit", sheetWithoutBreakOff, limitsWithoutFirstCut],
    ["thinStrip", sheet, limitsWithoutFirstCut],
  ] as const;
  for (const [kind, relaxedSheet, relaxedLimits] of relaxations) {
    const placementIndices = findUncuttableParts(
      relaxedSheet,
      blocks,
      relaxedLimits,
    );
    if (placementIndices) return [{ kind, placementIndices }];
  }
  return [{ kind: "firstCut", placementIndices: uncuttableIndices }];
}
