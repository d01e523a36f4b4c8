import type { Axis, Interval } from "../geometry/box";
import type { Block } from "./blocks";

const ROOT_NODE = 1;
/** The start and the end of a node without blocks. Every position lies between them. */
const EMPTY_START = 2 ** 31 - 1;
const EMPTY_END = -EMPTY_START;

/**
 * A segment tree over blocks that are sorted by their start on one axis. Finding a strip and
 * removing a block take logarithmic time. Node n has the children 2n and 2n + 1.
 */
export class BlockTree {
  private readonly firstLeaf: number;
  private readonly leavesByBlock = new Map<Block, number>();
  /** The tight bounds of each node's blocks. */
  private readonly starts: Int32Array;
  private readonly ends: Int32Array;
  /** Where the last strip starts among each node's blocks alone. */
  private readonly lastStripStarts: Int32Array;
  blockCount = 0;

  constructor(
    private readonly blocks: readonly Block[],
    readonly axis: Axis,
  ) {
    this.firstLeaf = 2 ** Math.ceil(Math.log2(blocks.length));
    const nodeCount = 2 * this.firstLeaf;
    this.starts = new Int32Array(nodeCount).fill(EMPTY_START);
    this.ends = new Int32Array(nodeCount).fill(EMPTY_END);
    this.lastStripStarts = new Int32Array(nodeCount).fill(EMPTY_END);
    blocks.forEach((block, index) => {
      this.leavesByBlock.set(block, this.firstLeaf + index);
      this.fillLeaf(this.firstLeaf + index, block);
    });
    for (let node = this.firstLeaf - 1; node >= ROOT_NODE; node--)
      this.updateNode(node);
  }

  getBounds(): Interval {
    return { start: this.starts[ROOT_NODE], end: this.ends[ROOT_NODE] };
  }

  /** Returns the intervals between the positions that no block crosses, in order. */
  listStripIntervals(): Interval[] {
    const { starts, ends, lastStripStarts } = this;
    const intervals: { start: number; end: number }[] = [];
    const stack = [ROOT_NODE];
    for (let node = stack.pop(); node; node = stack.pop()) {
      if (ends[node] === EMPTY_END) continue;
      const previous = intervals.at(-1);
      if (previous && lastStripStarts[node] < previous.end) {
        previous.end = Math.max(previous.end, ends[node]);
      } else if (lastStripStarts[node] === starts[node]) {
        intervals.push({ start: starts[node], end: ends[node] });
      } else {
        stack.push(2 * node + 1, 2 * node);
      }
    }
    return intervals;
  }

  /** Removes the blocks that overlap `interval`, and returns them in order. */
  extractBlocks({ start, end }: Interval = this.getBounds()): Block[] {
    const blocks: Block[] = [];
    const visitNode = (node: number): void => {
      if (this.starts[node] >= end || this.ends[node] <= start) return;
      if (node >= this.firstLeaf) {
        blocks.push(this.blocks[node - this.firstLeaf]);
        this.clearLeaf(node);
      } else {
        visitNode(2 * node);
        visitNode(2 * node + 1);
        this.updateNode(node);
      }
    };
    visitNode(ROOT_NODE);
    return blocks;
  }

  removeBlock(block: Block): void {
    const leaf = this.getLeaf(block);
    this.clearLeaf(leaf);
    this.updateAncestors(leaf);
  }

  /** Puts back a `block` that was removed. */
  restoreBlock(block: Block): void {
    const leaf = this.getLeaf(block);
    this.fillLeaf(leaf, block);
    this.updateAncestors(leaf);
  }

  private getLeaf(block: Block): number {
    const leaf = this.leavesByBlock.get(block);
    if (!leaf) throw new RangeError("block was not passed to the constructor");
    return leaf;
  }

  private fillLeaf(leaf: number, block: Block): void {
    const { start, end } = block.box[this.axis];
    this.starts[leaf] = start;
    this.ends[leaf] = end;
    this.lastStripStarts[leaf] = start;
    this.blockCount++;
  }

  private clearLeaf(leaf: number): void {
    this.starts[leaf] = EMPTY_START;
    this.ends[leaf] = EMPTY_END;
    this.lastStripStarts[leaf] = EMPTY_END;
    this.blockCount--;
  }

  private updateAncestors(leaf: number): void {
    let node = leaf >> 1;
    while (node >= ROOT_NODE && this.updateNode(node)) node >>= 1;
  }

  /** Derives `node` from its children, and returns whether it changed. */
  private updateNode(node: number): boolean {
    const { starts, ends, lastStripStarts } = this;
    const left = 2 * node;
    const right = left + 1;
    const start = Math.min(starts[left], starts[right]);
    const end = Math.max(ends[left], ends[right]);
    const lastStripStart =
      lastStripStarts[ends[left] > lastStripStarts[right] ? left : right];
    const hasChanged =
      start !== starts[node] ||
      end !== ends[node] ||
      lastStripStart !== lastStripStarts[node];
    starts[node] = start;
    ends[node] = end;
    lastStripStarts[node] = lastStripStart;
    return hasChanged;
  }
}
