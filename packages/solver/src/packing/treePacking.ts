import { trimCapacity } from "../collections";
import { isAllowedFootprint } from "../problem/allowedFootprints";
import type { Footprint, PartType, StockType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Random } from "../search/random";
import { type CutTree, HORIZONTAL, NO_NODE } from "./cutTree";
import { findInfeasibleNode } from "./findInfeasibleNode";
import { type DraftPacking, hashInteger, type PlacedPart } from "./packing";
import { insertIntoSlot, type TreeSlot, TreeSlotList } from "./treeSlot";
import {
  collectParts,
  countLeaves,
  getLeafFootprint,
  placeLeaves,
} from "./treeTraversal";

/** Adds the slots of a non-empty tree. It defines which layouts the search can reach. */
export type SlotRule = (
  slots: TreeSlotList,
  tree: CutTree,
  stockType: StockType,
) => void;

/** A packing that edge-to-edge cuts can produce. It always meets the constraints of its stock type. */
export class TreePacking implements DraftPacking {
  /** Created on first use, because most columns never list their slots. */
  private slots: TreeSlotList | null = null;
  private areSlotsCurrent = false;
  private cachedParts: readonly PartType[] | null = null;

  private constructor(
    public stockType: StockType,
    private readonly addSlots: SlotRule,
    readonly tree: CutTree,
    public partArea: number,
    public partHash: number,
  ) {}

  /** Drops the parts of `tree` that break the constraints of `stockType`. */
  static fromTree(
    stockType: StockType,
    slotRule: SlotRule,
    tree: CutTree,
  ): TreePacking {
    const packing = new TreePacking(stockType, slotRule, tree, 0, 0);
    for (const partType of packing.listParts())
      packing.updateTotals(partType, 1);
    if (stockType.constraints) {
      tree.setMinPieceSize(stockType.constraints.minPieceSize);
      packing.removeParts(
        (footprint) => !isAllowedFootprint(stockType, footprint),
      );
    }
    return packing;
  }

  getSlots(): TreeSlotList {
    this.slots ??= new TreeSlotList(this.stockType);
    const { slots, tree, stockType } = this;
    if (this.areSlotsCurrent) return slots;
    slots.clear(stockType);
    if (tree.root === NO_NODE)
      slots.addSlot(
        "node",
        NO_NODE,
        HORIZONTAL,
        stockType.width,
        stockType.height,
      );
    else this.addSlots(slots, tree, stockType);
    this.areSlotsCurrent = true;
    return slots;
  }

  canInsertPart(slot: TreeSlot, footprint: Footprint): boolean {
    const { stockType } = this;
    if (stockType.constraints === null) return true;
    if (!isAllowedFootprint(stockType, footprint)) return false;
    const trialTree = this.tree.clone();
    insertIntoSlot(trialTree, slot, footprint);
    return findInfeasibleNode(trialTree, stockType) === NO_NODE;
  }

  listParts(): readonly PartType[] {
    if (this.cachedParts) return this.cachedParts;
    const { tree, stockType } = this;
    const parts: PartType[] = [];
    if (tree.root !== NO_NODE)
      collectParts(tree, tree.root, stockType.footprints.partTypes, parts);
    this.cachedParts = trimCapacity(parts);
    return this.cachedParts;
  }

  listPlacedParts(): PlacedPart[] {
    return placeLeaves(this.tree, this.stockType.footprints.partTypes);
  }

  createDraft(stockType: StockType = this.stockType): TreePacking {
    return new TreePacking(
      stockType,
      this.addSlots,
      this.tree.clone(),
      this.partArea,
      this.partHash,
    );
  }

  copyFrom(source: TreePacking): void {
    this.stockType = source.stockType;
    this.partArea = source.partArea;
    this.partHash = source.partHash;
    this.tree.copyFrom(source.tree);
    this.invalidateCaches();
  }

  insertPart(slot: TreeSlot, footprint: Footprint): void {
    insertIntoSlot(this.tree, slot, footprint);
    this.updateTotals(footprint.partType, 1);
    this.invalidateCaches();
  }

  removeRandomParts(random: Random, removedParts: PartType[]): void {
    const { tree } = this;
    if (tree.root === NO_NODE) return;
    let node: number;
    do {
      node = tree.getNodeAt(random.sampleIndex(tree.getNodeCount()));
    } while (
      node === NO_NODE ||
      countLeaves(tree, node) > SEARCH_CONFIG.packing.maxRemovedPartCount
    );
    this.removeSubtree(node, removedParts);
    this.removeInfeasibleNodes(removedParts);
  }

  removeParts(shouldRemove: (footprint: Footprint) => boolean): void {
    const { tree } = this;
    const { partTypes } = this.stockType.footprints;
    for (let index = 0; index < tree.getNodeCount(); index++) {
      const node = tree.getNodeAt(index);
      if (
        node !== NO_NODE &&
        tree.isLeaf(node) &&
        shouldRemove(getLeafFootprint(tree, node, partTypes))
      )
        this.removeSubtree(node, []);
    }
    this.removeInfeasibleNodes([]);
  }

  private invalidateCaches(): void {
    this.areSlotsCurrent = false;
    this.cachedParts = null;
  }

  private updateTotals({ area, index }: PartType, countChange: number): void {
    this.partArea += countChange * area;
    this.partHash =
      (this.partHash + Math.imul(countChange, hashInteger(index))) | 0;
  }

  /** A removal can break the constraints too, for example by leaving two strips of nearly equal length. */
  private removeInfeasibleNodes(removedParts: PartType[]): void {
    let node = findInfeasibleNode(this.tree, this.stockType);
    for (
      ;
      node !== NO_NODE;
      node = findInfeasibleNode(this.tree, this.stockType)
    )
      this.removeSubtree(node, removedParts);
  }

  private removeSubtree(node: number, removedParts: PartType[]): void {
    const firstIndex = removedParts.length;
    collectParts(
      this.tree,
      node,
      this.stockType.footprints.partTypes,
      removedParts,
    );
    for (let index = firstIndex; index < removedParts.length; index++)
      this.updateTotals(removedParts[index], -1);
    this.tree.removeNode(node);
    this.invalidateCaches();
  }
}
