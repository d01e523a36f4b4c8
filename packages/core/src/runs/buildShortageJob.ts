import type { CuttingJob } from "@sheetwright/solver/model/job";
import type { RunContent } from "../records/runContent";
import { buildJob } from "./buildJob";
import { countUnplacedParts } from "./partCounts";

/** Returns the job that places a run's unplaced parts on unlimited new sheets. Its solution is what to buy. */
export function buildShortageJob(content: RunContent): CuttingJob {
  return buildJob({
    ...content.snapshot,
    remnants: [],
    sheets: content.snapshot.sheets.map((sheet) => ({ ...sheet, qty: null })),
    parts: countUnplacedParts(content).map(({ part, count }) => ({
      ...part,
      qty: count,
    })),
  });
}
