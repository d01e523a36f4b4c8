import { sumBy } from "@sheetwright/solver/collections";
import type { JobPart } from "@sheetwright/solver/model/job";
import type { Stock } from "@sheetwright/solver/model/stock";
import { getAreaMm2 } from "../units/panelArea";

/** Absorbs the rounding error of summed areas, so that an exact fit is no shortage. */
const AREA_TOLERANCE_MM2 = 1;

function getUsableAreaMm2({ usableBounds }: Stock): number {
  return usableBounds.w * usableBounds.h;
}

/** Returns a lower bound, from area alone, on the sheets that `parts` need beyond `stockList`. */
export function countMissingSheets(
  parts: readonly JobPart[],
  stockList: readonly Stock[],
): number {
  const sheets = stockList.filter((stock) => stock.remnantId === null);
  const partAreaMm2 = sumBy(parts, (part) => getAreaMm2(part) * part.qty);
  const stockAreaMm2 = sumBy(
    stockList,
    (stock) => getUsableAreaMm2(stock) * (stock.qty ?? Infinity),
  );
  const missingAreaMm2 = partAreaMm2 - stockAreaMm2 - AREA_TOLERANCE_MM2;
  if (sheets.length === 0 || missingAreaMm2 <= 0) return 0;

  return Math.ceil(missingAreaMm2 / Math.max(...sheets.map(getUsableAreaMm2)));
}
