import type { Footprint, PartType, Size } from "../problem/problem";
import type { PlacedPart } from "./packing";

export type Axis = "x" | "y";

/**
 * An immutable guillotine cut tree. A node stores its tight bounding box and no
 * coordinates, so a cut moves whenever a neighbour needs the space. Nodes are
 * addressed by preorder index, because equal subtrees may be one object.
 */
export interface CutNode extends Size {
  /** The axis along which `children` follow each other; null for a leaf. Axes alternate by depth. */
  readonly axis: Axis | null;
  /** None or at least two, in descending order of their size across `axis`. */
  readonly children: readonly CutNode[];
  readonly footprint: Footprint | null;
  readonly nodeCount: number;
}

const NO_CHILDREN: readonly CutNode[] = [];

export function getCrossAxis(axis: Axis): Axis {
  return axis === "x" ? "y" : "x";
}

export function getSizeAlong(size: Size, axis: Axis): number {
  return axis === "x" ? size.width : size.height;
}

export function getSizeAcross(size: Size, axis: Axis): number {
  return axis === "x" ? size.height : size.width;
}

export function createLeaf(footprint: Footprint): CutNode {
  const { width, height } = footprint;
  return {
    width,
    height,
    axis: null,
    children: NO_CHILDREN,
    footprint,
    nodeCount: 1,
  };
}

function insertSorted(children: CutNode[], child: CutNode, axis: Axis): void {
  let index = children.length;
  children.push(child);
  for (; index > 0; index--) {
    const previous = children[index - 1];
    const order =
      getSizeAcross(previous, axis) - getSizeAcross(child, axis) ||
      getSizeAlong(previous, axis) - getSizeAlong(child, axis);
    if (order >= 0) break;
    children[index] = previous;
  }
  children[index] = child;
}

/** Arranges one or more `nodes` along `axis` and restores the invariants of `CutNode`. */
export function joinNodes(axis: Axis, nodes: readonly CutNode[]): CutNode {
  if (nodes.length === 1) return nodes[0];

  const children: CutNode[] = [];
  let along = 0;
  let across = 0;
  let nodeCount = 1;
  for (const node of nodes) {
    along += getSizeAlong(node, axis);
    across = Math.max(across, getSizeAcross(node, axis));
    if (node.axis === axis) {
      for (const child of node.children) insertSorted(children, child, axis);
      nodeCount += node.nodeCount - 1;
    } else {
      insertSorted(children, node, axis);
      nodeCount += node.nodeCount;
    }
  }
  const width = axis === "x" ? along : across;
  const height = axis === "x" ? across : along;
  return { width, height, axis, children, footprint: null, nodeCount };
}

export function getNode(root: CutNode, nodeIndex: number): CutNode {
  if (nodeIndex === 0) return root;
  let childIndex = 0;
  let offset = nodeIndex - 1;
  while (offset >= root.children[childIndex].nodeCount)
    offset -= root.children[childIndex++].nodeCount;
  return getNode(root.children[childIndex], offset);
}

/** Copies the path to `nodeIndex`. A null `replacement` removes the subtree. */
export function replaceNode(
  root: CutNode,
  nodeIndex: number,
  replacement: CutNode | null,
): CutNode | null {
  if (nodeIndex === 0 || root.axis === null) return replacement;
  const children = root.children.slice();
  let childIndex = 0;
  let offset = nodeIndex - 1;
  while (offset >= children[childIndex].nodeCount)
    offset -= children[childIndex++].nodeCount;

  const child = replaceNode(children[childIndex], offset, replacement);
  children[childIndex] = child ?? children[children.length - 1];
  if (child === null) children.pop();
  return joinNodes(root.axis, children);
}

export function filterLeaves(
  node: CutNode,
  shouldKeep: (partType: PartType) => boolean,
): CutNode | null {
  if (node.axis === null)
    return node.footprint && shouldKeep(node.footprint.partType) ? node : null;
  const children = node.children
    .map((child) => filterLeaves(child, shouldKeep))
    .filter((child) => child !== null);
  return children.length > 0 ? joinNodes(node.axis, children) : null;
}

/** Appends the part type of every leaf to `parts` and returns their total area. */
export function collectParts(node: CutNode, parts: PartType[]): number {
  if (node.footprint) {
    parts.push(node.footprint.partType);
    return node.footprint.partType.area;
  }
  let area = 0;
  for (const child of node.children) area += collectParts(child, parts);
  return area;
}

/** Assigns coordinates, with every node in the top left corner of its piece. */
export function placeLeaves(root: CutNode): PlacedPart[] {
  const placedParts: PlacedPart[] = [];
  function placeNode(node: CutNode, x: number, y: number): void {
    if (node.footprint) placedParts.push({ x, y, footprint: node.footprint });
    let offset = 0;
    for (const child of node.children) {
      if (node.axis === "x") placeNode(child, x + offset, y);
      else placeNode(child, x, y + offset);
      offset += node.axis === "x" ? child.width : child.height;
    }
  }
  placeNode(root, 0, 0);
  return placedParts;
}
