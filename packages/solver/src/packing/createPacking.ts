import type { CutType } from "../model/job";
import type { StockType } from "../problem/problem";
import { CutTree } from "./cutTree";
import { addGuillotineSlots } from "./guillotineSlots";
import { NestedPacking } from "./nestedPacking";
import type { DraftPacking } from "./packing";
import { addThreeStageSlots } from "./threeStageSlots";
import { TreePacking } from "./treePacking";
import { placeLeaves } from "./treeTraversal";

/** Returns the packing of `tree` in the representation that `cutType` needs. */
export function createPacking(
  stockType: StockType,
  cutType: CutType,
  tree = new CutTree(),
): DraftPacking {
  if (cutType === "nested")
    return new NestedPacking(
      stockType,
      placeLeaves(tree, stockType.footprints.partTypes),
    );
  return TreePacking.fromTree(
    stockType,
    cutType === "multistage" ? addThreeStageSlots : addGuillotineSlots,
    tree,
  );
}
