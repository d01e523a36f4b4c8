import { isThinStrip } from "../geometry/breakOff";
import type { Footprint } from "../problem/problem";

/** An axis as an array index. */
export type Dimension = 0 | 1;
export const HORIZONTAL = 0;
export const VERTICAL = 1;

export function getCrossDimension(dimension: Dimension): Dimension {
  return dimension === HORIZONTAL ? VERTICAL : HORIZONTAL;
}

export const NO_NODE = -1;

// A node is the offset of its fields. The first two are its size per dimension.
const KIND = 2;
const PARENT = 3;
const FIRST_CHILD = 4;
const NEXT_SIBLING = 5;
const PART_AREA = 6;
const FIELD_COUNT = 7;

/** Areas are stored in this unit, so that every field is a small integer. */
const AREA_UNIT = 2 ** 23;

// The kind of a leaf is its part type index.
const ROW = -1;
const COLUMN = -2;
const UNUSED = -3;

/**
 * A guillotine cut tree. Leaves are parts; rows and columns alternate by depth
 * and have at least two children, in no particular order. A node stores its tight
 * bounding box and no coordinates, so a cut moves whenever a neighbour needs the space.
 */
export class CutTree {
  root = NO_NODE;
  /** A plain array, because allocating a typed array costs ten times as much. */
  private fields: number[] = [];
  private firstUnusedNode = NO_NODE;
  private minPieceSize = 0;

  getSize(node: number, dimension: Dimension): number {
    return this.fields[node + dimension];
  }

  /** Returns the area of the parts under `node`, rounded down. */
  getMinPartArea(node: number): number {
    return this.fields[node + PART_AREA] * AREA_UNIT;
  }

  isLeaf(node: number): boolean {
    return this.fields[node + KIND] >= 0;
  }

  getPartTypeIndex(leaf: number): number {
    return this.fields[leaf + KIND];
  }

  /** Returns the dimension in which the children of `container` follow each other. */
  getDimension(container: number): Dimension {
    return this.fields[container + KIND] === COLUMN ? VERTICAL : HORIZONTAL;
  }

  getParent(node: number): number {
    return this.fields[node + PARENT];
  }

  getFirstChild(node: number): number {
    return this.fields[node + FIRST_CHILD];
  }

  getNextSibling(node: number): number {
    return this.fields[node + NEXT_SIBLING];
  }

  /** Returns the number of allocated nodes, unused ones included. */
  getNodeCount(): number {
    return this.fields.length / FIELD_COUNT;
  }

  /** Returns `NO_NODE` when the node at `index` is unused. */
  getNodeAt(index: number): number {
    const node = index * FIELD_COUNT;
    return this.fields[node + KIND] === UNUSED ? NO_NODE : node;
  }

  copyFrom(source: CutTree): void {
    this.fields = source.fields.slice();
    this.root = source.root;
    this.firstUnusedNode = source.firstUnusedNode;
    this.minPieceSize = source.minPieceSize;
  }

  clone(): CutTree {
    const tree = new CutTree();
    tree.copyFrom(this);
    return tree;
  }

  /** From now on a container is `minPieceSize` broader whenever trimming a child would leave a thin strip. */
  setMinPieceSize(minPieceSize: number): void {
    this.minPieceSize = minPieceSize;
    if (this.root !== NO_NODE) this.updateSubtree(this.root);
  }

  /** Returns a detached leaf. */
  createLeaf({ width, height, partType }: Footprint): number {
    return this.allocateNode(partType.index, width, height);
  }

  /** Arranges two detached nodes in `dimension` and returns a detached node. `first` may be `NO_NODE`. */
  joinNodes(dimension: Dimension, first: number, second: number): number {
    if (first === NO_NODE) return second;
    const kind = dimension === HORIZONTAL ? ROW : COLUMN;
    let container = first;
    if (this.fields[first + KIND] !== kind) {
      container = this.allocateNode(kind, 0, 0);
      this.addChild(container, first);
    }
    this.addChild(container, second);
    this.updateSize(container);
    return container;
  }

  /** Adds a detached node to `parent`, or makes it the root when `parent` is `NO_NODE`. */
  attachNode(parent: number, node: number): void {
    if (parent === NO_NODE) {
      this.root = node;
      this.fields[node + PARENT] = NO_NODE;
    } else {
      this.addChild(parent, node);
      this.updateSizesFrom(parent);
    }
  }

