import { sumBy } from "../collections";
import type { GrainSet } from "../model/grainSet";
import type { CutType, JobPart } from "../model/job";
import type { Stock } from "../model/stock";
import { type Dimension, HORIZONTAL } from "../packing/cutTree";
import { isAllowedFootprint } from "./allowedFootprints";

/*
 * The search's view of one material. Lengths are fixed-point units. One kerf is
 * added to each part and to each usable sheet, so that rectangles may touch.
 */

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Parts of equal size and equal rotation constraints, or the bounding box of one grain-matched set. */
export interface PartType {
  readonly index: number;
  /** A set has one entry, whose `qty` is its number of copies. */
  readonly parts: readonly JobPart[];
  readonly grainSet: GrainSet | null;
  readonly demand: number;
  /** The sides and `area` include the smallest kerf of the material. */
  readonly shortSide: number;
  readonly longSide: number;
  readonly area: number;
  /** The area without kerf. */
  readonly netArea: number;
  /** The shortest side of a part or set member, without kerf. */
  readonly minNetSide: number;
}

/** One orientation of a part type, kerf included. */
export interface Footprint extends Size {
  readonly partType: PartType;
}

/** The footprints of all part types for one kerf and grain. */
export interface FootprintTable {
  readonly partTypes: readonly PartType[];
  readonly byPartType: readonly (readonly Footprint[])[];
  /** Both are in ascending order. */
  readonly byWidth: readonly Footprint[];
  readonly byHeight: readonly Footprint[];
  readonly minWidth: number;
  readonly minHeight: number;
  readonly minArea: number;
}

/** The rules for a cut tree that its slots alone do not ensure. */
export interface TreeConstraints {
  /** The whole usable sheet, also in a stock type that excludes an offcut. */
  readonly sheetSize: readonly [width: number, height: number];
  /** The dimension that the cuts of stage 1 must divide. */
  readonly firstDimension: Dimension | null;
  /** 0 without a break-off width. */
  readonly minPieceSize: number;
  readonly hasStageLimit: boolean;
}

export interface StockType extends Size {
  readonly index: number;
  readonly source: Stock;
  readonly area: number;
  readonly kerf: number;
  /** The price, or the area in m² when a sheet of the material has no price. */
  readonly cost: number;
  /** `cost` scaled to about 1 for the most expensive sheet, plus a small area term. Always positive. */
  readonly relativeCost: number;
  /** Infinity for unlimited stock. */
  readonly supply: number;
  readonly isRemnant: boolean;
  readonly footprints: FootprintTable;
  /** Null in a job without saw settings, whose search skips all their checks. */
  readonly constraints: TreeConstraints | null;
}

/** Every part type fits at least one stock type, and vice versa. */
export interface Problem {
  readonly cutType: CutType;
  readonly partTypes: readonly PartType[];
  readonly stockTypes: readonly StockType[];
}

const MM2_PER_M2 = 1e6;

export function getSheetAreaM2({ bounds }: Stock): number {
  return (bounds.w * bounds.h) / MM2_PER_M2;
}

export function getTotalPartArea({ partTypes }: Problem): number {
  return sumBy(partTypes, ({ area, demand }) => area * demand);
}

export function countInstances({ partTypes }: Problem): number {
  return sumBy(partTypes, ({ demand }) => demand);
}

/** Returns the stock types that are not remnants. */
export function listSheetTypes({ stockTypes }: Problem): StockType[] {
  return stockTypes.filter(({ isRemnant }) => !isRemnant);
}

export function getMaxStockArea({ stockTypes }: Problem): number {
  return Math.max(...stockTypes.map(({ area }) => area));
}

export function getLength(size: Size, dimension: Dimension): number {
  return dimension === HORIZONTAL ? size.width : size.height;
}

/** Returns the size across `dimension`. */
export function getBreadth(size: Size, dimension: Dimension): number {
  return dimension === HORIZONTAL ? size.height : size.width;
}

export function canContain(outer: Size, inner: Size): boolean {
  return inner.width <= outer.width && inner.height <= outer.height;
}

export function getFootprints(
  stockType: StockType,
  partType: PartType,
): readonly Footprint[] {
  return stockType.footprints.byPartType[partType.index];
}

export function canFitStock(stockType: StockType, partType: PartType): boolean {
  return getFootprints(stockType, partType).some(
    (footprint) =>
      canContain(stockType, footprint) &&
      isAllowedFootprint(stockType, footprint),
  );
}

/** Returns false when a `width` × `height` rectangle is too small for every part type. */
export function isUsableSize(
  { footprints }: StockType,
  width: number,
  height: number,
): boolean {
  return (
    width >= footprints.minWidth &&
    height >= footprints.minHeight &&
    width * height >= footprints.minArea
  );
}
