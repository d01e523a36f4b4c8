import type { CutType } from "../model/job";
import type { StockType } from "../problem/problem";
import { CutTree } from "./cutTree";
import { addGuillotineSlots } from "./guillotineSlots";
import type { DraftPacking } from "./packing";
import { addThreeStageSlots } from "./threeStageSlots";
import { TreePacking } from "./treePacking";

/** Returns the packing of `tree` with the slots of `cutType`. A nested packing starts as a guillotine one. */
export function createPacking(
  stockType: StockType,
  cutType: CutType,
  tree = new CutTree(),
): DraftPacking {
  return TreePacking.fromTree(
    stockType,
    cutType === "multistage" ? addThreeStageSlots : addGuillotineSlots,
    tree,
  );
}
