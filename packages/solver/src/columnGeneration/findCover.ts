import { sumBy } from "../collections";
import type { Packing } from "../packing/packing";
import { PartialPlan } from "../plan/partialPlan";
import type { Problem } from "../problem/problem";
import type { StockMix } from "../ruinRecreate/stockMix";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { type Candidate, Cover } from "./cover";
import type { MasterProblem } from "./masterProblem";
import type { PatternColumn } from "./patternColumn";

const CONFIG = SEARCH_CONFIG.coverSearch;

interface Swap {
  added: Candidate | null;
  removed: Candidate | null;
  gain: number;
}

const NO_SWAP: Swap = { added: null, removed: null, gain: -Infinity };

/** Returns the best of `additions`, in exchange for one of `removals` or on an unused sheet. */
function findBestSwap(
  cover: Cover,
  additions: readonly Candidate[],
  removals: readonly Candidate[],
): Swap {
  let bestSwap = NO_SWAP;
  for (const removed of [null, ...removals]) {
    if (removed) cover.changeCopyCount(removed, -1);
    const loss = removed ? cover.getGain(removed) : 0;
    for (const added of additions) {
      if (added === removed || !cover.canAddCopy(added)) continue;
      const gain = cover.getGain(added) - loss;
      if (gain > bestSwap.gain) bestSwap = { added, removed, gain };
    }
    if (removed) cover.changeCopyCount(removed, 1);
  }
  return bestSwap;
}

/** Returns the copies of `candidates` without the parts that exceed the demand. */
function convertToPlan(
  problem: Problem,
  candidates: readonly Candidate[],
): Packing[] {
  const plan = new PartialPlan(problem);
  for (const { column, copyCount } of candidates) {
    const sheetCount = plan.packings.length + copyCount;
    plan.addCopies(column.packing, copyCount);
    for (let count = plan.packings.length; count < sheetCount; count++) {
      const openCounts = plan.demands.slice();
      const draft = column.packing.createDraft();
      draft.removeParts(({ partType }) => --openCounts[partType.index] < 0);
      plan.addCopies(draft, 1);
    }
  }
  return plan.packings;
}

/** Adds the integer part of each candidate's level in `master` to `cover`. */
function addWholeCopies(
  cover: Cover,
  candidates: readonly Candidate[],
  master: MasterProblem,
): void {
  const levelsByHash = new Map(
    master.columns.map(({ hash, level }) => [hash, level]),
  );
  for (const candidate of candidates) {
    const copyCount = Math.floor(levelsByHash.get(candidate.column.hash) ?? 0);
    while (candidate.copyCount < copyCount && cover.canAddCopy(candidate))
      cover.changeCopyCount(candidate, 1);
  }
}

/** Known columns only add up to the demand when there are few part types, each on many sheets. */
export function isCoverLikely({ problem, incumbent }: SearchContext): boolean {
  return (
    problem.partTypes.length <=
    Math.min(CONFIG.maxPartTypeCount, incumbent.packings.length)
  );
}

/**
 * Row weighting local search for whole copies of `columns` that cover the demand
 * within `mix`. Each move raises the weights of the open parts and swaps in a
 * column that holds one of them. Returns null when it finds no cover.
 */
export function* findCover(
  { problem, random }: SearchContext,
  rootMaster: MasterProblem,
  columns: readonly PatternColumn[],
  mix: StockMix,
): Steps<Packing[] | null> {
  const { duals } = rootMaster;
  const cover = new Cover(problem, duals, mix);
  const candidates = columns.map((column) => ({
    column,
    value: sumBy(column.packing.listParts(), ({ index }) => duals[index]),
    copyCount: 0,
  }));
  addWholeCopies(cover, candidates, rootMaster);

  let swap = NO_SWAP;
  for (let move = 0; move < CONFIG.moveCount; move++) {
    const openRows = cover.listOpenRows();
    if (openRows.length === 0) return convertToPlan(problem, candidates);
    cover.raiseWeights(openRows);
    const row = random.sampleItem(openRows);
    // A move may undo neither half of the previous one.
    swap = findBestSwap(
      cover,
      candidates.filter(
        (candidate) =>
          candidate !== swap.removed && candidate.column.rows.includes(row),
      ),
      candidates.filter(
        (candidate) => candidate !== swap.added && candidate.copyCount > 0,
      ),
    );
    if (swap.removed) cover.changeCopyCount(swap.removed, -1);
    if (swap.added) cover.changeCopyCount(swap.added, 1);
    yield;
  }
  return null;
}
