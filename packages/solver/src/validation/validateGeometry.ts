import { buildPieceTree } from "../cutPlan/buildPieceTree";
import { type Block, createPartBlocks } from "../cutPlan/strips";
import { AXES, type Box, containsBox, intersectsBox } from "../geometry/box";
import { findIntersections } from "../geometry/findIntersections";
import {
  convertRectangleToBox,
  getSheetGeometry,
  type SheetGeometry,
} from "../geometry/sheetGeometry";
import { type CutType, getMaxStage } from "../model/job";
import type { Rectangle } from "../model/layout";
import type { Stock } from "../model/stock";
import type { PlacementViolation } from "./layoutViolation";

export type SheetViolation = Omit<PlacementViolation, "patternIndex">;

function validateBounds(
  sheet: SheetGeometry,
  partBoxes: readonly Box[],
): SheetViolation[] {
  return partBoxes.flatMap((box, index) => {
    if (containsBox(sheet.usableBox, box)) return [];
    const kind = containsBox(sheet.sheetBox, box) ? "trim" : "outOfBounds";
    return { kind, placementIndexes: [index] };
  });
}

function validateSpacing(
  partRectangles: readonly Rectangle[],
  partBoxes: readonly Box[],
): SheetViolation[] {
  return findIntersections(partBoxes).map((placementIndexes) => {
    const [first, second] = placementIndexes.map((index) =>
      convertRectangleToBox(partRectangles[index], 0),
    );
    return {
      kind: intersectsBox(first, second) ? "overlap" : "kerfGap",
      placementIndexes,
    };
  });
}

/** Returns the indexes of a group of parts that `maxStage` stages cannot free, or null when all come free. */
function findUncuttableParts(
  sheet: SheetGeometry,
  partBoxes: readonly Box[],
  maxStage: number,
): number[] | null {
  const blocks = createPartBlocks(partBoxes);
  let smallestGroup: readonly Block[] = blocks;
  for (const firstAxis of AXES) {
    const result = buildPieceTree(sheet, blocks, {
      firstAxis,
      maxStage,
      mergesStrips: false,
    });
    if (result.root) return null;
    if (result.blocks.length < smallestGroup.length)
      smallestGroup = result.blocks;
  }
  return smallestGroup
    .flatMap((block) => block.placementIndex ?? [])
    .sort((first, second) => first - second);
}

function validateCutType(
  sheet: SheetGeometry,
  partBoxes: readonly Box[],
  cutType: CutType,
): SheetViolation[] {
  if (cutType === "nested") return [];
  const uncuttableIndexes = findUncuttableParts(
    sheet,
    partBoxes,
    getMaxStage(cutType),
  );
  if (!uncuttableIndexes) return [];

  const inseparableIndexes = findUncuttableParts(sheet, partBoxes, Infinity);
  return inseparableIndexes
    ? [{ kind: "notGuillotine", placementIndexes: inseparableIndexes }]
    : [{ kind: "stageLimit", placementIndexes: uncuttableIndexes }];
}

/** Checks the positions of the parts on one sheet. The cut type is checked only when bounds and spacing are valid. */
export function validateGeometry(
  stock: Stock,
  partRectangles: readonly Rectangle[],
  cutType: CutType,
): SheetViolation[] {
  const sheet = getSheetGeometry(stock);
  const partBoxes = partRectangles.map((rectangle) =>
    convertRectangleToBox(rectangle, sheet.kerf),
  );
  const violations = [
    ...validateBounds(sheet, partBoxes),
    ...validateSpacing(partRectangles, partBoxes),
  ];
  return violations.length > 0
    ? violations
    : validateCutType(sheet, partBoxes, cutType);
}
