import type { SetCell } from "../grainSets/setCell";
import type { PartValues } from "../records/part";
import { RECTANGLE_CELL } from "../shapes/shapeCell";
import type { SizeKind } from "./importSettings";
import type { ImportRow } from "./parseRows";
import type { BandTexts } from "./rows/parseBands";

export interface ImportedPart
  extends Pick<
    PartValues,
    | "name"
    | "groupName"
    | "material"
    | "thicknessMm"
    | "lengthMm"
    | "widthMm"
    | "qty"
    | "shapeId"
    | "shapeParams"
    | "grainLocked"
    | "rotationAllowed"
  > {
  bandTexts: BandTexts;
  sizeKind: SizeKind;
  setCell: SetCell | null;
}

/** A part's grain runs along its length, so a cross-grain row swaps its sides and their bands. */
function transposePart(part: ImportedPart): ImportedPart {
  const { top, bottom, left, right } = part.bandTexts;
  return {
    ...part,
    lengthMm: part.widthMm,
    widthMm: part.lengthMm,
    bandTexts: { top: left, bottom: right, left: top, right: bottom },
  };
}

/** Returns the part of each row that has no issue. */
export function listImportedParts(rows: readonly ImportRow[]): ImportedPart[] {
  return rows.flatMap((row) => {
    const { length, width, qty, thickness } = row.numbers;
    if (
      row.issue ||
      length.value === null ||
      width.value === null ||
      qty.value === null
    )
      return [];

    const { shapeId, shapeParams } = row.shape ?? RECTANGLE_CELL;
    const part: ImportedPart = {
      name: row.name,
      groupName: row.groupName,
      material: row.material,
      thicknessMm: thickness.value,
      lengthMm: length.value,
      widthMm: width.value,
      qty: qty.value,
      shapeId,
      shapeParams,
      grainLocked: row.grainLocked,
      rotationAllowed: row.rotationAllowed,
      bandTexts: row.bandTexts,
      sizeKind: row.sizeKind,
      setCell: row.setCell,
    };
    return row.isCrossGrain ? transposePart(part) : part;
  });
}
