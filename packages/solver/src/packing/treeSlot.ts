import {
  type Footprint,
  isUsableSize,
  type StockType,
} from "../problem/problem";
import {
  type CutTree,
  type Dimension,
  getCrossDimension,
  HORIZONTAL,
  NO_NODE,
} from "./cutTree";
import type { SlotList } from "./packing";

/** The free rectangle that follows `node` in `dimension`. */
export class TreeSlot {
  width = 0;
  height = 0;
  minWidth = 0;
  minHeight = 0;
  node = NO_NODE;
  dimension: Dimension = HORIZONTAL;
  kind: SlotKind = "node";
}

/**
 * "node" lies beside one node, "run" also beside its siblings that are no larger,
 * and "exact" accepts only a part that is exactly as broad as the node.
 */
type SlotKind = "node" | "run" | "exact";

/** Collects the slots that are large enough for a part. It reuses its objects after `clear`. */
export class TreeSlotList implements SlotList {
  readonly items: TreeSlot[] = [];
  count = 0;
  maxShortSide = 0;
  maxLongSide = 0;

  constructor(private stockType: StockType) {}

  clear(stockType: StockType): void {
    this.stockType = stockType;
    this.count = 0;
    this.maxShortSide = 0;
    this.maxLongSide = 0;
  }

  /** `length` is the size of the slot in `dimension`, and `breadth` the size across it. */
  addSlot(
    kind: SlotKind,
    node: number,
    dimension: Dimension,
    length: number,
    breadth: number,
  ): void {
    const isHorizontal = dimension === HORIZONTAL;
    const width = isHorizontal ? length : breadth;
    const height = isHorizontal ? breadth : length;
    if (!isUsableSize(this.stockType, width, height)) return;

    if (this.count === this.items.length) this.items.push(new TreeSlot());
    const slot = this.items[this.count++];
    slot.width = width;
    slot.height = height;
    slot.minWidth = kind === "exact" && !isHorizontal ? width : 0;
    slot.minHeight = kind === "exact" && isHorizontal ? height : 0;
    slot.node = node;
    slot.dimension = dimension;
    slot.kind = kind;
    this.maxShortSide = Math.max(this.maxShortSide, Math.min(width, height));
    this.maxLongSide = Math.max(this.maxLongSide, width, height);
  }
}

/** Returns the child of `parent` with the largest size in `dimension` up to `maxSize`. */
function findLargestChild(
  tree: CutTree,
  parent: number,
  dimension: Dimension,
  maxSize: number,
): number {
  let largestChild = NO_NODE;
  let largestSize = 0;
  let child = tree.getFirstChild(parent);
  for (; child !== NO_NODE; child = tree.getNextSibling(child)) {
    const size = tree.getSize(child, dimension);
    if (size > largestSize && size <= maxSize) {
      largestChild = child;
      largestSize = size;
    }
  }
  return largestChild;
}

export function insertIntoSlot(
  tree: CutTree,
  { node, dimension, kind }: TreeSlot,
  footprint: Footprint,
): void {
  const leaf = tree.createLeaf(footprint);
  if (node === NO_NODE) {
    tree.attachNode(NO_NODE, leaf);
    return;
  }

  const crossDimension = getCrossDimension(dimension);
  const parent = tree.getParent(node);
  let base = node;
  tree.detachNode(node);
  while (
    kind === "run" &&
    tree.getSize(base, crossDimension) < tree.getSize(leaf, crossDimension)
  ) {
    const sibling = findLargestChild(
      tree,
      parent,
      dimension,
      tree.getSize(node, dimension),
    );
    if (sibling === NO_NODE) break;
    tree.detachNode(sibling);
    base = tree.joinNodes(crossDimension, base, sibling);
  }
  tree.attachNode(parent, tree.joinNodes(dimension, base, leaf));
}
