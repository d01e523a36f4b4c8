import { hasGap } from "../cutPlan/sheetPlan";
import { isThinStrip } from "../geometry/breakOff";
import { hasEqualBreadths } from "../geometry/setGeometry";
import type { GrainSet } from "../model/grainSet";
import type { StockType, TreeConstraints } from "../problem/problem";
import {
  type CutTree,
  type Dimension,
  getCrossDimension,
  HORIZONTAL,
  NO_NODE,
} from "./cutTree";
import { listChildren } from "./treeTraversal";

interface ConstrainedTree {
  tree: CutTree;
  stockType: StockType;
  constraints: TreeConstraints;
}

/** Returns the set at `leaf` when its members follow each other in `dimension`. */
function findSetInDimension(
  { tree, stockType }: ConstrainedTree,
  leaf: number,
  dimension: Dimension,
): GrainSet | null {
  const [unrotated] =
    stockType.footprints.byPartType[tree.getPartTypeIndex(leaf)];
  const { grainSet } = unrotated.partType;
  const isRotated = tree.getSize(leaf, HORIZONTAL) !== unrotated.width;
  const isHorizontal = (grainSet?.direction === "endToEnd") !== isRotated;
  return isHorizontal === (dimension === HORIZONTAL) ? grainSet : null;
}

/** Returns the shortest child of a container, or a leaf itself. */
function findShortestChild(tree: CutTree, node: number): number {
  if (tree.isLeaf(node)) return node;
  const dimension = tree.getDimension(node);
  return listChildren(tree, node).reduce((shortest, child) =>
    tree.getSize(child, dimension) < tree.getSize(shortest, dimension)
      ? child
      : shortest,
  );
}

/** The tree's margins prevent thin strips inside it, so only those at the sheet's far edges remain. */
function findSizeViolation({
  tree,
  stockType,
  constraints,
}: ConstrainedTree): number | undefined {
  const { root } = tree;
  const { sheetSize, minPieceSize } = constraints;
  if (minPieceSize === 0) return undefined;
  const maxSize = [stockType.width, stockType.height];
  const hasInvalidSize = (node: number, dimension: Dimension): boolean => {
    const size = tree.getSize(node, dimension);
    return (
      size > maxSize[dimension] ||
      isThinStrip(sheetSize[dimension] - size, minPieceSize)
    );
  };
  const rootDimension = tree.getDimension(root);
  const stripDimension = getCrossDimension(rootDimension);
  const strip = listChildren(tree, root).find((child) =>
    hasInvalidSize(child, stripDimension),
  );
  if (strip !== undefined) return findShortestChild(tree, strip);

  const isRootInvalid =
    hasInvalidSize(root, rootDimension) ||
    tree.getSize(root, stripDimension) > maxSize[stripDimension];
  return isRootInvalid ? findShortestChild(tree, root) : undefined;
}

/**
 * A root in the other dimension is a single strip. One part must set its breadth:
 * otherwise the first cut would only shave waste off a layout of the opposite direction.
 */
function findFirstCutViolation(context: ConstrainedTree): number | undefined {
  const { tree } = context;
  const { firstDimension, sheetSize, minPieceSize } = context.constraints;
  const { root } = tree;
  if (
    firstDimension === null ||
    tree.isLeaf(root) ||
    tree.getDimension(root) === firstDimension
  )
    return undefined;

  const children = listChildren(tree, root);
  const breadth = Math.max(
    ...children.map((child) => tree.getSize(child, firstDimension)),
  );
  const broadestChildren = children.filter(
    (child) => tree.getSize(child, firstDimension) === breadth,
  );
  const leaf = broadestChildren.find((child) => tree.isLeaf(child));
  if (leaf === undefined) return findShortestChild(tree, broadestChildren[0]);

  const remainder =
    sheetSize[firstDimension] - tree.getSize(root, firstDimension);
  const hasFirstCut =
    hasGap(0, remainder) && !isThinStrip(remainder, minPieceSize);
  const hasSpanningPart =
    !hasGap(breadth, sheetSize[firstDimension]) &&
    !findSetInDimension(context, leaf, firstDimension);
  return hasFirstCut || hasSpanningPart
    ? undefined
    : findShortestChild(tree, root);
}

/** Returns a node of `stack` that cuts in `dimension`, the third stage, do not finish. */
function findStackViolation(
  context: ConstrainedTree,
  stack: number,
  dimension: Dimension,
): number | undefined {
  const { tree } = context;
  const crossDimension = getCrossDimension(dimension);
  const needsTrimming = (leaf: number): boolean => {
    const set = findSetInDimension(context, leaf, dimension);
    return set !== null && !hasEqualBreadths(set);
  };
  if (tree.isLeaf(stack)) return needsTrimming(stack) ? stack : undefined;

  return listChildren(tree, stack).find(
    (child) =>
      !tree.isLeaf(child) ||
      tree.getSize(child, crossDimension) !==
        tree.getSize(stack, crossDimension) ||
      findSetInDimension(context, child, crossDimension) !== null ||
      needsTrimming(child),
  );
}

function findStageViolation(context: ConstrainedTree): number | undefined {
  const { tree, constraints } = context;
  if (!constraints.hasStageLimit) return undefined;
  const rootDimension = tree.getDimension(tree.root);
  const dimension = constraints.firstDimension ?? rootDimension;
  const strips =
    dimension === rootDimension ? listChildren(tree, tree.root) : [tree.root];
  for (const strip of strips) {
    for (const stack of listChildren(tree, strip)) {
      const node = findStackViolation(context, stack, dimension);
      if (node !== undefined) return node;
    }
  }
  return undefined;
}

/**
 * Returns a node whose removal brings `tree` closer to the constraints of `stockType`, or
 * `NO_NODE` when it meets them. Every leaf must pass `isAllowedFootprint`; one alone is feasible.
 */
export function findInfeasibleNode(
  tree: CutTree,
  stockType: StockType,
): number {
  const { constraints } = stockType;
  if (constraints === null || tree.root === NO_NODE) return NO_NODE;
  const context = { tree, stockType, constraints };
  return (
    findSizeViolation(context) ??
    findFirstCutViolation(context) ??
    findStageViolation(context) ??
    NO_NODE
  );
}
