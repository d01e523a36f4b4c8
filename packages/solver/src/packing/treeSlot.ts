import {
  type Footprint,
  isUsableSize,
  type StockType,
} from "../problem/problem";
import {
  type Axis,
  type CutNode,
  createLeaf,
  getCrossAxis,
  getNode,
  getSizeAcross,
  joinNodes,
  replaceNode,
} from "./cutTree";
import type { Slot } from "./packing";

/** The free rectangle that follows a node, or a run of its children, along `axis`. */
export interface TreeSlot extends Slot {
  readonly axis: Axis;
  readonly nodeIndex: number;
  /** The index of the first child of the run, or `WHOLE_NODE`. */
  readonly firstChildIndex: number;
}

export const WHOLE_NODE = -1;

/** Collects the slots that are large enough for a part. Sizes are along and across `axis`. */
export class TreeSlotList {
  readonly slots: TreeSlot[] = [];

  constructor(private readonly stockType: StockType) {}

  addSlot(
    axis: Axis,
    along: number,
    across: number,
    nodeIndex: number,
    firstChildIndex = WHOLE_NODE,
    minAcross = 0,
  ): void {
    const width = axis === "x" ? along : across;
    const height = axis === "x" ? across : along;
    if (!isUsableSize(this.stockType, width, height)) return;
    const minWidth = axis === "x" ? 0 : minAcross;
    const minHeight = axis === "x" ? minAcross : 0;
    this.slots.push({
      width,
      height,
      minWidth,
      minHeight,
      axis,
      nodeIndex,
      firstChildIndex,
    });
  }
}

/** Joins `leaf` to the shortest run of children that spans it, or to all from the slot's first child. */
function joinToChildren(
  node: CutNode,
  { axis, firstChildIndex }: TreeSlot,
  leaf: CutNode,
): CutNode {
  const run: CutNode[] = [];
  const children: CutNode[] = [];
  let uncoveredSize = getSizeAcross(leaf, axis);
  for (let index = 0; index < node.children.length; index++) {
    const child = node.children[index];
    if (index >= firstChildIndex && uncoveredSize > 0) {
      run.push(child);
      uncoveredSize -= getSizeAcross(child, axis);
    } else {
      children.push(child);
    }
  }
  const nodeAxis = getCrossAxis(axis);
  children.push(joinNodes(axis, [joinNodes(nodeAxis, run), leaf]));
  return joinNodes(nodeAxis, children);
}

export function insertIntoSlot(
  root: CutNode | null,
  slot: TreeSlot,
  footprint: Footprint,
): CutNode | null {
  const leaf = createLeaf(footprint);
  if (root === null) return leaf;
  const node = getNode(root, slot.nodeIndex);
  const replacement =
    slot.firstChildIndex === WHOLE_NODE
      ? joinNodes(slot.axis, [node, leaf])
      : joinToChildren(node, slot, leaf);
  return replaceNode(root, slot.nodeIndex, replacement);
}
