import { sortDescending } from "../collections";
import { getWastePenalty } from "../packing/bestFit";
import { createPacking } from "../packing/createPacking";
import { getFreeArea, type Packing } from "../packing/packing";
import { PartialPlan } from "../plan/partialPlan";
import { isEditable } from "../ruinRecreate/sheetSet";
import { SEARCH_CONFIG } from "../search/config";
import { getMoveScale, type SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { type Objective, rearrangeParts } from "./rearrangeParts";

const CONFIG = SEARCH_CONFIG.remnantFilling;

/** The part area on new sheets, with ties broken by the area of the remnants in use. */
function measureSheet({ stockType, partArea }: Packing): number {
  if (!stockType.isRemnant) return partArea;
  return partArea > 0 ? CONFIG.remnantAreaWeight * stockType.area : 0;
}

const OBJECTIVE: Objective = {
  measureSheet,
  getPenalty: (slot, footprint, { stockType }) =>
    getWastePenalty(slot, footprint) +
    (stockType.isRemnant ? 0 : stockType.area),
  startTemperature: 0,
};

/** Moves parts of the incumbent from new sheets to remnants. */
export function* fillRemnants(context: SearchContext): Steps {
  const { problem, incumbent, random } = context;
  if (!problem.stockTypes.some(({ isRemnant }) => isRemnant)) return;

  const unusedRemnants = new PartialPlan(problem, incumbent.packings)
    .listAvailableStockTypes()
    .filter(({ isRemnant }) => isRemnant)
    .map((stockType) => createPacking(stockType, problem.cutType));
  const editableSheets = sortDescending(
    incumbent.packings.filter(isEditable),
    getFreeArea,
  );
  const remnants = editableSheets.filter(
    ({ stockType }) => stockType.isRemnant,
  );
  const newSheets = editableSheets.filter(
    ({ stockType }) => !stockType.isRemnant,
  );
  const fixedSheets = [
    ...newSheets.splice(CONFIG.maxNewSheetCount),
    ...incumbent.packings.filter((packing) => !isEditable(packing)),
  ];
  const sheets = [...unusedRemnants, ...remnants, ...newSheets];
  if (sheets.length === 0) return;

  const packings = yield* rearrangeParts(
    sheets,
    OBJECTIVE,
    CONFIG.moveCount * getMoveScale(context),
    random,
  );
  incumbent.offerPlan(
    new PartialPlan(problem, [...fixedSheets, ...packings]).packings,
  );
}
