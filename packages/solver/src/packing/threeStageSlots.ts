import type { StockType } from "../problem/problem";
import {
  type Axis,
  type CutNode,
  getCrossAxis,
  getSizeAcross,
  getSizeAlong,
} from "./cutTree";
import { type TreeSlot, TreeSlotList, WHOLE_NODE } from "./treeSlot";

/*
 * Stage 1 cuts the sheet into strips, stage 2 a strip into stacks, and stage 3
 * a stack into parts. The parts of a stack must be exactly as long as the stack,
 * because trimming one would be a fourth stage.
 */

function isStack(node: CutNode, stripAxis: Axis): boolean {
  const length = getSizeAlong(node, stripAxis);
  return node.children.every(
    (child) => child.axis === null && getSizeAlong(child, stripAxis) === length,
  );
}

function isStrip(node: CutNode, stripAxis: Axis): boolean {
  return node.children.every((child) => isStack(child, stripAxis));
}

function addStripSlots(
  list: TreeSlotList,
  strip: CutNode,
  nodeIndex: number,
  stripAxis: Axis,
  maxLength: number,
  maxBreadth: number,
): void {
  list.addSlot(
    stripAxis,
    maxLength - getSizeAlong(strip, stripAxis),
    maxBreadth,
    nodeIndex,
  );
  let stackNodeIndex = nodeIndex + 1;
  for (const stack of strip.children) {
    const stackLength = getSizeAlong(stack, stripAxis);
    const freeBreadth = maxBreadth - getSizeAcross(stack, stripAxis);
    list.addSlot(
      getCrossAxis(stripAxis),
      freeBreadth,
      stackLength,
      stackNodeIndex,
      WHOLE_NODE,
      stackLength,
    );
    stackNodeIndex += stack.nodeCount;
  }
}

function addSheetSlots(
  list: TreeSlotList,
  stockType: StockType,
  root: CutNode,
  stripAxis: Axis,
): void {
  const sheetLength = stripAxis === "x" ? stockType.width : stockType.height;
  const sheetBreadth = stripAxis === "x" ? stockType.height : stockType.width;
  const slack = sheetBreadth - getSizeAcross(root, stripAxis);
  list.addSlot(getCrossAxis(stripAxis), slack, sheetLength, 0);

  const hasSeveralStrips = root.axis === getCrossAxis(stripAxis);
  let nodeIndex = hasSeveralStrips ? 1 : 0;
  for (const strip of hasSeveralStrips ? root.children : [root]) {
    addStripSlots(
      list,
      strip,
      nodeIndex,
      stripAxis,
      sheetLength,
      getSizeAcross(strip, stripAxis) + slack,
    );
    nodeIndex += strip.nodeCount;
  }
}

/** Returns the slots that keep `root` a layout of at most three stages. */
export function findThreeStageSlots(
  stockType: StockType,
  root: CutNode,
): TreeSlot[] {
  const list = new TreeSlotList(stockType);
  const rootAxis = root.axis ?? "x";
  addSheetSlots(list, stockType, root, getCrossAxis(rootAxis));
  if (isStrip(root, rootAxis)) addSheetSlots(list, stockType, root, rootAxis);
  return list.slots;
}
