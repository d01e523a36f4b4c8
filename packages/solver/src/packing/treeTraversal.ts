import { groupBy, sortDescending, sumBy } from "../collections";
import type { Footprint, PartType } from "../problem/problem";
import {
  type CutTree,
  getCrossDimension,
  HORIZONTAL,
  NO_NODE,
  VERTICAL,
} from "./cutTree";
import type { PlacedPart } from "./packing";

export function listChildren(tree: CutTree, node: number): number[] {
  const children: number[] = [];
  let child = tree.getFirstChild(node);
  for (; child !== NO_NODE; child = tree.getNextSibling(child))
    children.push(child);
  return children;
}

export function getLeafFootprint(
  tree: CutTree,
  leaf: number,
  partTypes: readonly PartType[],
): Footprint {
  return {
    width: tree.getSize(leaf, HORIZONTAL),
    height: tree.getSize(leaf, VERTICAL),
    partType: partTypes[tree.getPartTypeIndex(leaf)],
  };
}

function getLeafArea(tree: CutTree, node: number): number {
  return tree.isLeaf(node)
    ? tree.getSize(node, HORIZONTAL) * tree.getSize(node, VERTICAL)
    : sumBy(listChildren(tree, node), (child) => getLeafArea(tree, child));
}

/** Orders the children so that equal sizes are adjacent and the waste lies at the far end. */
function listOrderedChildren(tree: CutTree, node: number): number[] {
  const dimension = tree.getDimension(node);
  const getLength = (child: number): number => tree.getSize(child, dimension);
  const groupsByBreadth = groupBy(
    sortDescending(listChildren(tree, node), getLength),
    (child) => tree.getSize(child, getCrossDimension(dimension)),
  );
  return sortDescending(
    [...groupsByBreadth.values()],
    (group) =>
      sumBy(group, (child) => getLeafArea(tree, child)) /
      sumBy(group, getLength),
  ).flat();
}

export function countLeaves(tree: CutTree, node: number): number {
  if (tree.isLeaf(node)) return 1;
  let leafCount = 0;
  let child = tree.getFirstChild(node);
  for (; child !== NO_NODE; child = tree.getNextSibling(child))
    leafCount += countLeaves(tree, child);
  return leafCount;
}

/** Appends the part type of every leaf under `node` to `parts`. */
export function collectParts(
  tree: CutTree,
  node: number,
  partTypes: readonly PartType[],
  parts: PartType[],
): void {
  if (tree.isLeaf(node)) parts.push(partTypes[tree.getPartTypeIndex(node)]);
  let child = tree.getFirstChild(node);
  for (; child !== NO_NODE; child = tree.getNextSibling(child))
    collectParts(tree, child, partTypes, parts);
}

/** Assigns coordinates, with every node in the top left corner of its piece. */
export function placeLeaves(
  tree: CutTree,
  partTypes: readonly PartType[],
): PlacedPart[] {
  const placedParts: PlacedPart[] = [];
  function placeNode(node: number, x: number, y: number): void {
    if (tree.isLeaf(node)) {
      const { width, height, partType } = getLeafFootprint(
        tree,
        node,
        partTypes,
      );
      placedParts.push({ x, y, width, height, partType });
      return;
    }
    const dimension = tree.getDimension(node);
    let offset = 0;
    for (const child of listOrderedChildren(tree, node)) {
      if (dimension === HORIZONTAL) placeNode(child, x + offset, y);
      else placeNode(child, x, y + offset);
      offset += tree.getSize(child, dimension);
    }
  }
  if (tree.root !== NO_NODE) placeNode(tree.root, 0, 0);
  return placedParts;
}
