import type { StockType } from "../problem/problem";
import {
  type CutTree,
  getCrossDimension,
  HORIZONTAL,
  NO_NODE,
} from "./cutTree";
import type { TreeSlotList } from "./treeSlot";

/*
 * Stage 1 cuts the sheet into strips, stage 2 a strip into stacks, and stage 3
 * a stack into parts. The parts of a stack must be exactly as broad as the stack,
 * because trimming one would be a fourth stage.
 */

function isStack(tree: CutTree, node: number): boolean {
  const crossDimension = getCrossDimension(tree.getDimension(node));
  const breadth = tree.getSize(node, crossDimension);
  let child = tree.getFirstChild(node);
  for (; child !== NO_NODE; child = tree.getNextSibling(child)) {
    if (!tree.isLeaf(child) || tree.getSize(child, crossDimension) !== breadth)
      return false;
  }
  return true;
}

function isStrip(tree: CutTree, node: number): boolean {
  let child = tree.getFirstChild(node);
  for (; child !== NO_NODE; child = tree.getNextSibling(child)) {
    if (!isStack(tree, child)) return false;
  }
  return true;
}

/** Adds the slots that keep the non-empty `tree` a layout of at most three stages. */
export function addThreeStageSlots(
  slots: TreeSlotList,
  tree: CutTree,
  { width, height }: StockType,
): void {
  const { root } = tree;
  const rootDimension = tree.getDimension(root);
  const stripDimension = getCrossDimension(rootDimension);
  const sheetBreadth = rootDimension === HORIZONTAL ? width : height;
  const stripLength = rootDimension === HORIZONTAL ? height : width;
  const slack = sheetBreadth - tree.getSize(root, rootDimension);

  slots.addSlot("node", root, rootDimension, slack, stripLength);
  // A layout of two stages can also become the first strip in the other direction.
  if (isStrip(tree, root))
    slots.addSlot(
      "node",
      root,
      stripDimension,
      stripLength - tree.getSize(root, stripDimension),
      sheetBreadth,
    );

  let strip = tree.getFirstChild(root);
  for (; strip !== NO_NODE; strip = tree.getNextSibling(strip)) {
    const maxBreadth = tree.getSize(strip, rootDimension) + slack;
    slots.addSlot(
      "node",
      strip,
      stripDimension,
      stripLength - tree.getSize(strip, stripDimension),
      maxBreadth,
    );
    let stack = tree.getFirstChild(strip);
    for (; stack !== NO_NODE; stack = tree.getNextSibling(stack)) {
      const gap = maxBreadth - tree.getSize(stack, rootDimension);
      slots.addSlot(
        "exact",
        stack,
        rootDimension,
        gap,
        tree.getSize(stack, stripDimension),
      );
    }
  }
}
