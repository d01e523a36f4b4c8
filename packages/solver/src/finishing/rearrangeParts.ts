import type { FitPenalty } from "../packing/bestFit";
import type { Packing } from "../packing/packing";
import type { PartType } from "../problem/problem";
import { recreateSheets, ruinSheets } from "../ruinRecreate/ruinAndRecreate";
import { SheetSet } from "../ruinRecreate/sheetSet";
import type { Random } from "../search/random";
import type { Steps } from "../search/steps";

export interface Objective {
  measureSheet: (packing: Packing) => number;
  getPenalty: FitPenalty;
  /** In the unit of `measureSheet`. It falls linearly to 0. */
  startTemperature: number;
}

/** Minimizes the sum of `measureSheet` by simulated annealing over moves that keep every part placed. */
export function* rearrangeParts(
  packings: readonly Packing[],
  objective: Objective,
  moveCount: number,
  random: Random,
): Steps<readonly Packing[]> {
  const sheets = new SheetSet(packings);
  let bestPackings = packings;
  let excessOverBest = 0;

  for (let move = 0; move < moveCount; move++) {
    yield;
    const parts: PartType[] = [];
    ruinSheets(sheets, parts, random);
    const isComplete =
      recreateSheets(sheets, parts, 0, objective.getPenalty, random) === 0;
    const change = isComplete
      ? sheets.getChange(objective.measureSheet)
      : Infinity;
    const temperature = objective.startTemperature * (1 - move / moveCount);
    if (change > -temperature * Math.log(random.sampleFloat())) {
      sheets.rollBackEdits();
      continue;
    }

    sheets.commitEdits();
    excessOverBest += change;
    if (excessOverBest < 0) {
      bestPackings = sheets.copyPackings();
      excessOverBest = 0;
    }
  }
  return bestPackings;
}
