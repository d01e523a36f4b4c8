import {
  type CutTree,
  type Dimension,
  getCrossDimension,
  HORIZONTAL,
  NO_NODE,
  VERTICAL,
} from "../packing/cutTree";
import type { Size } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";

const WEIGHTS = SEARCH_CONFIG.sawingEffort;

interface Tally {
  cutCount: number;
  cutLength: number;
  fenceMoveCount: number;
  stageCount: number;
}

/** Returns whether no earlier sibling has the size of `node` in `dimension`. */
function isFirstOfSize(
  tree: CutTree,
  node: number,
  dimension: Dimension,
): boolean {
  let sibling = tree.getFirstChild(tree.getParent(node));
  while (tree.getSize(sibling, dimension) !== tree.getSize(node, dimension))
    sibling = tree.getNextSibling(sibling);
  return sibling === node;
}

/** Counts the cuts that separate the children of `container` and trim the narrower ones. */
function tallyCuts(
  tree: CutTree,
  container: number,
  stage: number,
  tally: Tally,
): void {
  const dimension = tree.getDimension(container);
  const crossDimension = getCrossDimension(dimension);
  const breadth = tree.getSize(container, crossDimension);
  tally.stageCount = Math.max(tally.stageCount, stage);

  let child = tree.getFirstChild(container);
  for (; child !== NO_NODE; child = tree.getNextSibling(child)) {
    if (tree.getNextSibling(child) !== NO_NODE) {
      tally.cutCount++;
      tally.cutLength += breadth;
    }
    if (isFirstOfSize(tree, child, dimension)) tally.fenceMoveCount++;
    if (tree.getSize(child, crossDimension) < breadth) {
      // Children of equal breadth are adjacent, so one cut trims them all.
      const trimCount = Number(isFirstOfSize(tree, child, crossDimension));
      tally.cutCount += trimCount;
      tally.fenceMoveCount += trimCount;
      tally.cutLength += tree.getSize(child, dimension);
      tally.stageCount = Math.max(tally.stageCount, stage + 1);
    }
    if (!tree.isLeaf(child)) tallyCuts(tree, child, stage + 1, tally);
  }
}

/** Estimates the work of sawing `tree`, in cuts. A smaller bounding box scores slightly better. */
export function getSawingEffort(tree: CutTree, sheet: Size): number {
  const { root } = tree;
  if (root === NO_NODE) return 0;
  const tally = { cutCount: 0, cutLength: 0, fenceMoveCount: 0, stageCount: 0 };
  tallyCuts(tree, root, 1, tally);

  const sheetArea = sheet.width * sheet.height;
  const usedShare =
    (tree.getSize(root, HORIZONTAL) * tree.getSize(root, VERTICAL)) / sheetArea;
  return (
    tally.cutCount +
    WEIGHTS.perFenceMove * tally.fenceMoveCount +
    WEIGHTS.perStage * tally.stageCount +
    (WEIGHTS.perSheetSideOfCutLength * tally.cutLength) / Math.sqrt(sheetArea) +
    WEIGHTS.perSheetOfBoundingBox * usedShare
  );
}
