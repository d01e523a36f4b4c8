import { getMinPieceSize, isThinStrip } from "../geometry/breakOff";
import { convertMmToUnits, convertUnitsToMm } from "../geometry/fixedPoint";
import type {
  Blank,
  CuttingJob,
  Edge,
  JobPart,
  JobRemnant,
  JobSheet,
  MaterialSpec,
} from "./job";
import type { Rectangle, StockReference } from "./layout";
import { getMaterialKey } from "./materialKey";

/** A stock sheet or remnant in layout coordinates, where x follows the grain. */
export interface Stock extends StockReference, MaterialSpec {
  materialKey: string;
  /** The untrimmed sheet, in mm. */
  bounds: Rectangle;
  /** The region inside the trim, in mm. */
  usableBounds: Rectangle;
  kerfMm: number;
  minBreakOffMm: number;
  hasGrain: boolean;
  qty: number | null;
  pricePerSheet: number | null;
}

type StockSource = Pick<CuttingJob, "sheets" | "remnants" | "useRemnants">;

function getEdgeTrimUnits(sheet: JobSheet, edge: Edge): number {
  return convertMmToUnits(sheet.edgeTrimsMm?.[edge] ?? sheet.trimMm);
}

function getUsableBounds(sheet: JobSheet): Rectangle {
  const left = getEdgeTrimUnits(sheet, "left");
  const top = getEdgeTrimUnits(sheet, "top");
  const right =
    convertMmToUnits(sheet.lengthMm) - getEdgeTrimUnits(sheet, "right");
  const bottom =
    convertMmToUnits(sheet.widthMm) - getEdgeTrimUnits(sheet, "bottom");
  return {
    x: convertUnitsToMm(left),
    y: convertUnitsToMm(top),
    w: convertUnitsToMm(right - left),
    h: convertUnitsToMm(bottom - top),
  };
}

function alignWithGrain({ x, y, w, h }: Rectangle, sheet: JobSheet): Rectangle {
  return sheet.grain === "width" ? { x: y, y: x, w: h, h: w } : { x, y, w, h };
}

function convertSheetToStock(sheet: JobSheet): Stock {
  return {
    stockSheetId: sheet.id,
    remnantId: null,
    material: sheet.material,
    thicknessMm: sheet.thicknessMm,
    materialKey: getMaterialKey(sheet),
    bounds: alignWithGrain(
      { x: 0, y: 0, w: sheet.lengthMm, h: sheet.widthMm },
      sheet,
    ),
    usableBounds: alignWithGrain(getUsableBounds(sheet), sheet),
    kerfMm: sheet.kerfMm,
    minBreakOffMm: sheet.minBreakOffMm,
    hasGrain: sheet.grain !== "none",
    qty: sheet.qty,
    pricePerSheet: sheet.pricePerSheet,
  };
}

/** A remnant is free, has no trim and takes the largest kerf and break-off width of `matchingSheets`. */
function convertRemnantToStock(
  remnant: JobRemnant,
  matchingSheets: Stock[],
): Stock {
  const stock = convertSheetToStock({
    ...remnant,
    kerfMm: Math.max(...matchingSheets.map((sheet) => sheet.kerfMm)),
    minBreakOffMm: Math.max(
      ...matchingSheets.map((sheet) => sheet.minBreakOffMm),
    ),
    trimMm: 0,
    edgeTrimsMm: null,
    qty: 1,
    pricePerSheet: 0,
  });
  return { ...stock, stockSheetId: null, remnantId: remnant.id };
}

/** Returns the remnants that match a sheet's material key, if `useRemnants` is on, then the sheets. */
export function listStock(job: StockSource): Stock[] {
  const sheets = job.sheets.map(convertSheetToStock);
  if (!job.useRemnants) return sheets;

  const remnants = job.remnants.flatMap((remnant) => {
    const materialKey = getMaterialKey(remnant);
    const matchingSheets = sheets.filter(
      (sheet) => sheet.materialKey === materialKey,
    );
    return matchingSheets.length > 0
      ? [convertRemnantToStock(remnant, matchingSheets)]
      : [];
  });
  return [...remnants, ...sheets];
}

export function findStock(
  stockList: readonly Stock[],
  reference: StockReference,
): Stock | undefined {
  return stockList.find(
    (stock) =>
      stock.stockSheetId === reference.stockSheetId &&
      stock.remnantId === reference.remnantId,
  );
}

export function canRotatePart(
  part: Pick<JobPart, "grainLocked" | "rotationAllowed">,
  stock: Stock,
): boolean {
  return part.rotationAllowed && !(part.grainLocked && stock.hasGrain);
}

/** Returns the left, top, right and bottom trim in layout coordinates, in fixed-point units. */
export function listTrims({ bounds, usableBounds }: Stock): number[] {
  const { x, y, w, h } = usableBounds;
  return [x, y, bounds.w - x - w, bounds.h - y - h].map(convertMmToUnits);
}

/** Returns whether a trim cut leaves a strip under the break-off width. Such stock is unusable. */
export function hasThinTrim(stock: Stock): boolean {
  const minPieceSize = getMinPieceSize(stock);
  return (
    minPieceSize > 0 &&
    listTrims(stock).some((trim) => isThinStrip(trim, minPieceSize))
  );
}

function canFitSide(sideMm: number, usableMm: number, stock: Stock): boolean {
  const remainder = convertMmToUnits(usableMm) - convertMmToUnits(sideMm);
  return (
    remainder >= 0 &&
    sideMm >= stock.minBreakOffMm &&
    !isThinStrip(remainder, getMinPieceSize(stock))
  );
}

/**
 * Returns whether `part` fits inside the trim in an allowed orientation that
 * respects the break-off width. Ignores the material.
 */
export function canFitPart(part: Blank, stock: Stock): boolean {
  const { w, h } = stock.usableBounds;
  if (hasThinTrim(stock)) return false;
  if (canFitSide(part.lengthMm, w, stock) && canFitSide(part.widthMm, h, stock))
    return true;
  return (
    canRotatePart(part, stock) &&
    canFitSide(part.widthMm, w, stock) &&
    canFitSide(part.lengthMm, h, stock)
  );
}
