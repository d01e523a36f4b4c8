import { groupBy, sumBy } from "../collections";
import { convertMmToUnits } from "../geometry/fixedPoint";
import { canFitSet, getSetBlank } from "../geometry/setGeometry";
import { type GrainSet, indexGrainSets } from "../model/grainSet";
import type { Blank, JobPart } from "../model/job";
import { canFitPart, canRotatePart, type Stock } from "../model/stock";
import type { FootprintTable, PartType, Size } from "./problem";

/** What the search places as one rectangle: a part, or a set that `part` represents. */
export interface Item {
  part: JobPart;
  grainSet: GrainSet | null;
}

/** Replaces the members of each set with its first one, whose `qty` becomes the number of copies. */
export function listItems(parts: readonly JobPart[]): Item[] {
  const setsByPartId = indexGrainSets(parts);
  return parts.flatMap((part): Item | Item[] => {
    const grainSet = setsByPartId.get(part.id);
    if (!grainSet) return { part, grainSet: null };
    return part === grainSet.members[0]
      ? { part: { ...part, qty: grainSet.copyCount }, grainSet }
      : [];
  });
}

export function listMembers({ part, grainSet }: Item): JobPart[] {
  return grainSet?.members ?? [part];
}

export function canFitItem({ part, grainSet }: Item, stock: Stock): boolean {
  return grainSet ? canFitSet(grainSet, stock) : canFitPart(part, stock);
}

function getBlank({ part, grainSet }: Item, stock: Stock): Blank {
  return grainSet ? getSetBlank(grainSet, stock) : part;
}

export function getSizeWithKerf(
  widthMm: number,
  heightMm: number,
  kerfMm: number,
): Size {
  const kerf = convertMmToUnits(kerfMm);
  return {
    width: convertMmToUnits(widthMm) + kerf,
    height: convertMmToUnits(heightMm) + kerf,
  };
}

/** The unrotated orientation is first. */
function listOrientations(item: Item, stock: Stock): Size[] {
  const blank = getBlank(item, stock);
  const size = getSizeWithKerf(blank.lengthMm, blank.widthMm, stock.kerfMm);
  const hasSecondOrientation =
    canRotatePart(blank, stock) && size.width !== size.height;
  return hasSecondOrientation
    ? [size, { width: size.height, height: size.width }]
    : [size];
}

/** Stock with equal keys gives every item the same orientations. */
export function getOrientationKey(stock: Stock): string {
  return `${stock.kerfMm}|${stock.hasGrain}|${stock.minBreakOffMm}`;
}

/** `tightestStock` has the smallest kerf of the material and no break-off width. */
function createPartType(
  equalItems: Item[],
  index: number,
  tightestStock: Stock,
): PartType {
  const [item] = equalItems;
  const { lengthMm, widthMm } = getBlank(item, tightestStock);
  const { width, height } = getSizeWithKerf(
    lengthMm,
    widthMm,
    tightestStock.kerfMm,
  );
  const netSizes = listMembers(item).map((part) =>
    getSizeWithKerf(part.lengthMm, part.widthMm, 0),
  );
  return {
    index,
    parts: equalItems.map(({ part }) => part),
    grainSet: item.grainSet,
    demand: sumBy(equalItems, ({ part }) => part.qty),
    shortSide: Math.min(width, height),
    longSide: Math.max(width, height),
    area: width * height,
    netArea: sumBy(netSizes, (size) => size.width * size.height),
    minNetSide: Math.min(
      ...netSizes.flatMap((size) => [size.width, size.height]),
    ),
  };
}

export function buildPartTypes(items: Item[], stockList: Stock[]): PartType[] {
  const kerfMm = Math.min(...stockList.map((stock) => stock.kerfMm));
  const tightestStock = { ...stockList[0], kerfMm, minBreakOffMm: 0 };
  const distinctStock = [...groupBy(stockList, getOrientationKey).values()].map(
    ([stock]) => stock,
  );
  const getItemKey = (item: Item): GrainSet | string =>
    item.grainSet ??
    distinctStock
      .map((stock) =>
        listOrientations(item, stock)
          .map(({ width, height }) => `${width}x${height}`)
          .sort(),
      )
      .join("|");

  return [...groupBy(items, getItemKey).values()].map((equalItems, index) =>
    createPartType(equalItems, index, tightestStock),
  );
}

export function buildFootprintTable(
  partTypes: PartType[],
  stock: Stock,
): FootprintTable {
  const byPartType = partTypes.map((partType) =>
    listOrientations(
      { part: partType.parts[0], grainSet: partType.grainSet },
      stock,
    ).map(({ width, height }) => ({
      width,
      height,
      partType,
    })),
  );
  const footprints = byPartType.flat();
  const byWidth = [...footprints].sort(
    (first, second) => first.width - second.width,
  );
  const byHeight = [...footprints].sort(
    (first, second) => first.height - second.height,
  );
  return {
    partTypes,
    byPartType,
    byWidth,
    byHeight,
    minWidth: byWidth[0].width,
    minHeight: byHeight[0].height,
    minArea: footprints.reduce(
      (area, { width, height }) => Math.min(area, width * height),
      Infinity,
    ),
  };
}
