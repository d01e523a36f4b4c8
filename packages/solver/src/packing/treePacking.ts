import type { CutType } from "../model/job";
import type { Footprint, PartType, StockType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Random } from "../search/random";
import {
  type CutNode,
  collectParts,
  filterLeaves,
  getNode,
  placeLeaves,
  replaceNode,
} from "./cutTree";
import { findGuillotineSlots } from "./guillotineSlots";
import type { Packing, PlacedPart } from "./packing";
import { findThreeStageSlots } from "./threeStageSlots";
import { insertIntoSlot, type TreeSlot, TreeSlotList } from "./treeSlot";

/** A packing that edge-to-edge cuts can produce. */
export class TreePacking implements Packing {
  private slots: TreeSlot[] | null = null;

  private constructor(
    readonly stockType: StockType,
    private readonly cutType: CutType,
    readonly root: CutNode | null,
    readonly partArea: number,
  ) {}

  static fromTree(
    stockType: StockType,
    cutType: CutType,
    root: CutNode | null,
  ): TreePacking {
    return new TreePacking(
      stockType,
      cutType,
      root,
      root ? collectParts(root, []) : 0,
    );
  }

  getSlots(): readonly TreeSlot[] {
    this.slots ??= this.findSlots();
    return this.slots;
  }

  insertPart(slotIndex: number, footprint: Footprint): Packing {
    const root = insertIntoSlot(
      this.root,
      this.getSlots()[slotIndex],
      footprint,
    );
    return new TreePacking(
      this.stockType,
      this.cutType,
      root,
      this.partArea + footprint.partType.area,
    );
  }

  removeRandomParts(random: Random, removedParts: PartType[]): Packing {
    if (this.root === null) return this;
    let nodeIndex: number;
    let node: CutNode;
    do {
      nodeIndex = random.sampleIndex(this.root.nodeCount);
      node = getNode(this.root, nodeIndex);
    } while (node.nodeCount > SEARCH_CONFIG.packing.maxRemovedNodeCount);

    const removedArea = collectParts(node, removedParts);
    const root = replaceNode(this.root, nodeIndex, null);
    return new TreePacking(
      this.stockType,
      this.cutType,
      root,
      root ? this.partArea - removedArea : 0,
    );
  }

  filterParts(shouldKeep: (partType: PartType) => boolean): Packing {
    return TreePacking.fromTree(
      this.stockType,
      this.cutType,
      this.root && filterLeaves(this.root, shouldKeep),
    );
  }

  listParts(): PartType[] {
    const parts: PartType[] = [];
    if (this.root) collectParts(this.root, parts);
    return parts;
  }

  listPlacedParts(): PlacedPart[] {
    return this.root ? placeLeaves(this.root) : [];
  }

  private findSlots(): TreeSlot[] {
    const { stockType, root } = this;
    if (root === null) {
      const list = new TreeSlotList(stockType);
      list.addSlot("x", stockType.width, stockType.height, 0);
      return list.slots;
    }
    return this.cutType === "multistage"
      ? findThreeStageSlots(stockType, root)
      : findGuillotineSlots(stockType, root);
  }
}