  /** Unlinks `node`. The former parent is out of date until `attachNode` gives it a replacement. */
  detachNode(node: number): void {
    const { fields } = this;
    if (node === this.root) {
      this.root = NO_NODE;
      return;
    }
    let link = fields[node + PARENT] + FIRST_CHILD;
    while (fields[link] !== node) link = fields[link] + NEXT_SIBLING;
    fields[link] = fields[node + NEXT_SIBLING];
  }

  /** Deletes a subtree. A parent that is left with one child is replaced by it. */
  removeNode(node: number): void {
    const parent = this.getParent(node);
    this.detachNode(node);
    this.releaseSubtree(node);
    if (parent === NO_NODE) return;

    const sibling = this.getFirstChild(parent);
    if (this.getNextSibling(sibling) === NO_NODE) {
      this.detachNode(parent);
      this.attachNode(this.getParent(parent), sibling);
      this.releaseNode(parent);
    } else {
      this.updateSizesFrom(parent);
    }
  }

  /** A container of the parent's own kind contributes its children instead. */
  private addChild(parent: number, node: number): void {
    const { fields } = this;
    if (fields[node + KIND] !== fields[parent + KIND]) {
      fields[node + PARENT] = parent;
      fields[node + NEXT_SIBLING] = fields[parent + FIRST_CHILD];
      fields[parent + FIRST_CHILD] = node;
      return;
    }
    for (let child = this.getFirstChild(node); child !== NO_NODE;) {
      const nextChild = this.getNextSibling(child);
      this.addChild(parent, child);
      child = nextChild;
    }
    this.releaseNode(node);
  }

  private updateSize(container: number): void {
    const dimension = this.getDimension(container);
    const crossDimension = getCrossDimension(dimension);
    let length = 0;
    let breadth = 0;
    let partArea = 0;
    let child = this.getFirstChild(container);
    for (; child !== NO_NODE; child = this.getNextSibling(child)) {
      length += this.getSize(child, dimension);
      partArea += this.fields[child + PART_AREA];
      breadth = Math.max(breadth, this.getSize(child, crossDimension));
    }
    this.fields[container + dimension] = length;
    this.fields[container + crossDimension] = breadth;
    this.fields[container + PART_AREA] = partArea;
    if (this.minPieceSize > 0) this.addMargin(container, crossDimension);
  }

  private addMargin(container: number, dimension: Dimension): void {
    const breadth = this.getSize(container, dimension);
    let child = this.getFirstChild(container);
    for (; child !== NO_NODE; child = this.getNextSibling(child)) {
      if (
        isThinStrip(breadth - this.getSize(child, dimension), this.minPieceSize)
      )
        this.fields[container + dimension] = breadth + this.minPieceSize;
    }
  }

  private updateSubtree(node: number): void {
    if (this.isLeaf(node)) return;
    let child = this.getFirstChild(node);
    for (; child !== NO_NODE; child = this.getNextSibling(child))
      this.updateSubtree(child);
    this.updateSize(node);
  }

  private updateSizesFrom(container: number): void {
    for (let node = container; node !== NO_NODE; node = this.getParent(node))
      this.updateSize(node);
  }

  private allocateNode(kind: number, width: number, height: number): number {
    const partArea = ((width * height) / AREA_UNIT) | 0;
    const node = this.firstUnusedNode;
    if (node === NO_NODE) {
      this.fields.push(
        width,
        height,
        kind,
        NO_NODE,
        NO_NODE,
        NO_NODE,
        partArea,
      );
      return this.fields.length - FIELD_COUNT;
    }
    this.firstUnusedNode = this.getNextSibling(node);
    this.fields[node + HORIZONTAL] = width;
    this.fields[node + VERTICAL] = height;
    this.fields[node + KIND] = kind;
    this.fields[node + FIRST_CHILD] = NO_NODE;
    this.fields[node + PART_AREA] = partArea;
    return node;
  }

  private releaseNode(node: number): void {
    this.fields[node + KIND] = UNUSED;
    this.fields[node + NEXT_SIBLING] = this.firstUnusedNode;
    this.firstUnusedNode = node;
  }

  private releaseSubtree(node: number): void {
    for (let child = this.getFirstChild(node); child !== NO_NODE;) {
      const nextChild = this.getNextSibling(child);
      this.releaseSubtree(child);
      child = nextChild;
    }
    this.releaseNode(node);
  }
}
