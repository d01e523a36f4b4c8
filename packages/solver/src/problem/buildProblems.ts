import { groupBy, sumBy } from "../collections";
import { convertMmToUnits } from "../geometry/fixedPoint";
import {
  type CutType,
  type CuttingJob,
  type JobPart,
  MAX_INSTANCE_COUNT,
} from "../model/job";
import { findMaterialKeys } from "../model/materialKey";
import { canRotatePart, listStock, type Stock } from "../model/stock";
import {
  canContain,
  type FootprintTable,
  type PartType,
  type Problem,
  type Size,
  type StockType,
} from "./problem";

const MM2_PER_M2 = 1e6;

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

function canCutFrom(stock: Stock, part: JobPart): boolean {
  return listOrientations(part, stock).some((size) =>
    canContain(getUsableSize(stock), size),
  );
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
  const getMinimum = (getValue: (size: Size) => number): number =>
    footprints.reduce(
      (minimum, size) => Math.min(minimum, getValue(size)),
      getValue(footprints[0]),
    );
  return {
    byPartType,
    minWidth: getMinimum((size) => size.width),
    minHeight: getMinimum((size) => size.height),
    minArea: getMinimum((size) => size.width * size.height),
  };
}

function getStockCost(stock: Stock, hasPrices: boolean): number {
  if (stock.remnantId !== null) return 0;
  return hasPrices
    ? (stock.pricePerSheet ?? 0)
    : (stock.bounds.w * stock.bounds.h) / MM2_PER_M2;
}

function buildStockTypes(
  stockList: Stock[],
  partTypes: PartType[],
  hasPrices: boolean,
): StockType[] {
  const tablesByKey = new Map<string, FootprintTable>();
  return stockList.map((stock, index) => {
    const key = getOrientationKey(stock);
    const footprints =
      tablesByKey.get(key) ?? buildFootprintTable(partTypes, stock);
    tablesByKey.set(key, footprints);
    const { width, height } = getUsableSize(stock);
    return {
      width,
      height,
      index,
      source: stock,
      area: width * height,
      kerf: convertMmToUnits(stock.kerfMm),
      cost: getStockCost(stock, hasPrices),
      supply: stock.qty ?? Infinity,
      isRemnant: stock.remnantId !== null,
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
    (stock) => stock.qty !== 0 && parts.some((part) => canCutFrom(stock, part)),
  );
  const fittingParts = parts.filter((part) =>
    usableStock.some((stock) => canCutFrom(stock, part)),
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

  const partsByMaterialKey = groupBy(
    job.parts.filter((part) => part.qty > 0),
    (part) => {
      const materialKeys = findMaterialKeys(part, job.sheets);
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
