import { sumBy } from "../collections";
import { getWastePenalty } from "../packing/bestFit";
import { getFreeArea, type Packing } from "../packing/packing";
import {
  countInstances,
  getMaxStockArea,
  getTotalPartArea,
  type PartType,
} from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { recreateSheets, ruinSheets } from "./ruinAndRecreate";
import { SheetSet } from "./sheetSet";

const CONFIG = SEARCH_CONFIG.annealing;

interface Assignment {
  packings: Packing[];
  pendingParts: PartType[];
}

/** Rewards gathering the free area on few sheets. Free area on a remnant counts as 0. */
function getSquaredFreeArea(packing: Packing): number {
  const freeArea = packing.stockType.isRemnant ? 0 : getFreeArea(packing);
  return freeArea * freeArea;
}

/**
 * Minimizes the area of the pending parts on a fixed list of sheets by ruin and
 * recreate with simulated annealing. The result keeps the order of the sheets.
 */
export function* insertPendingParts(
  { problem, random }: SearchContext,
  initial: Assignment,
  moveCount: number,
): Steps<Assignment> {
  const sheetArea = getMaxStockArea(problem);
  const coolingFactor =
    (CONFIG.endTemperature / CONFIG.startTemperature) ** (1 / moveCount);
  const sheets = new SheetSet(initial.packings);
  let temperature =
    (CONFIG.startTemperature * getTotalPartArea(problem)) /
    countInstances(problem);
  let { pendingParts } = initial;
  let pendingArea = sumBy(pendingParts, ({ area }) => area);
  let best = initial;
  let bestArea = pendingArea;

  for (let move = 0; move < moveCount && bestArea > 0; move++) {
    yield;
    temperature *= coolingFactor;
    // Sampling `threshold` first lets a move that exceeds it abort early.
    const threshold =
      pendingArea - temperature * Math.log(random.sampleFloat());
    const parts = pendingParts.slice();
    ruinSheets(sheets, parts, random);
    const area = recreateSheets(
      sheets,
      parts,
      threshold + CONFIG.abortMargin * sheetArea,
      getWastePenalty,
      random,
    );
    if (area < bestArea) {
      best = { packings: sheets.copyPackings(), pendingParts: parts };
      bestArea = area;
    }

    const reward =
      (CONFIG.freeAreaWeight * sheets.getChange(getSquaredFreeArea)) /
      sheetArea;
    if (area - reward <= threshold) {
      sheets.commitEdits();
      pendingParts = parts;
      pendingArea = area;
    } else {
      sheets.rollBackEdits();
    }
  }
  return best;
}
