import { getStageLimits } from "../cutPlan/stageLimits";
import { type Box, containsBox, intersectsBox } from "../geometry/box";
import { findIntersections } from "../geometry/findIntersections";
import {
  convertRectangleToBox,
  getSheetGeometry,
  type SheetGeometry,
} from "../geometry/sheetGeometry";
import type { SawSettings } from "../model/job";
import type { Rectangle } from "../model/layout";
import type { Stock } from "../model/stock";
import type { SheetViolation } from "./layoutViolation";
import { validateBreakOff } from "./validateBreakOff";
import { validateSawing } from "./validateSawing";

function validateBounds(
  sheet: SheetGeometry,
  partBoxes: readonly Box[],
): SheetViolation[] {
  return partBoxes.flatMap((box, index) => {
    if (containsBox(sheet.usableBox, box)) return [];
    const kind = containsBox(sheet.sheetBox, box) ? "trim" : "outOfBounds";
    return { kind, placementIndices: [index] };
  });
}

function validateSpacing(
  partRectangles: readonly Rectangle[],
  partBoxes: readonly Box[],
): SheetViolation[] {
  return findIntersections(partBoxes).map((placementIndices) => {
    const [first, second] = placementIndices.map((index) =>
      convertRectangleToBox(partRectangles[index], 0),
    );
    return {
      kind: intersectsBox(first, second) ? "overlap" : "kerfGap",
      placementIndices,
    };
  });
}

/** Checks the positions of the parts on one sheet. The cuts are checked only when bounds and spacing are valid. */
export function validateGeometry(
  stock: Stock,
  partRectangles: readonly Rectangle[],
  settings: SawSettings,
): SheetViolation[] {
  const sheet = getSheetGeometry(stock);
  const partBoxes = partRectangles.map((rectangle) =>
    convertRectangleToBox(rectangle, sheet.kerf),
  );
  const violations = [
    ...validateBounds(sheet, partBoxes),
    ...validateSpacing(partRectangles, partBoxes),
  ];
  if (violations.length > 0) return violations;

  const thinStrips = validateBreakOff(sheet, partBoxes);
  if (thinStrips.length > 0 || settings.cutType === "nested") return thinStrips;
  return validateSawing(
    sheet,
    partBoxes,
    getStageLimits(settings, stock, partBoxes),
  );
}
