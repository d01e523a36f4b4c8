import { type Axis, getCrossAxis } from "../geometry/box";
import { type CutType, getMaxStage } from "../model/job";
import { compactParts } from "./compaction";
import { createPacking } from "./createPacking";
import { CutTree, HORIZONTAL, NO_NODE, VERTICAL } from "./cutTree";
import { NestedPacking } from "./nestedPacking";
import type { Packing, PlacedPart } from "./packing";

/** Splits `parts` at every position on `axis` that no part crosses. */
function splitParts(parts: readonly PlacedPart[], axis: Axis): PlacedPart[][] {
  const groups: PlacedPart[][] = [];
  let end = -Infinity;
  for (const part of [...parts].sort(
    (first, second) => first[axis] - second[axis],
  )) {
    if (part[axis] >= end) groups.push([]);
    groups[groups.length - 1].push(part);
    end = Math.max(end, part[axis] + (axis === "x" ? part.width : part.height));
  }
  return groups;
}

/** Returns a detached subtree, or `NO_NODE` when `stageCount` stages that start on `axis` cannot free `parts`. */
function buildNode(
  tree: CutTree,
  parts: readonly PlacedPart[],
  axis: Axis,
  stageCount: number,
): number {
  if (parts.length === 1) return tree.createLeaf(parts[0]);
  const groups = splitParts(parts, axis);
  const side = axis === "x" ? "height" : "width";
  const needsAnotherStage =
    groups.length < parts.length ||
    parts.some((part) => part[side] !== parts[0][side]);
  if (groups.length === 1 || (stageCount === 1 && needsAnotherStage))
    return NO_NODE;

  let node = NO_NODE;
  for (const group of groups) {
    const child = buildNode(tree, group, getCrossAxis(axis), stageCount - 1);
    if (child === NO_NODE) return NO_NODE;
    node = tree.joinNodes(axis === "x" ? HORIZONTAL : VERTICAL, node, child);
  }
  return node;
}

/** Returns `packing` as a cut tree, or null when edge-to-edge cuts within the stages of `cutType` cannot produce it. */
export function convertToTree(
  packing: Packing,
  cutType: CutType,
): Packing | null {
  for (const axis of ["x", "y"] as const) {
    const tree = new CutTree();
    const root = buildNode(
      tree,
      packing.listPlacedParts(),
      axis,
      getMaxStage(cutType),
    );
    if (root === NO_NODE) continue;
    tree.attachNode(NO_NODE, root);
    const treePacking = createPacking(packing.stockType, cutType, tree);
    if (treePacking.listParts().length === packing.listParts().length)
      return treePacking;
  }
  return null;
}

export function convertToNested(packing: Packing): Packing {
  return new NestedPacking(packing.stockType, packing.listPlacedParts());
}

/** Returns a nested packing as a cut tree if it is one, and otherwise with its parts in the top left corner. */
export function simplifyNested(packing: Packing): Packing {
  const { stockType } = packing;
  return (
    convertToTree(packing, "guillotine") ??
    new NestedPacking(
      stockType,
      compactParts(packing.listPlacedParts(), stockType),
    )
  );
}
