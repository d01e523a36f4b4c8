import type { FootprintTable, StockType } from "../problem/problem";
import {
  type CutTree,
  getCrossDimension,
  HORIZONTAL,
  NO_NODE,
  VERTICAL,
} from "./cutTree";
import type { TreeSlotList } from "./treeSlot";
import { listChildren } from "./treeTraversal";

/**
 * Returns the total length of `node` and its siblings that are no broader, or 0
 * when an earlier sibling of equal breadth already represents that run.
 */
function getRunLength(tree: CutTree, parent: number, node: number): number {
  const dimension = tree.getDimension(parent);
  const crossDimension = getCrossDimension(dimension);
  const maxBreadth = tree.getSize(node, crossDimension);
  let runLength = 0;
  let child = tree.getFirstChild(parent);
  for (; child !== NO_NODE; child = tree.getNextSibling(child)) {
    const breadth = tree.getSize(child, crossDimension);
    if (breadth === maxBreadth && child < node) return 0;
    if (breadth <= maxBreadth) runLength += tree.getSize(child, dimension);
  }
  return runLength;
}

/**
 * Adds the slots inside `container`, which may grow to `maxLength` in its own
 * dimension and to `maxBreadth` across it. Each child may take all the slack.
 */
function addInnerSlots(
  slots: TreeSlotList,
  tree: CutTree,
  container: number,
  maxLength: number,
  maxBreadth: number,
  footprints: FootprintTable,
): void {
  const dimension = tree.getDimension(container);
  const crossDimension = getCrossDimension(dimension);
  const slack = maxLength - tree.getSize(container, dimension);
  const minGap =
    dimension === HORIZONTAL ? footprints.minHeight : footprints.minWidth;

  let child = tree.getFirstChild(container);
  for (; child !== NO_NODE; child = tree.getNextSibling(child)) {
    const length = tree.getSize(child, dimension);
    const breadth = tree.getSize(child, crossDimension);
    const gap = maxBreadth - breadth;
    // The gap beside the broadest child is already a slot of the container.
    if (gap >= minGap && breadth < tree.getSize(container, crossDimension)) {
      const runLength = getRunLength(tree, container, child);
      // With a break-off margin even the broadest child is narrower than its container.
      if (runLength > 0 && runLength + slack < maxLength)
        slots.addSlot("run", child, crossDimension, gap, runLength + slack);
    }
    if (tree.isLeaf(child)) continue;
    const freeArea = maxBreadth * (length + slack) - tree.getMinPartArea(child);
    if (freeArea >= footprints.minArea)
      addInnerSlots(slots, tree, child, maxBreadth, length + slack, footprints);
  }
}

/** The slot beside the whole root would change the first cut, so the longest strips need slots of their own. */
function addStripEndSlots(
  slots: TreeSlotList,
  tree: CutTree,
  sheetSize: readonly number[],
): void {
  const dimension = tree.getDimension(tree.root);
  const stripDimension = getCrossDimension(dimension);
  const slack = sheetSize[dimension] - tree.getSize(tree.root, dimension);
  const strips = listChildren(tree, tree.root);
  const maxLength = Math.max(
    ...strips.map((strip) => tree.getSize(strip, stripDimension)),
  );
  for (const strip of strips) {
    if (tree.getSize(strip, stripDimension) === maxLength)
      slots.addSlot(
        "node",
        strip,
        stripDimension,
        sheetSize[stripDimension] - maxLength,
        tree.getSize(strip, dimension) + slack,
      );
  }
}

/** Adds the slots that keep the non-empty `tree` a guillotine layout of any depth. */
export function addGuillotineSlots(
  slots: TreeSlotList,
  tree: CutTree,
  { width, height, footprints, constraints }: StockType,
): void {
  const { root } = tree;
  slots.addSlot(
    "node",
    root,
    HORIZONTAL,
    width - tree.getSize(root, HORIZONTAL),
    height,
  );
  slots.addSlot(
    "node",
    root,
    VERTICAL,
    height - tree.getSize(root, VERTICAL),
    width,
  );
  if (tree.getDimension(root) === HORIZONTAL)
    addInnerSlots(slots, tree, root, width, height, footprints);
  else addInnerSlots(slots, tree, root, height, width, footprints);
  if (constraints?.firstDimension === tree.getDimension(root))
    addStripEndSlots(slots, tree, [width, height]);
}
