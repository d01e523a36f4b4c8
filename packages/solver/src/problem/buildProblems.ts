import { groupBy, sumBy } from "../collections";
import { convertMmToUnits } from "../geometry/fixedPoint";
import {
  type CutType,
  type CuttingJob,
  type JobPart,
  MAX_INSTANCE_COUNT,
} from "../model/job";
import { createMaterialMatcher } from "../model/materialKey";
import {
  canFitPart,
  canRotatePart,
  listStock,
  type Stock,
} from "../model/stock";
import {
  type FootprintTable,
  getSheetAreaM2,
  type PartType,
  type Problem,
  type Size,
  type StockType,
} from "./problem";

/** Break ties in `relativeCost` by area, with remnants before new sheets. */
const SHEET_AREA_WEIGHT = 1e-3;
const REMNANT_AREA_WEIGHT = 1e-6;

/** Makes the search save sheets whose price is 0, after all others. */
const FREE_SHEET_COST_PER_M2 = 1e-6;

function getSizeWithKerf(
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

function getUsableSize({ usableBounds, kerfMm }: Stock): Size {
  return getSizeWithKerf(usableBounds.w, usableBounds.h, kerfMm);
}

function listOrientations(part: JobPart, stock: Stock): Size[] {
  const size = getSizeWithKerf(part.lengthMm, part.widthMm, stock.kerfMm);
  const hasSecondOrientation =
    canRotatePart(part, stock) && size.width !== size.height;
  return hasSecondOrientation
    ? [size, { width: size.height, height: size.width }]
    : [size];
}

/** Stock with equal keys gives every part the same orientations. */
function getOrientationKey(stock: Stock): string {
  return `${stock.kerfMm}|${stock.hasGrain}`;
}

function buildPartTypes(parts: JobPart[], stockList: Stock[]): PartType[] {
  const minKerfMm = Math.min(...stockList.map((stock) => stock.kerfMm));
  const distinctStock = [...groupBy(stockList, getOrientationKey).values()].map(
    ([stock]) => stock,
  );
  const getPartKey = (part: JobPart): string =>
    distinctStock
      .map((stock) =>
        listOrientations(part, stock)
          .map(({ width, height }) => `${width}x${height}`)
          .sort(),
      )
      .join("|");

  return [...groupBy(parts, getPartKey).values()].map((equalParts, index) => {
    const [{ lengthMm, widthMm }] = equalParts;
    const { width, height } = getSizeWithKerf(lengthMm, widthMm, minKerfMm);
    return {
      index,
      parts: equalParts,
      demand: sumBy(equalParts, (part) => part.qty),
      shortSide: Math.min(width, height),
      longSide: Math.max(width, height),
      area: width * height,
      netArea: convertMmToUnits(lengthMm) * convertMmToUnits(widthMm),
    };
  });
}

function buildFootprintTable(
  partTypes: PartType[],
  stock: Stock,
): FootprintTable {
  const byPartType = partTypes.map((partType) =>
    listOrientations(partType.parts[0], stock).map(({ width, height }) => ({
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

function getStockCost(stock: Stock, hasPrices: boolean): number {
  if (stock.remnantId !== null) return 0;
  if (!hasPrices) return getSheetAreaM2(stock);
  return stock.pricePerSheet || FREE_SHEET_COST_PER_M2 * getSheetAreaM2(stock);
}

function buildStockTypes(
  stockList: Stock[],
  partTypes: PartType[],
  hasPrices: boolean,
): StockType[] {
  const tablesByKey = new Map<string, FootprintTable>();
  const maxCost =
    Math.max(...stockList.map((stock) => getStockCost(stock, hasPrices))) || 1;
  const maxArea = Math.max(...stockList.map(getSheetAreaM2));
  return stockList.map((stock, index) => {
    const key = getOrientationKey(stock);
    const footprints =
      tablesByKey.get(key) ?? buildFootprintTable(partTypes, stock);
    tablesByKey.set(key, footprints);
    const { width, height } = getUsableSize(stock);
    const cost = getStockCost(stock, hasPrices);
    const isRemnant = stock.remnantId !== null;
    const areaWeight = isRemnant ? REMNANT_AREA_WEIGHT : SHEET_AREA_WEIGHT;
    return {
      width,
      height,
      index,
      source: stock,
      area: width * height,
      kerf: convertMmToUnits(stock.kerfMm),
      cost,
      relativeCost:
        cost / maxCost + (areaWeight * getSheetAreaM2(stock)) / maxArea,
      supply: stock.qty ?? Infinity,
      isRemnant,
      footprints,
    };
  });
}

function buildProblem(
  cutType: CutType,
  parts: JobPart[],
  stockList: Stock[],
): Problem {
  const usableStock = stockList.filter(
    (stock) => stock.qty !== 0 && parts.some((part) => canFitPart(part, stock)),
  );
  const fittingParts = parts.filter((part) =>
    usableStock.some((stock) => canFitPart(part, stock)),
  );
  const hasPrices = stockList.every((stock) => stock.pricePerSheet !== null);
  const partTypes = buildPartTypes(fittingParts, usableStock);
  return {
    cutType,
    partTypes,
    stockTypes: buildStockTypes(usableStock, partTypes, hasPrices),
  };
}

/**
 * Returns one problem per material key. A part without exactly one key, or
 * that fits no stock, is in none of them.
 */
export function buildProblems(job: CuttingJob): Problem[] {
  const instanceCount = sumBy(job.parts, (part) => part.qty);
  if (instanceCount > MAX_INSTANCE_COUNT) {
    throw new RangeError(
      `The sum of parts[].qty must be at most ${MAX_INSTANCE_COUNT}, received ${instanceCount}`,
    );
  }

  const matchMaterial = createMaterialMatcher(job.sheets);
  const partsByMaterialKey = groupBy(
    job.parts.filter((part) => part.qty > 0),
    (part) => {
      const materialKeys = matchMaterial(part);
      return materialKeys.length === 1 ? materialKeys[0] : null;
    },
  );
  return [...groupBy(listStock(job), (stock) => stock.materialKey)]
    .map(([materialKey, stockList]) =>
      buildProblem(
        job.cutType,
        partsByMaterialKey.get(materialKey) ?? [],
        stockList,
      ),
    )
    .filter((problem) => problem.partTypes.length > 0);
}
