import type { StockType } from "../problem/problem";
import {
  type CutNode,
  getCrossAxis,
  getSizeAcross,
  getSizeAlong,
} from "./cutTree";
import { type TreeSlot, TreeSlotList } from "./treeSlot";

/**
 * Adds the slots inside `node`, which may grow to `maxAlong` × `maxAcross`
 * relative to its axis. Each child may take all the slack of its parent.
 */
function addInnerSlots(
  list: TreeSlotList,
  node: CutNode,
  nodeIndex: number,
  maxAlong: number,
  maxAcross: number,
): void {
  const { axis, children } = node;
  if (axis === null) return;
  const crossAxis = getCrossAxis(axis);
  const slack = maxAlong - getSizeAlong(node, axis);
  let remainingAlong = maxAlong;
  let previousAcross = getSizeAcross(node, axis);
  let childNodeIndex = nodeIndex + 1;

  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    const along = getSizeAlong(child, axis);
    const across = getSizeAcross(child, axis);
    list.addSlot(crossAxis, maxAcross - across, along + slack, childNodeIndex);
    if (across < previousAcross && index < children.length - 1) {
      list.addSlot(
        crossAxis,
        maxAcross - across,
        remainingAlong,
        nodeIndex,
        index,
      );
    }
    if (child.axis !== null)
      addInnerSlots(list, child, childNodeIndex, maxAcross, along + slack);
    remainingAlong -= along;
    previousAcross = across;
    childNodeIndex += child.nodeCount;
  }
}

/** Returns the slots that keep `root` a guillotine layout of any depth. */
export function findGuillotineSlots(
  stockType: StockType,
  root: CutNode,
): TreeSlot[] {
  const { width, height } = stockType;
  const list = new TreeSlotList(stockType);
  list.addSlot("x", width - root.width, height, 0);
  list.addSlot("y", height - root.height, width, 0);
  if (root.axis === "x") addInnerSlots(list, root, 0, width, height);
  else addInnerSlots(list, root, 0, height, width);
  return list.slots;
}
