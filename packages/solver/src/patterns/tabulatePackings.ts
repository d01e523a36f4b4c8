import { sumBy } from "../collections";
import { HORIZONTAL, VERTICAL } from "../packing/cutTree";
import type { Packing } from "../packing/packing";
import { isAllowedFootprint } from "../problem/allowedFootprints";
import { getFootprints, type StockType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Steps } from "../search/steps";
import { type Block, convertToPacking, createPartBlock } from "./block";
import type { Knapsack } from "./knapsack";
import { isMoreValuable, TableLine } from "./tableLine";

const CONFIG = SEARCH_CONFIG.tabulation;

/** Appends one cell to every column. `partBlocks` are the parts that no earlier row was high enough for. */
function fillRow(
  columns: TableLine[],
  partBlocks: Block[],
  sheetWidth: number,
  maxHeight: number,
): TableLine {
  const row = new TableLine(HORIZONTAL, columns.length);
  for (let index = 0; index < columns.length; index++) {
    const maxWidth = Math.floor(((index + 1) * sheetWidth) / columns.length);
    const rowBlock = row.findBestBlock(maxWidth);
    const columnBlock = columns[index].findBestBlock(maxHeight);
    let block = isMoreValuable(columnBlock, rowBlock) ? columnBlock : rowBlock;
    for (const partBlock of partBlocks) {
      if (partBlock.width <= maxWidth && isMoreValuable(partBlock, block))
        block = partBlock;
    }
    row.appendBlock(block, isMoreValuable(block, rowBlock));
    columns[index].appendBlock(block, isMoreValuable(block, columnBlock));
  }
  return row;
}

/** The table ignores stages and demand, so each part type should fill about a sheet or more. */
export function canTabulate(
  { cutType, partTypes, demands }: Knapsack,
  { area, footprints }: StockType,
): boolean {
  const openArea = sumBy(
    partTypes,
    (partType) => partType.area * demands[partType.index],
  );
  return (
    cutType !== "multistage" &&
    openArea > CONFIG.minSheetsPerPartType * partTypes.length * area &&
    area < CONFIG.maxPartCount * footprints.minArea
  );
}

/**
 * Returns the most valuable guillotine packings that the dynamic program of Gilmore
 * and Gomory finds on a grid. Blocks keep their exact size, so no rounding error
 * accumulates, and the grid varies between calls. It is finer for a higher `effort`.
 */
export function* tabulatePackings(
  knapsack: Knapsack,
  stockType: StockType,
  effort: number,
): Steps<Packing[]> {
  const { width, height } = stockType;
  const baseCellCount = Math.min(
    CONFIG.maxBaseCellCount,
    CONFIG.baseCellsPerEffort * effort,
  );
  const cellCount = Math.round(
    baseCellCount * knapsack.random.sampleNoise(CONFIG.cellCountNoise),
  );
  const partBlocks = knapsack.partTypes
    .flatMap((partType) => getFootprints(stockType, partType))
    .filter((footprint) => isAllowedFootprint(stockType, footprint))
    .map((footprint) => createPartBlock(footprint, knapsack.values));
  const columns = Array.from(
    { length: cellCount },
    () => new TableLine(VERTICAL, cellCount),
  );
  const rows: TableLine[] = [];
  for (let index = 0; index < cellCount; index++) {
    const minHeight = Math.floor((index * height) / cellCount);
    const maxHeight = Math.floor(((index + 1) * height) / cellCount);
    const newBlocks = partBlocks.filter(
      (block) => block.height > minHeight && block.height <= maxHeight,
    );
    rows.push(fillRow(columns, newBlocks, width, maxHeight));
    yield;
  }

  return [
    ...rows[cellCount - 1].listPairs(width),
    ...columns[cellCount - 1].listPairs(height),
  ]
    .sort((first, second) => second.value - first.value)
    .slice(0, CONFIG.packingCount)
    .map((block) => convertToPacking(block, knapsack, stockType));
}
