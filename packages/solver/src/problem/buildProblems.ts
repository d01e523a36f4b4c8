import { groupBy, sumBy } from "../collections";
import { getMinPieceSize } from "../geometry/breakOff";
import { convertMmToUnits } from "../geometry/fixedPoint";
import { getFirstAxis } from "../geometry/sheetGeometry";
import {
  type CuttingJob,
  MAX_INSTANCE_COUNT,
  type SawSettings,
} from "../model/job";
import { createMaterialMatcher } from "../model/materialKey";
import { listStock, type Stock } from "../model/stock";
import { HORIZONTAL, VERTICAL } from "../packing/cutTree";
import {
  buildFootprintTable,
  buildPartTypes,
  canFitItem,
  getOrientationKey,
  getSizeWithKerf,
  type Item,
  listItems,
  listMembers,
} from "./buildPartTypes";
import {
  type FootprintTable,
  getSheetAreaM2,
  type PartType,
  type Problem,
  type Size,
  type StockType,
  type TreeConstraints,
} from "./problem";

/** Break ties in `relativeCost` by area, with remnants before new sheets. */
const SHEET_AREA_WEIGHT = 1e-3;
const REMNANT_AREA_WEIGHT = 1e-6;

/** Makes the search save sheets whose price is 0, after all others. */
const FREE_SHEET_COST_PER_M2 = 1e-6;

function getUsableSize({ usableBounds, kerfMm }: Stock): Size {
  return getSizeWithKerf(usableBounds.w, usableBounds.h, kerfMm);
}

function buildConstraints(
  settings: SawSettings,
  stock: Stock,
  hasSets: boolean,
): TreeConstraints | null {
  const firstAxis = getFirstAxis(settings, stock);
  const minPieceSize = getMinPieceSize(stock);
  const hasStageLimit = settings.cutType === "multistage";
  // Three-stage slots take a set for one part, although separating its members needs a stage.
  if (firstAxis === null && minPieceSize === 0 && !(hasStageLimit && hasSets))
    return null;

  const { width, height } = getUsableSize(stock);
  return {
    sheetSize: [width, height],
    firstDimension: firstAxis && (firstAxis === "x" ? HORIZONTAL : VERTICAL),
    minPieceSize,
    hasStageLimit,
  };
}

function getStockCost(stock: Stock, hasPrices: boolean): number {
  if (stock.remnantId !== null) return 0;
  if (!hasPrices) return getSheetAreaM2(stock);
  return stock.pricePerSheet || FREE_SHEET_COST_PER_M2 * getSheetAreaM2(stock);
}

function buildStockTypes(
  settings: SawSettings,
  stockList: Stock[],
  partTypes: PartType[],
  hasPrices: boolean,
): StockType[] {
  const tablesByKey = new Map<string, FootprintTable>();
  const maxCost =
    Math.max(...stockList.map((stock) => getStockCost(stock, hasPrices))) || 1;
  const maxArea = Math.max(...stockList.map(getSheetAreaM2));
  const hasSets = partTypes.some(({ grainSet }) => grainSet !== null);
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
      constraints: buildConstraints(settings, stock, hasSets),
    };
  });
}

function buildProblem(
  settings: SawSettings,
  items: Item[],
  stockList: Stock[],
): Problem {
  const usableStock = stockList.filter(
    (stock) => stock.qty !== 0 && items.some((item) => canFitItem(item, stock)),
  );
  const fittingItems = items.filter((item) =>
    usableStock.some((stock) => canFitItem(item, stock)),
  );
  const hasPrices = stockList.every((stock) => stock.pricePerSheet !== null);
  const partTypes = buildPartTypes(fittingItems, usableStock);
  return {
    cutType: settings.cutType,
    partTypes,
    stockTypes: buildStockTypes(settings, usableStock, partTypes, hasPrices),
  };
}

/**
 * Returns one problem per material key. A part or set without exactly one
 * key, or that fits no stock, is in none of them.
 */
export function buildProblems(job: CuttingJob): Problem[] {
  const instanceCount = sumBy(job.parts, (part) => part.qty);
  if (instanceCount > MAX_INSTANCE_COUNT) {
    throw new RangeError(
      `The sum of parts[].qty must be at most ${MAX_INSTANCE_COUNT}, received ${instanceCount}`,
    );
  }

  const matchMaterial = createMaterialMatcher(job.sheets);
  const itemsByMaterialKey = groupBy(
    listItems(job.parts).filter(({ part }) => part.qty > 0),
    (item) => {
      const materialKeys = [
        ...new Set(listMembers(item).flatMap((part) => matchMaterial(part))),
      ];
      return materialKeys.length === 1 ? materialKeys[0] : null;
    },
  );
  return [...groupBy(listStock(job), (stock) => stock.materialKey)]
    .map(([materialKey, stockList]) =>
      buildProblem(job, itemsByMaterialKey.get(materialKey) ?? [], stockList),
    )
    .filter((problem) => problem.partTypes.length > 0);
}
