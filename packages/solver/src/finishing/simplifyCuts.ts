import { groupBy, sortDescending, sumBy } from "../collections";
import { getWastePenalty } from "../packing/bestFit";
import { getCrossDimension, HORIZONTAL, NO_NODE } from "../packing/cutTree";
import type { Packing, Slot } from "../packing/packing";
import { TreePacking } from "../packing/treePacking";
import { TreeSlot } from "../packing/treeSlot";
import type { Footprint } from "../problem/problem";
import { isEditable } from "../ruinRecreate/sheetSet";
import { SEARCH_CONFIG } from "../search/config";
import type { Random } from "../search/random";
import { getMoveScale, type SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { type Objective, rearrangeParts } from "./rearrangeParts";
import { getSawingEffort } from "./sawingEffort";

const CONFIG = SEARCH_CONFIG.cutSimplification;

/** Sheets that hold the same parts and therefore get the same layout. */
interface SheetGroup {
  packing: Packing;
  count: number;
}

function measureEffort(packing: Packing): number {
  return packing instanceof TreePacking
    ? getSawingEffort(packing.tree, packing.stockType)
    : 0;
}

/** Returns whether `footprint` continues the strip before `slot` at the same breadth. */
function continuesStrip(
  slot: Slot,
  footprint: Footprint,
  packing: Packing,
): boolean {
  if (
    !(slot instanceof TreeSlot && packing instanceof TreePacking) ||
    slot.node === NO_NODE
  )
    return false;
  const breadth =
    slot.dimension === HORIZONTAL ? footprint.height : footprint.width;
  return (
    breadth ===
    packing.tree.getSize(slot.node, getCrossDimension(slot.dimension))
  );
}

function createObjective(random: Random): Objective {
  return {
    measureSheet: measureEffort,
    getPenalty: (slot, footprint, packing) =>
      getWastePenalty(slot, footprint) *
      random.sampleNoise(CONFIG.penaltyNoise) *
      (continuesStrip(slot, footprint, packing) ? CONFIG.sameBreadthFactor : 1),
    startTemperature: CONFIG.startTemperature,
  };
}

function groupEqualSheets(packings: readonly Packing[]): SheetGroup[] {
  const groups = groupBy(packings, (packing) => {
    const { index, width, height } = packing.stockType;
    const partIndices = packing.listParts().map((partType) => partType.index);
    return `${index},${width},${height}:${partIndices.sort()}`;
  });
  return [...groups.values()].map((group) => ({
    packing: group[0],
    count: group.length,
  }));
}

/** Splits the groups into small random batches. Only groups of equal count can exchange parts. */
function sampleBatches(
  groups: readonly SheetGroup[],
  random: Random,
): SheetGroup[][] {
  const batches: SheetGroup[][] = [];
  const shuffledGroups = sortDescending(groups, () => random.sampleFloat());
  for (const equalGroups of groupBy(
    shuffledGroups,
    ({ count }) => count,
  ).values()) {
    while (equalGroups.length > 0)
      batches.push(
        equalGroups.splice(0, random.sampleCount(CONFIG.maxBatchSize)),
      );
  }
  return batches;
}

/** Reduces cuts, stages and fence moves, and reports the plan after each pass over its sheets. */
export function* simplifyCuts(
  context: SearchContext,
  packings: readonly Packing[],
  reportPlan: (packings: Packing[]) => void,
): Steps {
  const { random } = context;
  const objective = createObjective(random);
  const groups = groupEqualSheets(packings);
  const editableGroups = groups.filter(
    ({ packing }) => packing instanceof TreePacking && isEditable(packing),
  );
  const partCount = sumBy(
    editableGroups,
    ({ packing }) => packing.listParts().length,
  );
  const lastMovesPerPart =
    getMoveScale(context) *
    Math.min(CONFIG.movesPerPart, CONFIG.maxMovesPerPass / partCount);

  for (let pass = 1; pass <= CONFIG.passCount; pass++) {
    // Short passes come first, so that a short time limit still reaches every sheet.
    const movesPerPart = lastMovesPerPart * (pass / CONFIG.passCount) ** 2;
    for (const batch of sampleBatches(editableGroups, random)) {
      const sheets = batch.map(({ packing }) => packing);
      const moveCount =
        movesPerPart * sumBy(sheets, (packing) => packing.listParts().length);
      const newSheets = yield* rearrangeParts(
        sheets,
        objective,
        moveCount,
        random,
      );
      for (const [index, group] of batch.entries())
        group.packing = newSheets[index];
    }
    reportPlan(
      groups.flatMap(({ packing, count }) =>
        new Array<Packing>(count).fill(packing),
      ),
    );
  }
}
